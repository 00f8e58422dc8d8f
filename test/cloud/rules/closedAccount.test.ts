import { doc, increment, writeBatch } from 'firebase/firestore';
import { COLLECTIONS } from '../../../src/domain/records';
import { allowed, documentOf, newOwner, RECORDS, seed } from './support';

const PUSH_BATCH_SIZE = 19;

test.each(COLLECTIONS)(
  'a closed account cannot create a document in %s',
  async collection => {
    const { uid, put } = newOwner();
    await seed(`closedAccounts/${uid}`, {});
    expect(await allowed(put(collection, RECORDS[collection]))).toBe(false);
  },
);

test('a full batch of creates stays within the document access limit', async () => {
  const { uid, db, refTo } = newOwner();
  const batch = writeBatch(db);
  batch.set(
    doc(db, `businesses/${uid}/sync/head`),
    { changeCount: increment(1) },
    { merge: true },
  );
  for (let index = 0; index < PUSH_BATCH_SIZE; index += 1) {
    const id = `entry-${index}`;
    batch.set(refTo('entries', id), documentOf({ ...RECORDS.entries, id }));
  }
  expect(await allowed(batch.commit())).toBe(true);
});
