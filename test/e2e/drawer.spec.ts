import { expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  detail,
  field,
  headline,
  loadSampleShop,
  onboard,
  openTab,
  row,
  text,
  typeOnKeypad,
} from './support/book';
import { expectEntries, expectLegend, pick } from './support/cash';
import { countTaps, dated, labelsInOrder, startOn } from './support/counter';

const TODAY = '2027-01-07';

test.beforeEach(({ page }) => startOn(page, TODAY));

test('cashbook: cash out with a category counts in today’s totals and the month chart', async ({
  device,
  app,
  page,
}) => {
  await onboard(device);
  await openTab(app, 'Cashbook');
  await expect(headline(app)).toHaveText('Cash in hand₹0');
  await expect(text(app, 'No money moved in January 2027')).toBeVisible();
  await addEntry(app, 'Cash in', '1000');
  await addEntry(app, 'Cash out', '250', () => pick(app, 'Category', 'Rent'));
  await expect(headline(app)).toHaveText('Cash in hand₹750');

  await page.reload();
  await openTab(app, 'Cashbook');
  await expect(headline(app)).toHaveText('Cash in hand₹750');
  await expect(text(app, 'Today in ₹1,000')).toBeVisible();
  await expect(text(app, 'Today out ₹250')).toBeVisible();
  await button(app, 'Month chart').click();
  await expectLegend(app, ['Cash in, ₹1,000, 100%', 'Rent, ₹250, 100%']);
});

test('daily use: cash in takes 3 taps, and the cashbook carries days and months forward', async ({
  device,
  app,
  page,
}) => {
  await onboard(device);
  await addParty(app, 'Sharma & Sons');
  await addEntry(app, 'Gave', '900');
  await addEntry(app, 'Got', '800', dated(app, TODAY, '2027-01-06'));
  await button(app, 'Back').click();
  await openTab(app, 'Cashbook');
  await addEntry(app, 'Cash in', '5000', dated(app, TODAY, '2026-12-31'));
  expect(await countTaps(page, () => addEntry(app, 'Cash in', '320'))).toBe(3);
  await addEntry(app, 'Cash out', '120');

  await expectEntries(app, [
    'Cash out, Out ₹120, Bal ₹6,000',
    'Cash in, In ₹320, Bal ₹6,120',
    'Sharma & Sons, In ₹800, Bal ₹5,800',
  ]);
  await expect(text(app, 'Today · opened ₹5,800')).toBeVisible();
  await expect(text(app, 'Yesterday · opened ₹5,000')).toBeVisible();
  await button(app, 'January 2027 net + ₹1,000').click();
  await expect(detail(app, '')).toHaveText([
    'Opening₹5,000',
    'In₹1,120',
    'Out₹120',
    'Closing₹6,000',
  ]);
  await button(app, 'Previous month').click();
  await expect(detail(app, 'Closing')).toHaveText('Closing₹5,000');
  await expect(headline(app)).toHaveText('Cash in hand₹6,000');
  await pick(app, 'Month', 'January 2027');
  await expect(button(app, 'Next month')).toBeDisabled();
});

test('daily use: an entry is found by note, party or amount, or in 2 taps behind the chart', async ({
  device,
  app,
  page,
}) => {
  await onboard(device);
  await addParty(app, 'José');
  await addEntry(app, 'Got', '1250');
  await button(app, 'Back').click();
  await openTab(app, 'Cashbook');
  await addEntry(app, 'Cash in', '40', dated(app, TODAY, '2026-12-20'));
  await addEntry(app, 'Cash out', '780', async () => {
    await pick(app, 'Category', 'Utilities');
    await field(app, 'Note').fill('Electricity');
  });
  const bill = 'Electricity, Utilities, − ₹780';
  const foundEntries = button(app, /, ₹/);

  await button(app, 'Search the cashbook').click();
  for (const [typed, found] of [
    ['ELEC', 'Electricity'],
    ['₹1,250', 'José'],
  ]) {
    await app.getByRole('searchbox').fill(typed);
    await expect(foundEntries).toContainText(found);
  }
  await app.getByRole('searchbox').fill('40');
  await button(app, 'Search all time, in all accounts').click();
  await expect(foundEntries).toHaveAccessibleName('Cash in, Cash, ₹40');
  await button(app, 'Back').click();

  const taps = await countTaps(page, async () => {
    await button(app, 'Month chart').click();
    await button(app, 'Utilities, ₹780, 100%').click();
  });
  expect(taps).toBe(2);
  await expect(headline(app)).toHaveText('January 2027 · Cash accounts₹780');
  await expectEntries(app, [bill]);
});

