import type { Locator } from '@playwright/test';
import type { Behaviour } from '../../../dev/cloud/fakeBilling';
import type { StoreEvent } from '../../../dev/cloud/fakeStore';
import { newLogin } from '../../../dev/cloud/testLogins';
import type { Credentials } from '../../../src/domain/cloud/credentials';
import type { PlanId } from '../../../src/domain/plans/entitlement';
import { type Device, expect } from '../fixtures';
import { button, choose, field, openTab, row, text } from './book';
import { device } from './device';

export { newLogin };

export const passwordField = (app: Locator) =>
  app.getByLabel('Password', { exact: true });

export async function typeLogin(
  app: Locator,
  { email, password }: Credentials,
) {
  await field(app, 'E-mail').fill(email);
  await passwordField(app).fill(password);
}

/** On the Sign in screen. */
export async function submitSignIn(app: Locator, login: Credentials) {
  await typeLogin(app, login);
  await button(app, 'Sign in').click();
}

/** On the Sign in screen. */
export async function submitNewAccount(app: Locator, login = newLogin()) {
  await row(app, 'New here?').click();
  await typeLogin(app, login);
  await button(app, 'Create account').click();
  return login;
}

export async function openCloudAccount(app: Locator) {
  await openTab(app, 'Settings');
  await row(app, 'Cloud account').click();
}

/** From any tab. Ends in Settings, and gives the new login. */
export async function createAccount(app: Locator, login = newLogin()) {
  await openCloudAccount(app);
  await submitNewAccount(app, login);
  await expect(passwordField(app)).toBeHidden();
  return login;
}

/** From any tab. Ends in Settings, unless sync then has a question. */
export async function signIn(app: Locator, login: Credentials) {
  await openCloudAccount(app);
  await submitSignIn(app, login);
  await expect(passwordField(app)).toBeHidden();
}

/** From any tab. Ends in Settings. */
export async function signOut(app: Locator) {
  await openCloudAccount(app);
  await button(app, 'Sign out').click();
  await button(app.getByRole('dialog'), 'Sign out').click();
  await expect(row(app, 'Cloud account, Not signed in')).toBeVisible();
}

export async function openPlans(app: Locator) {
  await openTab(app, 'Settings');
  await row(app, 'Gallabahi Premium').click();
}

/** On the plans screen. */
export async function orderPlan(app: Locator, plan: PlanId) {
  await choose(app, plan);
  await button(app, /^(Get Premium|Keep Premium|Change to)/).click();
}

/** From any tab, signed in. Ends in Settings. */
export async function buyPlan(app: Locator, plan: PlanId = 'yearly') {
  await openPlans(app);
  await orderPlan(app, plan);
  await expect(text(app, 'Premium is on')).toBeVisible();
  await button(app, 'Back').click();
}

export const setStore = (panel: Locator, behaviour: Behaviour) =>
  panel.getByRole('combobox', { name: 'The store' }).selectOption(behaviour);

/** Leaves the app, has something happen at the store, and returns. */
export async function atTheStore({ page, panel }: Device, event: StoreEvent) {
  await device(page).sendToBackground();
  await button(panel, event).click();
  await expect(panel.getByText(`${event}: done`)).toBeVisible();
  await device(page).bringToForeground();
}
