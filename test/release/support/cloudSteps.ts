// Steps for the phones of `createCloudPhone`.
import { newLogin } from '../../../dev/cloud/testLogins';
import type { Phone } from '../runtime/phone';
import { createCloudPhone } from './scenario';
import { openSetting, openTab } from './steps';

type Login = ReturnType<typeof newLogin>;

async function typeLogin(phone: Phone, login: Login): Promise<void> {
  await phone.typeText('E-mail', login.email);
  await phone.typeText('Password', login.password);
}

/** From any screen. Ends on Home. */
export async function waitUntilSynced(phone: Phone): Promise<void> {
  await openTab(phone, 'Home');
  await phone.waitForText('Sync: Everything is synced');
}

/** From any screen. Ends on Home, with the book uploaded. */
export async function createAccount(phone: Phone): Promise<Login> {
  const login = newLogin();
  await openSetting(phone, /^Cloud account/);
  await phone.pressButton(/^New here\?/);
  await typeLogin(phone, login);
  await phone.pressButton('Create account');
  await waitUntilSynced(phone);
  return login;
}

/** On the Sign in screen. */
export async function submitSignIn(phone: Phone, login: Login): Promise<void> {
  await typeLogin(phone, login);
  await phone.pressButton('Sign in');
}

/** Installs the app on a new phone and downloads the book of `login`. Ends on Home. */
export async function signInOnNewPhone(login: Login): Promise<Phone> {
  const phone = createCloudPhone();
  await phone.launchApp();
  await phone.pressButtons('I already have a book', /^Get it from my account/);
  await submitSignIn(phone, login);
  await waitUntilSynced(phone);
  return phone;
}

/** From any screen, signed in. Ends on the plans. */
export async function buyPremium(phone: Phone): Promise<void> {
  await openSetting(phone, /^Gallabahi Premium/);
  await phone.pressButton(/^Get Premium/);
  await phone.waitForText(/^Premium is on/);
}
