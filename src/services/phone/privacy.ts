import { NativeModules, Platform, Settings } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { newId } from '../../domain/records/ids';
import type {
  AppSwitcher,
  BiometricPrompt,
  Biometrics,
  Secrets,
} from '../privacy';

export const secrets: Secrets = {
  async get(service) {
    const found = await getGenericPassword({ service });
    return found ? found.password : undefined;
  },
  async set(service, value) {
    await setGenericPassword(service, value, { service });
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};

/** An item that only a finger or a face can read. Being able to read it is the proof. */
const guardedItem = (authenticationPrompt: BiometricPrompt) => ({
  service: 'biometric-unlock',
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM,
  authenticationPrompt,
});

/** The keychain rejects on a cancel, a lockout and a stranger's finger alike. */
const passed = (attempt: Promise<unknown>): Promise<boolean> =>
  attempt.then(Boolean, () => false);

export const biometrics: Biometrics = {
  isAvailable: () => passed(getSupportedBiometryType()),
  async enrol(prompt) {
    const item = guardedItem(prompt);
    // On Android this also drops a key that a change of screen lock has voided.
    await resetGenericPassword(item);
    if (!(await passed(setGenericPassword('owner', newId(), item))))
      return false;
    // Android asks for the finger on writing, and iOS only on reading.
    return Platform.OS === 'android' || biometrics.confirm(prompt);
  },
  confirm: prompt => passed(getGenericPassword(guardedItem(prompt))),
};

/** The system takes its picture before JavaScript could draw a cover. See AppSwitcherModule.kt and SceneDelegate.swift. */
export const appSwitcher: AppSwitcher = {
  setHidden(hidden) {
    if (Platform.OS === 'android') NativeModules.AppSwitcher.setHidden(hidden);
    else Settings.set({ hiddenInAppSwitcher: hidden });
  },
};
