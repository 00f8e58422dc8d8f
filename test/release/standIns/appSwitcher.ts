import type { Device, NativeModules } from '../runtime/device';

/** The app's own Kotlin module on Android, and the user defaults that its Swift code reads on iOS. */
export default function createAppSwitcher(device: Device): NativeModules {
  if (device.platform === 'android') return { AppSwitcher: { setHidden() {} } };
  return {
    SettingsManager: { getConstants: () => ({ settings: {} }), setValues() {} },
  };
}
