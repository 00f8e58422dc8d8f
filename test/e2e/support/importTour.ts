import type { Locator, Page } from '@playwright/test';
import { row } from './book';
import { completeOnboarding } from './localTours';
import type { TourDriver } from './tourDriver';

/** Presses `openButton` and chooses a file of test/cases/import, or one with `content`. */
export async function chooseFile(
  page: Page,
  openButton: Locator,
  name: string,
  content?: string,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openButton.click(),
  ]);
  await chooser.setFiles(
    content
      ? { name, mimeType: 'text/plain', buffer: Buffer.from(content) }
      : `test/cases/import/${name}`,
  );
}

export async function tourImportScreens(driver: TourDriver) {
  const { page, app, t, book } = driver;
  await page.goto('/');
  await driver.tap('sync.link.open');
  await driver.inspectScreen(
    'existing book sheet',
    driver.getButton('common.close'),
  );
  await driver.tap('importBook.title');
  await completeOnboarding(driver);
  await driver.inspectScreen('Import', driver.getButton('importBook.openFile'));

  await chooseFile(
    page,
    driver.getButton('importBook.openFile'),
    'list.csv',
    `Name,Amount\n"${book.customerName}",99999999.99\nSita,later\nTotal,5`,
  );
  const addButton = row(
    app,
    t('importBook.add', { items: t('importBook.names', { count: 1 }) }),
  );
  await driver.inspectScreen('import preview', addButton);
  await driver.tap('importBook.row', { number: 3 });
  await driver.inspectScreen(
    'fix a row',
    driver.getButton('importBook.leaveOut'),
  );
  await driver.tap('importBook.leaveOut');
  await addButton.click();

  await driver.openTab('Settings');
  await driver.tap('importBook.title');
  await row(app, 'list.csv').click();
  await driver.inspectScreen(
    'undo an import',
    driver.getButton('importBook.undoConfirm'),
  );
}
