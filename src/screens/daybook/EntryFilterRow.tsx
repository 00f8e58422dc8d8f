import type { ReactNode } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import {
  type EntryFilterName,
  OFFERED_FILTERS,
} from '../../domain/search/entryFilters';
import { usePremiumAvailable } from '../../hooks/usePremiumAvailable';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  filter: EntryFilterName | undefined;
  /** The filter that the screen opened with. It is a choice even if `OFFERED_FILTERS` lacks it. */
  initialFilter: EntryFilterName | undefined;
  onChange(filter: EntryFilterName | undefined): void;
}

/** A row of a Strip that picks which entries to list. */
export function EntryFilterRow({
  filter,
  initialFilter,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const filters = new Set([undefined, initialFilter, ...OFFERED_FILTERS]);
  if (usePremiumAvailable()) filters.add('helper');
  return (
    <ChoiceRow
      icon="filter-outline"
      name={t('home.show')}
      choices={[...filters].map(value => ({
        value,
        label: t(`daybook.filters.${value ?? 'all'}`),
      }))}
      value={filter}
      onChange={onChange}
    />
  );
}
