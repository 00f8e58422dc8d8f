import assert from 'node:assert/strict';
import { platform, test } from '../support/scenario';
import {
  addParty,
  fillEntry,
  openSetting,
  PIN,
  setPin,
  startBook,
} from '../support/steps';

const TWO_MINUTES_MS = 120_000;

async function startBookWithPin() {
  const phone = await startBook();
  await setPin(phone);
  return phone;
}

test('check 7: the PIN is asked after 2 minutes away, and five wrong tries start a 30 s wait', async () => {
  const phone = await startBookWithPin();

  await phone.suspendApp(TWO_MINUTES_MS);
  await phone.waitForText('Enter your PIN');
  await phone.pressButtons(...'9999'.repeat(5));

  await phone.waitForText(/Try again in 30 seconds/);
  await phone.advanceClock(28_500);
  assert.deepEqual(phone.listButtons(/^\d$/), []);
  await phone.pressButtons(...PIN);
  await phone.waitForText('Settings');
});

test('a restart asks for the PIN before it shows the book', async () => {
  const phone = await startBookWithPin();

  await phone.launchApp();

  await phone.waitForText('Enter your PIN');
  assert.equal(phone.hasText('Home'), false);
  await phone.pressButtons(...PIN);
  await phone.waitForText('Home');
});

test('the lock hides a form from a screen reader and preserves its input', async () => {
  const phone = await startBookWithPin();
  await addParty(phone, 'Asha');
  await fillEntry(phone, 'Gave', '5');

  await phone.suspendApp(TWO_MINUTES_MS);

  assert.equal(phone.hasText(/Asha/), false);
  await phone.pressButtons(...PIN);
  await phone.waitForText('Save ₹5');
});

test('a new recovery code shows through Back, a sleep and a restart, until it is confirmed', async () => {
  const phone = await startBookWithPin();
  await openSetting(phone, /^Change PIN/);
  await phone.pressButtons(...PIN, ...PIN, ...PIN);
  const [code] = /\d{4} \d{4} \d{4}/.exec(phone.describeScreen())!;

  if (platform === 'android') await phone.emitEvent('hardwareBackPress');
  await phone.suspendApp(TWO_MINUTES_MS);
  assert.equal(phone.hasText(code), false);
  await phone.pressButtons(...PIN);
  await phone.waitForText(code);
  await phone.launchApp();
  await phone.pressButtons(...PIN);
  await phone.waitForText(code);

  await phone.pressButton('I have written it down');
  await phone.waitForText('Home');
});

if (platform === 'android')
  test('Back on the lock screen does not reach the navigator', async () => {
    const phone = await startBookWithPin();
    await addParty(phone, 'Asha');
    await phone.suspendApp(TWO_MINUTES_MS);

    await phone.emitEvent('hardwareBackPress');

    await phone.pressButtons(...PIN);
    await phone.waitForText('No entries yet');
  });
