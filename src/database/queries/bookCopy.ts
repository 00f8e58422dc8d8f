import { type BookCopy, newCopy, putIn } from '../../domain/backup/copy';
import { COLLECTIONS } from '../../domain/records';
import { listRecordIds } from '../derived/recordIds';
import { getExisting } from '../stored';
import type { Transaction } from '../transaction';

/** Reads every record, deleted ones too, as they stand at one instant. */
export async function readBookCopy(tx: Transaction): Promise<BookCopy> {
  const copy = newCopy();
  for (const collection of COLLECTIONS) {
    const ids = await listRecordIds(tx, collection);
    for (const { record } of await getExisting(tx, collection, ids))
      putIn(copy, collection, record);
  }
  return copy;
}
