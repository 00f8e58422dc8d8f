import { FALLBACK_SECRET_NAME } from '../../../src/store/lockRepository';
import { newPhone, phoneWithPin, setClockBy } from './support';

test('with no PIN the book is open, however long the app was away and whatever the keychain does', async () => {
  const phone = await newPhone();
  phone.keychainFails = true;
  await phone.launch();
  phone.goAway(() => jest.advanceTimersByTime(3_600_000));
  expect([phone.lock().status, phone.hidden]).toEqual(['open', false]);
});

test('a PIN locks each launch and hides the app in the switcher', async () => {
  const phone = await phoneWithPin();
  await phone.launch();
  expect([phone.lock().status, phone.hidden]).toEqual(['locked', true]);
});

test('a PIN may be typed in another script’s digits', async () => {
  const phone = await phoneWithPin();
  await phone.launch();
  expect(await phone.lock().checkPin('१२३४')).toBe('right');
});

describe('removing the PIN', () => {
  let phone;
  beforeEach(async () => {
    phone = await phoneWithPin();
    await phone.lock().removePin();
  });

  test('leaves no hash in the keychain', () => {
    expect([...phone.keychain.values()]).toEqual(['null']);
  });

  test('shows the app in the switcher', () => {
    expect(phone.hidden).toBe(false);
  });

  test('leaves the next launch open', async () => {
    await phone.launch();
    expect(phone.lock().status).toBe('open');
  });
});

test('only salted hashes are kept, and the PIN’s only in the keychain', async () => {
  const [phone, other] = [await phoneWithPin(), await phoneWithPin()];
  const [kept, otherKept] = [phone, other].map(({ listPinSecrets }) =>
    JSON.parse(listPinSecrets()),
  );
  expect(kept).toEqual({
    salt: expect.stringMatching(/^\w{16}$/),
    hash: expect.stringMatching(/^[\da-f]{64}$/),
  });
  expect(kept.hash).not.toBe(otherKept.hash);
  const stored = [...phone.storage.values.values()].join();
  for (const secret of [
    kept.hash,
    '"1234"',
    phone.recoveryCode,
    phone.recoveryCode.replace(/ /g, ''),
  ])
    expect(stored).not.toContain(secret);
});

test.each([
  ['60 s', 'open', () => jest.advanceTimersByTime(60_000)],
  ['just over 60 s', 'locked', () => jest.advanceTimersByTime(60_001)],
  ['a sleep that the steady clock missed', 'locked', () => setClockBy(120_000)],
  ['a clock set back', 'locked', () => setClockBy(-1000)],
  [
    'an hour, with the clock set back to hide it',
    'locked',
    () => {
      jest.advanceTimersByTime(3_600_000);
      setClockBy(-3_590_000);
    },
  ],
])('coming back after %s leaves the book %s', async (_, status, meanwhile) => {
  const phone = await phoneWithPin();
  jest.advanceTimersByTime(600_000);
  phone.goAway(meanwhile);
  expect(phone.lock().status).toBe(status);
});

test.each([
  [4, 0],
  [5, 30],
])('%i wrong tries give a wait of %i s', async (tryCount, waitSeconds) => {
  const phone = await phoneWithPin();
  await phone.guess(tryCount);
  expect(phone.lock().waitSeconds).toBe(waitSeconds);
});

describe('after five wrong tries', () => {
  let phone;
  beforeEach(async () => {
    phone = await phoneWithPin();
    await phone.guess(5);
  });

  test('the right PIN is refused until the wait ends', async () => {
    jest.advanceTimersByTime(29_999);
    expect(await phone.lock().checkPin('1234')).toBe('wait');
  });

  test('the next wrong try starts another wait', async () => {
    jest.advanceTimersByTime(30_000);
    await phone.guess(1);
    expect(phone.lock().waitSeconds).toBe(30);
  });

  test('the right PIN resets the count', async () => {
    jest.advanceTimersByTime(30_000);
    expect(await phone.lock().checkPin('1234')).toBe('right');
    await phone.guess(4);
    expect(phone.lock().waitSeconds).toBe(0);
  });
});

test('tries sent together are counted one by one', async () => {
  const phone = await phoneWithPin();
  const pins = ['1', '2', '3', '4', '5', '1234'];
  const verdicts = await Promise.all(pins.map(phone.lock().checkPin));
  expect(verdicts).toEqual([...Array(5).fill('wrong'), 'wait']);
});

test('the count and the wait survive a restart', async () => {
  const phone = await phoneWithPin();
  await phone.guess(3);
  await phone.launch();
  await phone.guess(2);
  jest.advanceTimersByTime(10_000);
  await phone.launch();
  expect(phone.lock().waitSeconds).toBe(20);
});

