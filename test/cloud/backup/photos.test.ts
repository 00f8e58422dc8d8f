import { snapshotsAt } from '../../../functions/src/backup/paths';
import { removablePhotos } from '../../../src/api/backup';
import { DAY_MS } from '../../../src/domain/calendar/days';
import { newUser } from '../support/emulators';
import { backUp, bin, newShop, photo, put, sale } from './support';

const HOLDERS = [
  ['attachments', 'bill'],
  ['entries', 'a'],
  ['parties', 'ram'],
];
const BILL = [{ id: 'bill', remoteKey: 'key-bill' }];

async function shopWithPhotos(newOwner?) {
  const user = await newShop(
    [sale('a', 1), sale('b', 1, { partyId: 'mill', partyType: 'supplier' })],
    newOwner,
  );
  await put(
    user,
    'attachments',
    [photo('bill', 'a'), photo('in-use', 'b')],
    60,
  );
  return user;
}

/** A backup from before the deletions that the tests date back. */
async function oldBackup(user) {
  const snapshot = snapshotsAt(user.uid).doc((await backUp(user)).id);
  await snapshot.update({ takenAtMs: Date.now() - 50 * DAY_MS });
  return snapshot;
}

test.each(HOLDERS)(
  "a free user's photo may go 30 days after a deletion in %s",
  async (collection, id) => {
    const user = await shopWithPhotos(newUser);
    await bin(user, collection, id, 29.9);
    expect(await removablePhotos(user.load)).toEqual([]);
    await bin(user, collection, id, 30);
    expect(await removablePhotos(user.load)).toEqual(BILL);
    expect(await removablePhotos(user.load)).toEqual(BILL);
    expect(await removablePhotos((await newUser()).load)).toEqual([]);
  },
);

test('a clock that was a year slow does not shorten the wait', async () => {
  const user = await shopWithPhotos();
  const deletedAt = Date.now() - 365 * DAY_MS;
  await put(user, 'entries', [{ id: 'a', deleted: true, deletedAt }]);
  expect(await removablePhotos(user.load)).toEqual([]);
});

test.each(HOLDERS)(
  'after a deletion in %s, a photo stays as long as a backup shows it',
  async (collection, id) => {
    const user = await shopWithPhotos();
    const snapshot = await oldBackup(user);
    await bin(user, collection, id, 40);
    await backUp(user);
    expect(await removablePhotos(user.load)).toEqual([]);
    await snapshot.delete();
    expect(await removablePhotos(user.load)).toEqual(BILL);
  },
);

test('a later photo stays while a merge would bring it back with its party', async () => {
  const user = await newShop();
  await oldBackup(user);
  await put(user, 'entries', [sale('a', 1)], 45);
  await put(user, 'attachments', [photo('bill', 'a')], 45);
  await bin(user, 'parties', 'ram', 40);
  expect(await removablePhotos(user.load)).toEqual([]);
});
