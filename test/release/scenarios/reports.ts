import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { DAY_MS } from '../../../src/domain/calendar/days';
import { test } from '../support/scenario';
import {
  addEntry,
  addParty,
  fillEntry,
  openSetting,
  openTab,
  pressShareButton,
  startBook,
} from '../support/steps';

test('check 10: a March CSV has a header, the 4 entries and the closing balance', async () => {
  const phone = await startBook();
  await addParty(phone, 'Ramesh');
  await addEntry(phone, 'Gave', '500', { date: '2027-03-01' });
  await addEntry(phone, 'Got', '200');
  await addEntry(phone, 'Gave', '75.5');
  await addEntry(phone, 'Got', '100');

  await phone.pressButtons('Statement', /^Period/, /^This month/, 'CSV');
  const { fileName, content } = await pressShareButton(phone, 'Share CSV');

  assert.equal(fileName, 'Statement_Ramesh_2027-03-01_2027-03-31.csv');
  assert.deepEqual(
    parse(String(content), { bom: true }).map(cells => cells.join('|')),
    [
      'Date|Details|Note|Due date|Previous balance|Gave|Got|Balance',
      '2027-03-01|Sale|||0.00|500.00||500.00',
      '2027-03-20|Payment (Cash)|||500.00||200.00|300.00',
      '2027-03-20|Sale|||300.00|75.50||375.50',
      '2027-03-20|Payment (Cash)|||375.50||100.00|275.50',
      '|Closing balance|||0.00|575.50|300.00|275.50',
    ],
  );
});

test('Reports shows sales less costs, and lists what it shows apart', async () => {
  const phone = await startBook();
  await openTab(phone, 'Cashbook');
  await addEntry(phone, 'Cash in', '900');
  await addEntry(phone, 'Cash out', '40');

  await openTab(phone, 'Reports');

  await phone.waitForText(/Sales less costs ₹900$/);
  await phone.pressButton('Cash out with no category, ₹40');
  await phone.waitForText('Show: Cash out with no category');
});

test('the cashbook names money that the owner took', async () => {
  const phone = await startBook();
  await openTab(phone, 'Cashbook');

  await fillEntry(phone, 'Cash out', '500');
  await phone.pressButtons('My own money', /^Save /, 'Done');

  await phone.waitForText(/^Owner’s money taken out, Out ₹500/);
});

test('a report left on Today overnight shows the new day', async () => {
  const phone = await startBook();
  await openTab(phone, 'Reports');
  await phone.pressButtons('All entries', /^Period/, /^Today/);
  await phone.waitForText('Period: 20 Mar 2027');

  await phone.suspendApp(DAY_MS);

  await phone.waitForText('Period: 21 Mar 2027');
});

test('Expenses left on the last 7 days overnight moves on a day', async () => {
  const phone = await startBook();
  await openTab(phone, 'Expenses');
  await phone.pressButtons(/^Period/, /^Last 7 days/);

  await phone.suspendApp(DAY_MS);

  await phone.waitForText('Period: 15 Mar 2027 – 21 Mar 2027');
});

test('the expenses report starts with the filters of the Expenses screen', async () => {
  const phone = await startBook();
  await openTab(phone, 'Expenses');
  await phone.pressButtons(/^Period/, /^Last month/, /^Category/, 'Rent');

  await phone.pressButtons('Share as a file', 'CSV');
  const { fileName } = await pressShareButton(phone, 'Share CSV');

  assert.equal(fileName, 'Expenses_Rent_2027-02-01_2027-02-28.csv');
});

test('a statement starts with the first month chosen in Settings', async () => {
  const phone = await startBook();
  await openSetting(phone, 'Financial year starts in, April');
  await phone.pressButton('July');

  await addParty(phone, 'Ramesh');
  await addEntry(phone, 'Gave', '500');
  await phone.pressButton('Statement');

  await phone.waitForText('Period: 1 Jul 2026 – 20 Mar 2027');
});

test('the customer summary is shared as a PDF', async () => {
  const phone = await startBook();
  await addParty(phone, 'रमेश');
  await addEntry(phone, 'Gave', '500');
  await openTab(phone, 'Reports');

  await phone.pressButton('Customer summary');
  const { mime, content } = await pressShareButton(phone, 'Share PDF');

  assert.equal(mime, 'application/pdf');
  assert.match(String(content), /रमेश.*500/s);
});
