import { expect, test } from './fixtures';
import {
  button,
  field,
  headline,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import {
  addAccount,
  addExpense,
  expectEntries,
  expectLegend,
  pick,
} from './support/cash';
import { dated, startOn } from './support/counter';

const TODAY = '2027-01-07';

test.beforeEach(async ({ device, page, app }) => {
  await startOn(page, TODAY);
  await onboard(device);
  await openTab(app, 'Expenses');
});

test('expenses: the total and the list follow the category, account and period', async ({
  app,
}) => {
  await button(app, 'Accounts').click();
  await addAccount(app, 'SBI');
  await button(app, 'Back').click();
  await addExpense(app, 'Rent', '900', dated(app, TODAY, '2026-12-01'));
  await addExpense(app, 'Rent', '600', () => pick(app, 'Account', 'SBI'));
  await addExpense(app, 'Transport', '200');
  await expect(headline(app)).toHaveText('Total spent₹800');

  await button(app, 'Rent, ₹600, 75%').click();
  await expect(text(app, '75% of ₹800')).toBeVisible();
  await expectEntries(app, ['Rent, SBI, − ₹600']);
  await pick(app, 'Period', 'All time');
  await expect(headline(app)).toHaveText('Spent on Rent₹1,500');
  await pick(app, 'Account', 'Cash');
  await expectEntries(app, ['Rent, − ₹900']);
  await pick(app, 'Category', 'All categories');
  await expectLegend(app, ['Rent, ₹900, 82%', 'Transport, ₹200, 18%']);
});

test('expenses: the smallest categories share a slice, and the percentages add up to 100', async ({
  app,
}) => {
  const names = 'Inventory Other Rent Repairs Salaries Transport Utilities';
  for (const name of names.split(' ')) await addExpense(app, name, '1');
  const head = [
    'Inventory, ₹1, 15%',
    'Other, ₹1, 15%',
    'Rent, ₹1, 14%',
    'Repairs, ₹1, 14%',
    'Salaries, ₹1, 14%',
  ];
  await expectLegend(app, [...head, '2 more, ₹2, 28%']);
  await row(app, '2 more').click();
  await expectLegend(app, [
    ...head,
    'Transport, ₹1, 14%',
    'Utilities, ₹1, 14%',
  ]);
});

test('expenses: a category is added once, archived when in use, and deleted when not', async ({
  app,
}) => {
  await button(app, 'Categories').click();
  await button(app, 'Add category').click();
  await field(app, 'Category name').fill('किराया');
  await button(app, 'Save').click();
  await expect(app.getByRole('alert')).toHaveText(
    'That name is already in the list.',
  );
  await field(app, 'Category name').fill('Packing');
  await button(app, 'Save').click();
  await button(app, 'Repairs').click();
  await button(app, 'Delete').click();
  await expect(button(app, 'Packing')).toBeVisible();
  await expect(button(app, 'Repairs')).toBeHidden();
  await button(app, 'Back').click();

  await addExpense(app, 'Packing', '60');
  await button(app, 'Categories').click();
  await button(app, 'Packing').click();
  await button(app, 'Archive').click();
  await expect(app.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await button(app, 'Back').click();
  await expectLegend(app, ['Packing, ₹60, 100%']);
  await button(app, 'Add expense').click();
  await row(app, 'Category').click();
  await expect(
    app.getByRole('dialog').getByRole('radio', { name: /Re|Packing/ }),
  ).toHaveText([/Rent/]);
});

test('bills: a category whose only entry is in the bin says why it has no Delete', async ({
  app,
}) => {
  await addExpense(app, 'Rent', '60');
  await button(app, /^Rent, .*− ₹60/).click();
  await button(app, 'Delete').click();

  await button(app, 'Categories').click();
  await button(app, 'Rent').click();

  await expect(
    text(app, 'Entries that you deleted still use it'),
  ).toBeVisible();
});
