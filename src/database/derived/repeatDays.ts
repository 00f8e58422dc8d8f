import isEqual from 'fast-deep-equal';
import {
  addMonths,
  ALL_TIME,
  type Day,
  daysOf,
  type Month,
  monthOf,
  monthPeriod,
  type Period,
} from '../../domain/calendar/days';
import type { Repeat, Version } from '../../domain/records';
import { isUndone, parseOccurrenceId } from '../../domain/repeats/occurrences';
import {
  getEarlierDay,
  getSkipPeriod,
  listScheduledDays,
  pickSchedule,
} from '../../domain/repeats/schedule';
import { groupBy } from '../../utils/groupBy';
import type { Transaction } from '../transaction';
import { ShardedMap } from './shardedMap';
import type { Index } from './types';

// A day of a repeat is settled once it has an entry, even a deleted one, or a skip.

export interface RepeatRow {
  repeat: Repeat;
  /** The first scheduled day that is not settled, so that no query reads the days before it. Absent if there is none. */
  nextDay?: Day;
}

/** The days that one entry or one skip settles. */
interface SettledSpan extends Period {
  repeatId: string;
}

type Row = { repeat: Repeat } | SettledSpan;
type IndexedCollection = 'repeats' | 'skips' | 'entries';

/** Every undeleted repeat, by id. */
export const repeatRows = new ShardedMap<RepeatRow>('repeats', 10);

/** By repeat id: for each day of `month`, how many records settle it. Skips from two phones may overlap. */
function getSettledCounts(month: Month): ShardedMap<number[]> {
  return new ShardedMap(`repeatDays/${month}`, 10);
}

function getDayIndex(day: Day): number {
  return Number(day.slice(8)) - 1;
}

/** Returns the scheduled days of `period` that are not settled, in order. */
export async function listUnsettledDays(
  tx: Transaction,
  repeat: Repeat,
  period: Period,
): Promise<Day[]> {
  const daysByMonth = groupBy(listScheduledDays(repeat, period), monthOf);
  const unsettled = await Promise.all(
    [...daysByMonth].map(async ([month, days]) => {
      const [counts] = await getSettledCounts(month).getMany(tx, [repeat.id]);
      return days.filter(day => !counts?.[getDayIndex(day)]);
    }),
  );
  return unsettled.flat();
}

/** Every scheduled day before `searchFrom` must be settled. */
async function findNextDay(
  tx: Transaction,
  repeat: Repeat,
  searchFrom: Day,
): Promise<Day | undefined> {
  const lastMonth = monthOf(repeat.until ?? ALL_TIME.to);
  let month = monthOf(searchFrom);
  while (month <= lastMonth) {
    const [day] = await listUnsettledDays(tx, repeat, monthPeriod(month));
    if (day) return day;
    month = addMonths(month, 1);
  }
  return undefined;
}

async function countSpans(
  tx: Transaction,
  spans: readonly SettledSpan[],
  sign: 1 | -1,
): Promise<void> {
  const occurrences = spans.flatMap(span =>
    daysOf(span).map(day => ({ repeatId: span.repeatId, day })),
  );
  for (const [month, items] of groupBy(occurrences, ({ day }) => monthOf(day)))
    await getSettledCounts(month).update(
      tx,
      items,
      ({ repeatId }) => repeatId,
      (counts = Array<number>(31).fill(0), { day }) => {
        const index = getDayIndex(day);
        counts[index] = (counts[index] ?? 0) + sign;
        return counts.some(Boolean) ? counts : undefined;
      },
    );
}

/** Sets each changed repeat's `nextDay` to a day that is not after the true one, for `advanceNextDays` to start from. */
async function updateRepeatRows(
  tx: Transaction,
  removed: readonly Row[],
  added: readonly Row[],
): Promise<void> {
  const addedRepeats = new Map(
    added.filter(row => 'repeat' in row).map(row => [row.repeat.id, row]),
  );
  await repeatRows.update(
    tx,
    [...removed, ...addedRepeats.values()],
    getRepeatId,
    (current, row) => {
      if ('repeatId' in row)
        return (
          current && {
            repeat: current.repeat,
            nextDay: getEarlierDay(current.nextDay ?? row.from, row.from),
          }
        );
      const repeat = addedRepeats.get(row.repeat.id)?.repeat;
      if (!repeat) return undefined;
      const keepsSchedule =
        current && isEqual(pickSchedule(current.repeat), pickSchedule(repeat));
      return { repeat, nextDay: keepsSchedule ? current.nextDay : repeat.from };
    },
  );
}

async function advanceNextDays(
  tx: Transaction,
  repeatIds: readonly string[],
): Promise<void> {
  const rows = await repeatRows.getMany(tx, repeatIds);
  const advancedRows = await Promise.all(
    rows
      .filter(row => row !== undefined)
      .map(async ({ repeat, nextDay }) => ({
        repeat,
        nextDay: nextDay && (await findNextDay(tx, repeat, nextDay)),
      })),
  );
  await repeatRows.update(tx, advancedRows, getRepeatId, (_, row) => row);
}

function getRepeatId(row: Row): string {
  return 'repeat' in row ? row.repeat.id : row.repeatId;
}

function getSpans(rows: readonly Row[]): SettledSpan[] {
  return rows.filter(row => 'repeatId' in row);
}

function toRow({
  collection,
  record,
}: Version<IndexedCollection>): Row | undefined {
  if (collection === 'repeats')
    return record.deleted ? undefined : { repeat: record };
  if (collection === 'skips') {
    const period = getSkipPeriod(record);
    return period && { repeatId: record.repeatId, ...period };
  }
  const occurrence = parseOccurrenceId(record.id);
  if (!occurrence || isUndone(record)) return undefined;
  const { repeatId, day } = occurrence;
  return { repeatId, from: day, to: day };
}

export const repeatDays: Index<IndexedCollection, Row> = {
  toRow: ({ record }, _isLive, collection) =>
    toRow({ collection, record } as Version<IndexedCollection>),
  async update(tx, removed, added) {
    await countSpans(tx, getSpans(removed), -1);
    await countSpans(tx, getSpans(added), 1);
    await updateRepeatRows(tx, removed, added);
    await advanceNextDays(tx, [
      ...new Set(removed.concat(added).map(getRepeatId)),
    ]);
  },
};
