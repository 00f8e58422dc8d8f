import type { Locator } from '@playwright/test';
import type { Credentials } from '../../../src/domain/cloud/credentials';
import { type Device, expect } from '../fixtures';
import { button, openTab, row } from './book';
import { submitSignIn } from './cloud';

/** A first sync waits for the emulator to start its functions. */
export const SYNC_WAIT = { timeout: 150_000 };

/** From any tab. Ends on Home, with nothing unsent. */
export async function untilSynced(app: Locator) {
  await openTab(app, 'Home');
  await expect(button(app, 'Sync: Everything is synced')).toBeVisible(
    SYNC_WAIT,
  );
}

/** From any tab. Ends on the Sync screen, after a whole sync. */
export async function syncByHand(app: Locator) {
  await openTab(app, 'Home');
  await row(app, 'Sync:').click();
  await button(app, 'Sync now').click();
  await expect(button(app, 'Sync now')).toBeEnabled(SYNC_WAIT);
}

/** Gets the account's book on a phone that has none. Ends on Home. */
export async function setUpNewPhone({ page, app }: Device, login: Credentials) {
  await page.goto('/');
  await button(app, 'I already have a book').click();
  await button(app, /^Get it from my account/).click();
  await submitSignIn(app, login);
  await untilSynced(app);
}
