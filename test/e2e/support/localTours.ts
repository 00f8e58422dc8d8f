import { addDays } from '../../../src/domain/calendar/days';
import { button, row, typeOnKeypad } from './book';
import { loadBook } from './loadBook';
import type { TourDriver } from './tourDriver';

/** Opens the screen behind the button `key`, inspects it and goes back. */
export async function visitScreen(
  driver: TourDriver,
  key: string,
  screenName: string,
) {
  await driver.tap(key);
  await driver.inspectScreen(screenName);
  await driver.goBack();
}

export async function visitSheet(
  driver: TourDriver,
  key: string,
  sheetName: string,
) {
  await driver.tap(key);
  await driver.inspectScreen(sheetName, driver.getButton('common.close'));
  await driver.closeSheet();
}

export async function completeOnboarding(driver: TourDriver) {
  await driver.fillField(
    'settings.businessName',
    driver.book.file.business.name,
  );
  await driver.fillField('settings.ownerName', 'Owner');
  await driver.tap('onboarding.finish');
}

export async function tourEmptyScreens(driver: TourDriver) {
  await driver.page.goto('/');
  await driver.inspectScreen('Welcome', driver.getButton('onboarding.start'));
  await driver.tap('sync.link.open');
  await visitScreen(driver, 'onboarding.fromCloud', 'SignIn from Welcome');
  await driver.page.reload();
  await driver.tap('onboarding.start');
  await driver.inspectScreen('Onboarding');
  await visitSheet(driver, 'settings.currency', 'currency sheet');
  await completeOnboarding(driver);

  for (const tabName of ['Cashbook', 'Expenses', 'Reports', 'Home']) {
    await driver.openTab(tabName);
    await driver.inspectScreen(`empty ${tabName}`);
  }
  await visitScreen(driver, 'dues.ageing', 'empty Ageing');
  await driver.tap('party.customer.add');
  await driver.fillField('party.name', driver.book.customerName);
  await driver.fillField('party.opening', 'abc');
  await driver.getButton('common.save').click();
  await driver.inspectScreen(
    'PartyForm with an error',
    driver.app.getByRole('alert'),
  );
  await driver.fillField('party.opening', '');
  await driver.getButton('common.save').click();
  await driver.inspectScreen(
    'empty PartyLedger',
    driver.getButton('common.more'),
  );
  await driver.goBack();

  await driver.openTab('Settings');
  await visitScreen(driver, 'settings.bin', 'empty Bin');
  await visitScreen(driver, 'about.title', 'About');
  await visitScreen(driver, 'check.title', 'CheckBook');
  await visitScreen(driver, 'sync.title', 'signed-out Sync');
  await visitScreen(driver, 'backup.title', 'signed-out Backups');
}

export async function tourLedgerScreens(driver: TourDriver) {
  const { app, book } = driver;
  await loadBook(driver, book.file);
  await driver.inspectScreen('Home', app.getByRole('searchbox'));
  await visitSheet(driver, 'home.sortAndFilter', 'sort sheet');
  await visitScreen(driver, 'dues.ageing', 'Ageing');
  await button(app, /^\d+ .* · ₹/).click();
  await driver.inspectScreen('FollowUps');
  await driver.goBack();

  await app.getByRole('searchbox').fill(book.customerName);
  await row(app, `${book.customerName},`).click();
  await driver.inspectScreen(
    'PartyLedger',
    driver.getButton('reminder.remind'),
  );
  await visitSheet(driver, 'reminder.remind', 'reminder sheet');
  await visitScreen(driver, 'party.statement', 'Statement');
  await visitSheet(driver, 'bills.total', 'ledger totals');
  await driver.tap('dues.openBills');
  await driver.inspectScreen('OpenBills', app.getByRole('checkbox'));
  await app.getByRole('checkbox').first().click();
  await driver.inspectScreen('OpenBills with ticked bills');
  await driver.goBack();
  await visitScreen(driver, 'party.upiQr', 'UpiQr');
  await driver.tap('common.more');
  await driver.inspectScreen('party menu');
  await visitScreen(driver, 'party.customer.edit', 'PartyForm');
  await driver.tap('common.more');
  await driver.tap('merge.open');
  await button(app.getByRole('dialog'), /, /).first().click();
  await driver.inspectScreen('MergeLedgers', driver.getButton('merge.confirm'));
  await driver.goBack();
  await driver.tap('common.more');
  await driver.tap('party.customer.delete');
  await driver.inspectScreen('delete dialog');
  await driver.getButton('common.delete').click();
  await driver.inspectScreen(
    'Home with a toast',
    driver.getButton('common.undo'),
  );
  await driver.openTab('Settings');
  await visitScreen(driver, 'settings.bin', 'Bin');
}

export async function tourSearchScreens(driver: TourDriver) {
  const { app, book, t } = driver;
  const saleName = t('common.reasons.customer.credit');
  const saleRows = button(app, new RegExp(`${saleName}, ₹`));
  await loadBook(driver, book.file);
  await driver.tap('daybook.title');
  await driver.inspectScreen('AllEntries', button(app, /, ₹/));
  await visitScreen(driver, 'daybook.share', 'Report of all entries');
  await driver.goBack();

  await app.getByRole('searchbox').fill(saleName);
  await driver.inspectScreen('Home with found entries', saleRows);
  await app.getByRole('searchbox').fill(book.customerName);
  await row(app, `${book.customerName},`).first().click();
  await driver.tap('daybook.searchLedger');
  await app.getByRole('searchbox').fill(saleName);
  await driver.inspectScreen('LedgerSearch', saleRows);
}

