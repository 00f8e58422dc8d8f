import { button, field } from './book';
import { loadBook } from './loadBook';
import { visitScreen } from './localTours';
import type { TourDriver } from './tourDriver';

export async function tourPaperScreens(driver: TourDriver) {
  const { app, book, t } = driver;
  await loadBook(driver, book.file);
  await button(app, /^\d+ .* · ₹/).click();
  await driver.tap('monthlyBills.title');
  await driver.inspectScreen(
    'MonthlyBills',
    driver.getButton('monthlyBills.whatsApp'),
  );
  for (const key of ['monthlyBills.seeAll', 'wording.language']) {
    await driver.tap(key);
    await driver.inspectScreen(
      `${key} sheet`,
      driver.getButton('common.close'),
    );
    await driver.closeSheet();
  }
  await driver.tap('monthlyBills.all.title');
  await driver.inspectScreen(
    'all bills dialog',
    driver.getButton('monthlyBills.all.share'),
  );
  await driver.closeSheet();
  await driver.tap('wording.title');
  await driver.inspectScreen('Wording', field(app, t('wording.fields.bill')));

  await driver.page.reload();
  await driver.openTab('Settings');
  await visitScreen(driver, 'receipt.card.title', 'BusinessCard');
}
