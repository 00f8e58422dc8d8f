import { type BookCopy, newCopy, putIn } from '../../domain/backup/copy';
import { COLLECTIONS } from '../../domain/records';
import { listStored } from '../stored';
import type { Transaction } from '../transaction';

/** Reads every record, deleted ones too, as they stand at one instant. */
export async function readBookCopy(tx: Transaction): Promise<BookCopy> {
  const copy = newCopy();
  for (const collection of COLLECTIONS)
    for (const { record } of await listStored(tx, collection))
      putIn(copy, collection, record);
  return copy;
}
