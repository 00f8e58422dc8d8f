import { expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  detail,
  field,
  headline,
  onboard,
  openTab,
  row,
  text,
  typeOnKeypad,
} from './support/book';
import { addAccount, expectEntries, expectLegend, pick } from './support/cash';
import { countTaps, dated, startOn } from './support/counter';
import { device as phone } from './support/device';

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
    'Cash out, − ₹120, Bal ₹6,000',
    'Cash in, + ₹320, Bal ₹6,120',
    'Sharma & Sons, Customer payment, + ₹800, Bal ₹5,800',
  ]);
  await expect(text(app, /^Opened ₹5,800$/)).toBeVisible();
  await expect(text(app, 'Opened ₹5,000 · Closed ₹5,800')).toBeVisible();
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
  await onboard(device, { openingCash: '5000' });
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

test('daily use: the day is closed and shared in 3 taps, and a recount replaces the difference', async ({
  device,
  app,
  page,
}) => {
  await onboard(device, { openingCash: '2000' });
  await openTab(app, 'Cashbook');
  const taps = await countTaps(page, async () => {
    await button(app, 'Close the day').click();
    await typeOnKeypad(app, '1950');
    await button(app, 'Book ₹50 short').click();
    await button(app, 'Share the day’s summary').click();
  });
  expect(taps).toBe(3);
  await expect
    .poll(phone(page).sharedTexts)
    .toEqual([expect.stringContaining('Drawer short: ₹50\nClosing: ₹1,950')]);
  await button(app, 'Done').click();
  await expect(headline(app)).toHaveText('Cash in hand₹1,950');
  await expect(row(app, 'Drawer short, − ₹50')).toBeVisible();

  await button(app, 'Close the day').click();
  await expect(text(app, 'You booked ₹50 short earlier')).toBeVisible();
  await button(app, 'Confirm the count').click();
  await expect(app.getByRole('alert')).toHaveText('Enter an amount.');
  await typeOnKeypad(app, '500×3+100×5');
  await button(app, 'Confirm the count').click();
  await button(app, 'Done').click();
  await expectEntries(app, ['Opening balance, + ₹2,000, Bal ₹2,000']);
  await button(app, 'Share today’s summary').click();
  await expect
    .poll(phone(page).sharedTexts)
    .toContainEqual(expect.stringContaining('Out: ₹0\nClosing: ₹2,000'));
});

test('daily use: two cash accounts make one cash in hand, and are counted one by one', async ({
  device,
  app,
}) => {
  await onboard(device, { openingCash: '2000' });
  await openTab(app, 'Cashbook');
  await button(app, 'Transfer').click();
  await addAccount(app, 'Home safe', { kind: 'Cash', opening: '10,000' });
  await expect(headline(app)).toHaveText('Cash in hand₹12,000');

  await button(app, 'Close the day').click();
  await typeOnKeypad(app, '2020');
  await button(app, 'Book ₹20 over').click();
  await expect(text(app, 'Booked ₹20 over')).toBeVisible();
  await pick(app, 'Cash account', 'Home safe');
  await expect(headline(app)).toHaveText('Should be in the drawer₹10,000');
  await typeOnKeypad(app, '9500');
  await button(app, 'Book ₹500 short').click();
  await button(app, 'Done').click();
  await expect(headline(app)).toHaveText('Cash in hand₹11,520');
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
    'Cash out, − ₹300, Bal ₹700',
    'Opening balance, + ₹1,000, Bal ₹1,000',
  ]);
  await expect(warning).toBeHidden();
});