test('counter: the cashbook shows six entries at 360×760, under a closed day’s mark too', async ({
  device,
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 760 });
  await loadSampleShop(device);
  await openTab(app, 'Cashbook');
  await button(app, 'Close the day').click();
  await pick(app, 'Day', 'Yesterday');
  await typeOnKeypad(app, '9000');
  await row(app, 'Confirm').click();
  await button(app, 'Done').click();

  await expect(row(app, 'Yesterday, counted ₹9,000')).toBeInViewport();
  const labels = await labelsInOrder(button(app, /, Bal /));
  await expect(button(app, labels[5]!)).toBeInViewport({ ratio: 1 });
});

test('counter: Cash in while viewing last month shows the new entry', async ({
  device,
  app,
}) => {
  await onboard(device);
  await openTab(app, 'Cashbook');
  await button(app, 'Previous month').click();

  await addEntry(app, 'Cash in', '70');

  await expectEntries(app, ['Cash in, In ₹70, Bal ₹70']);
});

test('daily use: cash below zero warns, and opening cash mends it in 2 taps', async ({
  device,
  app,
  page,
}) => {
  await onboard(device);
  await openTab(app, 'Cashbook');
  await addEntry(app, 'Cash out', '300');
  await expect(headline(app)).toHaveText('Cash in hand−₹300');
  const warning = text(app, 'More cash has gone out than came in');
  await expect(warning).toBeVisible();
  const taps = await countTaps(page, async () => {
    await button(app, 'Set opening cash').click();
    await field(app, 'Opening balance').fill('1000');
    await button(app, 'Save').click();
  });
  expect(taps).toBe(2);
  await expectEntries(app, [
    'Cash out, Out ₹300, Bal ₹700',
    'Opening balance, ₹1,000, Bal ₹1,000',
  ]);
  await expect(warning).toBeHidden();
});

test('bills: correcting an entry from before the opening balance asks about the change', async ({
  device,
  app,
}) => {
  await onboard(device, { openingCash: '5000' });
  await openTab(app, 'Cashbook');
  await button(app, 'Cash out').click();
  await typeOnKeypad(app, '400');
  await dated(app, TODAY, '2027-01-03')();
  await row(app, 'Save').click();
  await row(app, 'Yes').click();

  await button(app, 'Edit').click();
  await typeOnKeypad(app, 'C4000');
  await row(app, 'Save').click();
  await expect(
    text(app, 'Does the opening balance already include this ₹3,600?'),
  ).toBeVisible();
  await row(app, 'Yes').click();
  await button(app, 'Done').click();

  await expect(headline(app)).toHaveText('Cash in hand₹5,000');
});

test('bills: the cashbook marks a closed day that has changed since its count', async ({
  device,
  app,
}) => {
  await onboard(device, { openingCash: '5000' });
  await openTab(app, 'Cashbook');
  await button(app, 'Close the day').click();
  await typeOnKeypad(app, '5000');
  await row(app, 'Confirm').click();
  await button(app, 'Done').click();

  await addEntry(app, 'Cash in', '70');

  await expect(
    text(app, 'Day closed · counted ₹5,000 · changed since'),
  ).toBeVisible();
});
