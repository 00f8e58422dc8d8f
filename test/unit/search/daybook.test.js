import { getDaybookPage, sumDaybook } from '../../../src/database';
import { ALL_TIME } from '../../../src/domain/calendar/days';
import { i18n } from '../../../src/i18n';
import { readFigures, readTable } from '../../../src/reports';
import { allLines, openShop, saveAll, TODAY } from '../support/books';

const YESTERDAY = '2027-01-06';
const ENTRIES = [
  {
    id: 'opening',
    kind: 'credit',
    reason: 'opening',
    partyId: 'ram',
    amountMinor: 9000,
    date: YESTERDAY,
  },
  { id: 'counter', kind: 'cash_in', amountMinor: 700, date: YESTERDAY },
  {
    id: 'sale',
    kind: 'credit',
    partyId: 'ram',
    amountMinor: 500,
    note: 'Milk',
  },
  { id: 'got', kind: 'payment', partyId: 'ram', amountMinor: 200 },
  {
    id: 'return',
    kind: 'payment',
    reason: 'return',
    partyId: 'ram',
    amountMinor: 30,
  },
  { id: 'bill', kind: 'credit', partyId: 'mill', amountMinor: 4000 },
  { id: 'paid', kind: 'payment', partyId: 'mill', amountMinor: 100 },
  { id: 'rent', kind: 'expense', categoryId: 'rent', amountMinor: 60 },
  { id: 'deposit', kind: 'transfer', toAccountId: 'bank', amountMinor: 8 },
];

let book;
beforeAll(async () => {
  ({ book } = await openShop());
  await saveAll(book, ENTRIES);
});

test.each([
  [undefined, ENTRIES.map(entry => entry.id).reverse()],
  ['creditSales', ['sale']],
  ['collected', ['got']],
  ['supplierBills', ['bill']],
  ['moneyIn', ['got', 'counter']],
  ['moneyOut', ['rent', 'paid']],
  ['reductions', ['return']],
  ['transfers', ['deposit']],
])('the filter %s lists %j', async (filter, expected) => {
  const lines = await allLines(
    book,
    (tx, request) => getDaybookPage(tx, { period: ALL_TIME, filter }, request),
    2,
  );
  expect(lines.map(line => line.entry.id)).toEqual(expected);
});

test("a day's totals leave out opening balances, returns and transfers", async () => {
  const { byDay } = await sumDaybook(book, { period: ALL_TIME });
  expect(Object.fromEntries(byDay)).toEqual({
    [TODAY]: {
      entryCount: 7,
      amountsMinor: {
        creditSales: 500,
        supplierBills: 4000,
        moneyIn: 200,
        moneyOut: 160,
      },
    },
    [YESTERDAY]: {
      entryCount: 2,
      amountsMinor: {
        creditSales: 0,
        supplierBills: 0,
        moneyIn: 700,
        moneyOut: 0,
      },
    },
  });
});

test.each([
  ['creditSales', 500],
  ['moneyIn', 480],
  ['reductions', 20],
])(
  '%s counts its own half of an entry that has two',
  async (filter, expectedMinor) => {
    const shop = await openShop();
    await shop.add({
      kind: 'credit',
      partyId: 'ram',
      amountMinor: 500,
      paidNowMinor: 200,
    });
    await shop.add({
      kind: 'payment',
      partyId: 'ram',
      amountMinor: 280,
      discountMinor: 20,
    });

    const { period } = await sumDaybook(shop.book, {
      period: ALL_TIME,
      filter,
    });

    expect(period.amountsMinor[filter]).toBe(expectedMinor);
  },
);

describe('the report', () => {
  const request = { kind: 'entries', period: ALL_TIME };
  const t = i18n.getFixedT('en');

  test('has each entry once, with its amount in the column of its kind', async () => {
    const { rows } = await readTable(request, { book, t, format: 'pdf' });
    expect(rows).toMatchObject([
      { other: 9000 },
      { in: 700 },
      { name: 'Ramesh', details: 'Sale · Milk', creditSale: 500 },
      { in: 200 },
      { other: 30 },
      { purchase: 4000 },
      { out: 100 },
      { name: 'Rent', out: 60 },
      { other: 8 },
    ]);
  });

  test('gives each fact a column of its own in a spreadsheet', async () => {
    const { rows } = await readTable(request, { book, t, format: 'csv' });
    expect(rows[2]).toMatchObject({
      name: 'Ramesh',
      partyType: 'Customer',
      entryType: 'Sale',
      note: 'Milk',
      creditSale: 500,
    });
  });

  test.each([undefined, 'moneyOut'])(
    'has the totals that the screen shows, with the filter %s',
    async filter => {
      const { figures } = await readTable({ ...request, filter }, { book, t });
      expect(figures).toEqual(
        await readFigures({ ...request, filter }, { book, t }),
      );
      expect(figures.at(-1)).toEqual({ label: 'Money out', amountMinor: 160 });
    },
  );
});
