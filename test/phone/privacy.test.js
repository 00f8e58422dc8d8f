import { NativeModules, Platform } from 'react-native';
import {
  appSwitcher,
  biometrics,
  secrets,
} from '../../src/services/phone/privacy';

const { RNKeychainManager: keychain } = NativeModules;
const prompt = { title: 'Unlock', cancel: 'Use PIN' };

test('a secret is kept until it is removed', async () => {
  expect(await secrets.get('pin')).toBeUndefined();
  await secrets.set('pin', 'hash');
  expect(await secrets.get('pin')).toBe('hash');
  await secrets.remove('pin');
  expect(await secrets.get('pin')).toBeUndefined();
});

test('a keychain that cannot be read is not taken for an empty one', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('E_STORAGE_ACCESS_ERROR'),
  );
  await expect(secrets.get('pin')).rejects.toThrow('E_STORAGE');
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
