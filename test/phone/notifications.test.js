import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createNotifications } from '../../src/services/phone/notifications';

const native = NativeModules.NotifeeApiModule;
const MORNING = { atMs: Date.now() + 86_400_000, title: 'Due', body: 'Pay' };

let notifications;
beforeEach(() => {
  jest.clearAllMocks();
  native.state.isDenied = false;
  native.state.triggersById.clear();
  notifications = createNotifications(error => {
    throw error;
  });
});

test('an unchanged notification is not scheduled again', async () => {
  await notifications.replaceScheduled([MORNING], 'Morning');

  await notifications.replaceScheduled([MORNING], 'Morning');

  expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test('a new process schedules it again, in case the app was force-stopped', async () => {
  await notifications.replaceScheduled([MORNING], 'Morning');

  await createNotifications(jest.fn()).replaceScheduled([MORNING], 'Morning');

  expect(native.createTriggerNotification).toHaveBeenCalledTimes(2);
});

test("a name stays text in Android's HTML", async () => {
  const body = 'A & <b>\nPay';

  await notifications.replaceScheduled([{ ...MORNING, body }], 'Morning');

  const [{ notification }] = await native.getTriggerNotifications();
  expect(notification.body).toBe(
    Platform.OS === 'android' ? 'A &amp; &lt;b><br>Pay' : body,
  );
});

test.each([true, false])('isDenied %s is reported', async isDenied => {
  native.state.isDenied = isDenied;

  expect(await notifications.hasPermission()).toBe(!isDenied);
});

test('a press while nothing listens reaches the next listener', async () => {
  const unsubscribe = notifications.onPress(() => {});
  await notifications.hasPermission();
  unsubscribe();
  DeviceEventEmitter.emit('app.notifee.notification-event', { type: 1 });
  const listener = jest.fn();

  notifications.onPress(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
