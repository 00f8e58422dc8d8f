import {
  editRecord,
  getCatalog,
  getPartySummary,
  getStored,
  listParties,
  moveToBin,
  putStored,
  saveBusiness,
  saveCategory,
  savePhotos,
  saveSettings,
} from '../../../src/database';
import { unlink } from '../../../src/sync/link';
import { putBack } from '../../../src/sync/conflictRecovery';
import { saveAll } from './books';
import {
  HOUR_MS,
  LONG_AGO,
  Phone,
  SHOP,
  syncAll,
  twoPhones,
  YEAR_MS,
} from './phones';

export const PHOTO = { id: 'photo', mime: 'image/jpeg', sizeBytes: 9 };
export const ORDERS = [
  ['A', (a, b) => [a, b]],
  ['B', (a, b) => [b, a]],
];

export const kindsIn = async phone =>
  (await phone.log()).map(({ kind }) => kind);

export const sales = length =>
  Array.from({ length }, () => ({
    kind: 'cash_in',
    amountMinor: 100,
    date: LONG_AGO,
  }));

/** What must hold both on the simulated server and on the emulator. */
export function syncCases(newServer) {
  let server, a, b;
  beforeEach(async () => {
    server = await newServer();
    [a, b] = await twoPhones(server);
  });

  test('what is written offline at 10:00 and sent at 12:00 reaches a phone that synced at 11:00', async () => {
    a.skewMs = -2 * HOUR_MS;
    await a.save('late', 500);
    a.skewMs = 0;
    await b.save('other', 1);
    await b.sync();
    await server.pass(HOUR_MS);
    expect(await a.stateOf('late')).toBe('local');
    await a.sync();
    await b.sync();
    expect(await a.stateOf('late')).toBe('synced');
    expect((await b.overview()).cashInHandMinor).toBe(501);
  });

  test('every kind of record syncs, deletions too', async () => {
    await a.save('gone', 5);
    await a.save('kept', 7, { partyId: 'ram' });
    await a.write(savePhotos, 'kept', [], [PHOTO]);
    await syncAll(a, b);
    await b.write(moveToBin, 'entries', 'gone');
    await b.write(saveBusiness, { ...SHOP, name: 'New Stores' });
    await b.write(saveCategory, { id: 'rent', name: 'Shop rent' });
    await b.write(saveSettings, {
      reminderLanguage: 'hi',
      reminderTone: 'firm',
    });
    expect(await syncAll(a, b)).toMatchObject({
      'business/business': { name: 'New Stores' },
      'settings/book': { reminderTone: 'firm' },
      'accounts/cash': { updatedAt: 0 },
      'categories/rent': { name: 'Shop rent' },
      'entries/gone': { deleted: true },
      'attachments/photo': { entryId: 'kept' },
    });
    expect([...(await a.log()), ...(await b.log())]).toEqual([]);
  });

  describe.each(ORDERS)('when %s reconnects first', (_, inOrder) => {
    test.each([
      ['right', 0, 0],
      ['a year fast on the earlier phone', YEAR_MS, 0],
      ['a year slow on the later phone', 0, -YEAR_MS],
    ])('the later of two edits wins, with clocks %s', async (_, ...skews) => {
      await a.save('sale', 100);
      await syncAll(a, b);
      [a.skewMs, b.skewMs] = skews;
      await a.save('sale', 200);
      await server.pass(HOUR_MS);
      await b.save('sale', 300);
      const contents = await syncAll(...inOrder(a, b));
      expect(contents['entries/sale'].amountMinor).toBe(300);

      const [, second] = inOrder(a, b);
      for (const phone of [a, second])
        expect(await phone.log()).toMatchObject([
          { kind: 'lost', record: { amountMinor: 200 } },
        ]);

      const log = await second.log();
      await second.write(putBack, log[0].id, 'free');
      expect((await syncAll(a, b))['entries/sale'].amountMinor).toBe(200);
      expect(await second.log()).toMatchObject([
        { kind: 'swapped', record: { amountMinor: 300 } },
      ]);
    });

    test.each(['before', 'after'])(
      'a party deleted %s another phone adds an entry to it comes back',
      async when => {
        await a.save('old', 100, { partyId: 'ram' });
        await syncAll(a, b);
        const acts = [
          () => a.write(moveToBin, 'parties', 'ram'),
          () => server.pass(HOUR_MS),
          () => b.save('new', 50, { partyId: 'ram' }),
        ];
        for (const act of when === 'before' ? acts : acts.reverse())
          await act();
        await syncAll(...inOrder(a, b));
        expect((await a.overview()).toReceiveMinor).toBe(150);
        expect(await kindsIn(a)).toEqual(['partyBack']);
        expect(await kindsIn(b)).toEqual(['partyBack']);

        await server.pass(HOUR_MS);
        await a.write(moveToBin, 'parties', 'ram');
        expect((await syncAll(a, b))['parties/ram'].deleted).toBe(true);
      },
    );

    test('a party keeps the type under which an entry was made', async () => {
      await b.save('sale', 50, { partyId: 'ram' });
      await a.addParty('ram', { type: 'supplier', name: 'Ram Traders' });
      await syncAll(...inOrder(a, b));
      expect(await a.read(getPartySummary, 'ram')).toMatchObject({
        type: 'customer',
        name: 'Ram Traders',
        balanceMinor: 50,
      });
      expect(await kindsIn(a)).toEqual(['typeKept']);
    });

    test('a party with entries of both types becomes a customer and a supplier', async () => {
      await b.save('sale', 50, { partyId: 'ram' });
      await a.addParty('ram', { type: 'supplier' });
      await a.save('purchase', 700, { partyId: 'ram' });
      await syncAll(...inOrder(a, b));
      expect(await a.overview()).toMatchObject({
        parties: 2,
        toReceiveMinor: 50,
        toPayMinor: 700,
      });
      expect(await kindsIn(a)).toEqual(['partySplit']);
    });

    test('the book keeps the currency under which an entry was made', async () => {
      await b.save('sale', 50);
      await a.write(saveBusiness, { ...SHOP, currency: 'JPY' });
      const contents = await syncAll(...inOrder(a, b));
      expect(contents['business/business'].currency).toBe('INR');
      expect(await kindsIn(a)).toEqual(['currencyKept']);
    });
  });

  test('after unlinking, the whole book goes to a new account without its remote keys', async () => {
    await a.save('sale', 50, { partyId: 'ram' });
    await a.write(savePhotos, 'sale', [], [PHOTO]);
    const photo = await a.record('attachments', 'photo');
    await a.write(editRecord, 'attachments', { ...photo, remoteKey: 'old' });
    const before = await syncAll(a, b);

    await unlink(a.book);
    expect(await a.stateOf('sale')).toBe('local');
    const next = await newServer();
    await next.pass(HOUR_MS);
    a.cloud = await next.connect();
    expect((await a.sync()).question).toBeUndefined();
    const newPhone = await Phone.open(next);
    await newPhone.replace();
    delete before['attachments/photo'].remoteKey;
    expect(await syncAll(a, newPhone)).toEqual(before);
  });

  test('merging the same book twice doubles nothing, and two equal sales stay two', async () => {
    await a.save('first', 50);
    await a.write(saveCategory, { id: 'rent', name: 'Shop rent' });
    await a.sync();
    const c = await Phone.withBook(server);
    await c.save('second', 50);
    for (let times = 0; times < 2; times++) {
      await unlink(c.book);
      expect((await c.sync()).question).toBe('twoBooks');
      await c.merge();
      await syncAll(c, a, b);
    }
    const { accounts, categories } = await c.read(getCatalog);
    expect(accounts).toHaveLength(1);
    expect(categories.filter(({ name }) => /rent/i.test(name))).toMatchObject([
      { name: 'Shop rent' },
    ]);
    expect(await c.read(listParties)).toHaveLength(1);
    expect((await c.overview()).cashInHandMinor).toBe(100);
    expect(await c.log()).toEqual([]);
  });

  test('a lost reply is no conflict, even if the entry is edited again', async () => {
    const { cloud } = a;
    const push = revisions =>
      cloud.push(revisions).then(() => Promise.reject(new Error('dropped')));
    await a.save('same', 1);
    await a.save('edited', 10);
    a.cloud = { ...cloud, push };
    await expect(a.sync()).rejects.toThrow('dropped');
    a.cloud = cloud;
    await a.save('edited', 20);
    await syncAll(a, b);
    expect(await b.overview()).toMatchObject({
      entries: 2,
      cashInHandMinor: 21,
    });
    expect(await a.log()).toEqual([]);
  });

  test('one refused record holds up no other, and goes once it is mended', async () => {
    await saveAll(a.book, sales(15));
    await a.save('bad', 7);
    await saveAll(a.book, sales(15));
    const bad = await a.read(getStored, 'entries', 'bad');
    const record = { ...bad.record, note: 'x'.repeat(500) };
    await a.write(putStored, 'entries', { ...bad, record });
    expect(await a.sync()).toMatchObject({ sent: 30, refused: 1 });
    expect(await a.stateOf('bad')).toBe('conflict');
    await a.save('bad', 7, { note: '' });
    await syncAll(a, b);
    expect((await b.overview()).cashInHandMinor).toBe(3007);
  });

  test('a second phone finishes a job whose first phone never returns', async () => {
    await saveAll(a.book, sales(45));
    a.cloud = { ...a.cloud, push: () => Promise.reject(new Error('dropped')) };
    await expect(a.sync()).rejects.toThrow('dropped');

    expect(await b.sync()).toMatchObject({ received: 45, sent: 45 });
    expect(Object.keys((await b.cloud.getHead()).jobs)).toEqual([]);
  });

  test("a poll notices another phone's entry", async () => {
    await b.sync();
    await a.save('sale', 5);
    await a.sync();

    expect((await b.poll()).received).toBe(1);
  });

  test('pages that end among records of one server time miss none', async () => {
    await saveAll(a.book, sales(130));
    await a.sync();
    b.cloud = { ...b.cloud, limits: { newest: 5, page: 7, push: 20 } };
    expect((await b.sync()).received).toBe(130);
  });
}
