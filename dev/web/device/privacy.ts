import type {
  AppSwitcher,
  Biometrics,
  Secrets,
} from '../../../src/services/privacy';
import { useDeviceActivity, useDeviceSettings } from './controls';

const keyOf = (name: string): string => `keychain:${name}`;

export const secrets: Secrets = {
  get: async name => localStorage.getItem(keyOf(name)) ?? undefined,
  set: async (name, value) => localStorage.setItem(keyOf(name), value),
  remove: async name => localStorage.removeItem(keyOf(name)),
};

const ENROLLED = 'biometrics-enrolled';
const sensor = () => useDeviceSettings.getState().biometrics;

export const biometrics: Biometrics = {
  isAvailable: async () => sensor() !== 'absent',
  async enrol() {
    if (sensor() === 'pass') localStorage.setItem(ENROLLED, 'yes');
    return sensor() === 'pass';
  },
  confirm: async () => sensor() === 'pass' && ENROLLED in localStorage,
};

export const appSwitcher: AppSwitcher = {
  setHidden: hiddenInAppSwitcher =>
    useDeviceActivity.setState({ hiddenInAppSwitcher }),
};
