import { loadBook } from './loadBook';
import { visitScreen, visitSheet } from './localTours';
import type { TourDriver } from './tourDriver';

export async function tourReportScreens(driver: TourDriver) {
  await loadBook(driver, driver.book.file);
  await driver.openTab('Reports');
  await driver.inspectScreen(
    'Reports',
    driver.getButton('reports.titles.statement'),
  );
  await visitSheet(driver, 'reports.trading.explain', 'explanation sheet');
  await visitScreen(driver, 'reports.titles.expenses', 'Report of expenses');
  await visitScreen(driver, 'reports.titles.openBills', 'Report of open bills');
  await driver.tap('reports.year.title');
  await driver.inspectScreen('YearFile');
  await visitSheet(driver, 'reports.year.start', 'first month sheet');
}
