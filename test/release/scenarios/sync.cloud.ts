import assert from 'node:assert/strict';
import { GALLERY_PHOTO } from '../standIns/imagePicker';
import {
  createAccount,
  signInOnNewPhone,
  submitSignIn,
  waitUntilSynced,
} from '../support/cloudSteps';
import { createCloudPhone, test } from '../support/scenario';
import {
  addEntry,
  addParty,
  fillEntry,
  openPartyList,
  openSetting,
  readShownImage,
  setOnline,
  startBook,
  waitForHeadline,
} from '../support/steps';

async function startSyncedBook() {
  const phone = await startBook(createCloudPhone());
  return { phone, login: await createAccount(phone) };
}

test('check 8: entries made offline show as local, then sync to a second phone', async () => {
  const { phone, login } = await startSyncedBook();
  const countLocalEntries = () => phone.listButtons(/On this phone/).length;

  await setOnline(phone, false);
  await addParty(phone, 'Ramesh');
  for (const amount of ['100', '20', '3'])
    await addEntry(phone, 'Gave', amount);
  assert.equal(countLocalEntries(), 3);

  await setOnline(phone, true);
  await phone.waitUntil('the entries to sync', () => countLocalEntries() === 0);

  const secondPhone = await signInOnNewPhone(login);
  await secondPhone.pressButton(/^Ramesh.*₹123/);
  assert.equal(secondPhone.listButtons(/Bal ₹/).length, 3);
});

test('check 9: an attached photo shows as a thumbnail, and is uploaded after sync', async () => {
  const { phone } = await startSyncedBook();
  await setOnline(phone, false);
  await addParty(phone, 'Ramesh');

  await fillEntry(phone, 'Gave', '500', { withPhoto: true });
  await phone.pressButton('Save ₹500');

  await phone.waitForText('Photo 1 of 1, Waiting to upload');
  assert.equal(await readShownImage(phone), GALLERY_PHOTO);
  await setOnline(phone, true);
  await phone.waitForText('Photo 1 of 1, Uploaded');
});

test('a connection that carries nothing is shown as unreachable, not reported as a crash', async () => {
  const { phone } = await startSyncedBook();
  await openSetting(phone, /^Sync/);

  phone.device.online = false;
  await phone.pressButton('Sync now');

  await phone.waitForText('Could not reach the cloud');
});

test('the session survives a restart', async () => {
  const { phone } = await startSyncedBook();

  await phone.launchApp();
  await addParty(phone, 'Ramesh');

  await waitUntilSynced(phone);
});

test('signing in on a phone that has its own book merges the two', async () => {
  const { phone, login } = await startSyncedBook();
  await addParty(phone, 'Ramesh');
  await addEntry(phone, 'Gave', '500');
  await waitUntilSynced(phone);
  const secondPhone = await startBook(createCloudPhone());
  await addParty(secondPhone, 'Asha');
  await addEntry(secondPhone, 'Gave', '70');

  await openSetting(secondPhone, /^Cloud account/);
  await submitSignIn(secondPhone, login);
  await secondPhone.pressButton('Merge both books');

  await waitUntilSynced(secondPhone);
  await waitForHeadline(secondPhone, 'To receive ₹570');
});

test('entries in two currencies are converted only after the owner chooses', async () => {
  const { phone, login } = await startSyncedBook();
  const secondPhone = await signInOnNewPhone(login);
  await setOnline(secondPhone, false);
  await openSetting(secondPhone, /Business profile/);
  await secondPhone.pressButton(/INR/);
  await secondPhone.typeText('Search', 'jpy');
  await secondPhone.pressButtons(/JPY/, 'Save');
  await addParty(secondPhone, 'Asha');
  await addEntry(secondPhone, 'Gave', '500');
  await openPartyList(secondPhone);
  await addParty(phone, 'Ramesh');
  await addEntry(phone, 'Gave', '70');
  await waitUntilSynced(phone);

  await setOnline(secondPhone, true);
  await secondPhone.waitForText('Which currency is your book in?');
  await secondPhone.pressButton('Back');
  await waitForHeadline(secondPhone, 'To receive ¥500');
  await secondPhone.pressButtons(
    /^Sync has stopped/,
    /¥500 becomes ₹500/,
    'Change to INR',
  );

  await waitForHeadline(secondPhone, 'To receive ₹570');
});
