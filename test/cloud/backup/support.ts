import { Timestamp } from 'firebase-admin/firestore';
import {
  backupsAt,
  chunksAt,
  recordAt,
  snapshotsAt,
} from '../../../functions/src/backup/paths';
import {
  advanceRestore,
  listBackups,
  previewRestore,
  takeBackup,
} from '../../../src/api/backup';
import { isFinished } from '../../../src/domain/backup/protocol';
import { chunks } from '../../../src/utils/chunks';
import { DAY_MS } from '../../../src/domain/calendar/days';
import { newId } from '../../../src/domain/records/ids';
import { copyOf, saleNumber } from '../../unit/backup/copies';
import { openShop } from '../../unit/support/books';
import { adminDb, newSubscriber } from '../support/emulators';

export const refusedFor = reason => ({ kind: 'refused', reason });

export const sale = (id, amountMinor, fields?) =>
  saleNumber(1, { id, amountMinor, ...fields });

export const sales = count =>
  Array.from({ length: count }, (_, number) =>
    saleNumber(number, { amountMinor: 100 }),
  );

export const photo = (id, entryId) => ({
  id,
  entryId,
  createdAt: 1,
  updatedAt: 1,
  deleted: false,
  mime: 'image/jpeg',
  sizeBytes: 9,
  remoteKey: `key-${id}`,
});

/** Stores records as the next edit of each, as though a phone had sent them `daysAgo`. */
export async function put({ uid }, collection, records, daysAgo = 0) {
  for (const some of chunks(records, 500)) {
    const stored = await adminDb.getAll(
      ...some.map(({ id }) => recordAt(uid, collection, id)),
    );
    const batch = adminDb.batch();
    for (const [index, before] of stored.entries())
      batch.set(before.ref, {
        ...before.data(),
        ...JSON.parse(JSON.stringify(some[index])),
        editId: newId(),
        rev: (before.get('rev') ?? 0) + 1,
        serverTime: Timestamp.fromMillis(Date.now() - daysAgo * DAY_MS),
      });
    await batch.commit();
  }
}

export const bin = (user, collection, id, daysAgo = 0) =>
  put(
    user,
    collection,
    [{ id, deleted: true, deletedAt: Date.now() - daysAgo * DAY_MS }],
    daysAgo,
  );

/** An account whose book went up yesterday, with the customer `ram` and these entries. */
export async function newShop(entries = [], newOwner = newSubscriber) {
  const user = await newOwner();
  const copy = await copyOf((await openShop()).book);
  for (const [collection, records] of Object.entries(copy))
    await put(
      user,
      collection,
      [...records.values()].map(record => ({ ...record, updatedAt: 1 })),
      1,
    );
  await put(user, 'entries', entries, 1);
  return user;
}

export const stored = async ({ uid }, collection, id) =>
  (await recordAt(uid, collection, id).get()).data();

export const storedChunkIds = async ({ uid }) =>
  (await chunksAt(uid).select().get()).docs.map(({ id }) => id);

/** The chunks that the account's backups and its restore name. */
export async function namedChunkIds({ uid }) {
  const holders = [
    await backupsAt(uid).get(),
    ...(await snapshotsAt(uid).get()).docs,
  ];
  return [...new Set(holders.flatMap(doc => doc.get('chunkIds') ?? []))].sort();
}

export const backUp = ({ load }, requestId = newId()) =>
  takeBackup(load, { kind: 'manual', requestId });

export const backupsOf = async ({ load }) => (await listBackups(load)).backups;

export async function requestFor({ load }, { id: backupId }, mode) {
  const { restoreId } = (await previewRestore(load, { backupId }))[mode];
  return { restoreId, backupId, mode };
}

export async function finish({ load }, request) {
  while (!isFinished(await advanceRestore(load, request)));
}

export const restore = async (user, backup, mode) =>
  finish(user, await requestFor(user, backup, mode));

/** What the cloud's book is owed now. */
export const owedMinor = async ({ load }, { id: backupId }) =>
  (await previewRestore(load, { backupId })).merge.before.toReceiveMinor;
