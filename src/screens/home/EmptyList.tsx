import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { ListChoice } from '../../domain/search/partySearch';
import { useTranslation } from '../../hooks/useTranslation';
import { ImportButton } from '../import/ImportLinks';

export interface EmptyListProps {
  parties: readonly PartySummary[];
  choice: ListChoice;
  onChange(changes: Partial<ListChoice>): void;
}

/** Home's list in a book with no party of the chosen type, or with a filter that nobody passes. */
export function EmptyList({
  parties,
  choice: { type, filter },
  onChange,
}: EmptyListProps): ReactNode {
  const { t } = useTranslation();
  if (!parties.some(party => party.type === type))
    return (
      <>
        <EmptyState
          icon="notebook-outline"
          title={t(`home.${type}.first`)}
          help={t(`home.${type}.firstHelp`)}
        />
        <ImportButton />
      </>
    );
  const otherFilter = filter === 'all' ? 'archived' : 'all';
  return (
    <EmptyState
      icon="filter-outline"
      title={t('home.nobody')}
      action={{
        label: t(`home.showInstead.${otherFilter}`),
        onPress: () => onChange({ filter: otherFilter }),
      }}
    />
  );
}
