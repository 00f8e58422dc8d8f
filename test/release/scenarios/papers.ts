import assert from 'node:assert/strict';
import type { Phone } from '../runtime/phone';
import { test } from '../support/scenario';
import {
  addEntry,
  addParty,
  openSetting,
  openTab,
  pressLinkButton,
  pressShareButton,
  startBook,
} from '../support/steps';

const IN_FEBRUARY = { date: '2027-02-10', dueDate: '2027-03-10' };

/** Asha owes 1,250 and Bilal 300. Ends on the follow-ups. */
async function openFollowUps(): Promise<Phone> {
  const phone = await startBook();
  await openSetting(phone, /^Business profile/);
  await phone.typeText(/^UPI id/, 'sharma@upi');
  await phone.pressButton('Save');
  await addParty(phone, 'Asha', { phoneNumber: '98765 43210' });
  await addEntry(phone, 'Gave', '1250', IN_FEBRUARY);
  await addParty(phone, 'Bilal');
  await addEntry(phone, 'Gave', '300', IN_FEBRUARY);
  await openTab(phone, 'Home');
  await phone.pressButton(/^2 late/);
  return phone;
}

async function sendBill(phone: Phone): Promise<string> {
  const url = new URL(await pressLinkButton(phone, 'WhatsApp, then next'));
  return url.searchParams.get('text') ?? '';
}

function listLoadedLanguages(phone: Phone): string[] {
  return phone
    .listEvaluatedModules()
    .flatMap(path => /strings\/messages\/(\w\w)\.ts$/.exec(path)?.[1] ?? []);
}

test('a language is loaded when a customer is given it, and applies to that customer only', async () => {
  const phone = await openFollowUps();
  await phone.pressButtons(/^Monthly bills/, 'Language: English');
  assert.deepEqual(listLoadedLanguages(phone), []);

  await phone.pressButton(/Tamil$/);

  assert.deepEqual(listLoadedLanguages(phone), ['ta']);
  assert.match(await sendBill(phone), /^வணக்கம் Asha,.*பிப்ரவரி 2027.*₹1,250/s);
  assert.match(await sendBill(phone), /^Hello Bilal,/);
});

test('a skipped bill can be gone through again', async () => {
  const phone = await openFollowUps();
  await phone.pressButtons(/^Monthly bills/, 'Skip', 'WhatsApp, then next');

  await phone.pressButton('Go through the skipped ones');

  assert.match(await sendBill(phone), /^Hello Asha,/);
});

test('the PDF of all bills has each bill with its QR', async () => {
  const phone = await openFollowUps();
  await phone.pressButtons(/^Monthly bills/, 'One PDF of all bills');

  const { fileName, content } = await pressShareButton(phone, 'Share or print');

  assert.equal(fileName, 'Monthly-bills_2027-02.pdf');
  assert.match(String(content), /Asha.*₹1,250.*<svg.*Bilal.*₹300.*<svg/s);
});

test('a bill uses the saved wording', async () => {
  const phone = await openFollowUps();
  await phone.pressButtons(/^Monthly bills/, 'Message wording');

  await phone.typeText('Your monthly bill', 'Namaste {name}, {amount} please.');
  await phone.pressButton('Save');

  assert.equal(await sendBill(phone), 'Namaste Asha, ₹1,250 please.');
  assert.equal(await sendBill(phone), 'Namaste Bilal, ₹300 please.');
});

test('a wording without the amount is refused, also from another tab', async () => {
  const phone = await startBook();
  await openSetting(phone, /^Message wording/);
  await phone.typeText('Your monthly bill', 'Please pay ₹500.');

  await phone.pressButtons('Firm', 'Save');

  await phone.waitForText(/^Keep \{amount\} in the message/);
  assert.equal(await phone.readField('Your monthly bill'), 'Please pay ₹500.');
});

test('a line that names one customer does not reach the next', async () => {
  const phone = await openFollowUps();
  await phone.pressButton('Remind one by one');
  const message = await phone.readField('Message');

  await phone.typeText('Message', `${message}\nAshaji, bring 1250.`);
  await phone.waitForText(/for this message only/);
  await phone.pressButton('WhatsApp');

  const nextMessage = await phone.readField('Message');
  assert.match(nextMessage, /^Hello Bilal,/);
  assert.doesNotMatch(nextMessage, /Asha|250/);
});

test('the business card shows the tax id, and is shared as a PDF', async () => {
  const phone = await startBook();
  await openSetting(phone, /^Business card/);
  await phone.pressButton('Edit the details');
  await phone.typeText(/^Tax id/, '23AAAAA0000A1Z5');
  await phone.pressButton('Save');
  await phone.waitForText('GSTIN: 23AAAAA0000A1Z5');

  const { content } = await pressShareButton(phone, 'Share as a PDF');

  assert.match(String(content), /Sharma &#38; Sons.*GSTIN: 23AAAAA0000A1Z5/s);
});
