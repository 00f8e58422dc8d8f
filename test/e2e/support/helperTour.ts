import { button, row, typeOnKeypad } from './book';
import { newLogin, setStore } from './cloud';
import { fillCredentials } from './cloudTour';
import { loadBook } from './loadBook';
import { visitScreen } from './localTours';
import type { TourDriver } from './tourDriver';

async function typePinAt(
  { app, t }: TourDriver,
  headingKey: string,
  pin: string,
) {
  await app
    .getByRole('heading', { name: t(headingKey), exact: true })
    .waitFor();
  await typeOnKeypad(app, pin);
}

async function tourSetup(driver: TourDriver) {
  const trialButton = button(
    driver.app,
    driver.t('plans.startTrial', { count: 14 }),
  );
  await setStore(driver.panel, 'trial');
  await driver.openTab('Settings');
  await driver.tap('helper.title');
  await driver.inspectScreen('Plans with a trial', trialButton);
  await trialButton.click();
  await driver.tap('cloud.toCreate');
  await fillCredentials(driver, newLogin());
  await driver.tap('cloud.create.submit');

  await driver.inspectScreen('HelperPin', driver.getButton('helper.setOwnPin'));
  await driver.tap('helper.setOwnPin');
  await typePinAt(driver, 'lock.choose', '1234');
  await typePinAt(driver, 'lock.repeat', '1234');
  await driver.tap('lock.written');
  await typePinAt(driver, 'helper.choose', '5678');
  await driver.inspectScreen('SetHelperPin');
  await typePinAt(driver, 'lock.repeat', '5678');
  await driver.inspectScreen(
    'HelperPin once set',
    driver.getButton('lock.lockNow'),
  );
}

export async function tourHelperScreens(driver: TourDriver) {
  const { app, book } = driver;
  const customerRow = row(app, book.customerName).first();
  await loadBook(driver, book.file);
  // The book's today may be before the server's in the browser's time zone, which would lock the helper out.
  await driver.page.clock.setSystemTime(Date.now());
  await driver.page.reload();
  await tourSetup(driver);

  await driver.tap('lock.lockNow');
  await typePinAt(driver, 'lock.enter', '5678');
  await driver.inspectScreen(
    'HelperHome',
    driver.getButton('party.customer.add'),
  );
  await app.getByRole('searchbox').fill(book.customerName);
  await customerRow.click();
  await driver.getButton('common.kinds.customer.payment').click();
  await driver.fillField('entry.amount', book.typedAmount);
  await driver.inspectScreen("the helper's EntryForm");
  await button(app, /₹/).last().click();
  await driver.inspectScreen(
    "the helper's EntryDetail",
    driver.getButton('common.done'),
  );
  await driver.tap('common.done');
  await driver.inspectScreen(
    "the helper's customer",
    row(app, driver.t('common.reasons.customer.payment')),
  );
  await driver.goBack();
  await visitScreen(driver, 'helper.entriesToday', 'HelperEntries');

  await driver.tap('lock.lockNow');
  await typePinAt(driver, 'lock.enter', '1234');
  await driver.openTab('Settings');
  await driver.tap('helper.title');
  await driver.tap('helper.seeEntries');
  await driver.inspectScreen('AllEntries by the helper', customerRow);
}
