import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { bookAt, recordAt } from '../../../functions/src/backup/paths';
import {
  advanceRestore,
  listBackups,
  previewRestore,
} from '../../../src/api/backup';
import { getDefinition } from '../../../src/domain/records';
import { secondPhoneOf } from '../support/emulators';
import {
  backUp,
  backupsOf,
  bin,
  finish,
  namedChunkIds,
  newShop,
  owedMinor,
  put,
  refusedFor,
  requestFor,
  restore,
  sale,
  sales,
  stored,
  storedChunkIds,
} from './support';

const entriesOf = async ({ uid }) =>
  (await bookAt(uid).collection('entries').get()).docs.map(d => d.data());

describe('a book with a deleted, an edited, a lost and a later entry', () => {
  let user, backup;
  beforeEach(async () => {
    user = await newShop([
      sale('deleted', 100),
      sale('edited', 20),
      sale('lost', 5),
    ]);
    backup = await backUp(user);
    await bin(user, 'entries', 'deleted');
    await put(user, 'entries', [
      sale('edited', 30, { updatedAt: Date.now() + 240_000 }),
      sale('later', 4000),
    ]);
    await recordAt(user.uid, 'entries', 'lost').delete();
  });

  test('a preview, however often asked, gives both outcomes and changes nothing', async () => {
    const before = await entriesOf(user);
    const ask = () => previewRestore(user.load, { backupId: backup.id });
    const previews = await ask();
    expect(previews).toMatchObject({
      merge: { edits: 2, after: { toReceiveMinor: 4135 } },
      replace: { edits: 4, after: backup.summary },
    });
    expect(await ask()).toEqual(previews);
    expect(await entriesOf(user)).toEqual(before);
    expect(await backupsOf(user)).toEqual([backup]);
  });

  test.each([
    ['merge', 4135],
    ['replace', 125],
  ])('a %s leaves %i, and its safety backup undoes it', async (mode, owed) => {
    await restore(user, backup, mode);
    expect(await owedMinor(user, backup)).toBe(owed);
    const [safety] = await backupsOf(user);
    expect(safety.kind).toBe('safety');
    await restore(user, safety, 'replace');
    expect(await owedMinor(user, backup)).toBe(4030);
  });

  test("a restore writes valid new edits, on which a phone's next edit can build", async () => {
    const old = await stored(user, 'entries', 'edited');
    await restore(user, backup, 'replace');
    for (const { rev, serverTime, ...record } of await entriesOf(user))
      expect(getDefinition('entries').getSchema().parse(record)).toStrictEqual(
        record,
      );
    const { deletedAt } = await stored(user, 'entries', 'later');
    expect(deletedAt).toBeGreaterThan(backup.takenAtMs);

    const edit = await stored(user, 'entries', 'edited');
    expect(edit.rev).toBe(old.rev + 1);
    expect(edit.editId).not.toBe(old.editId);
    expect(edit.updatedAt).toBeGreaterThan(old.updatedAt);
    expect(edit.serverTime > old.serverTime).toBe(true);
    await setDoc(doc(user.firestore, `businesses/${user.uid}/entries/edited`), {
      ...edit,
      rev: edit.rev + 1,
      serverTime: serverTimestamp(),
    });
  });

  test('repeating a restore, at once or after more work, changes nothing', async () => {
    const request = await requestFor(user, backup, 'replace');
    await Promise.all([finish(user, request), finish(user, request)]);
    expect((await stored(user, 'entries', 'later')).rev).toBe(2);
    await put(user, 'entries', [sale('next', 1)]);
    const before = await entriesOf(user);
    await finish(user, request);
    expect(await entriesOf(user)).toEqual(before);
    expect(await backupsOf(user)).toHaveLength(2);
  });

  test('a restore that would do more than its preview showed is refused', async () => {
    const request = await requestFor(user, backup, 'replace');
    await put(user, 'entries', [sale('unseen', 1)]);
    await expect(advanceRestore(user.load, request)).rejects.toMatchObject(
      refusedFor('bookChanged'),
    );
    expect(await owedMinor(user, backup)).toBe(4031);
  });
});

test('a restore with nothing to change makes no safety backup', async () => {
  const user = await newShop([sale('a', 1)]);
  const backup = await backUp(user);
  await restore(user, backup, 'replace');
  expect(await backupsOf(user)).toEqual([backup]);
});

test('another phone finishes a restore that was cut short, and an edit made meanwhile stands', async () => {
  const user = await newShop([sale('a', 5)]);
  const backup = await backUp(user);
  await put(user, 'entries', [...sales(1199), sale('zz', 60)]);
  const request = await requestFor(user, backup, 'replace');
  await advanceRestore(user.load, request);

  const other = await secondPhoneOf(user);
  const { done, total, ...resumed } = (await listBackups(other.load))
    .unfinished;
  expect([done, total, resumed]).toEqual([1000, 1200, request]);
  for (const tooSoon of [backUp, () => requestFor(other, backup, 'merge')])
    await expect(tooSoon(other)).rejects.toMatchObject(
      refusedFor('restoreUnfinished'),
    );

  await put(other, 'entries', [sale('zz', 70)]);
  await Promise.all([finish(other, resumed), finish(user, request)]);
  expect((await listBackups(other.load)).unfinished).toBeNull();
  expect(await owedMinor(user, backup)).toBe(75);
  expect((await entriesOf(user)).filter(({ rev }) => rev > 2)).toEqual([]);
  expect(await storedChunkIds(user)).toEqual(await namedChunkIds(user));
});
