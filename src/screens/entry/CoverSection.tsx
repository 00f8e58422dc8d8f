import type { ReactNode } from 'react';
import { Band } from '../../components/Band';
import { ListRow } from '../../components/ListRow';
import type { EntryCover } from '../../database';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import { getEntryTitle } from './entryFacts';

interface Props {
  cover: EntryCover;
  onOpenEntry(entryId: string): void;
}

/** Lists what paid a bill, or what a payment paid. */
export function CoverSection({
  cover: { paidBy, paidFor, unlistedMinor, advanceMinor },
  onOpenEntry,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const lines = [...paidBy, ...paidFor];
  if (lines.length === 0 && advanceMinor === 0) return null;
  return (
    <>
      <Band
        title={t(
          paidBy.length > 0 ? 'entry.cover.paidBy' : 'entry.cover.paidFor',
        )}
      />
      {lines.map(({ entry, amountMinor, isAllocated }) => (
        <ListRow
          key={entry.id}
          title={getEntryTitle(t, entry)}
          details={[
            dayName(t, entry.date, today),
            t(isAllocated ? 'entry.cover.chosen' : 'entry.cover.oldestFirst'),
          ]}
          figure={money(amountMinor)}
          trailingIcon="chevron-right"
          onPress={() => onOpenEntry(entry.id)}
        />
      ))}
      {unlistedMinor > 0 && (
        <ListRow
          title={t('entry.cover.others')}
          figure={money(unlistedMinor)}
        />
      )}
      {advanceMinor > 0 && (
        <ListRow
          title={t('entry.cover.advance')}
          figure={money(advanceMinor)}
        />
      )}
    </>
  );
}
