import type { TFunction } from 'i18next';
import type { Detail } from '../../components/DetailRow';
import type { Catalog, EntryDetail } from '../../database';
import { type Day, dayAt } from '../../domain/calendar/days';
import { getEnteredAtMs } from '../../domain/ledger/entryTime';
import { balanceWords, nameIn, reasonName } from '../../i18n/bookWords';
import { dayHeading, dayName, formatClockTime } from '../../i18n/dayWords';
import { formatMoney } from '../../i18n/money';
import { getAccountFacts, omitEmptyFacts } from './entryFacts';

/** The rows that say what the entry did. */
export function getOutcomeRows(
  t: TFunction,
  { entry, party, pair }: EntryDetail,
  catalog: Catalog,
): Detail[] {
  const money = (minor: number): string => formatMoney(minor, entry.currency);
  const account = nameIn(t, catalog.accounts, entry.accountId);
  return omitEmptyFacts([
    ...getAccountFacts(t, entry, catalog),
    [
      pair?.reason ? reasonName(t, pair) : t('entry.paidNowBy', { account }),
      pair && money(pair.amountMinor),
    ],
    [t('entry.dueDate'), entry.dueDate && dayName(t, entry.dueDate)],
    [
      t('entry.balanceNow'),
      party && balanceWords(t, party.type, party.balanceMinor, entry.currency),
    ],
  ]);
}

/** The rows that say when the entry was made, and where it is stored. */
export function getRecordRows(
  t: TFunction,
  { entry, syncState }: EntryDetail,
  today: Day,
): Detail[] {
  const timeMs = getEnteredAtMs(entry);
  const time = `${dayHeading(t, dayAt(timeMs), today)} ${formatClockTime(t, timeMs)}`;
  return [
    { label: t('entry.date'), value: dayName(t, entry.date) },
    {
      label: t('entry.entered'),
      value: entry.edited ? `${time} · ${t('entry.edited')}` : time,
    },
    {
      label: t('entry.status'),
      value: t(`common.syncState.${syncState}`),
      tone: syncState === 'conflict' ? 'out' : 'plain',
    },
  ];
}
