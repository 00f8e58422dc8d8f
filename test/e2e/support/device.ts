import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type {
  DeviceActivity,
  DeviceSettings,
} from '../../../dev/web/device/controls';

/** Works the stand-in phone, as the dev panel does. The page must have loaded. */
export function device(page: Page) {
  const activity = (): Promise<DeviceActivity> =>
    page.evaluate(() => window.devDevice.activity.getState());
  const setForeground = (foreground: boolean) =>
    page.evaluate(state => window.devDevice.activity.setState(state), {
      foreground,
    });

  return {
    /** Such as `{ cameraDenied: true }`. It outlasts a reload. */
    set: (settings: Partial<DeviceSettings>) =>
      page.evaluate(
        state => void window.devDevice.settings.setState(state),
        settings,
      ),
    sendToBackground: () => setForeground(false),
    bringToForeground: () => setForeground(true),

    // Read these with `expect.poll`. The app's system settings show as the link `app-settings:`.
    openedLinks: async () => (await activity()).links,
    sharedTexts: async () => (await activity()).texts,
    isHiddenInAppSwitcher: async () => (await activity()).hiddenInAppSwitcher,

    /** The file that reaches the share sheet when `share` is done. */
    async sharedFile(share: () => Promise<unknown>) {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 90_000 }),
        share(),
      ]);
      const { name, mime } = (await activity()).files.at(-1)!;
      return { name, mime, bytes: await readFile(await download.path()) };
    },
  };
}
