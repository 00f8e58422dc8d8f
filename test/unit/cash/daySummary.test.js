import {
  cashbookPage,
  getBusiness,
  getCatalog,
  getDaySummary,
} from '../../../src/database';
import { i18n } from '../../../src/i18n';
import { daySummaryText } from '../../../src/i18n/cashWords';
import { allLines, TODAY } from '../support/books';
import { daysAgo, openDrawer, YESTERDAY } from './support';

test('the day’s summary adds up, has the other accounts and the credit, and names no party', async () => {
  const { read, add, count } = await openDrawer(800_000, YESTERDAY);
  const partyId = 'ram';
  await add({ kind: 'cash_in', amountMinor: 632_000 });
  await add({
    kind: 'credit',
    partyId,
    amountMinor: 50_000,
    paidNowMinor: 20_000,
  });
  await add({ kind: 'payment', partyId, amountMinor: 60_000 });
  await add({ kind: 'payment', partyId, amountMinor: 1000, accountId: 'upi' });
  await add({ kind: 'credit', partyId: 'mill', amountMinor: 99_900 });
  await add({ kind: 'expense', categoryId: 'utilities', amountMinor: 78_000 });
  await add({ kind: 'transfer', toAccountId: 'bank', amountMinor: 500_000 });
  await count(930_050);

  const text = daySummaryText(
    i18n.t,
    await read(getBusiness),
    await read(getCatalog),
    await read(getDaySummary, { accountId: 'cash' }, TODAY),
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
    '',
    'bank: ₹5,000 · In ₹5,000',
    'upi: ₹10 · In ₹10',
    '',
    'Credit given: ₹300',
    'Credit collected: ₹610',
  ]);
});

test.each([1, 2, 20])(
  'in pages of %d, the cashbook marks each closed day once, even one with no entries',
  async limit => {
    const { book, add, count } = await openDrawer(1000, daysAgo(4));
    await count(1000, daysAgo(3));
    await add({ kind: 'cash_in', amountMinor: 50, date: daysAgo(2) });
    await count(1050, daysAgo(2));
    await count(1050);

    const lines = await allLines(
      book,
      (tx, page) => cashbookPage(tx, 'cash', '2027-01', page),
      limit,
    );

    expect(
      lines.map(line => [line.date, line.counts[0]?.countedMinor]),
    ).toEqual([
      [TODAY, 1050],
      [daysAgo(2), 1050],
      [daysAgo(3), 1000],
      [daysAgo(4), undefined],
    ]);
  },
);

test('the cashbook tells a count that a later entry has outdated from one that still holds', async () => {
  const { read, add, count } = await openDrawer(1000, daysAgo(4));
  await count(990, daysAgo(2));
  await count(990);
  await add({ kind: 'cash_in', amountMinor: 50 });

  const { lines } = await read(cashbookPage, 'cash', '2027-01');

  expect(lines.flatMap(line => line.counts)).toMatchObject([
    { date: TODAY, isCurrent: false },
    { date: daysAgo(2), isCurrent: true },
  ]);
});
