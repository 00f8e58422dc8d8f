import { moveToBin, restoreFromBin, saveBusiness } from '../../../src/database';
import { requeueRefused } from '../../../src/sync/secondTries';
import { saveAll } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, SHOP, syncAll, twoPhones, YEAR_MS } from '../support/phones';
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

  test('with entries in two currencies, the commoner stays and the others are named', async () => {
    await a.write(saveBusiness, { ...SHOP, currency: 'USD' });
    await a.save('dollars', 5);
    await saveAll(b.book, sales(2));
    expect((await syncAll(a, b))['business/business'].currency).toBe('INR');
    for (const phone of [a, b])
      expect((await kindsIn(phone)).sort()).toEqual([
        'currencyKept',
        'otherCurrency',
      ]);
  });

  test('what a phone with a slow clock deletes can be restored on another', async () => {
    a.skewMs = -YEAR_MS;
    await a.write(moveToBin, 'parties', 'ram');
    await syncAll(a, b);
    await b.write(restoreFromBin, 'parties', 'ram');
    expect((await syncAll(a, b))['parties/ram'].deleted).toBe(false);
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

  test('a record that cannot be read holds up no other, and is not passed over', async () => {
    await a.save('newer', 1);
    await a.save('plain', 10);
    await a.sync();
    const { fields } = server.documents.get('entries/newer');
    fields.fromNextVersion = true;
    server.pass(HOUR_MS);
    expect(await b.sync()).toMatchObject({ received: 1, unreadable: 1 });
    delete fields.fromNextVersion;
    expect(await b.sync()).toMatchObject({ received: 1, unreadable: 0 });
  });

  test('a phone does not download the large book that it has just uploaded', async () => {
    await saveAll(a.book, sales(600));
    await a.sync();
    server.documentsListed = 0;
    await a.sync();
    expect(server.documentsListed).toBe(server.limits.newest);
  });
});
