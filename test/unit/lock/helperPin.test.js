import { DAY_MS, dayAt } from '../../../src/domain/calendar/days';
import { useSyncStatus } from '../../../src/store/syncStatus';
import { useToday } from '../../../src/store/today';
import { refusedFor } from '../support/books';
import { phoneWithPin, setClockBy } from './support';

async function createSharedPhone() {
  const phone = await phoneWithPin();
  await phone.lock().setHelperPin('5678');
  await phone.launch();
  return phone;
}

test.each([
  ['1234', 'right'],
  ['5678', 'helper'],
  ['0000', 'wrong'],
])('the lock screen judges %s as %s', async (pin, expected) => {
  const phone = await createSharedPhone();
  expect(await phone.lock().checkEitherPin(pin)).toBe(expected);
});

test("the helper's PIN confirms no action", async () => {
  const phone = await createSharedPhone();
  expect(await phone.lock().checkPin('5678')).toBe('wrong');
});

test("the helper's PIN does not reset the wrong tries", async () => {
  const phone = await createSharedPhone();
  await phone.guess(4);

  await phone.lock().checkEitherPin('5678');
  phone.lock().unlock('helper');
  await phone.guess(1);

  expect(phone.lock().waitSeconds).toBe(30);
});

test("a guess still counts when the helper's hash is unreadable", async () => {
  const phone = await createSharedPhone();
  const lock = JSON.parse(phone.storage.values.get('device/lock'));
  phone.keychain.set(lock.helperSecretName, '{');

  await phone.lock().checkEitherPin('0000');

  expect(phone.lock().wrongTries).toBe(1);
});

test.each([
  ['setHelperPin', '1234'],
  ['setPin', '5678'],
])("%s refuses the other role's PIN", async (method, pin) => {
  const phone = await createSharedPhone();
  await expect(phone.lock()[method](pin)).rejects.toEqual(
    refusedFor({ pin: 'samePin' }),
  );
});

test("the helper's PIN outlasts a change of the owner's", async () => {
  const phone = await createSharedPhone();
  await phone.lock().setPin('9876');
  expect(await phone.lock().checkEitherPin('5678')).toBe('helper');
});

test("a removed helper's PIN is wrong", async () => {
  const phone = await createSharedPhone();
  await phone.lock().removeHelperPin();
  expect(await phone.lock().checkEitherPin('5678')).toBe('wrong');
});

test("removing the owner's PIN removes the helper's", async () => {
  const phone = await createSharedPhone();
  await phone.lock().removePin();
  expect([phone.lock().hasHelperPin, phone.listPinSecrets()]).toEqual([
    false,
    [],
  ]);
});

test("setting a helper's PIN turns biometric unlock off", async () => {
  const phone = await phoneWithPin();
  await phone.lock().setBiometric(true);

  await phone.lock().setHelperPin('5678');
  await phone.launch();

  expect(phone.lock().biometric).toBe(false);
});

test('a date set back keeps the helper out until the owner unlocks', async () => {
  const phone = await createSharedPhone();
  setClockBy(-DAY_MS);
  expect(await phone.lock().checkEitherPin('5678')).toBe('clockBehind');

  phone.lock().unlock('owner');

  expect(await phone.lock().checkEitherPin('5678')).toBe('helper');
});

describe('with the date set back to the day of the last unlock', () => {
  test.each([
    ['was launched', phone => phone.launch()],
    ['came to the front', phone => phone.goAway(() => {})],
    ['ran past midnight', () => useToday.setState(dayAt(Date.now()))],
  ])(
    'the helper is kept out if the app %s on the next day',
    async (_, runApp) => {
      const phone = await createSharedPhone();
      setClockBy(DAY_MS);
      await runApp(phone);

      setClockBy(-DAY_MS);

      expect(await phone.lock().checkEitherPin('5678')).toBe('clockBehind');
      await phone.launch();
      expect(await phone.lock().checkEitherPin('5678')).toBe('clockBehind');
    },
  );

  test('the helper is kept out if the steady clock has counted a day', async () => {
    const phone = await createSharedPhone();

    phone.goAway(() => {
      jest.advanceTimersByTime(DAY_MS);
      setClockBy(-DAY_MS);
    });

    expect(await phone.lock().checkEitherPin('5678')).toBe('clockBehind');
  });

  test("the helper is locked out once a sync gives the server's date", async () => {
    const phone = await createSharedPhone();
    phone.lock().unlock('helper');

    useSyncStatus.setState({ serverMs: Date.now() + DAY_MS });

    expect(phone.lock().status).toBe('locked');
    expect(await phone.lock().checkEitherPin('5678')).toBe('clockBehind');
  });
});

test.each([
  ['a date set back locks the app', -DAY_MS, 'locked'],
  ['the next day leaves it open', DAY_MS, 'open'],
])('while the helper works, %s', async (_, stepMs, expectedStatus) => {
  const phone = await createSharedPhone();
  phone.lock().unlock('helper');

  setClockBy(stepMs);
  useToday.setState(dayAt(Date.now()));

  expect(phone.lock().status).toBe(expectedStatus);
});
