import { loadBook } from './loadBook';
import type { TourDriver } from './tourDriver';

export async function tourBackupFileScreens(driver: TourDriver) {
  const { page } = driver;
  await loadBook(driver, driver.book.file);
  await driver.openTab('Settings');
  await driver.tap('backupFile.title');
  await driver.fillField('cloud.password', 'secret');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    driver.tap('backupFile.save'),
  ]);
  await driver.inspectScreen('BackupFile');

  await driver.tap('backupFile.open');
  await driver.inspectScreen(
    'OpenBackupFile',
    driver.getButton('backupFile.choose'),
  );
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    driver.tap('backupFile.choose'),
  ]);
  await chooser.setFiles(await download.path());
  await driver.inspectScreen(
    'protected OpenBackupFile',
    driver.getButton('backupFile.unlock'),
  );
  await driver.fillField('cloud.password', 'secret');
  await driver.getButton('backupFile.unlock').click();
  await driver.inspectScreen(
    'checked OpenBackupFile',
    driver.getButton('backup.restore.confirm.merge'),
  );
}
