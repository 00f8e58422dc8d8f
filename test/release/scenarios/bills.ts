import { test } from '../support/scenario';
import {
  addEntry,
  addParty,
  startBook,
  waitForHeadline,
} from '../support/steps';

/** Ends on Open bills, with a late bill of ₹184 and a new one of ₹225. */
async function openTwoBills() {
  const phone = await startBook();
  await addParty(phone, 'Asha');
  await addEntry(phone, 'Gave', '184', {
    date: '2027-03-01',
    dueDate: '2027-03-10',
  });
  await addEntry(phone, 'Gave', '225');
  await phone.pressButton('Open bills');
  return phone;
}

test('a payment for a ticked bill leaves the older bill open', async () => {
  const phone = await openTwoBills();

  await phone.pressButtons(
    'Sale, 20 Mar, ₹225',
    'Got ₹225 for 1 bill',
    'Save ₹225',
    'Done',
  );

  await waitForHeadline(phone, 'To receive ₹184');
  await phone.waitForText('Sale, 1 Mar, 10 days late, ₹184');
});

test('a bill marked disputed is no longer late', async () => {
  const phone = await openTwoBills();

  await phone.pressButtons('Sale, 1 Mar, 10 days late, ₹184', 'Mark disputed');

  await phone.waitForText('Sale, 1 Mar, Disputed, ₹184');
});

test('two ledgers merge into one, and Undo separates them', async () => {
  const phone = await startBook();
  await addParty(phone, 'Ramesh');
  await addEntry(phone, 'Gave', '500');
  await addParty(phone, 'Tea Stall');
  await addEntry(phone, 'Gave', '70');

  await phone.pressButtons('More', /^Merge with another/, /^Ramesh/, 'Merge');
  await waitForHeadline(phone, 'To receive ₹570');

  await phone.pressButton('Undo');
  await waitForHeadline(phone, 'To receive ₹70');
});
