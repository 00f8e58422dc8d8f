import type { TFunction } from 'i18next';
import type { Detail } from '../../components/DetailRow';
import type { Catalog, EntryDetail } from '../../database';
import { type Day, dayAt } from '../../domain/calendar/days';
import { getEnteredAtMs } from '../../domain/ledger/entryTime';
import { balanceWords } from '../../i18n/bookWords';
import { dayHeading, dayName, formatClockTime } from '../../i18n/dayWords';
import { formatMoney } from '../../i18n/money';
import { getBillStatus, getPostingFacts, omitEmptyFacts } from './entryFacts';

/** Undefined for a bill that is wholly open and has no status, since that adds nothing to its amount. */
function describeRemainder(
  t: TFunction,
  { entry, cover }: EntryDetail,
  today: Day,
): string | undefined {
  if (entry.kind !== 'credit' || !cover) return undefined;
  if (cover.leftMinor === 0) return t('entry.billStatus.cleared');
  const left = formatMoney(cover.leftMinor, entry.currency);
  const status = getBillStatus(t, entry, today);
  if (status) return `${left}, ${status}`;
  return cover.leftMinor < entry.amountMinor ? left : undefined;
}

/** The rows that say what the entry did. */
export function getOutcomeRows(
  t: TFunction,
  detail: EntryDetail,
  catalog: Catalog,
  today: Day,
): Detail[] {
  const { entry, party } = detail;
  return omitEmptyFacts([
    ...getPostingFacts(t, entry, catalog),
    [t('entry.leftOnBill'), describeRemainder(t, detail, today)],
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
    ...omitEmptyFacts([
      [t('entry.date'), dayName(t, entry.date)],
      [t('entry.dueDate'), entry.dueDate && dayName(t, entry.dueDate)],
    ]),
    {
      label: t(entry.byHelper ? 'helper.mark' : 'entry.entered'),
      value: entry.edited ? `${time} · ${t('entry.edited')}` : time,
    },
    {
      label: t('entry.status'),
      value: t(`common.syncState.${syncState}`),
      tone: syncState === 'conflict' ? 'out' : 'plain',
    },
  ];
}
