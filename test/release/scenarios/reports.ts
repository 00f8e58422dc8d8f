import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { test } from '../support/scenario';
import {
  addEntry,
  addParty,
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

test('the customer summary is shared as a PDF', async () => {
  const phone = await startBook();
  await addParty(phone, 'रमेश');
  await addEntry(phone, 'Gave', '500');
  await openTab(phone, 'Reports');

  await phone.pressButtons(/^Report:/, /^Customer summary/);
  const { mime, content } = await pressShareButton(phone, 'Share PDF');

  assert.equal(mime, 'application/pdf');
  assert.match(String(content), /रमेश.*500/s);
});

test('the business card is shared as a PDF', async () => {
  const phone = await startBook();
  await openTab(phone, 'Settings');

  const { content } = await pressShareButton(phone, /^Business card/);

  assert.match(String(content), /Sharma &(amp|#38); Sons/);
});
