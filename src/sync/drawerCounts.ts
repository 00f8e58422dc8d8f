import {
  getCatalog,
  getCollectionRange,
  getCount,
  getListed,
  getStored,
  hasUnrequestedLoss,
  listCounts,
  listDifferenceEntries,
  listQueuedRefs,
  type Stored,
  type Transaction,
} from '../database';
import { planBalanceEntry } from '../database/commands/balanceEntries';
import { mergeSteps } from '../database/syncValues';
import { ALL_TIME } from '../domain/calendar/days';
import { getSignedMinor } from '../domain/cash/balanceEntries';
import { accountsEffectMinor } from '../domain/ledger/postings';
import { sumOf } from '../domain/money/amounts';
import type { Count, Entry, Version } from '../domain/records';
import { amend } from './amend';
import type { Revision } from './cloud';
import { setChecks } from './consistencyChecks';
import type { Run } from './run';
import { marksOf, stamp, wasWrittenHere } from './stamp';

/** How many of an account's latest counts take in changes that arrive late. */
const RECENT_COUNT_LIMIT = 31;

/** Returns the recent counts that this phone keeps true. A merged book or a refetched record is not a late change, so then there are none. */
export async function listOwnCounts(tx: Transaction): Promise<Count[]> {
  if ((await mergeSteps.get(tx)) || (await hasUnrequestedLoss(tx))) return [];
  const { accounts } = await getCatalog(tx);
  const options = { limit: RECENT_COUNT_LIMIT, descending: true };
  const lines = await Promise.all(
    accounts.map(({ id }) => listCounts(tx, id, ALL_TIME, options)),
  );
  const counts = await getListed(
    tx,
    lines.flat().map(({ id }) => ({ collection: 'counts' as const, id })),
  );
  // Only the phone that last wrote a count knows which entries the count was compared with.
  return counts.filter(wasWrittenHere).map(({ record }) => record);
}

/** Queues `count` for `reconcileCounts`. `unseenMinor` is money that moved before it without being in the book. */
async function queueCountCheck(
  tx: Transaction,
  { id, createdAt }: Count,
  unseenMinor = 0,
): Promise<void> {
  const earlier = (await getStored(tx, 'counts', id))?.marks?.checks
    ?.difference;
  const earlierMinor =
    earlier?.createdAt === createdAt ? earlier.unseenMinor : 0;
  await setChecks(tx, 'counts', id, {
    difference: { createdAt, unseenMinor: earlierMinor + unseenMinor },
  });
}

/** Returns what `entry` adds to the balance that `count` is compared with. */
function getEffectMinor(entry: Entry | undefined, count: Count): number {
  if (!entry || entry.deleted || entry.date > count.date) return 0;
  if (entry.reason === 'count' && entry.date === count.date) return 0;
  return accountsEffectMinor(entry, new Set([count.accountId]));
}

async function findDeletedParty(
  tx: Transaction,
  entry: Entry | undefined,
): Promise<Stored | undefined> {
  const party =
    entry?.partyId && (await getStored(tx, 'parties', entry.partyId));
  return party && party.record.deleted ? party : undefined;
}

async function queueUnseenChange(
  tx: Transaction,
  counts: readonly Count[],
  before: Entry | undefined,
  after: Entry,
): Promise<void> {
  if (counts.length === 0) return;
  const oldParty = await findDeletedParty(tx, before);
  // A merge or an undone import deletes the party that it emptied, and that deletion arrives before the entries.
  const hasLeftParty = after.deleted || after.partyId !== before?.partyId;
  const wasHidden = oldParty && (wasWrittenHere(oldParty) || !hasLeftParty);
  const isHidden = await findDeletedParty(tx, after);
  for (const count of counts) {
    const changeMinor =
      (isHidden ? 0 : getEffectMinor(after, count)) -
      (wasHidden ? 0 : getEffectMinor(before, count));
    if (changeMinor !== 0) await queueCountCheck(tx, count, changeMinor);
  }
}

