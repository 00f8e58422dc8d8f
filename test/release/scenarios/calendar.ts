import assert from 'node:assert/strict';
import { test } from '../support/scenario';
import { addParty, pickDay, startBook } from '../support/steps';

async function openCalendar() {
  const phone = await startBook();
  await addParty(phone, 'Asha');
  await phone.pressButtons('Gave', /^Date/);
  return phone;
}

test('the calendar reaches a day of another year through its months', async () => {
  const phone = await openCalendar();

  await phone.pressButtons('March 2027', 'Previous year', 'August 2026');
  await pickDay(phone, '2026-08-31');

  await phone.waitForText('Date: 31 Aug 2026');
});

test('the calendar of an entry offers no day after today', async () => {
  const phone = await openCalendar();

  assert.equal(phone.listButtons(/ Mar 2027$/).at(-1), 'Sat 20 Mar 2027');
  assert.deepEqual(phone.listButtons('Next month'), []);
});
