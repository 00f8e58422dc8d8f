import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  increment,
  setDoc,
} from 'firebase/firestore';
import { allowed, newOwner, RECORDS, seed, signedOut } from './support';

const getHeadPath = uid => `businesses/${uid}/sync/head`;
const getChunkPath = uid => `businesses/${uid}/jobChunks/job-0`;
const CHUNK = { json: '[]' };

const writeHead = ({ db, uid }, fields) =>
  allowed(
    setDoc(
      doc(db, getHeadPath(uid)),
      { changeCount: increment(1), ...fields },
      { merge: true },
    ),
  );
const writeChunk = ({ db, uid }, fields = CHUNK) =>
  allowed(setDoc(doc(db, getChunkPath(uid)), fields));

describe('the head', () => {
  test('its owner opens and removes a journal', async () => {
    const owner = newOwner();
    await seed(getHeadPath(owner.uid), { planVersion: 3 });

    await writeHead(owner, { jobs: { job: 2 } });
    await writeHead(owner, { jobs: { job: deleteField() } });

    const head = await getDoc(doc(owner.db, getHeadPath(owner.uid)));
    expect(head.data()).toEqual({ changeCount: 2, jobs: {}, planVersion: 3 });
  });

  test.each([
    { planVersion: 9 },
    { changeCount: 5 },
    { changeCount: 6.5 },
    { jobs: 'job' },
    { role: 'admin' },
  ])('refuses %j', async fields => {
    const owner = newOwner();
    await seed(getHeadPath(owner.uid), { changeCount: 5, planVersion: 1 });

    expect(await writeHead(owner, fields)).toBe(false);
  });

  test.each([
    ['shard-31', true],
    ['other', false],
  ])('has a shard named %s: %s', async (id, expected) => {
    const { db, uid } = newOwner();
    const ref = doc(db, `businesses/${uid}/sync/${id}`);

    expect(await allowed(setDoc(ref, { changeCount: 1 }))).toBe(expected);
  });

  test('cannot be deleted', async () => {
    const { db, uid } = newOwner();
    await seed(getHeadPath(uid), { changeCount: 5 });

    expect(await allowed(deleteDoc(doc(db, getHeadPath(uid))))).toBe(false);
  });
});

describe("a journal's chunk", () => {
  test('its owner writes, reads and deletes it', async () => {
    const owner = newOwner();
    const ref = doc(owner.db, getChunkPath(owner.uid));

    expect([
      await writeChunk(owner),
      await writeChunk(owner),
      await allowed(getDoc(ref)),
      await allowed(deleteDoc(ref)),
    ]).toEqual([true, true, true, true]);
  });

  test.each([{ json: 5 }, { ...CHUNK, role: 'admin' }, {}])(
    'refuses %j',
    async fields => {
      expect(await writeChunk(newOwner(), fields)).toBe(false);
    },
  );
});

test.each([
  ['another user', () => newOwner().db],
  ['a signed-out client', signedOut],
])('%s has no access to the head or a chunk', async (_, openDatabase) => {
  const client = { uid: newOwner().uid, db: openDatabase() };
  const results = [
    await writeHead(client),
    await writeChunk(client),
    await allowed(
      getDocs(collection(client.db, `businesses/${client.uid}/sync`)),
    ),
  ];
  for (const path of [getHeadPath(client.uid), getChunkPath(client.uid)])
    for (const operation of [getDoc, deleteDoc])
      results.push(await allowed(operation(doc(client.db, path))));

  expect(results).not.toContain(true);
});

test('a closed account can create neither', async () => {
  const owner = newOwner();
  await seed(`closedAccounts/${owner.uid}`, {});

  expect([await writeHead(owner), await writeChunk(owner)]).toEqual([
    false,
    false,
  ]);
});

test.each([
  [Array(10).fill('edit'), true],
  [Array(11).fill('edit'), false],
  ['edit', false],
])('lostEditIds of %j is allowed: %s', async (lostEditIds, expected) => {
  expect(
    await allowed(
      newOwner().put('entries', { ...RECORDS.entries, lostEditIds }),
    ),
  ).toBe(expected);
});