/** Queues the counts that an entry from another phone affects: its own, and those of `ownCounts` that were taken after it was saved. */
async function queueCountsOfEntry(
  tx: Transaction,
  { clock }: Run,
  ownCounts: readonly Count[],
  before: Entry | undefined,
  after: Entry,
): Promise<void> {
  for (const entry of [before, after]) {
    const count = entry?.reason === 'count' && (await getCount(tx, entry));
    if (count) await queueCountCheck(tx, count);
  }
  const savedAtPhoneMs = after.updatedAt - clock.serverMs + clock.phoneMs;
  // A count that a fast clock timed after now says nothing about what came before it.
  const laterCounts = ownCounts.filter(
    ({ createdAt }) => createdAt > savedAtPhoneMs && createdAt <= tx.nowMs,
  );
  // An earlier day's difference was already missing from the drawer at any later count, whenever it was found.
  const isNewDifference = !before && after.reason === 'count';
  await queueUnseenChange(
    tx,
    isNewDifference ? ownCounts : laterCounts,
    before,
    after,
  );
}

/** Queues the counts that a received revision affects. `before` is the version that it replaced. */
export async function queueCountChecks(
  tx: Transaction,
  run: Run,
  ownCounts: readonly Count[],
  before: Stored['record'] | undefined,
  { collection, record }: Revision,
): Promise<void> {
  if (collection === 'counts' && before)
    await queueCountCheck(tx, record as Count);
  if (collection === 'entries')
    await queueCountsOfEntry(
      tx,
      run,
      ownCounts,
      before as Entry | undefined,
      record as Entry,
    );
}

/** Such an entry follows its count, so only the count needs a line in the edit log. */
export async function isDifferenceOfCount(
  tx: Transaction,
  { collection, record }: Version,
): Promise<boolean> {
  return (
    collection === 'entries' &&
    record.reason === 'count' &&
    (await getCount(tx, record)) !== undefined
  );
}

/** Makes the day's difference entry agree with `count`, whose `updatedAt` is by the server's clock. */
async function alignDifference(
  tx: Transaction,
  run: Run,
  count: Count,
): Promise<void> {
  const { accountId, date, createdAt, updatedAt, editId } = count;
  const signedMinor = count.differenceMinor;
  const existing = await listDifferenceEntries(tx, count);
  if (sumOf(existing, getSignedMinor) === signedMinor) return;

  const ownCounts = await listOwnCounts(tx);
  const patches = await planBalanceEntry(
    tx,
    { reason: 'count', accountId, date, createdAt, signedMinor },
    existing,
  );
  for (const patch of patches) {
    const stored = await getStored(tx, 'entries', patch.id);
    // The patch for a new entry has every other field.
    const record = { ...patch, updatedAt, editId } as Entry;
    const base = stored ?? {
      record,
      syncState: 'local',
      marks: marksOf(record, 0),
    };
    const after = await amend(tx, run, 'entries', base, patch);
    await queueUnseenChange(tx, ownCounts, stored?.record, after);
  }
}

/** Returns false if no check is queued. */
async function reconcileNextCount(tx: Transaction, run: Run): Promise<boolean> {
  // Ids sort by day, and a day's difference affects only later counts.
  const [ref] = await listQueuedRefs(tx, 'checks', {
    ...getCollectionRange('counts'),
    limit: 1,
  });
  if (!ref) return false;
  const check = (await getStored(tx, 'counts', ref.id))?.marks?.checks
    ?.difference;
  await setChecks(tx, 'counts', ref.id, undefined);

  const stored = await getStored(tx, 'counts', ref.id);
  if (!stored || stored.record.deleted) return true;
  let count = stamp(stored, run.clock, tx.nowMs).record;
  const isSameCount = check?.createdAt === count.createdAt;
  if (isSameCount && check.unseenMinor !== 0 && wasWrittenHere(stored))
    count = await amend(tx, run, 'counts', stored, {
      differenceMinor: count.differenceMinor - check.unseenMinor,
    });
  await alignDifference(tx, run, count);
  return true;
}

/** After a whole pull, gives each queued count its one difference entry, corrected for the entries that it had not seen. */
export async function reconcileCounts(run: Run): Promise<void> {
  while (await run.book.write(tx => reconcileNextCount(tx, run)));
}
