import type { Locator, Page } from '@playwright/test';
import { expect } from '../fixtures';
import { button, openTab, typeOnKeypad } from './book';
import { device } from './device';

export const pinSwitch = (app: Locator) =>
  app.getByRole('switch', { name: 'PIN lock' });

export async function typePin(app: Locator, pin: string) {
  // The pad takes no digits until it has judged the last four.
  await expect(app.getByLabel('PIN', { exact: true }).last()).toHaveValue('');
  await typeOnKeypad(app, pin);
}

/** On the screen that takes a new PIN. Gives the recovery code. */
export async function choosePin(app: Locator, pin: string) {
  for (const name of ['Choose a 4-digit PIN', 'Enter the same PIN again']) {
    await expect(app.getByRole('heading', { name })).toBeVisible();
    await typePin(app, pin);
  }
  const code = await app.getByTestId('recovery-code').innerText();
  await button(app, 'I have written it down').click();
  await expect(app.getByTestId('recovery-code')).toBeHidden();
  return code;
}

/** From any tab. Ends on Settings, and gives the recovery code. */
export async function setPin(app: Locator, pin = '1234') {
  await openTab(app, 'Settings');
  await pinSwitch(app).click();
  return choosePin(app, pin);
}

/** Needs `page.clock.install()` before the page loads. */
export async function stayAway(page: Page, seconds: number) {
  await device(page).sendToBackground();
  await page.clock.fastForward(seconds * 1000);
  await device(page).bringToForeground();
}
