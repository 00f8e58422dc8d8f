import isEqual from 'fast-deep-equal';
import {
  addDays,
  ALL_TIME,
  type Day,
  dayAt,
  daysBetween,
  type Period,
} from '../../domain/calendar/days';
import {
  BUSINESS_ID,
  type Collection,
  type Patch,
  type Repeat,
  type RepeatInput,
  type Skip,
} from '../../domain/records';
import { newId } from '../../domain/records/ids';
import { refuse } from '../../domain/records/refusal';
import { checkQuantityFits, UNIT_MILLI } from '../../domain/repeats/quantity';
import {
  getEarlierDay,
  getLaterDay,
  getMonthDay,
} from '../../domain/repeats/schedule';
import { repeatRows } from '../derived/repeatDays';
import { listSkipsFrom } from '../derived/skipList';
import { editRecord } from '../putRecord';
import { getPartySummary } from '../queries/parties';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';

function getYesterday(tx: Transaction): Day {
  return addDays(tx.today, -1);
}

/** Returns the new start for an edit of `before`. New weekdays or months must not make past days wait, so they start where recording has got to. */
async function getStartChanges(
  tx: Transaction,
  before: Repeat,
  { weekdays, everyMonths }: Partial<RepeatInput>,
): Promise<Partial<RepeatInput>> {
  if (isEqual(weekdays, before.weekdays) && everyMonths === before.everyMonths)
    return {};
  const { today } = tx;
  const [row] = await repeatRows.getMany(tx, [before.id]);
  const nextDay = row?.nextDay ?? today;
  if (everyMonths && before.everyMonths)
    return { from: nextDay, monthDay: getMonthDay(before) };
  return {
    from: getLaterDay(before.from, getEarlierDay(nextDay, today)),
    monthDay: undefined,
  };
}

/** Adds a repeat or, if its id is known, applies `patch` to it. It records nothing, and changes no recorded entry. */
export async function saveRepeat(
  tx: Transaction,
  patch: Patch<RepeatInput>,
): Promise<Repeat> {
  const before = await getRecord(tx, 'repeats', patch.id);
  if (before?.deleted) refuse('record', 'notFound');
  const fields = { ...before, ...patch };
  const [{ currency }, party] = await Promise.all([
    requireRecord(tx, 'business', BUSINESS_ID),
    getPartySummary(tx, fields.partyId),
  ]);
  const repeat = await editRecord(tx, 'repeats', {
    ...(before
      ? await getStartChanges(tx, before, fields)
      : { createdAt: tx.nowMs, deleted: false }),
    ...patch,
    quantityMilli: fields.quantityMilli ?? UNIT_MILLI,
    note: fields.note ?? '',
    currency,
    partyType: party?.type,
  });

  checkQuantityFits(repeat, repeat.quantityMilli);
  if ((patch.from || patch.until) && repeat.until && repeat.until < repeat.from)
    refuse('until', 'endBeforeStart');
  if (!(await getRecord(tx, 'accounts', repeat.accountId)))
    refuse('accountId', 'accountNeeded');
  if (
    repeat.categoryId &&
    !(await getRecord(tx, 'categories', repeat.categoryId))
  )
    refuse('categoryId', 'categoryNeeded');
  return repeat;
}

/** Stops a repeat from being offered on the days of `period`. */
export async function skipRepeat(
  tx: Transaction,
  repeatId: string,
  { from, to }: Period,
  skipId = newId(),
): Promise<Skip> {
  await requireRecord(tx, 'repeats', repeatId);
  if (to < from) refuse('until', 'endBeforeStart');
  return editRecord(tx, 'skips', {
    id: skipId,
    createdAt: tx.nowMs,
    repeatId,
    from,
    dayCount: daysBetween(from, to) + 1,
  });
}

/** Ends, before `day`, every skip of the repeat that includes that day. */
export async function resumeRepeat(
  tx: Transaction,
  repeatId: string,
  day: Day,
): Promise<void> {
  for (const skip of await listSkipsFrom(tx, day))
    if (skip.repeatId === repeatId && skip.from <= day)
      await editRecord(tx, 'skips', {
        id: skip.id,
        dayCount: daysBetween(skip.from, day),
      });
}

/** The repeat is not offered from today on. Its missed days still wait. */
export async function endRepeat(tx: Transaction, id: string): Promise<void> {
  await requireRecord(tx, 'repeats', id);
  await editRecord(tx, 'repeats', { id, until: getYesterday(tx) });
}

async function skipUntilToday(
  tx: Transaction,
  repeat: Repeat,
  firstDay: Day,
): Promise<void> {
  const from = getLaterDay(firstDay, repeat.from);
  const to = getEarlierDay(getYesterday(tx), repeat.until ?? ALL_TIME.to);
  if (from <= to) await skipRepeat(tx, repeat.id, { from, to });
}

/** Offers an ended repeat again from today. */
export async function restartRepeat(
  tx: Transaction,
  id: string,
): Promise<void> {
  const { until } = await requireRecord(tx, 'repeats', id);
  if (!until) return;
  const repeat = await editRecord(tx, 'repeats', { id, until: undefined });
  await skipUntilToday(tx, repeat, addDays(until, 1));
}

/**
 * Skips the days for which a deleted repeat, or the repeats of a deleted or archived party, have been stopped.
 * Call it before each edit of a repeat or a party, since only its `updatedAt` tells when it stopped.
 */
export async function skipStoppedDays(
  tx: Transaction,
  collection: Collection,
  id: string,
): Promise<void> {
  if (collection === 'repeats') {
    const repeat = await getRecord(tx, collection, id);
    if (repeat?.deleted)
      await skipUntilToday(tx, repeat, dayAt(repeat.updatedAt));
  } else if (collection === 'parties') {
    const party = await getRecord(tx, collection, id);
    if (!party?.deleted && !party?.archived) return;
    for (const { repeat } of await repeatRows.getAll(tx))
      if (repeat.partyId === id)
        await skipUntilToday(tx, repeat, dayAt(party.updatedAt));
  }
}
