import { getManyStored, putStored } from '../../../src/database';
import { newCopy, putIn } from '../../../src/domain/backup/copy';
import { editsBetween, restored } from '../../../src/domain/backup/restore';
import { newId } from '../../../src/domain/records/ids';
import { getDefinition } from '../../../src/domain/records';

export async function copyOf(book) {
  const copy = newCopy();
  for (const [collection, ids] of Object.entries(await book.recordIds()))
    for (const { record } of await book.read(tx =>
      getManyStored(tx, collection, ids),
    ))
      putIn(copy, collection, record);
  return copy;
}

/** Puts a restore's edits into a phone's book, as sync would. Each must be a valid record. */
export async function restoreInto({ book }, backup, mode) {
  const now = await copyOf(book);
  const edits = editsBetween(now, restored(now, backup, mode));
  await book.write(async tx => {
    for (const { collection, record } of edits)
      await putStored(tx, collection, {
        syncState: 'synced',
        record: getDefinition(collection)
          .getSchema()
          .parse({
            ...record,
            ...(record.deleted && { deletedAt: record.deletedAt ?? tx.nowMs }),
            editId: newId(),
          }),
      });
  });
  return edits;
}

/** A record for a book too large to enter one by one. */
export const saleNumber = (number, fields) => ({
  id: `sale-${number}`,
  createdAt: number,
  updatedAt: number,
  editId: 'first',
  deleted: false,
  kind: 'credit',
  amountMinor: 100 + number,
  currency: 'INR',
  partyId: 'ram',
  partyType: 'customer',
  accountId: 'cash',
  date: '2026-12-01',
  note: '',
  ...fields,
});
