import { NativeModules, Platform } from 'react-native';
import {
  appSwitcher,
  biometrics,
  createSecrets,
} from '../../src/services/phone/privacy';

const { RNKeychainManager: keychain, RNAsyncStorage } = NativeModules;
const prompt = { title: 'Unlock', cancel: 'Use PIN' };

test('a secret outlasts a restart, until it is removed', async () => {
  expect(await createSecrets().get('pin')).toBeUndefined();
  await createSecrets().set('pin', 'hash');
  expect(await createSecrets().get('pin')).toBe('hash');
  await createSecrets().remove('pin');
  expect(await createSecrets().get('pin')).toBeUndefined();
});

test("a new install is not locked by the last one's PIN", async () => {
  await createSecrets().set('pin', 'hash');
  await RNAsyncStorage.clearStorage('install');
  expect(await createSecrets().get('pin')).toBeUndefined();
});

test('a keychain that cannot be read is not taken for an empty one', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('E_STORAGE_ACCESS_ERROR'),
  );
  await expect(createSecrets().get('pin')).rejects.toThrow('E_STORAGE');
});

test('biometrics are available only with a finger or face set up', async () => {
  expect(await biometrics.isAvailable()).toBe(false);
  keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
  expect(await biometrics.isAvailable()).toBe(true);
});

test('biometrics unlock only after enrolling, and only when the prompt is passed', async () => {
  expect(await biometrics.confirm(prompt)).toBe(false);
  expect(await biometrics.enrol(prompt)).toBe(true);
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessControl: 'BiometryCurrentSet',
    storage: 'KeystoreAESGCM',
    authenticationPrompt: prompt,
  });
  expect(await biometrics.confirm(prompt)).toBe(true);
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce({
    code: 'E_AUTH_CANCELED',
  });
  expect(await biometrics.confirm(prompt)).toBe(false);
});

test('enrolling fails when its prompt is cancelled', async () => {
  Platform.select({
    android: keychain.setGenericPasswordForOptions,
    ios: keychain.getGenericPasswordForOptions,
  }).mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });
  expect(await biometrics.enrol(prompt)).toBe(false);
});

test('native code is told to hide the app from the switcher', () => {
  appSwitcher.setHidden(true);
  if (Platform.OS === 'android')
    expect(NativeModules.AppSwitcher.setHidden).toHaveBeenCalledWith(true);
  else
    expect(NativeModules.SettingsManager.setValues).toHaveBeenCalledWith({
      hiddenInAppSwitcher: true,
    });
});
