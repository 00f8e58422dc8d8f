import { expect, test } from './fixtures';
import {
  addParty,
  button,
  field,
  headline,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import { chooseFile } from './support/importTour';

test('import: a book with a PDF bill goes through a protected file to a new phone', async ({
  device,
  app,
  page,
  openDevice,
}) => {
  await onboard(device);
  await addParty(app, 'Asha');
  await button(app, 'Gave').click();
  await field(app, 'Amount').fill('500');
  await button(app, 'Add photo').click();
  await chooseFile(page, button(app, 'Choose a PDF'), 'bill.pdf', '%PDF-1.7');
  await button(app, 'PDF 1 of 1').waitFor();
  await button(app, 'Save ₹500').click();
  await button(app, 'Done').click();
  await button(app, 'Back').click();
  await openTab(app, 'Settings');
  await row(app, 'Backup file').click();
  await field(app, 'Password').fill('गल्ला 7');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(app, 'Save file').click(),
  ]);

  const newPhone = await openDevice();
  await newPhone.page.goto('/');
  await button(newPhone.app, 'I already have a book').click();
  await row(newPhone.app, 'Open a backup file').click();
  const [chooser] = await Promise.all([
    newPhone.page.waitForEvent('filechooser'),
    button(newPhone.app, 'Choose the file').click(),
  ]);
  await chooser.setFiles(await download.path());
  await field(newPhone.app, 'Password').fill('wrong');
  await button(newPhone.app, 'Open').click();
  await expect(
    text(newPhone.app, 'That is not this file’s password.'),
  ).toBeVisible();
  await field(newPhone.app, 'Password').fill('गल्ला 7');
  await button(newPhone.app, 'Open').click();
  await button(newPhone.app, 'Use this book').click();

  await expect(headline(newPhone.app)).toContainText('₹500');
  await row(newPhone.app, 'Asha').click();
  await button(newPhone.app, /Bal ₹500/).click();
  await button(newPhone.app, /^PDF 1 of 1/).click();
  await expect(button(newPhone.app, 'Open PDF')).toBeVisible();
});
