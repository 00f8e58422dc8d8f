import { expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  choose,
  field,
  headline,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import {
  countTaps,
  labelsInOrder,
  namesOnHome,
  passDoubleTapTime,
} from './support/counter';

test.beforeEach(async ({ device, app }) => {
  await onboard(device);
  await addParty(app, 'Asha');
  await addEntry(app, 'Gave', '500');
  await addEntry(app, 'Got', '200');
  await addEntry(app, 'Gave', '100');
});

test('daily use: editing a note moves no row, and a delete is undone with one tap', async ({
  page,
  app,
}) => {
  const rows = expect.poll(() => labelsInOrder(button(app, /Bal /)));
  const ledger = [
    /^Sale, Gave ₹100, Today .*, Bal ₹400$/,
    /^Cash, Got ₹200, Today .*, Bal ₹300$/,
    /^Rice, edited, Gave ₹500, Today .*, Bal ₹500, ₹300 left$/,
  ].map(pattern => expect.stringMatching(pattern));
  await row(app, 'Sale, Gave ₹500').click();
  await button(app, 'Edit').click();
  await field(app, 'Note').fill('Rice');
  await row(app, 'Save').click();
  await expect(app.getByTestId('entrySummary')).toContainText('Rice');
  await button(app, 'Back').click();
  await rows.toEqual(ledger);

  await row(app, 'Cash, Got').click();
  await button(app, 'Delete').click();
  await expect(headline(app)).toHaveText('To receive₹600');
  expect(await countTaps(page, () => button(app, 'Undo').click())).toBe(1);
  await rows.toEqual(ledger);
});

test('daily use: an edit moves an entry to another party and turns it round, and the earlier version shows', async ({
  app,
}) => {
  await button(app, 'Back').click();
  await addParty(app, 'Bilal');
  await addEntry(app, 'Gave', '50');
  await row(app, 'Sale').click();
  await button(app, 'Edit').click();
  await button(app, 'Customer: Bilal').click();
  await row(app, 'Asha').click();
  await choose(app, 'Got');
  await expect(text(app, 'Balance ₹400 → ₹350')).toBeVisible();
  await row(app, 'Save').click();
  await expect(text(app, 'Earlier version')).toBeVisible();
  await expect(text(app, 'Gave · Bilal')).toBeVisible();
  await button(app, 'Back').click();
  await expect(headline(app)).toHaveText('Settled₹0');
  await button(app, 'Back').click();
  await expect(headline(app)).toHaveText('To receive₹350');
});

test('daily use: a party comes back from the bin without the entry that was deleted before it', async ({
  app,
}) => {
  await row(app, 'Sale, Gave ₹100').click();
  await button(app, 'Delete').click();
  await button(app, 'More').click();
  await button(app, 'Delete customer').click();
  await expect(app.getByRole('dialog')).toContainText(
    /Their 2 entries go to the bin.*They owe you ₹300.*Cash will fall by ₹200/,
  );
  await button(app, 'Delete').click();
  await expect(headline(app)).toHaveText('To receive₹0');

  await openTab(app, 'Settings');
  await row(app, 'Bin').click();
  await button(app, 'Restore Asha ₹100').click();
  await expect(text(app, 'Restore them first.')).toBeVisible();
  await passDoubleTapTime(app.page());
  await button(app, 'Restore Asha').click();
  await expect
    .poll(() => labelsInOrder(row(app, 'Restore')))
    .toEqual(['Restore Asha ₹100']);
  await expect(text(app, '30 days left')).toBeVisible();
  await button(app, 'Back').click();
  await openTab(app, 'Home');
  await expect(headline(app)).toHaveText('To receive₹300');
});

test('daily use: an archived party leaves the list, still counts, and is still found', async ({
  app,
}) => {
  await button(app, 'More').click();
  await button(app, 'Delete customer').click();
  await button(app, 'Archive instead').click();
  await button(app, 'Back').click();
  await expect(button(app, 'Show archived')).toBeVisible();
  await expect(headline(app)).toHaveText('To receive₹400');
  await app.getByRole('searchbox').fill('ash');
  await row(app, 'Asha, Archived').click();
  await button(app, 'More').click();
  await button(app, 'Unarchive').click();
  await button(app, 'Back').click();
  await button(app, 'Clear search').click();
  await expect.poll(() => namesOnHome(app)).toEqual(['Asha']);
});
