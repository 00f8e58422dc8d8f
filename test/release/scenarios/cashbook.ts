import assert from 'node:assert/strict';
import { DAY_MS } from '../../../src/domain/calendar/days';
import { test } from '../support/scenario';
import {
  addEntry,
  openTab,
  pressShareButton,
  startBook,
  waitForHeadline,
} from '../support/steps';

async function openCashbookWithRent() {
  const phone = await startBook();
  await openTab(phone, 'Cashbook');
  await addEntry(phone, 'Cash in', '1000');
  await openTab(phone, 'Expenses');
  await addEntry(phone, 'Add expense', '250', { category: 'Rent' });
  await openTab(phone, 'Cashbook');
  return phone;
}

test('check 4: cash in of 1000 and rent of 250 leave 750, and Rent is 100%', async () => {
  const phone = await openCashbookWithRent();

  await waitForHeadline(phone, 'Cash in hand ₹750');
  await openTab(phone, 'Expenses');
  await phone.waitForText('Rent, ₹250, 100%');
});

test('the month chart leads to the entries of a category', async () => {
  const phone = await openCashbookWithRent();

  await phone.pressButtons('Month chart', 'Rent, ₹250, 100%');

  await phone.waitForText(/^Rent.*− ₹250/);
});

test('a search finds an entry by its amount', async () => {
  const phone = await openCashbookWithRent();
  await phone.pressButton('Search the cashbook');

  await phone.typeText(/^Note, bill/, '250');

  await phone.waitForText(/^Rent.*₹250/);
  assert.equal(phone.hasText(/₹1,000/), false);
});

test('closing the day records a short drawer and shares the summary', async () => {
  const phone = await openCashbookWithRent();
  await phone.pressButton('Close the day');
  await phone.typeText('Cash you counted', '700');

  await phone.pressButton('Confirm ₹50 short');
  const { message } = await pressShareButton(phone, 'Share the day’s summary');

  assert.match(String(message), /₹700/);
});

test('a day counted note by note is marked, and opens its summary', async () => {
  const phone = await openCashbookWithRent();
  await phone.pressButtons('Close the day', 'Note by note', '1');
  await phone.typeText('Notes of ₹50', '5');
  await phone.pressButtons('Confirm the count', 'Done');

  await phone.pressButton(/^Day closed, counted ₹750/);

  await waitForHeadline(phone, 'Day closed with ₹750');
});

test('today’s summary is shared from the cashbook', async () => {
  const phone = await openCashbookWithRent();

  const { message } = await pressShareButton(phone, 'Share today’s summary');

  assert.match(String(message), /Rent: ₹250\nClosing: ₹750/);
});

test('entries that a fast clock dated are moved to today', async () => {
  const phone = await openCashbookWithRent();
  phone.device.nowMs -= 10 * DAY_MS;
  await phone.launchApp();

  await phone.pressButtons(
    /^Some entries are dated after today/,
    'Move 2 entries from 20 Mar 2027',
    'Today, 10 Mar 2027',
  );

  await phone.waitForText('No entry is dated after today');
});
