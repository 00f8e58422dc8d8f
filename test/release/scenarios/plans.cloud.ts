import assert from 'node:assert/strict';
import { readSheet } from 'read-excel-file/node';
import type { Phone } from '../runtime/phone';
import { buyPremium, createAccount } from '../support/cloudSteps';
import { createCloudPhone, test } from '../support/scenario';
import {
  addEntry,
  addParty,
  openSetting,
  openTab,
  pressShareButton,
  startBook,
} from '../support/steps';

async function addPaymentAccount(phone: Phone, name: string) {
  await phone.pressButton('Add account');
  await phone.typeText('Account name', name);
  await phone.pressButton('Save');
}

test('check 12: a third account on the free tier opens the plans', async () => {
  const phone = await startBook(createCloudPhone());
  await openSetting(phone, /^Payment accounts/);
  await addPaymentAccount(phone, 'SBI');

  await addPaymentAccount(phone, 'PhonePe');

  await phone.waitForText('Add PhonePe with Premium');
  await phone.waitForText(/^Yearly/);
  await phone.launchApp();
  await openSetting(phone, /^Payment accounts/);
  await phone.waitForText(/^SBI/);
  assert.equal(phone.hasText(/^PhonePe/), false);
});

test('a subscriber shares a statement as an Excel file', async () => {
  const phone = await startBook(createCloudPhone());
  await createAccount(phone);
  await buyPremium(phone);
  await addParty(phone, 'रमेश');
  await addEntry(phone, 'Gave', '75.5');

  await phone.pressButtons('Statement', /^Excel/);
  const { content } = await pressShareButton(phone, 'Share Excel');

  const rows = await readSheet(content!);
  assert.equal(rows.at(-1)?.at(-1), 75.5);
});

test('a subscriber shares the year file', async () => {
  const phone = await startBook(createCloudPhone());
  await createAccount(phone);
  await buyPremium(phone);
  await addParty(phone, 'रमेश');
  await addEntry(phone, 'Gave', '75.5');
  await openTab(phone, 'Reports');

  await phone.pressButton('Year file for your accountant');
  const { content } = await pressShareButton(phone, 'Share Excel');

  const bill = (await readSheet(content!, 'Bills to receive')).at(-2);
  assert.deepEqual([bill?.[0], bill?.at(-1)], ['रमेश', 75.5]);
});
