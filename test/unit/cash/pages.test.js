import { seededRandom } from '../../../dev/random';
import {
  cashbookFigures,
  cashbookPage,
  cashPage,
  moveToBin,
} from '../../../src/database';
import { addDays, ALL_TIME } from '../../../src/domain/calendar/days';
import { allLines, openShop, saveAll, TODAY } from '../support/books';
import { NaiveBook } from '../support/naiveBook';

const KINDS = [
  { kind: 'cash_in' },
  { kind: 'cash_out' },
  { kind: 'expense', categoryId: 'transport' },
  { kind: 'expense', categoryId: 'other' },
  { kind: 'payment', partyId: 'ram' },
  { kind: 'payment', partyId: 'mill' },
  { kind: 'credit', partyId: 'ram' },
  { kind: 'transfer', accountId: 'cash', toAccountId: 'safe' },
  { kind: 'transfer', accountId: 'upi', toAccountId: 'cash' },
];
const RENT = { kind: 'expense', categoryId: 'rent', accountId: 'bank' };
const SCOPES = [
  ['cash', ['cash', 'safe']],
  [{ accountId: 'bank' }, ['bank']],
  [{ accountId: 'upi' }, ['upi']],
  ['all', ['cash', 'safe', 'bank', 'upi']],
];
const FILTERS = {
  expenses: ({ kind }) => kind === 'expense',
  'expense:rent': ({ categoryId }) => categoryId === 'rent',
  customerPayments: ({ partyId }) => partyId === 'ram',
};

let shop;
const model = new NaiveBook({ ram: 'customer', mill: 'supplier' });

// Three busy months, one very busy day, a bank account that only pays the rent, and a supplier in the bin.
beforeAll(async () => {
  const random = seededRandom('cashbook');
  const on = date => ({
    accountId: random.pick(['cash', 'cash', 'safe', 'upi']),
    ...random.pick(KINDS),
    date,
  });
  model.entries = [
    ...['2026-11-01', '2026-11-15', '2026-12-01'].map(date => ({
      ...RENT,
      date,
    })),
    ...Array.from({ length: 1200 }, () =>
      on(addDays(TODAY, -random.between(0, 70))),
    ),
    ...Array.from({ length: 600 }, () => on('2026-11-15')),
    {
      kind: 'cash_in',
      reason: 'opening',
      accountId: 'safe',
      date: '2026-12-10',
    },
  ].map((entry, index) => ({
    ...entry,
    id: `e${index}`,
    amountMinor: random.between(1, 90_000),
  }));
  shop = await openShop();
  await saveAll(shop.book, model.entries);
  await shop.book.write(tx => moveToBin(tx, 'parties', 'mill'));
  model.plan({ op: 'deleteParty', id: 'mill' })();
});

describe.each(SCOPES)('for %j', (scope, accounts) => {
  test.each(Object.keys(FILTERS))(
    'the list of %s has every such entry with its true balance, either way round',
    async only => {
      const expected = model
        .cashbook(accounts)
        .filter(FILTERS[only])
        .map(({ id, balance }) => `${id} ${balance}`);
      for (const oldestFirst of [true, false]) {
        const lines = await allLines(shop.book, (tx, page) =>
          cashPage(tx, { scope, period: ALL_TIME, only, oldestFirst }, page),
        );
        const found = lines.map(
          line => `${line.entry.id} ${line.balanceMinor}`,
        );
        expect(oldestFirst ? found : found.reverse()).toEqual(expected);
      }
    },
  );

  test('each day opens and closes as the naive book says, across the ends of pages', async () => {
    const lines = await allLines(
      shop.book,
      (tx, page) => cashbookPage(tx, scope, '2026-12', page),
      7,
    );
    const newestOfDays = lines.filter(
      ({ date }, index) => date !== lines[index - 1]?.date,
    );
    expect(newestOfDays).not.toEqual([]);
    for (const { date, openedMinor, movement } of newestOfDays)
      expect(model.summary(accounts, { from: date, to: date })).toMatchObject({
        openingMinor: openedMinor,
        closingMinor: movement.balanceMinor,
      });
  });

  test('a busy month opens with a full screen, or all there is, from under 48 KB', async () => {
    const reads = jest.spyOn(shop.storage, 'getMany');
    await shop.book.read(tx => cashbookFigures(tx, scope, '2026-12', TODAY));
    const page = await shop.book.read(tx => cashbookPage(tx, scope, '2026-12'));
    const read = await Promise.all(
      reads.mock.results.map(({ value }) => value),
    );
    reads.mockRestore();
    expect(page.lines).toHaveLength(page.next ? 20 : 1);
    expect(read.flatMap(Object.values).join('').length).toBeLessThan(48_000);
  });
});
