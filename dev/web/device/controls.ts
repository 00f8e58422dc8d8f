import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Contact } from '../../../src/services/contacts';
import type { ShareableFile } from '../../../src/services/files';
import type { ScheduledNotification } from '../../../src/services/notifications';

export const SAMPLE_CONTACTS: Contact[] = [
  { name: 'Farida Ansari', phone: '+91 98765-43210' },
  { name: 'गोपाल दूधवाला', phone: '091234 56789' },
  { name: 'Tempo driver Balu' },
];

/** How the stand-in phone behaves. Like a real phone's settings, it outlasts a restart of the app. */
export interface DeviceSettings {
  cameraDenied: boolean;
  contactsDenied: boolean;
  notificationsDenied: boolean;
  scheduledNotifications: readonly ScheduledNotification[];
  /** What the contact picker gives; null cancels it. */
  contact: Contact | null;
  whatsAppMissing: boolean;
  biometrics: 'absent' | 'pass' | 'fail';
  storageFails: boolean;
  mediaFails: boolean;
}

/** What the app has done with the phone since the page loaded. */
export interface DeviceActivity {
  foreground: boolean;
  hiddenInAppSwitcher: boolean;
  notificationPressCount: number;
  links: string[];
  texts: string[];
  files: ShareableFile[];
}

export const useDeviceSettings = create<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      cameraDenied: false,
      contactsDenied: false,
      notificationsDenied: false,
      scheduledNotifications: [],
      contact: SAMPLE_CONTACTS[0]!,
      whatsAppMissing: false,
      biometrics: 'absent',
      storageFails: false,
      mediaFails: false,
    }),
    { name: 'device-settings' },
  ),
);

export const useDeviceActivity = create<DeviceActivity>(() => ({
  foreground: true,
  hiddenInAppSwitcher: false,
  notificationPressCount: 0,
  links: [],
  texts: [],
  files: [],
}));

export function failIfStorageIsFull(): void {
  if (useDeviceSettings.getState().storageFails)
    throw new Error('No space left on device');
}

declare global {
  interface Window {
    /** Lets a browser test work the panel's controls without moving the focus out of the app. */
    devDevice: {
      settings: typeof useDeviceSettings;
      activity: typeof useDeviceActivity;
    };
  }
}

window.devDevice = { settings: useDeviceSettings, activity: useDeviceActivity };
