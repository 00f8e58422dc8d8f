import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { RowButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { type Day, daysBetween } from '../../domain/calendar/days';
import { nextDue } from '../../domain/ledger/bills';
import type { PartySummary } from '../../domain/ledger/partyList';
import { standingOf } from '../../i18n/bookWords';
import { dayName, dueWords } from '../../i18n/dayWords';

/** What all rows share. The list reads it once, so that a row needs no hook. */
export interface PartyRowContext {
  t: TFunction;
  today: Day;
  money(amountMinor: number): string;
  openLedger(partyId: string): void;
  addEntry(partyId: string): void;
}

interface Props {
  party: PartySummary;
  hasNamesake: boolean;
  context: PartyRowContext;
}

/** A due date up to this many days away is shown as a count of days. */
const DUE_SOON_DAYS = 7;

function describeDue(t: TFunction, dueDate: Day, today: Day): string {
  const days = daysBetween(today, dueDate);
  if (days < 0) return t('dues.daysLate', { count: -days });
  if (days === 0 || days > DUE_SOON_DAYS) return dueWords(t, dueDate, today);
  return days === 1 ? t('home.dueTomorrow') : t('home.dueInDays', { days });
}

function describeLastEntry(
  t: TFunction,
  date: Day | undefined,
  today: Day,
): string {
  return date
    ? t('home.lastEntry', { day: dayName(t, date, today) })
    : t('party.noEntries');
}

export const PartyRow = memo(function PartyRow({
  party,
  hasNamesake,
  context: { t, today, money, openLedger, addEntry },
}: Props): ReactNode {
  const { id, name, balanceMinor } = party;
  const dueDate = nextDue(party);
  const standing = standingOf(party.type, balanceMinor);
  const figure = money(Math.abs(balanceMinor));
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      details={[
        hasNamesake && party.phone,
        party.archived && t('common.archived'),
        dueDate
          ? describeDue(t, dueDate, today)
          : describeLastEntry(t, party.lastEntryDate, today),
      ]}
      detailTone={dueDate && dueDate < today ? 'out' : 'secondary'}
      figure={standing === 'settled' ? undefined : figure}
      figureTone={standing === 'advance' ? 'in' : 'plain'}
      figureLabel={`${figure}, ${t(`common.standing.${standing}`)}`}
      caption={
        balanceMinor > 0 ? undefined : t(`common.standingTitle.${standing}`)
      }
      onPress={() => openLedger(id)}
      trailing={
        <RowButton
          icon="plus"
          label={t('home.newEntry', { name })}
          onPress={() => addEntry(id)}
        />
      }
    />
  );
});
