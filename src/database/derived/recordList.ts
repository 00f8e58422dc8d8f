import type { Collection, Records } from '../../domain/records';
import type { Transaction } from '../transaction';
import type { Index } from './types';

interface Row {
  collection: Collection;
  record: Records[Collection];
}

function getListKey(tx: Transaction, collection: Collection): string {
  return tx.keys.derived(`list/${collection}`);
}

/** Returns every record, deleted ones too and oldest first, of a collection that has the `recordList` index. */
export async function getRecordList<C extends Collection>(
  tx: Transaction,
  collection: C,
): Promise<readonly Records[C][]> {
  return (await tx.get<Records[C][]>(getListKey(tx, collection))) ?? [];
}

/** Copies a collection of a few dozen records into one value. */
export const recordList: Index<Collection, Row> = {
  toRow: ({ record }, _isLive, collection) => ({ collection, record }),
  async update(tx, _removed, added) {
    for (const { collection, record } of added) {
      const others = (await getRecordList(tx, collection)).filter(
        ({ id }) => id !== record.id,
      );
      tx.set(
        getListKey(tx, collection),
        [...others, record].sort(
          (a, b) =>
            (a.createdAt ?? 0) - (b.createdAt ?? 0) || (a.id < b.id ? -1 : 1),
        ),
      );
    }
  },
};
