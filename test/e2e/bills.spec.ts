import type { Locator } from '@playwright/test';
import { expect, test } from './fixtures';
import { button, choose, field, headline, row, text } from './support/book';
import { labelsInOrder } from './support/counter';
import { DHABA_BOOK } from './support/dhabaBook';
import { loadBook } from './support/loadBook';

const getBill = (app: Locator, name: string) =>
  app.getByRole('checkbox', { name });

async function tickOpenBill(app: Locator, name: string) {
  await button(app, 'Open bills').click();
  await getBill(app, name).click();
}

test.use({ viewport: { width: 360, height: 760 } });

test.beforeEach(async ({ device, app }) => {
  await loadBook(device, DHABA_BOOK);
  await row(app, 'Corner Dhaba').click();
  await expect(headline(app)).toHaveText('To receive₹8,330');
});

test('counter: a ledger shows eight entries at 360×760', async ({ app }) => {
  const entryRows = button(app, /, Bal ₹/);

  await expect
    .poll(async () => (await labelsInOrder(entryRows)).slice(0, 8))
    .toEqual([
      expect.stringMatching(
        /^Milk, sugar, Due 17 Apr, Gave ₹1,210, Got ₹200, Today.*, Bal ₹8,330$/,
      ),
      '8 × 35 + 310, Gave ₹590, 7 Apr, Bal ₹7,320',
      'UPI, for bill 1102, Got ₹2,250, 4 Apr, Bal ₹6,730',
      'Tea leaves 2 kg, Gave ₹920, 26 Mar, Bal ₹8,980, ₹920 left, 7 days late',
      'Bill 1102, Gave ₹2,250, 22 Mar, Bal ₹8,060, Paid',
      'Goods returned, Got ₹180, 20 Mar, Bal ₹5,810',
      'Biscuits, Gave ₹1,440, 19 Mar, Bal ₹5,990, ₹1,440 left, 14 days late',
      'Cash, Got ₹1,000, 17 Mar, Bal ₹4,550',
    ]);
  for (const title of ['Milk, sugar', 'Cash, Got'])
    await expect(row(app, title)).toBeInViewport({ ratio: 0.9 });
});

test('bills: a ledger’s total keeps the opening balance and returns apart', async ({
  app,
}) => {
  await row(app, 'Total').click();

  await expect(app.getByRole('dialog').getByTestId('detail')).toHaveText([
    'Opening balance₹5,550',
    'Gave₹6,410',
    'Got₹3,450',
    'Returns and discounts₹180',
    'Balance now₹8,330 to receive',
  ]);
});

test('bills: a payment for two ticked bills leaves the oldest open', async ({
  app,
}) => {
  await tickOpenBill(app, 'Biscuits');
  await getBill(app, 'Tea leaves').click();

  await button(app, 'Got ₹2,360 for 2 bills').click();
  await button(app, 'Save ₹2,360').click();
  await button(app, 'Done').click();

  await expect
    .poll(() => labelsInOrder(getBill(app, '₹')))
    .toEqual([
      'Opening balance, 5 Jan, 95 days late, ₹4,370, of ₹5,550',
      '8 × 35 + 310, 7 Apr, ₹590',
      'Milk, sugar, 10 Apr, Due 17 Apr, ₹1,010, of ₹1,210',
    ]);
});

test('bills: a return is recorded for a ticked bill', async ({ app }) => {
  await tickOpenBill(app, 'Tea leaves');

  await button(app, 'Goods returned').click();
  await button(app, 'Save ₹920').click();
  await button(app, 'Done').click();
  await button(app, 'Back').click();

  await expect(
    row(app, 'Goods returned, for the bill of 26 Mar, Got ₹920'),
  ).toBeVisible();
});

test('bills: a reminder leaves a disputed bill out of what is overdue', async ({
  app,
}) => {
  await tickOpenBill(app, 'Opening balance');

  await button(app, 'Mark disputed').click();
  await expect(text(app, '₹2,360 overdue')).toBeVisible();
  await button(app, 'Back').click();
  await button(app, 'Remind').click();

  await expect(field(app, 'Message')).toHaveValue(/₹8,330.*₹2,360 is overdue/s);
});

test('bills: dues are grouped by age, with or without a due date', async ({
  app,
}) => {
  await button(app, 'Back').click();

  await row(app, 'Unpaid for how long').click();
  await choose(app, 'Up to 30 days, ₹3,350');

  await expect(button(app, 'Corner Dhaba, ₹2,950, of ₹8,330')).toBeVisible();
  await expect(button(app, 'Dhaba, ₹400')).toBeVisible();
});

test('bills: a merge shows its balance first, and can be undone', async ({
  app,
}) => {
  await button(app, 'More').click();
  await row(app, 'Merge with another ledger').click();
  await row(app, 'Dhaba').click();
  await expect(headline(app)).toHaveText('To receive after merging₹8,730');

  await choose(app, /^Dhaba/);
  await button(app, 'Merge').click();
  await expect(headline(app)).toHaveText('To receive₹8,730');

  await button(app, 'Undo').click();
  await expect(headline(app)).toHaveText('To receive₹400');
});

test('bills: deleting a customer warns of what they owe and of each account', async ({
  app,
}) => {
  await button(app, 'More').click();

  await button(app, 'Delete customer').click();

  await expect(app.getByRole('dialog')).toContainText(
    /They owe you ₹8,330.*Cash will fall by ₹1,200.*UPI will fall by ₹2,250/s,
  );
});
