import {
  closeDay,
  accountsBalanceMinor,
  drawerCounts,
  getBusiness,
  getCatalog,
} from '../../../src/database';
import { addDays } from '../../../src/domain/calendar/days';
import { i18n } from '../../../src/i18n';
import { daySummaryText } from '../../../src/i18n/cashWords';
import { openShop, TODAY } from '../support/books';

async function drawerHolding(amountMinor, date = TODAY) {
  const shop = await openShop();
  const { book } = shop;
  await shop.add({ kind: 'cash_in', reason: 'opening', amountMinor, date });
  return {
    ...shop,
    count: (countedMinor, drawer) =>
      book.write(tx =>
        closeDay(tx, { accountId: 'cash', date, ...drawer }, countedMinor),
      ),
    booked: async (accountId = 'cash') =>
      (await book.read(tx => drawerCounts(tx, accountId, date))).map(
        entry => `${entry.kind} ${entry.amountMinor}`,
      ),
    inHand: () => book.read(tx => accountsBalanceMinor(tx, 'cash')),
  };
}

test('each count of a day takes the place of the one before', async () => {
  const { count, booked, inHand } = await drawerHolding(1000);
  for (const [counted, entries] of [
    [1000, []],
    [950, ['cash_out 50']],
    [950, ['cash_out 50']],
    [1020, ['cash_in 20']],
    [1000, []],
    [0, ['cash_out 1000']],
  ]) {
    await count(counted);
    expect([await inHand(), await booked()]).toEqual([counted, entries]);
  }
});

test('a shortage goes once the forgotten expense is entered and the drawer is counted again', async () => {
  const { add, count, booked, inHand } = await drawerHolding(1000);
  await count(950);
  await add({ kind: 'expense', categoryId: 'transport', amountMinor: 50 });
  await count(950);
  expect([await inHand(), await booked()]).toEqual([950, []]);
});

test('two cash accounts are counted apart', async () => {
  const { add, count, booked, inHand } = await drawerHolding(1000);
  await add({ kind: 'transfer', toAccountId: 'safe', amountMinor: 600 });
  await count(390);
  await count(605, { accountId: 'safe' });
  expect([await booked(), await booked('safe'), await inHand()]).toEqual([
    ['cash_out 10'],
    ['cash_in 5'],
    995,
  ]);
});

test('closing yesterday leaves today’s money out of the count', async () => {
  const shop = await drawerHolding(1000, addDays(TODAY, -1));
  await shop.add({ kind: 'cash_in', amountMinor: 300 });
  await shop.count(990);
  expect([await shop.booked(), await shop.inHand()]).toEqual([
    ['cash_out 10'],
    1290,
  ]);
});

test('a difference that two phones both booked becomes one at the next count', async () => {
  const { add, count, booked } = await drawerHolding(1000);
  const short = { kind: 'cash_out', reason: 'count', amountMinor: 50 };
  await Promise.all([add(short), add(short)]);
  await count(950);
  expect(await booked()).toEqual(['cash_out 50']);
});

test('the day’s summary adds up, transfers included, and names no party', async () => {
  const { book, add, count } = await drawerHolding(800_000);
  await add({ kind: 'cash_in', amountMinor: 632_000 });
  await add({ kind: 'payment', partyId: 'ram', amountMinor: 80_000 });
  await add({ kind: 'expense', categoryId: 'utilities', amountMinor: 78_000 });
  await add({ kind: 'transfer', toAccountId: 'bank', amountMinor: 500_000 });
  const summary = await count(930_050);
  const text = daySummaryText(
    i18n.t,
    await book.read(getBusiness),
    await book.read(getCatalog),
    { scope: { accountId: 'cash' }, day: TODAY, summary },
  );
  expect(text.split('\n')).toEqual([
    'Sample Stores',
    'Cash · 7 Jan 2027',
    '',
    'Opening: ₹8,000',
    'In: ₹7,120',
    '• Cash in: ₹6,320',
    '• Customer payments: ₹800',
    'Out: ₹5,819.50',
    '• Utilities: ₹780',
    '• Drawer short: ₹39.50',
    '• Transfers: ₹5,000',
    'Closing: ₹9,300.50',
  ]);
});
