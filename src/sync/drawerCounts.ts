import {
  getCatalog,
  getCollectionRange,
  getCount,
  getExisting,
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
import { findEntryIds } from '../database/queries/partyRecords';
import { mergeSteps } from '../database/syncValues';
import { ALL_TIME } from '../domain/calendar/days';
import { getSignedMinor } from '../domain/cash/balanceEntries';
import { accountsEffectMinor } from '../domain/ledger/postings';
import { sumOf } from '../domain/money/amounts';
import type { Collection, Count, Entry, Version } from '../domain/records';
import { amend } from './amend';
import { setChecks } from './consistencyChecks';
import type { Run } from './run';
import { marksOf, stamp, wasWrittenHere } from './stamp';

/** How many of an account's latest counts take in changes that arrive late. */
const RECENT_COUNT_LIMIT = 31;

interface Change<C extends Collection = Collection> {
  before: Stored<C> | undefined;
  after: Stored<C>;
}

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

/** Whether this version of a record was saved before `count`, one of this phone's, was taken. */
function wasSavedBefore(
  tx: Transaction,
  { clock }: Run,
  version: Stored,
  { createdAt }: Count,
): boolean {
  const { updatedAt } = stamp(version, clock, tx.nowMs).record;
  // A count that a fast clock timed after now says nothing about what came before it.
  return (
    updatedAt - clock.serverMs + clock.phoneMs < createdAt &&
    createdAt <= tx.nowMs
  );
}

/** Whether some version of `entry` was saved before `count` was taken. */
function existedAtCount(
  tx: Transaction,
  run: Run,
  entry: Stored<'entries'>,
  count: Count,
): boolean {
  const { createdAt, enteredAt = createdAt } = entry.record;
  return enteredAt < count.createdAt || wasSavedBefore(tx, run, entry, count);
}

/** Whether the party of `entry` has been in the bin since before `count`. */
async function wasHiddenAtCount(
  tx: Transaction,
  run: Run,
  entry: Stored<'entries'> | undefined,
  count: Count,
): Promise<boolean> {
  const partyId = entry?.record.partyId;
  const party = partyId ? await getStored(tx, 'parties', partyId) : undefined;
  return party?.record.deleted ? wasSavedBefore(tx, run, party, count) : false;
}

/** Returns by how much the balance that `count` was compared with would have differed, had the book held `after`. */
async function getUnseenMinor(
  tx: Transaction,
  run: Run,
  { before, after }: Change<'entries'>,
  count: Count,
): Promise<number> {
  // An earlier day's difference was already missing from the drawer at any later count, whenever it was found.
  const isNewDifference = !before && after.record.reason === 'count';
  const isEarlier = isNewDifference || wasSavedBefore(tx, run, after, count);
  if (!isEarlier && !(before && existedAtCount(tx, run, before, count)))
    return 0;
  // A later edit may also carry an earlier move out of a merged party, whose deletion took the entry out of the count.
  const counted = isEarlier ? after : before;
  const wasHidden = await wasHiddenAtCount(tx, run, before, count);
  const isHidden = await wasHiddenAtCount(tx, run, after, count);
  return (
    (isHidden ? 0 : getEffectMinor(counted?.record, count)) -
    (wasHidden ? 0 : getEffectMinor(before?.record, count))
  );
}

/** Queues the counts that an entry from another phone affects: its own, and those of `ownCounts` that were taken after it was saved. */
async function queueCountsOfEntry(
  tx: Transaction,
  run: Run,
  ownCounts: readonly Count[],
  change: Change<'entries'>,
): Promise<void> {
  for (const entry of [change.before?.record, change.after.record]) {
    const count = entry?.reason === 'count' && (await getCount(tx, entry));
    if (count) await queueCountCheck(tx, count);
  }
  for (const count of ownCounts) {
    const unseenMinor = await getUnseenMinor(tx, run, change, count);
    if (unseenMinor !== 0) await queueCountCheck(tx, count, unseenMinor);
  }
}

/** A party takes its payments to the bin and back. Queues this phone's counts that were taken after that, without having seen it. */
export async function queueCountsOfParty(
  tx: Transaction,
  run: Run,
  { before, after }: Change<'parties'>,
): Promise<void> {
  const { id, deleted } = after.record;
  if (deleted === Boolean(before?.record.deleted)) return;
  const counts = (await listOwnCounts(tx)).filter(count =>
    wasSavedBefore(tx, run, after, count),
  );
  if (counts.length === 0) return;
  const entries = await getExisting(tx, 'entries', await findEntryIds(tx, id));
  for (const count of counts) {
    const effectMinor = sumOf(
      entries.filter(entry => existedAtCount(tx, run, entry, count)),
      ({ record }) => getEffectMinor(record, count),
    );
    if (effectMinor !== 0)
      await queueCountCheck(tx, count, deleted ? -effectMinor : effectMinor);
  }
}

/** Queues the counts that a received revision affects. */
export async function queueCountChecks(
  tx: Transaction,
  run: Run,
  ownCounts: readonly Count[],
  collection: Collection,
  change: Change,
): Promise<void> {
  if (collection === 'counts' && change.before)
    await queueCountCheck(tx, change.after.record as Count);
  if (collection === 'parties')
    await queueCountsOfParty(tx, run, change as Change<'parties'>);
  if (collection === 'entries')
    await queueCountsOfEntry(tx, run, ownCounts, change as Change<'entries'>);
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
    for (const ownCount of ownCounts) {
      const changeMinor =
        getEffectMinor(after, ownCount) -
        getEffectMinor(stored?.record, ownCount);
      if (changeMinor !== 0) await queueCountCheck(tx, ownCount, changeMinor);
    }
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
