import { expect, test } from './fixtures';
import {
  addParty,
  button,
  field,
  headline,
  onboard,
  row,
  text,
  typeOnKeypad,
} from './support/book';
import { startOn } from './support/counter';
import { device as phone } from './support/device';
import { storedValue } from './support/store';

const TODAY = '2027-03-15';

test.beforeEach(async ({ device }) => {
  await startOn(device.page, TODAY);
  await onboard(device);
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

test('a newer store is reported, left as it is, and opens again once it is right', async ({
  page,
  app,
}) => {
  const newerMeta = '{"format":99}';
  await addParty(app, 'Asha');
  const originalMeta = await storedValue(page, 'meta', newerMeta);

  await page.reload();

  await expect(text(app, 'Update Gallabahi')).toBeVisible();
  expect(await storedValue(page, 'meta', originalMeta)).toBe(newerMeta);
  await button(app, 'Try again').click();
  await expect(row(app, 'Asha')).toBeVisible();
});
