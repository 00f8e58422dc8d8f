import { phoneWithPin } from './support';

let phone, newCode;

beforeEach(async () => {
  phone = await phoneWithPin();
  await phone.lock().setPin('9876');
  newCode = phone.lock().unconfirmedCode;
});

test('the old code works until the new one is confirmed', async () => {
  await phone.launch();
  expect(await phone.lock().checkRecoveryCode(phone.recoveryCode)).toBe(
    'right',
  );

  await phone.lock().confirmRecoveryCode();

  expect(await phone.lock().checkRecoveryCode(phone.recoveryCode)).toBe(
    'wrong',
  );
});

test('the new code works before it is confirmed', async () => {
  await phone.launch();
  expect(await phone.lock().checkRecoveryCode(newCode)).toBe('right');
});

test('confirming on a full phone lets the owner in', async () => {
  phone.storage.writesLeft = 0;
  await phone.lock().confirmRecoveryCode();
  expect(phone.lock().unconfirmedCode).toBeUndefined();
});
