import { closedAccountAt } from '../../../functions/src/backup/paths';
import { checkPassword } from '../../../src/api/auth';
import { editRecord } from '../../../src/database';
import { bookLink } from '../../../src/database/syncValues';
import {
  deleteCloudAccount,
  settleDeletions,
} from '../../../src/store/backupAccount';
import { followSession } from '../../../src/store/cloud/session';
import { currentUser } from '../../../src/store/cloud/state';
import { newUser } from '../support/emulators';
import { eventually, loseNext, newPhone, untilTestEnds } from './phone';
import { newShop, photo, put, sale, stored } from './support';

function withPhotoStores(phone, remoteKeys) {
  const kept = new Map();
  const remote = new Set(remoteKeys);
  const media = {
    down: [],
    async get(key) {
      if (media.down.includes('get') || !remote.has(key)) throw new Error();
      return `copy of ${key}`;
    },
    async remove(key) {
      if (media.down.includes('remove')) throw new Error();
      remote.delete(key);
    },
  };
  const files = {
    keepPhoto: async (name, uri) => void kept.set(name, uri),
    findPhoto: async name => kept.get(name),
  };
  return Object.assign(phone, { kept, remote, media, files });
}

/** It has one photo of its own, and has not heard of another phone's entry and photo. */
async function phoneWithPhotos() {
  const phone = withPhotoStores(await newPhone(), ['key-ours', 'key-theirs']);
  phone.kept.set('ours.jpg', 'taken here');
  await phone.sell('a', 500);
  await phone.book.write(tx =>
    editRecord(tx, 'attachments', photo('ours', 'a')),
  );
  await phone.sync.syncNow();
  await put(phone.owner, 'entries', [sale('b', 70)]);
  await put(phone.owner, 'attachments', [photo('theirs', 'b')]);
  return phone;
}

const remove = (phone, photosToLose?) =>
  deleteCloudAccount(phone, phone.user, photosToLose);

const stateOf = async phone => ({
  inCloud: Boolean(await stored(phone.owner, 'entries', 'a')),
  signedIn: Boolean(currentUser()),
  linked: Boolean(await phone.book.read(bookLink.get)),
  remotePhotos: phone.remote.size,
});
const UNTOUCHED = {
  inCloud: true,
  signedIn: true,
  linked: true,
  remotePhotos: 2,
};
const GONE = {
  inCloud: false,
  signedIn: false,
  linked: false,
  remotePhotos: 0,
};

test('the phone is left with the whole book and every photo, which a new account then gets', async () => {
  const phone = await phoneWithPhotos();
  expect(await remove(phone)).toEqual({ result: 'deleted' });
  expect(await stateOf(phone)).toEqual(GONE);
  expect(await phone.owedMinor()).toBe(570);
  expect([...phone.kept.values()]).toEqual([
    'taken here',
    'copy of key-theirs',
  ]);

  const next = await newUser();
  await phone.signInAs(next);
  await phone.sync.syncNow();
  expect((await stored(next, 'entries', 'b')).amountMinor).toBe(70);
  expect(await stored(next, 'attachments', 'theirs')).not.toHaveProperty(
    'remoteKey',
  );
  expect(phone.crashes.report).not.toHaveBeenCalled();
});

test('a photo that cannot be fetched stops it, until the owner gives that photo up', async () => {
  const phone = await phoneWithPhotos();
  phone.media.down = ['get'];
  expect(await remove(phone)).toEqual({ result: { photosMissing: 1 } });
  expect(await stateOf(phone)).toEqual(UNTOUCHED);
  expect(await remove(phone, 1)).toEqual({ result: 'deleted' });
  expect(await stateOf(phone)).toEqual(GONE);
});

test('photos that could not be removed are removed later', async () => {
  const phone = await phoneWithPhotos();
  phone.media.down = ['remove'];
  await remove(phone);
  expect(await stateOf(phone)).toEqual({ ...GONE, remotePhotos: 2 });
  phone.media.down = [];
  await settleDeletions(phone);
  expect(await stateOf(phone)).toEqual(GONE);
});

test.each([
  ['request', UNTOUCHED],
  ['reply', GONE],
])('after a lost %s the phone finds out what happened', async (what, state) => {
  const phone = await phoneWithPhotos();
  loseNext(what, 'deleteAccount');
  expect(await remove(phone)).toEqual({ failure: 'unreachable' });
  await settleDeletions(phone);
  expect(await stateOf(phone)).toEqual(state);
});

test('after a lost reply, the end of the session tells the phone to clear up', async () => {
  const phone = await phoneWithPhotos();
  loseNext('reply', 'deleteAccount');
  await remove(phone);
  untilTestEnds(await followSession(phone));
  const { auth } = await phone.firebase();
  await expect(auth.currentUser.reload()).rejects.toThrow();
  await eventually(() => expect(currentUser()).toBeUndefined());
  await settleDeletions(phone);
  expect(await stateOf(phone)).toEqual(GONE);
});

test('after a lost request, a session that ends for another reason removes no photos', async () => {
  const phone = await phoneWithPhotos();
  loseNext('request', 'deleteAccount');
  await remove(phone);
  untilTestEnds(await followSession(phone));
  // Firebase ends the session in the same way after a password change on another phone.
  await (await phone.firebase()).auth.signOut();
  await eventually(() => expect(currentUser()).toBeUndefined());
  await settleDeletions(phone);
  expect(await stateOf(phone)).toEqual({ ...UNTOUCHED, signedIn: false });
});

test("a phone with a book of its own keeps it, and still removes the account's photos", async () => {
  const owner = await newShop([sale('a', 500)]);
  await put(owner, 'attachments', [photo('bill', 'a')]);
  const phone = withPhotoStores(await newPhone(async () => owner), [
    'key-bill',
  ]);
  await phone.sell('own', 9);
  expect(await remove(phone)).toEqual({ result: 'deleted' });
  expect(await stateOf(phone)).toEqual(GONE);
  expect(await phone.owedMinor()).toBe(9);
});

test('a phone that cannot upload to a half-deleted account completes the deletion', async () => {
  const phone = await newPhone(newUser);
  const { uid, load, login } = phone.owner;
  await closedAccountAt(uid).set({});
  await expect(phone.sync.syncNow()).rejects.toMatchObject({
    kind: 'signedOut',
  });
  await expect(checkPassword(load, login)).rejects.toMatchObject({
    kind: 'refused',
  });
});