test('setting the clock neither ends a running wait nor makes it longer than 30 s', async () => {
  const phone = await phoneWithPin();
  await phone.guess(5);
  setClockBy(86_400_000);
  jest.advanceTimersByTime(1000);
  expect(phone.lock().waitSeconds).toBe(29);
  setClockBy(-365 * 86_400_000);
  await phone.launch();
  expect(phone.lock().waitSeconds).toBe(30);
});

test('the recovery code shares the PIN’s count of wrong tries', async () => {
  const phone = await phoneWithPin();
  const { checkRecoveryCode } = phone.lock();
  await phone.guess(4);
  expect(await checkRecoveryCode('1234')).toBe('wrong');
  expect(await checkRecoveryCode(phone.recoveryCode)).toBe('wait');
  jest.advanceTimersByTime(30_000);
  expect(await checkRecoveryCode(phone.recoveryCode)).toBe('right');
});

test('the recovery code is read however it is spaced', async () => {
  const phone = await phoneWithPin();
  const typedCode = ` ${phone.recoveryCode.replace(/ /g, '-')}\n`;
  expect(await phone.lock().checkRecoveryCode(typedCode)).toBe('right');
});

describe('a change of PIN', () => {
  let phone;
  beforeEach(async () => {
    phone = await phoneWithPin();
    await phone.lock().setPin('9876');
    await phone.lock().confirmRecoveryCode();
  });

  test('replaces the old PIN', async () => {
    expect(await phone.lock().checkPin('1234')).toBe('wrong');
    expect(await phone.lock().checkPin('9876')).toBe('right');
  });

  test('invalidates the old recovery code', async () => {
    expect(await phone.lock().checkRecoveryCode(phone.recoveryCode)).toBe(
      'wrong',
    );
  });

  test('deletes the old PIN from the keychain', () => {
    expect(phone.listPinSecrets()).toHaveLength(1);
  });
});

test('a PIN left in the keychain by a deleted app does not lock a fresh install', async () => {
  const { keychain } = await phoneWithPin();
  expect((await newPhone(keychain)).lock()).toMatchObject({
    status: 'open',
    hasPin: false,
  });
});

describe.each([
  ['fails', phone => (phone.keychainFails = true)],
  ['has lost the PIN', phone => phone.keychain.clear()],
])('with a keychain that %s', (_, breakKeychain) => {
  let phone;
  beforeEach(async () => {
    phone = await phoneWithPin();
    breakKeychain(phone);
    await phone.launch();
  });

  test('the PIN opens nothing and costs no try', async () => {
    expect(await phone.lock().checkPin('1234')).toBe('unreadable');
    expect(phone.lock()).toMatchObject({ status: 'locked', wrongTries: 0 });
  });

  test('the recovery code works', async () => {
    expect(await phone.lock().checkRecoveryCode(phone.recoveryCode)).toBe(
      'right',
    );
  });

  test('the PIN can be removed', async () => {
    await phone.lock().removePin();
    await phone.launch();
    expect(phone.lock().status).toBe('open');
  });
});

test('a keychain that never answers is given up on', async () => {
  const phone = await phoneWithPin();
  phone.keychainHangs = true;
  const verdict = phone.lock().checkPin('1234');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await verdict).toBe('unreadable');
});

describe('on a full phone', () => {
  let phone;
  beforeEach(async () => {
    phone = await phoneWithPin();
    phone.storage.writesLeft = 0;
  });

  test('a change of PIN fails whole', async () => {
    await expect(phone.lock().setPin('9876')).rejects.toThrow('full');
    expect(await phone.lock().checkPin('9876')).toBe('wrong');
    expect(await phone.lock().checkPin('1234')).toBe('right');
  });

  test('wrong tries still count', async () => {
    await phone.guess(5);
    expect(phone.lock().waitSeconds).toBe(30);
  });
});

describe('biometric unlock', () => {
  test('needs a confirmed finger', async () => {
    const phone = await phoneWithPin();
    phone.finger = false;
    expect(await phone.lock().setBiometric(true)).toBe(false);
    expect(phone.lock().biometric).toBe(false);
  });

  test('outlasts a change of PIN', async () => {
    const phone = await phoneWithPin();
    await phone.lock().setBiometric(true);
    await phone.lock().setPin('9876');
    await phone.launch();
    expect(phone.lock().biometric).toBe(true);
  });

  test('ends when the PIN is removed', async () => {
    const phone = await phoneWithPin();
    await phone.lock().setBiometric(true);
    await phone.lock().removePin();
    await phone.lock().setPin('1111');
    await phone.launch();
    expect(phone.lock().biometric).toBe(false);
  });
});

describe('a prompt for the PIN', () => {
  test('passes when no PIN is set', async () => {
    expect(await (await newPhone()).lock().confirmPin()).toBe(true);
  });

  test('is refused while another is open', async () => {
    const phone = await phoneWithPin();
    phone.lock().confirmPin();
    expect(await phone.lock().confirmPin()).toBe(false);
  });

  test('is answered no when the app locks over it', async () => {
    const phone = await phoneWithPin();
    const confirmation = phone.lock().confirmPin();
    phone.goAway(() => jest.advanceTimersByTime(90_000));
    expect(await confirmation).toBe(false);
    expect(phone.lock().answer).toBeUndefined();
  });
});

