import {
  type Book,
  type EntryInput,
  listWaitingDays,
  recordRound,
  saveRepeat,
  type Transaction,
} from '../../src/database';
import type { Day } from '../../src/domain/calendar/days';
import { type RepeatKind, resolveEntryKind } from '../../src/domain/records';
import { MAX_ROUND_ENTRIES } from '../../src/domain/repeats/round';
import { chunks } from '../../src/utils/chunks';
import type { FileRepeat } from './bookFile';

/** `entry` is the repeat's own, with its amount parsed. */
export function saveFileRepeat(
  tx: Transaction,
  { id, from, until, weekdays, everyMonths, quantityMilli }: FileRepeat,
  entry: EntryInput,
): Promise<unknown> {
  return saveRepeat(tx, {
    id,
    from,
    until,
    weekdays,
    everyMonths,
    quantityMilli,
    kind: resolveEntryKind(entry.kind, entry.categoryId) as RepeatKind,
    priceMinor: entry.amountMinor,
    paidNow: entry.paidNowMinor === entry.amountMinor || undefined,
    partyId: entry.partyId,
    accountId: entry.accountId,
    categoryId: entry.categoryId,
    note: entry.note,
  });
}

export async function recordRepeats(book: Book, through: Day): Promise<void> {
  const days = await book.read(tx => listWaitingDays(tx, through));
  const choices = days.flatMap(day => day.choices);
  for (const batch of chunks(choices, MAX_ROUND_ENTRIES))
    await recordRound(book, batch);
}