export async function tourEntryScreens(driver: TourDriver) {
  const { app, book } = driver;
  await loadBook(driver, book.file);
  await app.getByRole('searchbox').fill(book.customerName);
  await driver.tap('home.newEntry', { name: book.customerName });
  await driver.fillField('entry.amount', book.typedAmount);
  await driver.inspectScreen('EntryForm');
  await visitSheet(driver, 'entry.date', 'calendar sheet');
  await visitSheet(driver, 'entry.reason', 'reason sheet');
  await driver.goBack();
  await driver.inspectScreen('discard dialog');
  await driver.tap('common.discard.cancel');

  await driver.tap('attachments.add');
  await driver.inspectScreen('photo source sheet');
  await driver.tap('attachments.camera');
  await driver.inspectScreen('camera');
  await driver.tap('attachments.shutter');
  await driver.tap('attachments.numbered', { number: 1, total: 1 });
  await driver.inspectScreen('photo viewer');
  await driver.goBack();

  await button(app, /₹/).last().click();
  await driver.inspectScreen('EntryDetail', driver.getButton('common.done'));
  await visitScreen(driver, 'receipt.open', 'Receipt');
  await driver.tap('common.edit');
  await driver.fillField('entry.note', 'Atta 10 kg');
  await driver.inspectScreen('EntryForm for an edit');
  await visitSheet(driver, 'common.party.customer', 'party sheet');
  await driver.chooseOption('common.kinds.customer.payment');
  await driver.tap('entry.reference.label');
  await driver.inspectScreen('EntryForm for a payment');
  await driver.tap('entry.bills.name');
  await app.getByRole('dialog').getByRole('checkbox').first().click();
  await driver.inspectScreen('bill sheet');
  await driver.closeSheet();
  await button(app, /₹/).last().click();
  await driver.inspectScreen(
    'EntryDetail with a version',
    driver.getButton('common.done'),
  );
}

export async function tourCashScreens(driver: TourDriver) {
  const { app, book } = driver;
  const legendRows = button(app, /%$/);
  await loadBook(driver, book.file);
  await driver.openTab('Cashbook');
  await driver.inspectScreen('Cashbook');
  await visitScreen(
    driver,
    'common.kinds.transfer',
    'EntryForm for a transfer',
  );

  await driver.tap('cashbook.search.title');
  await app.getByRole('searchbox').fill('a');
  await driver.inspectScreen('CashSearch', button(app, /₹/));
  await driver.goBack();

  await driver.tap('cashbook.chart.title');
  await driver.inspectScreen('MonthChart', legendRows);
  await legendRows.first().click();
  await driver.inspectScreen('FlowEntries');
  await driver.goBack();
  await driver.goBack();

  await driver.tap('cashbook.close.title');
  await driver.fillField('cashbook.close.counted', '0');
  await driver.inspectScreen('CloseDay');
  await driver.chooseOption('cashbook.close.modes.notes');
  await typeOnKeypad(app, '0');
  await driver.inspectScreen('CloseDay note by note');
  await button(app, /₹/).click();
  await driver.inspectScreen('DaySummary', driver.getButton('common.done'));
  await driver.tap('common.done');
  await driver.inspectScreen('Cashbook with a closed day');

  await driver.openTab('Expenses');
  await driver.tap('common.period.title');
  await driver.inspectScreen('period sheet');
  await driver.chooseOption('common.period.allTime');
  await driver.inspectScreen('Expenses', legendRows);
}

export async function tourSettingsScreens(driver: TourDriver) {
  await loadBook(driver, driver.book.file);
  await driver.openTab('Settings');
  await driver.inspectScreen('Settings');
  await visitScreen(driver, 'settings.profile', 'BusinessProfile');
  await driver.tap('settings.accounts');
  await driver.inspectScreen('Accounts');
  await visitScreen(driver, 'accounts.add', 'AccountForm');
  await driver.goBack();
  await driver.tap('settings.categories');
  await driver.inspectScreen('Categories');
  await visitScreen(driver, 'common.builtIns.repairs', 'CategoryForm');

  const dayBefore = addDays(driver.book.file.today, -1);
  await driver.page.clock.setSystemTime(`${dayBefore}T06:00:00Z`);
  await driver.page.reload();
  await visitScreen(driver, 'cashbook.future.notice', 'FutureEntries');
}

export async function tourLockScreens(driver: TourDriver) {
  const { app, page, t } = driver;
  await page.goto('/');
  await driver.tap('onboarding.start');
  await app.getByRole('switch').click();
  await driver.inspectScreen('SetPin');
  await typeOnKeypad(app, '1234');
  await app.getByRole('heading', { name: t('lock.repeat') }).waitFor();
  await typeOnKeypad(app, '1234');
  await driver.inspectScreen('recovery code', driver.getButton('lock.written'));
  await driver.tap('lock.written');
  await completeOnboarding(driver);
  await driver.openTab('Settings');

  await page.reload();
  await driver.inspectScreen('lock screen', driver.getButton('lock.forgot'));
  await visitScreen(driver, 'lock.forgot', 'Forgot PIN');
}
