import type { Posting } from '../../domain/ledger/postings';
import type { Range, SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import { type PostingCells, postingOf } from './postingRows';
import { ShardedMap } from './shardedMap';
import type { Index } from './types';

// A deleted party's entries stay in the cashbook's and the day book's lists, whose readers skip them.

export const deletedPartyIds = new ShardedMap<true>('deletedParties', 10);

export const deletedParties: Index<'parties', string> = {
  toRow: ({ record }) => (record.deleted ? record.id : undefined),
  async update(tx, removed, added) {
    await deletedPartyIds.update(tx, removed, String, () => undefined);
    await deletedPartyIds.update(tx, added, String, () => true);
  },
};

export type LivePredicate = (posting: Posting) => boolean;

/** Returns a predicate that is false for the postings of deleted parties. */
export async function createLivePredicate(
  tx: Transaction,
): Promise<LivePredicate> {
  const shards = await deletedPartyIds.getShards(tx);
  return ({ partyId }) =>
    !partyId || !shards.some(shard => Object.hasOwn(shard, partyId));
}

/** Returns the postings of `range` without those of deleted parties, which do not count toward its `limit`. */
export async function readLivePostings<Row extends PostingCells>(
  tx: Transaction,
  list: SortedList<Row>,
  range: Range,
): Promise<Posting[]> {
  const { limit = Infinity } = range;
  for (let rowCount = limit; ; rowCount *= 4) {
    const [isLive, rows] = await Promise.all([
      createLivePredicate(tx),
      list.range({ ...range, limit: rowCount }),
    ]);
    const postings = rows.map(postingOf).filter(isLive);
    if (postings.length >= limit || rows.length < rowCount)
      return postings.slice(0, limit);
  }
}
