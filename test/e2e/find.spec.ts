import { expect, test } from './fixtures';
import { button, choose, detail, row, text } from './support/book';
import { device as controlDevice } from './support/device';
import { ledgerBook, loadBook, TODAY } from './support/loadBook';

test.beforeEach(async ({ device }) => {
  const book = ledgerBook('Asha', [
    { note: 'Tea leaves', amountMinor: 92_000 },
    { note: 'Tea cups', partyId: 'mill', amountMinor: 40_000 },
    { note: 'Milk', date: TODAY, amountMinor: 50_000 },
    { kind: 'payment', date: TODAY, amountMinor: 20_000 },
  ]);
  book.parties!.push({ id: 'mill', type: 'supplier', name: 'Gupta Mills' });
  await loadBook(device, book);
});

test("counter: Home's search finds a party of the other tab", async ({
  app,
}) => {
  await app.getByRole('searchbox').fill('गुप्ता');

  await expect(row(app, 'Gupta Mills,')).toHaveAccessibleName(/to pay/);
});

test("counter: Home's search finds an entry by its amount, and opens it", async ({
  app,
}) => {
  await app.getByRole('searchbox').fill('920');
  await row(app, 'Asha, 10 Mar, Tea leaves').click();

  await expect(button(app, 'Edit')).toBeVisible();
});

test("counter: a ledger's search finds only its own entries", async ({
  app,
}) => {
  await row(app, 'Asha,').click();
  await button(app, 'Search this ledger').click();
  await app.getByRole('searchbox').fill('tea');

  await expect(button(app, /Tea/)).toHaveAccessibleName(/^Tea leaves/);
});

test("counter: All entries shows each day's totals", async ({ app }) => {
  await button(app, 'All entries').click();

  await expect(text(app, 'Billed ₹500 · In ₹200')).toBeVisible();
});

test("counter: the month's credit sales are listed and shared as a file", async ({
  page,
  app,
}) => {
  await button(app, 'All entries').click();
  await row(app, 'Show:').click();
  await choose(app, 'Credit sales');
  await expect(button(app, '1 entry ₹500')).toBeVisible();

  await button(app, 'Share as a file').click();
  await choose(app, 'CSV');
  const file = await controlDevice(page).sharedFile(() =>
    button(app, 'Share CSV').click(),
  );

  expect(file.bytes.toString()).toContain(
    `${TODAY},Asha,,Customer,Sale,500.00`,
  );
});

test.describe('counter: sharing a search of All entries', () => {
  test.beforeEach(async ({ app }) => {
    await button(app, 'All entries').click();
    await app.getByRole('searchbox', { name: /^Note/ }).fill('milk');
    await button(app, 'Share as a file').click();
  });

  test('makes a file of the found entries', async ({ page, app }) => {
    await expect(
      text(app, 'Only the entries that “milk” finds.'),
    ).toBeVisible();
    await choose(app, 'CSV');
    const file = await controlDevice(page).sharedFile(() =>
      button(app, 'Share CSV').click(),
    );

    expect(file.bytes.toString()).toContain('Milk');
    expect(file.bytes.toString()).not.toContain('Payment');
  });

  test('covers every entry once the search is cleared', async ({ app }) => {
    await expect(detail(app, 'Money in')).toContainText('₹0');

    await button(app, 'Clear the search').click();

    await expect(detail(app, 'Money in')).toContainText('₹200');
  });
});
