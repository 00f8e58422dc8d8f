import { expect, test } from './fixtures';
import {
  addEntry,
  button,
  choose,
  detail,
  field,
  headline,
  onboard,
  openTab,
  row,
  text,
  typeOnKeypad,
} from './support/book';
import { addAccount, expectEntries, pick } from './support/cash';
import { countTaps, startOn } from './support/counter';
import { device as phone } from './support/device';

test.beforeEach(async ({ device, app, page }) => {
  await startOn(page, '2027-01-07');
  await onboard(device, { openingCash: '2000' });
  await openTab(app, 'Cashbook');
});

test('daily use: the day is closed and shared in 3 taps, and a recount replaces the difference', async ({
  app,
  page,
}) => {
  const taps = await countTaps(page, async () => {
    await button(app, 'Close the day').click();
    await typeOnKeypad(app, '1950');
    await button(app, 'Confirm ₹50 short').click();
    await button(app, 'Share the day’s summary').click();
  });
  expect(taps).toBe(3);
  await expect
    .poll(phone(page).sharedTexts)
    .toEqual([expect.stringContaining('Drawer short: ₹50\nClosing: ₹1,950')]);

  await button(app, 'Count again').click();
  await expect(text(app, 'your earlier count of ₹1,950')).toBeVisible();
  await button(app, 'Confirm the count').click();
  await expect(app.getByRole('alert')).toHaveText('Enter an amount.');
  await typeOnKeypad(app, '500×4');
  await button(app, 'Confirm the count').click();
  await button(app, 'Done').click();
  await expectEntries(app, ['Opening balance, ₹2,000, Bal ₹2,000']);
});

test('bills: a day counted note by note is marked, and its summary opens and is shared again', async ({
  app,
  page,
}) => {
  await button(app, 'Close the day').click();
  await choose(app, 'Note by note');
  await typeOnKeypad(app, '3');
  await field(app, 'Notes of ₹100').click();
  await typeOnKeypad(app, '4');
  await field(app, 'Coins').click();
  await typeOnKeypad(app, '60');
  await button(app, 'Confirm ₹40 short').click();
  await button(app, 'Done').click();
  await expect(row(app, 'Drawer short, Out ₹40')).toBeVisible();

  await row(app, 'Day closed, counted ₹1,960').click();

  await expect(detail(app, 'Closing')).toHaveText('Closing₹1,960');
  await button(app, 'Share the day’s summary').click();
  await expect
    .poll(phone(page).sharedTexts)
    .toEqual([expect.stringContaining('Closing: ₹1,960\n\nCredit given: ₹0')]);
});

test('bills: closing yesterday at the opening cash does not double it', async ({
  app,
}) => {
  await button(app, 'Close the day').click();
  await pick(app, 'Day', 'Yesterday');
  await typeOnKeypad(app, '2000');
  await button(app, 'Confirm the count').click();
  await button(app, 'Done').click();

  await expect(row(app, 'Day closed, counted ₹2,000')).toBeVisible();
  await expect(headline(app)).toHaveText('Cash in hand₹2,000');
});

test('daily use: two cash accounts make one cash in hand, and are counted one by one', async ({
  app,
}) => {
  await button(app, 'Transfer').click();
  await addAccount(app, 'Home safe', { kind: 'Cash', opening: '10,000' });
  await expect(headline(app)).toHaveText('Cash in hand₹12,000');

  await button(app, 'Close the day').click();
  await pick(app, 'Cash account', 'Home safe');
  await expect(headline(app)).toHaveText('Should be in the drawer₹10,000');
  await typeOnKeypad(app, '9500');
  await button(app, 'Confirm ₹500 short').click();
  await button(app, 'Done').click();
  await expect(headline(app)).toHaveText('Cash in hand₹11,500');
});

test('bills: after a fast clock is put right, Home leads to correcting the dates', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2028-01-07T10:00:00+05:30');
  await page.reload();
  await openTab(app, 'Cashbook');
  await addEntry(app, 'Cash in', '700');
  await page.clock.setSystemTime('2027-01-07T11:00:00+05:30');
  await page.reload();

  await row(app, 'Some entries are dated after today').click();
  await button(app, 'Move 1 entry from 7 Jan 2028').click();
  await button(app, 'Today, 7 Jan 2027').click();
  await button(app, 'Done').click();

  await expect(text(app, 'dated after today')).toBeHidden();
  await openTab(app, 'Cashbook');
  await expect(text(app, 'Today in ₹700')).toBeVisible();
});
