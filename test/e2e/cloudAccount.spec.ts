import { askEmulator, PROJECT_ID } from '../../dev/cloud/emulatorAddress';
import { runningEmulatorPorts } from '../../dev/scripts/emulatorConfig';
import { expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  field,
  headline,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import {
  createAccount,
  newLogin,
  openCloudAccount,
  passwordField,
  signOut,
  submitNewAccount,
  submitSignIn,
  typeLogin,
} from './support/cloud';
import { setPin, typePin } from './support/lock';

const ACCOUNTS = `/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
const SIGN_IN = '**/accounts:signInWithPassword*';

const askAuth = async (method, path, body?) =>
  (await askEmulator(runningEmulatorPorts().auth, method, path, body)).json();

async function existingLogin() {
  const login = newLogin();
  const { localId } = await askAuth('POST', ACCOUNTS, login);
  return { ...login, localId };
}

const accountRow = (app, detail) => row(app, `Cloud account, ${detail}`);

test.beforeEach(({ device }) => onboard(device));

test('cloud account: Firebase is loaded only for signing in', async ({
  app,
  page,
}) => {
  const sdkLoaded = () =>
    page.evaluate(async () => {
      const scripts = performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'))
        .map(async ({ name }) => (await fetch(name)).text());
      return (await Promise.all(scripts)).join().includes('@firebase/app');
    });

  await openCloudAccount(app);
  expect(await sdkLoaded()).toBe(false);
  await submitNewAccount(app);
  await expect.poll(sdkLoaded).toBe(true);
});

test('cloud account: offered on Home, and kept through a restart with no cloud', async ({
  app,
  page,
}) => {
  await button(app, 'Sign in').click();
  const login = newLogin();
  await submitNewAccount(app, {
    ...login,
    email: ` ${login.email.toUpperCase()} `,
  });
  await expect(text(app, 'Add your first customer')).toBeVisible();
  await expect(button(app, 'Sign in')).toBeHidden();

  await page.route('**/accounts:lookup*', route => route.abort());
  const sessionChecked = page.waitForEvent('requestfailed', request =>
    request.url().includes('accounts:lookup'),
  );
  await page.reload();
  await sessionChecked;
  await openTab(app, 'Settings');
  await expect(accountRow(app, login.email)).toBeVisible();
});

test('cloud account: a dismissed offer stays away', async ({ app, page }) => {
  await button(app, 'Dismiss').click();
  await expect(button(app, 'Sign in')).toBeHidden();
  await page.reload();
  await expect(text(app, 'Add your first customer')).toBeVisible();
  await expect(button(app, 'Sign in')).toBeHidden();
});

test('cloud account: each mistake is named, and what was typed stays', async ({
  app,
}) => {
  const login = await existingLogin();
  await openCloudAccount(app);
  await submitSignIn(app, { email: 'asha@gmail', password: '' });
  await expect(app.getByRole('alert')).toHaveText([
    /Type a full e-mail/,
    /Type your password/,
  ]);

  await submitSignIn(app, { ...login, password: 'wrong' });
  await expect(app.getByRole('alert')).toContainText(
    'e-mail or password is wrong',
  );

  await row(app, 'New here?').click();
  await expect(field(app, 'E-mail')).toHaveValue(login.email);
  await expect(passwordField(app)).toHaveValue('wrong');
  await button(app, 'Create account').click();
  await expect(app.getByRole('alert')).toContainText('at least 8');

  await typeLogin(app, login);
  await button(app, 'Create account').click();
  await expect(app.getByRole('alert')).toContainText('already has an account');
});

test('cloud account: an unreachable cloud says so, and the ledger keeps working', async ({
  app,
  page,
}) => {
  await page.route(SIGN_IN, route => route.abort());
  await button(app, 'Sign in').click();
  await submitSignIn(app, newLogin());
  await expect(app.getByRole('alert')).toContainText(
    'Could not reach the cloud',
  );

  await button(app, 'Back').click();
  await addParty(app, 'Ramesh');
  await addEntry(app, 'Gave', '500');
  await expect(headline(app)).toContainText('₹500');
});

for (const exit of ['Cancel', 'Back'])
  test(`cloud account: a slow sign-in never completes after ${exit}`, async ({
    app,
    page,
  }) => {
    const held = [];
    await page.route(SIGN_IN, route => void held.push(route));
    await openCloudAccount(app);
    await submitSignIn(app, await existingLogin());
    await expect(button(app, 'Signing in…')).toBeVisible();
    await expect.poll(() => held.length).toBe(1);
    await button(app, exit).click();

    const accepted = page.waitForResponse('**/accounts:lookup*');
    await held[0].continue();
    await (await accepted).finished();
    if (exit === 'Cancel') await button(app, 'Back').click();
    await expect(accountRow(app, 'Not signed in')).toBeVisible();
    await page.reload();
    await openTab(app, 'Settings');
    await expect(accountRow(app, 'Not signed in')).toBeVisible();
    expect(
      await page.evaluate(() => Object.keys(localStorage).join()),
    ).not.toContain('authUser');
  });

test('cloud account: a forgotten password is reset by e-mail', async ({
  app,
}) => {
  const { email } = await existingLogin();
  await openCloudAccount(app);
  await button(app, 'Forgot password?').click();
  await field(app, 'E-mail').fill(email);
  await button(app, 'Send link').click();
  await expect(text(app, `If ${email} has an account`)).toBeVisible();

  const { oobCodes } = await askAuth(
    'GET',
    `/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobLink } = oobCodes.find(code => code.email === email);
  await fetch(`${oobLink}&newPassword=a-new-password`);
  await submitSignIn(app, { email, password: 'a-new-password' });
  await expect(accountRow(app, email)).toBeVisible();
});

