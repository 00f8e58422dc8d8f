import {
  advanceBinClock,
  editRecord,
  getPartySummary,
  moveToBin,
  restoreFromBin,
  saveEntry,
  savePhotos,
} from '../../../src/database';
import { getFormat1PartyChecks } from '../../../src/database/syncValues';
import { DAY_MS } from '../../../src/domain/calendar/days';
import { setChecks } from '../../../src/sync/consistencyChecks';
import { BUSINESS } from '../../../src/sync/link';
import { pullAtomically } from '../../../src/sync/pull';
import { startRun } from '../../../src/sync/run';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, Phone, syncAll, twoPhones, YEAR_MS } from '../support/phones';
import { kindsIn, ORDERS, PHOTO } from '../support/syncCases';

let server, a, b;
beforeEach(async () => {
  server = new MemoryServer();
  [a, b] = await twoPhones(server);
});

const readBalance = async phone =>
  (await phone.read(getPartySummary, 'ram'))?.balanceMinor;
const readDaysLeft = async phone =>
  (await phone.bin()).map(({ daysLeft }) => daysLeft);

describe.each(ORDERS)('when %s syncs first', (_, inOrder) => {
  describe('a settled customer whom B deletes comes back, in both logs, if A', () => {
    beforeEach(async () => {
      await a.save('bill', 500, { partyId: 'ram' });
      await a.save('payment', 500, { partyId: 'ram', kind: 'payment' });
      await a.save('binned', 70, { partyId: 'ram' });
      await a.write(moveToBin, 'entries', 'binned');
      await a.addParty('sita');
      await syncAll(a, b);
      server.pass(HOUR_MS);
    });

    test.each([
      ['corrects a bill', 4500, () => a.save('bill', 5000, { partyId: 'ram' })],
      [
        'restores an entry',
        70,
        () => a.write(restoreFromBin, 'entries', 'binned'),
      ],
      [
        'deletes the payment',
        500,
        () => a.write(moveToBin, 'entries', 'payment'),
      ],
      [
        'moves the payment away',
        500,
        () => a.write(saveEntry, { id: 'payment', partyId: 'sita' }),
      ],
    ])('%s', async (_, expectedMinor, editLedger) => {
      await editLedger();
      server.pass(HOUR_MS);
      await b.write(moveToBin, 'parties', 'ram');

      await syncAll(...inOrder(a, b));

      expect(await readBalance(b)).toBe(expectedMinor);
      expect([await kindsIn(a), await kindsIn(b)]).toEqual([
        ['partyBack'],
        ['partyBack'],
      ]);
    });
  });

  test('a photo added to an entry that A had deleted is in the log', async () => {
    await a.save('sale', 5);
    await syncAll(a, b);
    await a.write(moveToBin, 'entries', 'sale');
    server.pass(HOUR_MS);
    await b.write(savePhotos, 'sale', [], [PHOTO]);

    await syncAll(...inOrder(a, b));

    expect([await kindsIn(a), await kindsIn(b)]).toEqual([
      ['photoInBin'],
      ['photoInBin'],
    ]);
  });
});

describe('a party that A deleted before it pulled an entry, in a sync that then stopped, comes back', () => {
  beforeEach(async () => {
    await b.save('unseen', 50, { partyId: 'ram' });
    await b.sync();
    server.pass(HOUR_MS);
    await a.write(moveToBin, 'parties', 'ram');
    await pullAtomically(
      await startRun(a.book, a.cloud, await a.cloud.getHead()),
      await a.cloud.get(BUSINESS),
    );
  });

  test('if the deletion is saved again before the next sync', async () => {
    server.pass(HOUR_MS);
    await a.write(editRecord, 'parties', {
      id: 'ram',
      deletedAt: server.nowMs() - 1,
    });

    await syncAll(a, b);

    expect(await readBalance(b)).toBe(50);
  });

  test("if the queue of checks and all of sync's local values but the link are lost", async () => {
    for (const key of [...a.storage.values.keys()])
      if (/queue\/checks|local\/sync\/(?!link)/.test(key))
        a.storage.values.delete(key);
    await a.restart();

    await syncAll(a, b);

    expect(await readBalance(b)).toBe(50);
  });

  test('if format 1 stored the check', async () => {
    await a.write(setChecks, 'parties', 'ram', undefined);
    await a.write(tx =>
      getFormat1PartyChecks(tx).insert(['ram', 'unseenEntry', 'edit']),
    );

    await syncAll(a, b);

    expect(await readBalance(b)).toBe(50);
  });
});

describe("the bin's 30 days", () => {
  test.each([-40, 40])(
    'are whole on every phone if the clock was off by %i days at the deletion',
    async days => {
      a.skewMs = days * DAY_MS;
      await a.write(moveToBin, 'parties', 'ram');
      a.skewMs = 0;

      await syncAll(a, b);

      expect([await readDaysLeft(a), await readDaysLeft(b)]).toEqual([
        [30],
        [30],
      ]);
    },
  );

  test('start when a phone that was offline for 31 days syncs', async () => {
    await a.write(moveToBin, 'parties', 'ram');
    for (let day = 0; day < 31; day++) {
      server.pass(DAY_MS);
      await a.write(advanceBinClock);
    }

    await syncAll(a, b);

    expect([await readDaysLeft(a), await readDaysLeft(b)]).toEqual([
      [30],
      [30],
    ]);
  });

  test.each([
    [29, [1]],
    [30, []],
  ])("follow the server's clock: after %i days", async (days, expected) => {
    await a.write(moveToBin, 'parties', 'ram');
    await a.sync();
    server.pass(days * DAY_MS);
    b.skewMs = 40 * DAY_MS;

    await b.sync();

    expect(await readDaysLeft(b)).toEqual(expected);
  });

  test('do not count a jump of the clock in a book with no account', async () => {
    const phone = await Phone.withBook(server);
    await phone.addParty('sita');
    await phone.write(moveToBin, 'parties', 'sita');

    for (const days of [1, 41, 42]) {
      phone.skewMs = days * DAY_MS;
      await phone.write(advanceBinClock);
    }

    expect(await readDaysLeft(phone)).toEqual([28]);
  });
});

test("a party comes back for an unseen entry, although another phone's repair has replaced its deletion", async () => {
  await b.save('unseen', 50, { partyId: 'ram' });
  await a.addParty('ram', { type: 'supplier' });
  await a.write(moveToBin, 'parties', 'ram');
  const { push } = a.cloud;
  a.cloud.push = revisions => b.sync().then(() => push(revisions));
  await a.sync();
  a.cloud.push = push;

  await syncAll(b, a);

  expect(await readBalance(b)).toBe(50);
});

test("a deletion under a fast clock gets its 30 days although the book's first upload fails for a month", async () => {
  const phone = await Phone.withBook(new MemoryServer());
  phone.skewMs = YEAR_MS;
  await phone.save('sale', 5);
  await phone.write(moveToBin, 'entries', 'sale');
  const { push } = phone.cloud;
  phone.cloud.push = revisions =>
    revisions.some(({ collection }) => collection === 'entries')
      ? Promise.reject(new Error('dropped'))
      : push(revisions);
  await expect(phone.sync()).rejects.toThrow('dropped');
  phone.server.pass(31 * DAY_MS);
  phone.cloud.push = push;

  await phone.sync();

  expect(await readDaysLeft(phone)).toEqual([30]);
});
