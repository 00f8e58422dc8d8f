import {
  closeDay,
  damageReport,
  listDifferenceEntries,
  mergeParties,
  moveToBin,
  restoreFromBin,
  saveAccountOpening,
  saveEntry,
} from '../../../src/database';
import { putBack } from '../../../src/sync/conflictRecovery';
import { TODAY } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import {
  HOUR_MS,
  LONG_AGO,
  MINUTE_MS,
  Phone,
  syncAll,
  twoPhones,
} from '../support/phones';
import { YESTERDAY } from './support';

const DRAWER = { accountId: 'cash', date: TODAY };

async function count(phone, countedMinor, date = TODAY) {
  await phone.write(closeDay, { ...DRAWER, date }, countedMinor);
  phone.server.pass(MINUTE_MS);
}

async function payOut(phone, amountMinor) {
  await phone.save('tea', amountMinor, { kind: 'cash_out', date: TODAY });
  phone.server.pass(MINUTE_MS);
}

async function setOpening(phone, amountMinor) {
  await phone.write(saveAccountOpening, 'cash', {
    amountMinor,
    date: LONG_AGO,
  });
  phone.server.pass(MINUTE_MS);
}

const getCashInHand = async phone => (await phone.overview()).cashInHandMinor;

describe.each(['A', 'B'])(
  'with a book of 1,000 and %s syncing first',
  first => {
    let a;
    let b;
    const sync = () => (first === 'A' ? syncAll(a, b) : syncAll(b, a));
    beforeEach(async () => {
      [a, b] = await twoPhones(new MemoryServer());
      await setOpening(a, 1000);
      await syncAll(a, b);
    });

    test.each([
      [900, 900],
      [900, 1000],
      [1000, 900],
      [900, 1050],
    ])(
      'offline counts of %d and then %d leave the later',
      async (earlier, later) => {
        await count(a, earlier);
        await count(b, later);
        await sync();
        expect(await getCashInHand(a)).toBe(later);
      },
    );

    test.each([
      ['has not seen', () => undefined],
      ['has seen', () => sync()],
    ])(
      'a count of yesterday by a phone that %s today’s count leaves it true',
      async (_name, prepare) => {
        await count(a, 960);
        await prepare();
        await count(b, 960, YESTERDAY);
        await sync();
        expect(await getCashInHand(a)).toBe(960);
      },
    );

    test.each([
      ['earlier', () => [a, b]],
      ['later', () => [b, a]],
    ])(
      'two counts of 900 leave 900 when only the %s matched its book',
      async (_name, listPhones) => {
        await payOut(a, 100);
        for (const phone of listPhones()) await count(phone, 900);
        await sync();
        expect(await getCashInHand(a)).toBe(900);
        expect(await a.read(listDifferenceEntries, DRAWER)).toEqual([]);
      },
    );

    test('an entry made before a count does not change the counted balance by arriving late', async () => {
      await payOut(a, 40);
      await count(b, 950);
      await sync();
      expect(await getCashInHand(a)).toBe(950);
    });

    test('ledgers merged before a count do not change the counted balance by arriving late', async () => {
      await a.addParty('sita');
      await a.save('paid', 200, { kind: 'payment', partyId: 'ram' });
      await sync();
      await mergeParties(a.book, { sourceId: 'ram', targetId: 'sita' });
      a.server.pass(MINUTE_MS);
      await count(b, 1200);
      await sync();
      expect(await getCashInHand(a)).toBe(1200);
    });

    describe('and a customer who has paid 200', () => {
      async function takePayment(phone, id, amountMinor, partyId = 'ram') {
        await phone.save(id, amountMinor, { kind: 'payment', partyId });
        phone.server.pass(MINUTE_MS);
      }

      async function changeCustomer(phone, command) {
        await phone.write(command, 'parties', 'ram');
        phone.server.pass(MINUTE_MS);
      }

      beforeEach(async () => {
        await takePayment(a, 'paid', 200);
        await sync();
        a.server.pass(MINUTE_MS);
      });

      test('a deletion of the customer before a count leaves the count true', async () => {
        await changeCustomer(a, moveToBin);
        await count(b, 1200);
        await sync();
        expect(await getCashInHand(a)).toBe(1200);
      });

      test('a deletion after a count changes the balance', async () => {
        await count(b, 1200);
        await changeCustomer(a, moveToBin);
        await sync();
        expect(await getCashInHand(a)).toBe(1000);
      });

      test('a restore from the bin before a count leaves the count true', async () => {
        await changeCustomer(a, moveToBin);
        await sync();
        await changeCustomer(a, restoreFromBin);
        await count(b, 1200);
        await sync();
        expect(await getCashInHand(a)).toBe(1200);
      });

      describe.each([
        ['deleting', () => a],
        ['other', () => b],
      ])(
        'when sync undoes a deletion and the %s phone counted',
        (_, getPhone) => {
          test('a payment before the count is part of it', async () => {
            await changeCustomer(a, moveToBin);
            await takePayment(b, 'unseen', 50);
            await count(getPhone(), 1250);
            await sync();
            expect(await getCashInHand(a)).toBe(1250);
          });

          test('a payment after the count adds to it', async () => {
            await changeCustomer(a, moveToBin);
            await count(getPhone(), 1200);
            await takePayment(b, 'unseen', 50);
            await sync();
            expect(await getCashInHand(a)).toBe(1250);
          });

          test('a count before the deletion stays true', async () => {
            await takePayment(b, 'unseen', 50);
            await count(getPhone(), 1250);
            await changeCustomer(a, moveToBin);
            await sync();
            expect(await getCashInHand(a)).toBe(1250);
          });
        },
      );

      test('a merge before a count and a correction after it change the balance by the correction', async () => {
        await a.addParty('sita');
        await mergeParties(a.book, { sourceId: 'ram', targetId: 'sita' });
        a.server.pass(MINUTE_MS);
        await count(b, 1200);
        await takePayment(a, 'paid', 230, 'sita');
        await sync();
        expect(await getCashInHand(a)).toBe(1230);
      });
    });

    test('a count takes in a late entry on a phone that once fetched a damaged record again', async () => {
      await b.write(damageReport.set, { lostRecords: [] });
      await payOut(a, 40);
      await count(b, 950);
      await sync();
      expect(await getCashInHand(a)).toBe(950);
    });

    test('an entry made after a count changes the balance', async () => {
      await count(b, 950);
      await payOut(a, 40);
      await sync();
      expect(await getCashInHand(a)).toBe(910);
    });

    test('a count that a fast clock timed does not take in later entries', async () => {
      b.skewMs = 10 * HOUR_MS;
      await count(b, 950);
      b.skewMs = 0;
      await payOut(a, 40);
      await sync();
      expect(await getCashInHand(a)).toBe(910);
    });

    test('one shortage that is found on two days counts once', async () => {
      await count(a, 900, YESTERDAY);
      await count(b, 900);
      await sync();
      expect(await getCashInHand(a)).toBe(900);
    });

    test('a deleted difference stays deleted', async () => {
      await count(a, 900);
      await sync();
      const [{ id }] = await b.read(listDifferenceEntries, DRAWER);
      await b.write(moveToBin, 'entries', id);
      await sync();
      expect(await getCashInHand(a)).toBe(1000);
    });

    test('a count that lost can be put back with its difference', async () => {
      await count(a, 900);
      await count(b, 950);
      await sync();
      const phone = first === 'A' ? b : a;
      const [line] = await phone.log();
      await phone.write(putBack, line.id, 'free');
      await sync();
      expect(await getCashInHand(a)).toBe(900);
    });

    describe('a shortage that A gives a category', () => {
      let id;
      beforeEach(async () => {
        await count(a, 900);
        await sync();
        [{ id }] = await a.read(listDifferenceEntries, DRAWER);
        await a.write(saveEntry, { id, kind: 'expense', categoryId: 'other' });
        a.server.pass(MINUTE_MS);
      });

      test('counts once when B adds a note to it', async () => {
        await b.write(saveEntry, { id, note: 'Tea' });
        await sync();
        expect(await getCashInHand(a)).toBe(900);
      });

      test("counts once when it is put back over B's recount", async () => {
        await count(b, 950);
        await sync();
        const line = (await a.log()).find(
          ({ record }) => record.kind === 'expense',
        );
        await a.write(putBack, line.id, 'free');
        await sync();
        expect(await getCashInHand(a)).toBe(900);
      });
    });
  },
);

test('an opening balance that both phones set counts once', async () => {
  const [a, b] = await twoPhones(new MemoryServer());
  await setOpening(a, 5000);
  await setOpening(b, 5000);
  await syncAll(a, b);
  expect(await getCashInHand(a)).toBe(5000);
});

test.each([
  [undefined, 1000],
  ['phone', 3000],
  ['both', 4000],
])(
  'merging two books applies the choice %s to their opening cash',
  async (choice, expectedMinor) => {
    const server = new MemoryServer();
    const oldPhone = await Phone.withBook(server);
    await setOpening(oldPhone, 1000);
    await oldPhone.sync();
    const newPhone = await Phone.withBook(server);
    await setOpening(newPhone, 3000);

    await newPhone.merge(() => ({ 'opening-cash': choice }));
    await syncAll(newPhone, oldPhone);

    expect(await getCashInHand(oldPhone)).toBe(expectedMinor);
  },
);
