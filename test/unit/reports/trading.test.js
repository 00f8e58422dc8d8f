import { MeteredStorage } from '../../../dev/bench/meteredStorage';
import {
  Book,
  getTradingTotals,
  listTradingMonths,
  moveToBin,
  sumDaybook,
} from '../../../src/database';
import { TRADING_FIGURES } from '../../../src/domain/cash/trading';
import { startOfDayMs } from '../../../src/domain/calendar/days';
import { openShop, saveAll } from '../support/books';
import { cashIn, cashOut, gave, got, MARCH, moved, spent } from './support';

const SUPPLIER = { partyId: 'mill' };
const MIXED_MONTH = [
  cashIn('03-01', 10_000),
  cashIn('03-02', 5000, { reason: 'owner' }),
  gave('03-03', 2000),
  got('03-04', 500, { reason: 'return' }),
  got('03-05', 800),
  gave('03-06', 4000, { ...SUPPLIER, paidNowMinor: 100_000 }),
  spent('03-07', 3000, { categoryId: 'rent' }),
  gave('03-08', 700, { reason: 'loan' }),
];

async function openShopWith(entries) {
  const shop = await openShop();
  await saveAll(shop.book, entries);
  return shop;
}

const readMarch = book => book.read(tx => getTradingTotals(tx, MARCH));

test('sales of 11,500, purchases of 4,000 and expenses of 3,000 leave 4,500', async () => {
  const { book } = await openShopWith(MIXED_MONTH);

  expect(await readMarch(book)).toMatchObject({
    amountsMinor: { sales: 1_150_000, purchases: 400_000, expenses: 300_000 },
    resultMinor: 450_000,
  });
});

test.each([
  [
    'a customer’s discount',
    got('03-01', 5, { reason: 'discount' }),
    { sales: -500 },
  ],
  [
    'a discount with a payment',
    got('03-01', 95, { discountMinor: 500 }),
    { sales: -500 },
  ],
  [
    'a debt written off',
    got('03-01', 5, { reason: 'write_off' }),
    { expenses: 500 },
  ],
  [
    'a return to a supplier',
    got('03-01', 5, { ...SUPPLIER, reason: 'return' }),
    { purchases: -500 },
  ],
  [
    'a supplier’s discount',
    got('03-01', 95, { ...SUPPLIER, discountMinor: 500 }),
    { purchases: -500 },
  ],
  [
    'a supplier’s write-off',
    got('03-01', 5, { ...SUPPLIER, reason: 'write_off' }),
    { purchases: -500 },
  ],
  ['plain Cash out', cashOut('03-01', 5), { uncategorisedCashOut: 500 }],
  [
    'a drawer shortage',
    cashOut('03-01', 5, { reason: 'count' }),
    { drawerDifferences: -500 },
  ],
  ['money that the owner took', cashOut('03-01', 5, { reason: 'owner' }), {}],
  ['a refund', gave('03-01', 5, { reason: 'refund' }), {}],
  ['a transfer', moved('03-01', 5, { toAccountId: 'bank' }), {}],
  ['a party’s opening balance', gave('03-01', 5, { reason: 'opening' }), {}],
  [
    'an account’s opening balance',
    cashIn('03-01', 5, { reason: 'opening' }),
    {},
  ],
])('%s counts toward the right figure', async (_title, entry, expected) => {
  const { book } = await openShopWith([entry]);

  const { amountsMinor } = await readMarch(book);

  expect(
    Object.entries(amountsMinor).filter(([, amountMinor]) => amountMinor !== 0),
  ).toEqual(Object.entries(expected));
});

test('the entries behind each figure add up to it', async () => {
  const { book } = await openShopWith([
    ...MIXED_MONTH,
    cashOut('03-09', 40),
    cashIn('03-10', 3, { reason: 'count' }),
  ]);
  const { amountsMinor } = await readMarch(book);

  for (const filter of TRADING_FIGURES) {
    const { period } = await sumDaybook(book, { period: MARCH, filter });
    expect(period.amountsMinor).toEqual({ [filter]: amountsMinor[filter] });
  }
});

test('a sale that is moved to another month moves in the trend', async () => {
  const { book, add } = await openShopWith([
    cashIn('03-31', 10, { id: 'sale' }),
  ]);

  await add(cashIn('04-01', 12, { id: 'sale' }));

  const months = await book.read(tx =>
    listTradingMonths(tx, { ...MARCH, to: '2026-04-30' }),
  );
  expect(months.map(({ amountsMinor }) => amountsMinor.sales)).toEqual([
    0, 1200,
  ]);
});

test('a deleted customer’s sales stop counting', async () => {
  const { book } = await openShopWith(MIXED_MONTH);

  await book.write(tx => moveToBin(tx, 'parties', 'ram'));

  expect((await readMarch(book)).amountsMinor.sales).toBe(1_000_000);
});

test('a sale dated after today counts in this month', async () => {
  const { book, clock } = await openShopWith([
    cashIn('03-01', 1),
    cashIn('06-01', 2),
  ]);

  clock.nowMs = startOfDayMs('2026-03-15');

  expect((await readMarch(book)).amountsMinor.sales).toBe(300);
});

test('the trend reads no entry and no list', async () => {
  const shop = await openShopWith(MIXED_MONTH);
  const storage = new MeteredStorage(shop.storage.values);

  await readMarch(await Book.open(storage));

  const keys = storage.reads.flatMap(Object.keys);
  expect(keys).toContainEqual(expect.stringContaining('trading/2026-03'));
  expect(
    keys.filter(key => /entries|ledger|cashbook|daybook/.test(key)),
  ).toEqual([]);
});
