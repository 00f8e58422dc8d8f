import { expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  choose,
  field,
  headline,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import {
  atTheStore,
  buyPlan,
  createAccount,
  orderPlan,
  submitNewAccount,
} from './support/cloud';

async function openAccounts(app) {
  await openTab(app, 'Settings');
  await row(app, 'Payment accounts').click();
}

async function tryToAdd(app, name: string, opening = '') {
  await button(app, 'Add account').click();
  await field(app, 'Account name').fill(name);
  await field(app, 'Opening balance').fill(opening);
  await button(app, 'Save').click();
}

test.beforeEach(({ device }) => onboard(device));

test('premium: buying saves the third account', async ({ app }) => {
  await openAccounts(app);
  await tryToAdd(app, 'SBI');
  await tryToAdd(app, 'PhonePe', '1,250');
  await orderPlan(app, 'yearly');
  await submitNewAccount(app);

  await expect(row(app, 'PhonePe')).toContainText('₹1,250');
});

test('premium: expiry with four accounts keeps them all usable, and stops only new ones', async ({
  device,
  app,
}) => {
  await createAccount(app);
  await buyPlan(app, 'monthly');
  await openAccounts(app);
  for (const name of ['SBI', 'PhonePe', 'Post office'])
    await tryToAdd(app, name, '100');
  await expect(headline(app)).toContainText('₹300');
  await button(app, 'Back').click();

  await openTab(app, 'Home');
  await atTheStore(device, 'Expire');
  await expect(text(app, 'Premium ended on')).toBeVisible();

  await addParty(app, 'Ramesh');
  await addEntry(app, 'Got', '50', async () => {
    await choose(app, 'Post office');
  });
  await button(app, 'Back').click();
  await openAccounts(app);
  await expect(row(app, 'Post office')).toContainText('₹150');
  await expect(headline(app)).toContainText('₹350');

  await row(app, 'SBI').click();
  await field(app, 'Account name').fill('State Bank');
  await button(app, 'Save').click();
  await row(app, 'State Bank').click();
  await button(app, 'Archive').click();
  await row(app, 'State Bank').click();
  await button(app, 'Unarchive').click();
  await expect(text(app, 'Add State Bank with Premium')).toBeVisible();
  await button(app, 'Back').click();
  await expect(button(app, 'Unarchive')).toBeVisible();
  await button(app, 'Back').click();

  await tryToAdd(app, 'A fifth');
  await expect(text(app, 'Add A fifth with Premium')).toBeVisible();
});

test('premium: a third account with no name is asked for its name', async ({
  app,
}) => {
  await openAccounts(app);
  await tryToAdd(app, 'SBI');
  await tryToAdd(app, '');
  await expect(text(app, 'Enter a name')).toBeVisible();
});

test('premium: after a lapse, Undo restores one of five accounts, and buying finishes Unarchive', async ({
  device,
  app,
}) => {
  await createAccount(app);
  await buyPlan(app, 'monthly');
  await openAccounts(app);
  for (const name of ['SBI', 'PhonePe', 'Paytm', 'HDFC'])
    await tryToAdd(app, name);
  await row(app, 'SBI').click();
  await button(app, 'Archive').click();
  await expect(button(app, 'Add account')).toBeVisible();
  await button(app, 'Back').click();
  await atTheStore(device, 'Expire');
  await expect(row(app, 'Gallabahi Premium, Free plan')).toBeVisible();

  await openAccounts(app);
  await row(app, 'HDFC').click();
  await button(app, 'Delete').click();
  await expect(button(app, 'Add account')).toBeVisible();
  await expect(row(app, 'HDFC')).toBeHidden();
  await button(app, 'Undo').click();
  await expect(row(app, 'HDFC')).toBeVisible();

  await row(app, 'SBI').click();
  await button(app, 'Unarchive').click();
  await orderPlan(app, 'monthly');
  await row(app, 'SBI').click();
  await expect(button(app, 'Archive')).toBeVisible();
});
