import readXlsxFile from 'read-excel-file/node';
import { expect, test } from './fixtures';
import {
  addEntry,
  button,
  choose,
  headline,
  openTab,
  row,
  text,
} from './support/book';
import { atTheStore, orderPlan, submitNewAccount } from './support/cloud';
import { countTaps } from './support/counter';
import { device as phone } from './support/device';
import { ledgerBook, loadBook } from './support/loadBook';
import { pdfPages } from './support/reportFiles';

const NO_PARTY = { partyId: undefined, date: '2026-04-02' };

/** Today is 10 April 2026. */
const BOOK = ledgerBook('Ramesh', [
  { amountMinor: 60_000, billNumber: '41' },
  { amountMinor: 200_000, date: '2026-04-03' },
  {
    amountMinor: 50_000,
    date: '2026-04-04',
    kind: 'payment',
    reason: 'return',
  },
  { ...NO_PARTY, amountMinor: 1_000_000, kind: 'cash_in' },
  { ...NO_PARTY, amountMinor: 300_000, kind: 'expense', categoryId: 'rent' },
]);

test.beforeEach(({ device }) => loadBook(device, BOOK));

test('month end: the month’s sales take one tap, and their entries a second', async ({
  page,
  app,
}) => {
  const tapCount = await countTaps(page, async () => {
    await openTab(app, 'Reports');
    await expect(headline(app)).toContainText('₹8,500');
    await button(app, 'Sales, ₹11,500').click();
  });

  expect(tapCount).toBe(2);
  await expect(button(app, /^Ramesh, Goods returned, −₹500/)).toBeVisible();
  await expect(text(app, '₹11,500')).toBeVisible();
});

test('month end: one tap on the trend shows last month', async ({
  page,
  app,
}) => {
  await openTab(app, 'Reports');

  expect(await countTaps(page, () => choose(app, 'March 2026'))).toBe(1);
  await expect(button(app, 'Sales, ₹600')).toBeVisible();
});

test('month end: one more tap keeps the owner’s money out of sales', async ({
  page,
  app,
}) => {
  await openTab(app, 'Cashbook');

  const tapCount = await countTaps(page, () =>
    addEntry(app, 'Cash in', '5000', () =>
      app.getByRole('checkbox', { name: 'My own money' }).click(),
    ),
  );

  expect(tapCount).toBe(4);
  await expect(row(app, 'Owner’s money put in')).toBeVisible();
  await openTab(app, 'Reports');
  await expect(button(app, 'Sales, ₹11,500')).toBeVisible();
});

test('month end: a PDF of open bills with their ages takes three taps', async ({
  page,
  app,
}) => {
  const tapCount = await countTaps(page, async () => {
    await openTab(app, 'Reports');
    await button(app, 'Open bills').click();
    const { bytes } = await phone(page).sharedFile(() =>
      button(app, 'Share PDF').click(),
    );
    const [printed] = await pdfPages(bytes, page);
    expect(printed).toContain('Ramesh 10 Mar 2026 41 Sale 31 ₹600.00 ₹100.00');
  });

  expect(tapCount).toBe(3);
});

test('premium: buying shares the year file, and a lapse stops only the next one', async ({
  device,
  page,
  app,
}) => {
  await openTab(app, 'Reports');
  await button(app, 'Year file for your accountant, Premium').click();
  await button(app, 'Share Excel').click();
  await orderPlan(app, 'yearly');
  const { name, bytes } = await phone(page).sharedFile(() =>
    submitNewAccount(app),
  );

  expect(name).toBe('Year-file_Sample-Stores_2025-04-01_2026-03-31.xlsx');
  const sheets = await readXlsxFile(bytes);
  const openBills = sheets.find(({ sheet }) => sheet === 'Bills to receive');
  expect(openBills?.data.at(-1)?.at(-1)).toBe(600);

  await atTheStore(device, 'Expire');
  await expect(text(app, 'The year file needs Premium')).toBeVisible();
  await expect(button(app, 'Sales, ₹600')).toBeVisible();
  await button(app, 'Share Excel').click();
  await expect(row(app, 'Get Premium')).toBeVisible();
});
