import { expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  choose,
  field,
  headline,
  onboard,
  row,
  text,
  typeOnKeypad,
} from './support/book';
import { dated, startOn } from './support/counter';
import { device as phone } from './support/device';
import { storedValue } from './support/store';

const TODAY = '2027-03-15';

test.beforeEach(async ({ device }) => {
  await startOn(device.page, TODAY);
  await onboard(device);
});

test('check 1: a fresh install starts with an empty book', async ({
  page,
  app,
}) => {
  for (const step of [() => undefined, () => page.reload()]) {
    await step();
    await expect(headline(app)).toHaveText('To receive₹0');
    await expect(text(app, 'Add your first customer')).toBeVisible();
  }
});

test('check 2: credit 500 and payment 200 leave 300 to receive, offline too', async ({
  page,
  app,
  context,
}) => {
  await context.setOffline(true);
  await addParty(app, 'Asha');
  await addEntry(app, 'Gave', '500');
  await addEntry(app, 'Got', '200');
  await expect(headline(app)).toHaveText('To receive₹300');
  await button(app, 'Back').click();
  await expect(row(app, 'Asha')).toHaveAccessibleName(/₹300, to receive/);
  await expect(headline(app)).toHaveText('To receive₹300');
  await context.setOffline(false);
  await page.reload();
  await expect(headline(app)).toHaveText('To receive₹300');
});

test('check 3: a purchase of 1000 and a payment of 400 leave 600 to pay', async ({
  page,
  app,
}) => {
  await addParty(app, 'Sugar Mill', { type: 'supplier' });
  await addEntry(app, 'Purchase', '1000');
  await addEntry(app, 'Paid', '400');
  await expect(headline(app)).toHaveText('To pay₹600');
  await page.reload();
  await expect(headline(app)).toHaveText('To receive₹0');
  await choose(app, 'Suppliers');
  await expect(headline(app)).toHaveText('To pay₹600');
});

test('check 5: a due date before the entry date blocks saving', async ({
  page,
  app,
}) => {
  await addParty(app, 'Asha');
  await button(app, 'Gave').click();
  await typeOnKeypad(app, '500');
  await dated(app, TODAY, '2027-03-10', '2027-03-09')();
  await button(app, 'Save ₹500').click();
  await expect(app.getByRole('alert')).toContainText(
    'The due date cannot be before the entry date.',
  );
  await expect(field(app, 'Amount')).toHaveValue('500');
  await button(app, 'Back').click();
  await button(app, 'Discard').click();
  await expect(text(app, 'No entries yet')).toBeVisible();
  await addEntry(
    app,
    'Gave',
    '70',
    dated(app, TODAY, '2027-03-10', '2027-03-10'),
  );
  await page.reload();
  await expect(headline(app)).toHaveText('To receive₹70');
});

test('bad input is named at its field, and stays as typed', async ({ app }) => {
  const refusal = async (name: string, typed: string, cause: string) => {
    await field(app, name).fill(typed);
    await button(app, /^Save( ₹.*)?$/).click();
    await expect(app.getByRole('alert')).toContainText(cause);
    await expect(field(app, name)).toHaveValue(typed);
  };
  await button(app, 'Add customer').click();
  await refusal('Name', '  ', 'Enter a name');
  await refusal('Name', 'n'.repeat(61), 'at most 60');
  await field(app, 'Name').fill('Asha');
  await button(app, 'Save').click();

  await button(app, 'Gave').click();
  await refusal('Amount', '', 'Enter an amount');
  await refusal('Amount', '0', 'more than 0');
  await refusal('Amount', '1e3', 'only digits');
  await refusal('Amount', '1.250', 'too many decimals');
  await refusal('Amount', '100000000', 'at most');
  await field(app, 'Amount').fill('Rs. १,२५०/-');
  await refusal('Note', 'n'.repeat(201), 'at most 200');
  await field(app, 'Note').fill('Rice');
  await button(app, 'Save ₹1,250').click();
  await button(app, 'Done').click();
  await expect(headline(app)).toHaveText('To receive₹1,250');
});

test('a double tap on Save makes one entry', async ({ app }) => {
  await addParty(app, 'Asha');
  await button(app, 'Gave').click();
  await typeOnKeypad(app, '50');
  await button(app, 'Save ₹50').evaluate((save: HTMLElement) => [
    save.click(),
    save.click(),
  ]);
  await button(app, 'Done').click();
  await expect(headline(app)).toHaveText('To receive₹50');
  await expect(row(app, 'Sale')).toHaveCount(1);
});

test('a failed write says so, and the same form then saves once', async ({
  page,
  app,
}) => {
  await addParty(app, 'Asha');
  await button(app, 'Gave').click();
  await phone(page).set({ storageFails: true });
  await typeOnKeypad(app, '50');
  await button(app, 'Save ₹50').click();
  await expect(app.getByRole('alert')).toContainText('This was not saved');
  await phone(page).set({ storageFails: false });
  await button(app, 'Save ₹50').click();
  await button(app, 'Done').click();
  await expect(headline(app)).toHaveText('To receive₹50');
});

test('a store that is newer or unreadable is reported, and opens again once it is right', async ({
  page,
  app,
}) => {
  await addParty(app, 'Asha');
  for (const [meta, report] of [
    ['{"format":99}', 'Update Gallabahi'],
    ['{"for', 'could not be opened'],
  ]) {
    const good = await storedValue(page, 'meta', meta);
    await page.reload();
    await expect(text(app, report)).toBeVisible();
    expect(await storedValue(page, 'meta', good)).toBe(meta);
    await button(app, 'Try again').click();
    await expect(row(app, 'Asha')).toBeVisible();
  }
});
