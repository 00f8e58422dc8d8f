import assert from 'node:assert/strict';
import type { Phone } from '../runtime/phone';
import createNotifyKit from '../standIns/notifyKit';
import { platform, test } from '../support/scenario';
import {
  addParty,
  openSetting,
  openTab,
  PIN,
  setPin,
  startBook,
  waitForHeadline,
} from '../support/steps';

const DAY_MS = 86_400_000;
/** The library's `EventType.PRESS` and `AlarmType.SET_AND_ALLOW_WHILE_IDLE`. */
const PRESS_EVENT_TYPE = 1;
const INEXACT_ALARM_TYPE = 1;

async function startBookWithRound(): Promise<Phone> {
  const phone = await startBook();
  await addParty(phone, 'Flat 1');
  await phone.pressButtons('More', /^Repeats/, 'Add a repeat');
  await phone.typeText('Price', '56');
  await phone.pressButton('Save');
  await phone.waitForText(/^Flat 1.*Every day/);
  return phone;
}

async function startBookWithNotification(): Promise<Phone> {
  const phone = await startBookWithRound();
  await openSetting(phone, 'Morning notification');
  return phone;
}

const getModule = (phone: Phone) =>
  phone.getStandIn(createNotifyKit).NotifeeApiModule;

test("today's round and two missed days are recorded", async () => {
  const phone = await startBookWithRound();
  await phone.pressButton(/^Flat 1/);
  await phone.waitForText('Due today');
  await phone.suspendApp(2 * DAY_MS);

  await openTab(phone, 'Home');
  await phone.pressButtons(/^Today’s round/, 'Flat 1: More', 'Record 1 entry');
  await phone.pressButtons('2 missed rounds are waiting', 'Record 2 entries');

  await waitForHeadline(phone, 'To receive ₹196');
});

test('the morning notification is scheduled for each coming morning, as an inexact alarm', async () => {
  const phone = await startBookWithNotification();

  const scheduled = await getModule(phone).getTriggerNotifications();

  assert.deepEqual(
    scheduled
      .slice(0, 2)
      .map(({ notification, trigger }) => [
        notification.body,
        trigger.timestamp,
        trigger.alarmManager.type,
      ]),
    ['2027-03-21', '2027-03-22'].map(day => [
      'Round: 1 to record',
      Date.parse(`${day}T08:00+05:30`),
      INEXACT_ALARM_TYPE,
    ]),
  );
});

test('a PIN that is set later takes the figures out of the scheduled notifications', async () => {
  const phone = await startBookWithNotification();

  await setPin(phone);

  const scheduled = await getModule(phone).getTriggerNotifications();
  assert.deepEqual(
    [...new Set(scheduled.map(({ notification }) => notification.body))],
    ['Something in your book is due. Tap to see it.'],
  );
});

test('turning the morning notification off cancels every scheduled one', async () => {
  const phone = await startBookWithNotification();

  await phone.pressButton('Morning notification');

  assert.deepEqual(await getModule(phone).getTriggerNotifications(), []);
});

test('a press that launches the app opens Coming up behind the lock', async () => {
  const phone = await startBookWithNotification();
  await setPin(phone);
  const notification = { id: 'pressed' };

  getModule(phone).state.initialNotification = notification;
  await phone.launchApp();
  if (platform === 'ios')
    await phone.emitEvent('app.notifee.notification-event-background', {
      type: PRESS_EVENT_TYPE,
      detail: { notification },
    });

  await phone.waitForText('Enter your PIN');
  assert.equal(phone.hasText(/To collect this week/), false);
  await phone.pressButtons(...PIN);
  await phone.waitForText(/To collect this week/);
});
