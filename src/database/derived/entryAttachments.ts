import { ShardedMap } from './shardedMap';
import type { Index } from './types';

/** The ids of each entry's undeleted attachments. */
export const attachmentIdsByEntry = new ShardedMap<string[]>(
  'attachments',
  256,
);

export const entryAttachments: Index<
  'attachments',
  { id: string; entryId: string }
> = {
  toRow: ({ record: { id, entryId } }, isLive) =>
    isLive ? { id, entryId } : undefined,
  async update(tx, removed, added) {
    await attachmentIdsByEntry.update(
      tx,
      removed,
      row => row.entryId,
      (ids = [], row) => {
        const remaining = ids.filter(id => id !== row.id);
        return remaining.length > 0 ? remaining : undefined;
      },
    );
    await attachmentIdsByEntry.update(
      tx,
      added,
      row => row.entryId,
      (ids = [], row) => [...ids, row.id],
    );
  },
};
