import { editRecord, moveToBin, savePhotos } from '../../../src/database';
import { requeueRefused } from '../../../src/sync/conflictRecovery';
import { syncBook } from '../../../src/sync/syncBook';
import { saveAll } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, syncAll, twoPhones } from '../support/phones';
import { kindsIn, sales, syncCases } from '../support/syncCases';

describe('on any server', () => syncCases(() => new MemoryServer()));

describe('with a server that the test steers', () => {
  let server, a, b;
  beforeEach(async () => {
    server = new MemoryServer();
    [a, b] = await twoPhones(server);
  });

  /** Runs `act` once, just before the phone's next push leaves. */
  function beforeNextPush(phone, act) {
    const { cloud } = phone;
    const push = async revisions => {
      phone.cloud = Object.assign(phone.cloud, cloud);
      await act();
      return cloud.push(revisions);
    };
    phone.cloud = { ...cloud, push };
  }

  test('an edit made while its entry is on the way is sent too', async () => {
    await a.save('sale', 1);
    beforeNextPush(a, () => a.save('sale', 2));
    await a.sync();
    await b.sync();
    expect((await b.overview()).cashInHandMinor).toBe(2);
  });

  test('another phone getting in between pull and push is a conflict, not a refusal', async () => {
    await a.save('sale', 1);
    await syncAll(a, b);
    await b.save('sale', 2);
    server.pass(HOUR_MS);
    await a.save('sale', 3);
    beforeNextPush(a, b.sync);
    expect(await a.sync()).toMatchObject({ sent: 1, refused: 0 });
    expect((await syncAll(a, b))['entries/sale'].amountMinor).toBe(3);
    expect(await kindsIn(a)).toEqual(['lost']);
  });

  test('a party comes back even if the phone that deleted it never syncs again', async () => {
    await a.write(moveToBin, 'parties', 'ram');
    await b.save('sale', 50, { partyId: 'ram' });
    server.pass(HOUR_MS);
    beforeNextPush(b, a.sync);
    await syncAll(b);
    expect((await b.overview()).toReceiveMinor).toBe(50);
  });

  test('a party that a restore puts in the bin stays there', async () => {
    await a.save('seen', 5, { partyId: 'ram' });
    await syncAll(a, b);
    await b.save('unseen', 50, { partyId: 'ram' });
    await b.sync();
    server.pass(1000);
    server.edit('parties', 'ram', { deleted: true });
    server.pass(1000);
    server.edit('entries', 'seen', { amountMinor: 4 });
    expect((await syncAll(a, b))['parties/ram'].deleted).toBe(true);
  });

  describe('when one phone removes a photo that another is uploading', () => {
    const PHOTO = { id: 'photo', mime: 'image/jpeg', sizeBytes: 9 };
    const removePhoto = () => b.write(savePhotos, 'sale', [PHOTO], []);
    const recordUpload = async () =>
      a.write(editRecord, 'attachments', {
        ...(await a.record('attachments', 'photo')),
        remoteKey: 'key',
      });

    beforeEach(async () => {
      await a.save('sale', 1);
      await a.write(savePhotos, 'sale', [], [PHOTO]);
      await syncAll(a, b);
    });

    test.each([
      ['removal', 'remover'],
      ['removal', 'uploader'],
      ['upload', 'remover'],
      ['upload', 'uploader'],
    ])(
      'it stays removed and keeps its remoteKey: %s first, %s syncs first',
      async (firstEdit, firstToSync) => {
        const edits = [removePhoto, recordUpload];
        if (firstEdit === 'upload') edits.reverse();
        for (const edit of edits) {
          server.pass(HOUR_MS);
          await edit();
        }
        const phones = firstToSync === 'uploader' ? [a, b] : [b, a];
        expect((await syncAll(...phones))['attachments/photo']).toMatchObject({
          deleted: true,
          remoteKey: 'key',
        });
      },
    );
  });

  test('an upload reports its progress', async () => {
    await saveAll(a.book, sales(60));
    const onProgress = jest.fn();
    await syncBook(a.book, a.cloud, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual(
      [20, 40, 60].map(done => ({ direction: 'sending', done, total: 60 })),
    );
  });

  test('a download reports its progress', async () => {
    await saveAll(a.book, sales(30));
    await a.sync();
    const cloud = { ...b.cloud, limits: { newest: 5, page: 10, push: 20 } };
    const onProgress = jest.fn();
    await syncBook(b.book, cloud, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual(
      [0, 10, 20].map(done => ({ direction: 'receiving', done, total: 25 })),
    );
  });

  test('Retry sends a refused record again', async () => {
    await a.save('sale', 1);
    server.forbids = () => true;
    await a.sync();
    server.forbids = () => false;
    await a.sync();
    expect(await a.stateOf('sale')).toBe('conflict');
    await requeueRefused(a.book);
    await a.sync();
    expect(await a.stateOf('sale')).toBe('synced');
  });

  test('a phone does not download the large book that it has just uploaded', async () => {
    await saveAll(a.book, sales(600));
    await a.sync();
    server.readCount = 0;
    await a.sync();
    expect(server.readCount).toBeLessThan(server.limits.newest + 20);
  });
});