describe('a damaged lock', () => {
  const LOCK_KEYS = ['device/lock', 'device/lock/replica'];
  const DAMAGE = {
    truncated: (values, key) => values.set(key, values.get(key).slice(0, 20)),
    emptied: (values, key) => values.set(key, ''),
    mistyped: (values, key) => values.set(key, 'false'),
    missing: (values, key) => values.delete(key),
  };

  async function launchWithDamage(phone, damage, keys) {
    for (const key of keys) DAMAGE[damage](phone.storage.values, key);
    await phone.launch();
  }

  test.each(
    LOCK_KEYS.flatMap(key => Object.keys(DAMAGE).map(damage => [key, damage])),
  )('stays locked and accepts the PIN when %s is %s', async (key, damage) => {
    const phone = await phoneWithPin();
    await launchWithDamage(phone, damage, [key]);
    expect(phone.lock().status).toBe('locked');
    expect(await phone.lock().checkPin('1234')).toBe('right');
  });

  test('recovers from the replica that a format 1 lock gains at its first launch', async () => {
    const phone = await phoneWithPin();
    await launchWithDamage(phone, 'missing', ['device/lock/replica']);
    await launchWithDamage(phone, 'truncated', ['device/lock']);
    expect(await phone.lock().checkPin('1234')).toBe('right');
  });

  test.each(['truncated', 'emptied', 'mistyped'])(
    "fails closed when both copies are %s, and the keychain's too",
    async damage => {
      const phone = await phoneWithPin();
      DAMAGE[damage](phone.keychain, FALLBACK_SECRET_NAME);
      await launchWithDamage(phone, damage, LOCK_KEYS);
      expect(await phone.lock().checkPin('0000')).toBe('unreadable');
      await phone.launch();
      expect(phone.lock()).toMatchObject({ status: 'locked', isDamaged: true });
    },
  );

  describe('with both copies damaged', () => {
    const launchDamaged = phone =>
      launchWithDamage(phone, 'emptied', LOCK_KEYS);

    test('stays locked, and accepts only the PIN', async () => {
      const phone = await phoneWithPin();

      await launchDamaged(phone);

      expect(phone.lock()).toMatchObject({
        status: 'locked',
        isDamaged: false,
      });
      expect(await phone.lock().checkPin('0000')).toBe('wrong');
      expect(await phone.lock().checkPin('1234')).toBe('right');
    });

    test('accepts the recovery code', async () => {
      const phone = await phoneWithPin();

      await launchDamaged(phone);

      expect(await phone.lock().checkRecoveryCode(phone.recoveryCode)).toBe(
        'right',
      );
    });

    test('accepts no earlier PIN or recovery code', async () => {
      const phone = await phoneWithPin();
      await phone.lock().setPin('9876');

      await launchDamaged(phone);

      expect(await phone.lock().checkPin('1234')).toBe('wrong');
      expect(await phone.lock().checkRecoveryCode(phone.recoveryCode)).toBe(
        'wrong',
      );
    });

    test('opens if the PIN was turned off', async () => {
      const phone = await phoneWithPin();
      await phone.lock().removePin();

      await launchDamaged(phone);

      expect(phone.lock().status).toBe('open');
    });

    test('stays locked if the PIN was turned off and on again', async () => {
      const phone = await phoneWithPin();
      await phone.lock().removePin();
      await phone.lock().setPin('9876');

      await launchDamaged(phone);

      expect(phone.lock().status).toBe('locked');
    });

    test('stays locked while the keychain fails, and accepts the PIN afterwards', async () => {
      const phone = await phoneWithPin();
      phone.keychainFails = true;
      await launchDamaged(phone);
      expect(phone.lock()).toMatchObject({ status: 'locked', isDamaged: true });

      phone.keychainFails = false;
      await phone.launch();

      expect(await phone.lock().checkPin('1234')).toBe('right');
    });

    test('accepts a format 1 PIN that has unlocked once', async () => {
      const phone = await phoneWithPin();
      phone.keychain.delete(FALLBACK_SECRET_NAME);
      phone.lock().unlock('owner');
      await jest.advanceTimersByTimeAsync(0);

      await launchDamaged(phone);

      expect(await phone.lock().checkPin('1234')).toBe('right');
    });
  });

  test('is replaced by a new PIN', async () => {
    const phone = await phoneWithPin();
    phone.keychain.clear();
    await launchWithDamage(phone, 'truncated', LOCK_KEYS);
    await phone.lock().setPin('9876');
    await phone.launch();
    expect(await phone.lock().checkPin('9876')).toBe('right');
  });
});
