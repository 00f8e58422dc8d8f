import assert from 'node:assert/strict';
import { GALLERY_PHOTO } from '../standIns/imagePicker';
import {
  buyPremium,
  createAccount,
  signInOnNewPhone,
  waitUntilSynced,
} from '../support/cloudSteps';
import { createCloudPhone, test } from '../support/scenario';
import {
  addEntry,
  addParty,
  openPartyList,
  openSetting,
  readShownImage,
  startBook,
  waitForHeadline,
} from '../support/steps';

test('check 11: a backup restored on a new phone gives the same parties, balances and photos', async () => {
  const phone = await startBook(createCloudPhone());
  await addParty(phone, 'Flour Mill', { type: 'supplier' });
  await addEntry(phone, 'Purchase', '1000');
  await addParty(phone, 'Ramesh');
  await addEntry(phone, 'Gave', '500', { withPhoto: true });
  const login = await createAccount(phone);
  await buyPremium(phone);
  await openSetting(phone, /^Backup and restore/);
  await phone.pressButton('Back up now');
  await phone.waitForText(/Made by you/);
  // Sync carries this deletion to the new phone, so only a restore can undo it.
  await openPartyList(phone);
  await phone.pressButtons(/^Ramesh/, 'More', 'Delete customer', 'Delete');
  await waitUntilSynced(phone);
  const newPhone = await signInOnNewPhone(login);
  await waitForHeadline(newPhone, 'To receive ₹0');

  await openSetting(newPhone, /^Backup and restore/);
  await newPhone.pressButtons(/Made by you/, /^Replace/);
  await newPhone.waitForText(/1 ledger · 1 entry · 1 photo/);
  await newPhone.pressButton('Replace my book');
  await newPhone.waitForText(/Before a restore/);

  await openPartyList(newPhone, 'supplier');
  await newPhone.waitForText(/^Flour Mill.*₹1,000/);
  await openPartyList(newPhone);
  await newPhone.pressButtons(/^Ramesh.*₹500/, /^Sale, Gave ₹500/);
  assert.equal(await readShownImage(newPhone), GALLERY_PHOTO);
  await phone.launchApp();
  await phone.waitForText(/^Ramesh.*₹500/);
});

test('deleting the cloud account keeps the book on the phone', async () => {
  const phone = await startBook(createCloudPhone());
  await addParty(phone, 'Ramesh');
  const { password } = await createAccount(phone);

  await openSetting(phone, /^Cloud account/);
  await phone.pressButton(/^Delete cloud account/);
  await phone.typeText('Password', password);
  await phone.pressButton('Delete my account');

  await phone.waitForText(/^Your cloud account is deleted/);
  await openPartyList(phone);
  await phone.waitForText(/^Ramesh/);
});
