import assert from 'node:assert/strict';
import { test } from '../support/scenario';
import {
  addEntry,
  addParty,
  openPartyList,
  openSetting,
  openTab,
  startBook,
  waitForHeadline,
} from '../support/steps';

test('check 1: a fresh install starts with an empty book', async () => {
  const phone = await startBook();

  await waitForHeadline(phone, 'To receive ₹0');
  await phone.waitForText('Add your first customer');
});

test('check 2: credit of 500 and a payment of 200 leave 300 to receive', async () => {
  const phone = await startBook();
  await addParty(phone, 'Asha');

  await addEntry(phone, 'Gave', '500');
  await addEntry(phone, 'Got', '200');

  await waitForHeadline(phone, 'To receive ₹300');
  await openTab(phone, 'Home');
  await waitForHeadline(phone, 'To receive ₹300');
});

test('check 3: a purchase of 1000 and a payment of 400 leave 600 to pay', async () => {
  const phone = await startBook();
  await addParty(phone, 'Sugar Mill', { type: 'supplier' });

  await addEntry(phone, 'Purchase', '1000');
  await addEntry(phone, 'Paid', '400');

  await waitForHeadline(phone, 'To pay ₹600');
  await openPartyList(phone, 'supplier');
  await waitForHeadline(phone, 'To pay ₹600');
});

test('a ledger survives a restart', async () => {
  const phone = await startBook();
  await addParty(phone, 'Ramesh रमेश');
  await addEntry(phone, 'Gave', '75.5');

  await phone.launchApp();

  await phone.waitForText(/^Ramesh रमेश.*₹75\.50/);
});

test('a picked contact fills the party form', async () => {
  const phone = await startBook();

  await phone.pressButtons('Add customer', 'Pick from contacts');

  assert.equal(await phone.readField('Name'), 'सुरेश Kumar');
  assert.match(await phone.readField(/^Phone/), /98765 ?43210$/);
});

test('a deleted customer is restored from the bin with the same balance', async () => {
  const phone = await startBook();
  await addParty(phone, 'Asha');
  await addEntry(phone, 'Gave', '500');
  await phone.pressButtons('More', 'Delete customer', 'Delete');
  await waitForHeadline(phone, 'To receive ₹0');

  await openSetting(phone, /^Bin/);
  await phone.pressButton(/^Restore/);

  await openTab(phone, 'Home');
  await waitForHeadline(phone, 'To receive ₹500');
});
