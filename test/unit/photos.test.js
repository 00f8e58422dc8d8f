import { MemoryStorage } from '../../dev/memoryStorage';
import {
  listAttachments,
  moveToBin,
  restoreFromBin,
  savePhotos,
} from '../../src/database';
import { DeviceStore } from '../../src/database/deviceStore';
import { DAY_MS } from '../../src/domain/calendar/days';
import { newId } from '../../src/domain/records/ids';
import { unlink } from '../../src/sync/link';
import { keepNewPhoto, removeAbandonedPhotos } from '../../src/sync/photoFiles';
import { removeExpiredPhotos } from '../../src/sync/photoRemoval';
import {
  fetchPhotos,
  locatePhoto,
  uploadPhotos,
} from '../../src/sync/photoTransfers';
import { MemoryServer } from './support/memoryCloud';
import { syncAll, twoPhones } from './support/phones';

// Here a file's URI is its content.
let server, remote, media, a, b;

function withPhotos(phone) {
  const disk = new Map();
  const files = {
    keepPhoto: async (name, uri) => void disk.set(name, uri),
    findPhoto: async name => disk.get(name),
    removePhoto: async name => void disk.delete(name),
  };
  const { signal } = new AbortController();
  const { uid } = phone.cloud.account;
  const held = () => [...disk.values()].sort();
  const deviceStore = new DeviceStore(new MemoryStorage(), jest.fn());
  return Object.assign(phone, { deviceStore, files, media, uid, signal, held });
}

const pick = (phone, uri) => keepNewPhoto(phone, { uri, sizeBytes: 100 });
const uploaded = () => [...remote.values()].sort();

async function attach(phone, entryId, ...uris) {
  const photos = await Promise.all(uris.map(uri => pick(phone, uri)));
  await phone.save(entryId, 500);
  await phone.write(savePhotos, entryId, [], photos);
  return photos;
}

beforeEach(async () => {
  server = new MemoryServer();
  remote = new Map();
  media = {
    put: jest.fn(async uri => {
      if (uri.startsWith('bad')) throw new Error('refused');
      const remoteKey = newId();
      remote.set(remoteKey, uri);
      return remoteKey;
    }),
    get: jest.fn(async remoteKey => remote.get(remoteKey)),
    remove: jest.fn(async remoteKey => void remote.delete(remoteKey)),
  };
  [a, b] = (await twoPhones(server)).map(withPhotos);
});

test('a photo is uploaded once, by the phone that took it, and reaches the other', async () => {
  await attach(a, 'sale', 'bill');
  await syncAll(a, b);
  for (const phone of [b, a, a])
    expect(await uploadPhotos(phone, [])).toEqual([]);
  expect(uploaded()).toEqual(['bill']);

  await syncAll(a, b);
  media.get.mockRejectedValueOnce(new Error('offline'));
  await fetchPhotos(b);
  expect(b.held()).toEqual([]);
  await fetchPhotos(b);
  expect(b.held()).toEqual(['bill']);
});

test('those who want a photo at the same time share one download', async () => {
  remote.set('key', 'bill');
  expect(
    await Promise.all([1, 2].map(() => locatePhoto(b, 'p', 'key'))),
  ).toEqual(['bill', 'bill']);
  expect(media.get).toHaveBeenCalledTimes(1);
});

test('uploads that keep failing hold up no other', async () => {
  await attach(a, 'sale', 'bad1', 'bad2', 'bad3', 'bad4', 'bill');
  const failed = await uploadPhotos(a, await uploadPhotos(a, []));
  expect(failed).toHaveLength(4);
  expect(uploaded()).toEqual(['bill']);
});

test('an upload that never answers fails, and goes through on the next try', async () => {
  const [{ id }] = await attach(a, 'sale', 'bill');
  media.put.mockImplementationOnce(() => {
    jest.useFakeTimers();
    Promise.resolve().then(() => {
      jest.runAllTimers();
      jest.useRealTimers();
    });
    return new Promise(() => {});
  });
  expect(await uploadPhotos(a, [])).toEqual([id]);
  expect(await uploadPhotos(a, [id])).toEqual([]);
  expect(uploaded()).toEqual(['bill']);
});

test('a photo that is removed during its upload stays removed', async () => {
  const photos = await attach(a, 'sale', 'bill');
  media.put.mockImplementationOnce(async () => {
    await a.write(savePhotos, 'sale', photos, []);
    return 'key';
  });
  await uploadPhotos(a, []);
  expect(await a.record('attachments', photos[0].id)).toMatchObject({
    deleted: true,
    remoteKey: 'key',
  });
});

test('an upload that ends after the book has left its account does not count', async () => {
  const [{ id }] = await attach(a, 'sale', 'bill');
  media.put.mockImplementationOnce(() => unlink(a.book).then(() => 'key'));
  await uploadPhotos(a, []);
  expect((await a.record('attachments', id)).remoteKey).toBeUndefined();
  expect(media.remove).toHaveBeenCalledWith('key');
});

test('at launch, only photos that are neither saved nor in the draft are cleared away', async () => {
  await attach(a, 'sale', 'saved');
  const drafted = await pick(a, 'drafted');
  await pick(a, 'discarded');
  await removeAbandonedPhotos(a, async () => [drafted]);
  expect(a.held()).toEqual(['drafted', 'saved']);
  await removeAbandonedPhotos(a, async () => []);
  expect(a.held()).toEqual(['saved']);
});

describe("a deleted entry's photo", () => {
  const serverNamesIt = () => a.read(listAttachments, 'sale');

  beforeEach(async () => {
    await attach(a, 'sale', 'bill');
    await uploadPhotos(a, []);
    await a.write(moveToBin, 'entries', 'sale');
  });

  test("stays until the server names it, whatever the phone's clock says", async () => {
    a.skewMs = 365 * DAY_MS;
    await removeExpiredPhotos(a, async () => []);
    expect([a.held(), uploaded()]).toEqual([['bill'], ['bill']]);
    a.skewMs = 0;
    await removeExpiredPhotos(a, serverNamesIt);
    expect([a.held(), uploaded()]).toEqual([[], []]);
  });

  test('stays if this phone has brought the entry back', async () => {
    await a.write(restoreFromBin, 'entries', 'sale');
    await removeExpiredPhotos(a, serverNamesIt);
    expect([a.held(), uploaded()]).toEqual([['bill'], ['bill']]);
  });

  test('is asked about weekly, and removed from the media store until that has worked', async () => {
    const ask = jest.fn(serverNamesIt);
    media.remove.mockRejectedValueOnce(new Error('offline'));
    for (const days of [0, 6, 8, 16]) {
      a.skewMs = days * DAY_MS;
      await removeExpiredPhotos(a, ask);
    }
    expect(ask).toHaveBeenCalledTimes(3);
    expect(media.remove).toHaveBeenCalledTimes(2);
    expect(uploaded()).toEqual([]);
  });
});
