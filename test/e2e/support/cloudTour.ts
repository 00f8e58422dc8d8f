import type { Credentials } from '../../../src/domain/cloud/credentials';
import { button } from './book';
import { newLogin } from './cloud';
import { loadBook } from './loadBook';
import { completeOnboarding, visitScreen } from './localTours';
import type { TourDriver } from './tourDriver';

export async function fillCredentials(
  driver: TourDriver,
  { email, password }: Credentials,
) {
  await driver.fillField('cloud.email', email);
  await driver.app
    .getByLabel(driver.t('cloud.password'), { exact: true })
    .fill(password);
}

async function tourAccountScreens(driver: TourDriver, login: Credentials) {
  await driver.tap('cloud.title');
  await driver.inspectScreen('SignIn');
  await driver.tap('cloud.toCreate');
  await fillCredentials(driver, login);
  await driver.tap('cloud.create.submit');

  await driver.tap('cloud.title');
  await driver.inspectScreen('CloudAccount');
  await visitScreen(driver, 'backup.deleteAccount.title', 'DeleteAccount');
  await driver.tap('cloud.signOut');
  await driver.inspectScreen(
    'sign-out dialog',
    driver.getButton('common.cancel'),
  );
  await driver.tap('common.cancel');
  await driver.goBack();
}

async function tourPremiumScreens(driver: TourDriver) {
  const { app, t } = driver;
  const buyButton = button(app, /₹/);
  await driver.tap('plans.title');
  await driver.inspectScreen('Plans', buyButton);
  await buyButton.click();
  await driver.inspectScreen(
    'Plans for a subscriber',
    app.getByText(t('plans.yourPlan')),
  );
  await driver.goBack();

  const backupRow = app.getByRole('button', { name: t('backup.kinds.manual') });
  await driver.tap('backup.title');
  await driver.tap('backup.backUpNow');
  await driver.inspectScreen('Backups', backupRow);
  await driver.goBack();
  await visitScreen(driver, 'sync.title', 'Sync');

  // An entry made after the backup gives the restore preview a change to list.
  await driver.openTab('Cashbook');
  await driver.getButton('common.kinds.cash_in').click();
  await driver.fillField('entry.amount', '1');
  await button(app, /₹/).click();
  await driver.tap('common.done');
  await driver.openTab('Settings');
  await driver.tap('backup.title');
  await backupRow.click();
  await driver.chooseOption('backup.restore.modes.replace');
  await driver.inspectScreen(
    'Restore',
    app.getByText(t('backup.restore.changes')),
  );
}

async function tourMergeScreens(driver: TourDriver, login: Credentials) {
  await button(driver.panel, 'Start as a fresh install').click();
  await driver.tap('onboarding.start');
  await completeOnboarding(driver);
  await driver.tap('party.customer.add');
  await driver.fillField('party.name', driver.book.customerName);
  await driver.fillField('party.opening', driver.book.typedAmount);
  await driver.getButton('common.save').click();
  await driver.getButton('common.more').waitFor();
  await driver.goBack();

  await driver.openTab('Settings');
  await driver.tap('cloud.title');
  await fillCredentials(driver, login);
  await driver.getButton('cloud.signIn.submit').click();
  await driver.inspectScreen('LinkBook', driver.getButton('sync.link.merge'));
  await driver.tap('sync.link.merge');
  await driver.inspectScreen('LinkBook with duplicates');
}

export async function tourCloudScreens(driver: TourDriver) {
  const login = newLogin();
  const { file } = driver.book;
  // The emulator takes minutes to check the rules for a whole sample shop.
  await loadBook(driver, { ...file, steps: file.steps.slice(0, 20) });
  await driver.openTab('Settings');
  await tourAccountScreens(driver, login);
  await tourPremiumScreens(driver);
  await tourMergeScreens(driver, login);
}
