import assert from 'node:assert/strict';
import createSmsComposer from '../standIns/smsComposer';
import { platform, test } from '../support/scenario';
import {
  addEntry,
  addParty,
  openSetting,
  openTab,
  pressLinkButton,
  startBook,
} from '../support/steps';

async function openOverdueLedger() {
  const phone = await startBook();
  await addParty(phone, 'Asha', { phoneNumber: '98765 43210' });
  await addEntry(phone, 'Gave', '1250', {
    date: '2027-03-01',
    dueDate: '2027-03-10',
  });
  return phone;
}

test('check 6: an overdue reminder has the amount and the due date, and opens WhatsApp', async () => {
  const phone = await openOverdueLedger();

  await phone.pressButton('Remind');
  const message = await phone.readField('Message');
  const url = new URL(await pressLinkButton(phone, 'WhatsApp'));

  assert.match(message, /₹1,250 is overdue: it was due on 10 Mar 2027/);
  assert.equal(url.host + url.pathname, 'wa.me/919876543210');
  assert.equal(url.searchParams.get('text'), message);
});

test('an SMS reminder keeps the text after an ampersand', async () => {
  const phone = await openOverdueLedger();
  await phone.pressButton('Remind');
  const body = await phone.readField('Message');
  assert.match(body, /&.*₹1,250/s);

  if (platform === 'android') {
    await phone.pressButton('SMS');
    const [draft] = phone.getStandIn(createSmsComposer).SmsComposer.drafts;
    assert.equal(draft?.body, body);
  } else {
    const url = await pressLinkButton(phone, 'SMS');
    assert.equal(new URLSearchParams(url).get('body'), body);
  }
});

test('the ageing puts an overdue bill in its band', async () => {
  const phone = await openOverdueLedger();
  await openTab(phone, 'Home');

  await phone.pressButton(/^Unpaid for how long/);

  await phone.waitForText('Up to 30 days, ₹1,250');
});

test('the follow-ups list an overdue customer', async () => {
  const phone = await openOverdueLedger();
  await openTab(phone, 'Home');

  await phone.pressButton('1 late · ₹1,250');

  await phone.waitForText('Who to chase');
  await phone.waitForText(/^Asha/);
});

test('a UPI id in the business profile gives a ledger a QR code', async () => {
  const phone = await startBook();
  await openSetting(phone, /^Business profile/);
  await phone.typeText(/^UPI id/, 'sharma@upi');
  await phone.pressButton('Save');
  await addParty(phone, 'Asha');
  await addEntry(phone, 'Gave', '500');

  await phone.pressButton('UPI QR');

  await phone.waitUntil('the path of a QR code', () =>
    phone.findNode(({ view }) => view.name === 'RNSVGPath'),
  );
});