test('cloud account: signing out warns of unsent changes, and keeps the book', async ({
  app,
  context,
}) => {
  await createAccount(app);
  await context.route('**/documents:commit*', route => route.abort());
  await openTab(app, 'Home');
  await addParty(app, 'Ramesh');
  await button(app, 'Back').click();

  await openCloudAccount(app);
  await button(app, 'Sign out').click();
  await expect(app.getByRole('dialog')).toContainText(
    'not reached the cloud yet',
  );
  await button(app, 'Cancel').click();
  await button(app, 'Back').click();
  await signOut(app);
  await openTab(app, 'Home');
  await expect(row(app, 'Ramesh')).toBeVisible();
});

test('cloud account: a session that the server ended is reported on Home', async ({
  app,
  page,
}) => {
  const { localId, ...login } = await existingLogin();
  await openCloudAccount(app);
  await submitSignIn(app, login);
  await expect(accountRow(app, login.email)).toBeVisible();

  await askAuth('POST', `${ACCOUNTS}:update`, { localId, disableUser: true });
  await page.reload();
  await expect(
    text(app, `You were signed out of ${login.email}`),
  ).toBeVisible();
  await button(app, 'Sign in').click();
  await expect(field(app, 'E-mail')).toHaveValue(login.email);
});

test('cloud account: an account that was deleted elsewhere is reported on Home', async ({
  app,
  page,
}) => {
  const { localId, ...login } = await existingLogin();
  await openCloudAccount(app);
  await submitSignIn(app, login);
  await expect(accountRow(app, login.email)).toBeVisible();

  await askAuth('POST', `${ACCOUNTS}:delete`, { localId });
  await page.reload();
  await expect(
    text(app, `The cloud account ${login.email} was deleted`),
  ).toBeVisible();
});

test('cloud account: signing in and out each ask for the PIN', async ({
  app,
}) => {
  const login = await existingLogin();
  await setPin(app, '1234');
  await openCloudAccount(app);
  await submitSignIn(app, login);
  await typePin(app, '1234');
  await accountRow(app, login.email).click();

  await button(app, 'Sign out').click();
  await button(app.getByRole('dialog'), 'Sign out').click();
  await typePin(app, '1234');
  await expect(accountRow(app, 'Not signed in')).toBeVisible();
});
