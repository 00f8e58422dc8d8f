import { MemoryStorage } from '../../../dev/memoryStorage';
import { createServerClock } from '../../../src/api/serverTime';
import { editRecord, saveBusiness, savePhotos } from '../../../src/database';
import { DeviceStore } from '../../../src/database/deviceStore';
import {
  startPhotoWorker,
  startWaitingPhotoWorker,
} from '../../../src/store/photos';
import {
  startSyncStatusWorker,
  startSyncWorker,
  SyncRunner,
} from '../../../src/store/sync';
import { BookLinker } from '../../../src/store/syncLink';
import { useSyncStatus } from '../../../src/store/syncStatus';
import { startWorkers } from '../../../src/store/workers';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, MINUTE_MS, Phone, SHOP, twoPhones } from '../support/phones';
import { PHOTO } from '../support/syncCases';

const WORKERS = [
  startSyncStatusWorker,
  startSyncWorker,
  startPhotoWorker,
  startWaitingPhotoWorker,
];

let server, a, b, stopApp;
beforeEach(async () => {
  jest.useFakeTimers();
  server = new MemoryServer();
  [a, b] = await twoPhones(server);
});
afterEach(() => {
  stopApp?.();
  jest.useRealTimers();
});

const getStatus = useSyncStatus.getState;

function passTime(durationMs) {
  server.pass(durationMs);
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app's sync and photo workers on `phone`, and lets the first sync end. */
async function launchApp(phone) {
  stopApp?.();
  useSyncStatus.setState(useSyncStatus.getInitialState(), true);
  const onChange = () => () => undefined;
  const disk = new Map();
  const context = {
    book: phone.book,
    user: server.account,
    sync: new SyncRunner(() => phone.cloud),
    deviceStore: (phone.deviceStore ??= new DeviceStore(
      new MemoryStorage(),
      jest.fn(),
    )),
    firebase: () => Promise.reject(new Error('This test has no functions')),
    release: { version: '1.0.0' },
    network: { isOnline: () => true, onChange },
    appState: { isForeground: () => true, onChange },
    crashes: { report: jest.fn() },
    media: { put: jest.fn(async () => 'key'), get: jest.fn(async () => 'uri') },
    files: {
      findPhoto: async name => disk.get(name),
      keepPhoto: async (name, uri) => disk.set(name, uri),
    },
  };
  stopApp = startWorkers(WORKERS, context);
  await passTime(1000);
  return context;
}

describe('cost', () => {
  test('an idle hour takes 80 reads and no function call', async () => {
    await launchApp(a);
    Object.assign(server, { readCount: 0, callCount: 0 });

    await passTime(HOUR_MS);

    expect(server).toMatchObject({ readCount: 80, callCount: 0 });
  });

  test("a phone's own entry causes no pull", async () => {
    await launchApp(a);
    const list = jest.spyOn(a.cloud, 'list');

    await a.save('sale', 5);
    await passTime(2 * MINUTE_MS);

    expect([await a.stateOf('sale'), list.mock.calls]).toEqual(['synced', []]);
  });

  test("another phone's entry shows within a minute", async () => {
    await launchApp(a);
    await b.save('sale', 5);
    await b.sync();

    await passTime(50_000);

    expect((await a.overview()).cashInHandMinor).toBe(5);
  });
});

describe("the server's time", () => {
  test('is not asked again a minute later', async () => {
    const getNowMs = createServerClock(jest.fn().mockResolvedValueOnce(7));
    await getNowMs();
    jest.advanceTimersByTime(MINUTE_MS);

    expect(await getNowMs()).toBe(7 + MINUTE_MS);
  });

  test("is asked again after the phone's clock is changed", async () => {
    const getNowMs = createServerClock(async () => 7);
    await getNowMs();
    jest.setSystemTime(Date.now() + MINUTE_MS);

    expect(await getNowMs()).toBe(7);
  });
});

describe('a book that is started after its download failed', () => {
  let phone;
  beforeEach(async () => {
    phone = await Phone.open(server);
    await launchApp(phone);
    useSyncStatus.setState({ mayAsk: false });
    await phone.write(saveBusiness, SHOP);
    await phone.save('sale', 5);
    await passTime(MINUTE_MS);
  });

  test('raises the two-books question', () => {
    expect(getStatus()).toMatchObject({ question: 'twoBooks', mayAsk: true });
  });

  test('keeps the question after a restart, without opening it again', async () => {
    await launchApp(phone);

    expect(getStatus()).toMatchObject({ question: 'twoBooks', mayAsk: false });
  });
});

describe('photos', () => {
  beforeEach(async () => {
    await a.save('sale', 5);
    await a.sync();
  });

  async function uploadPhotoFromA() {
    await a.write(savePhotos, 'sale', [], [PHOTO]);
    await a.write(editRecord, 'attachments', {
      id: PHOTO.id,
      remoteKey: 'key',
    });
    await a.sync();
    await passTime(MINUTE_MS);
  }

  test('one that fails to upload is counted as waiting until it succeeds', async () => {
    const { files, media } = await launchApp(a);
    media.put.mockRejectedValueOnce(new Error('refused'));
    await files.keepPhoto('photo.jpg', 'uri');
    await a.write(savePhotos, 'sale', [], [PHOTO]);

    await passTime(2000);
    expect(getStatus()).toMatchObject({ waiting: 0, photosWaiting: 1 });

    await passTime(MINUTE_MS);
    expect(getStatus().photosWaiting).toBe(0);
  });

  test('one is fetched right after the sync that brings it, however recent the last fetch', async () => {
    await a.write(savePhotos, 'sale', [], [{ ...PHOTO, id: 'earlier' }]);
    await a.sync();
    const { files } = await launchApp(b);

    await uploadPhotoFromA();

    expect(await files.findPhoto('photo.jpg')).toBe('uri');
  });

  test('before the book leaves its account, one that cannot be fetched is counted', async () => {
    const { media, sync } = await launchApp(b);
    media.get.mockRejectedValue(new Error('refused'));
    await uploadPhotoFromA();
    const linker = new BookLinker(sync);

    expect(await linker.fetchPhotos()).toBe(1);

    media.get.mockResolvedValue('uri');
    expect(await linker.fetchPhotos()).toBe(0);
  });
});
