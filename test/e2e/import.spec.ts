import { type Device, expect, test } from './fixtures';
import {
  button,
  choose,
  field,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import { countTaps, namesOnHome } from './support/counter';
import { chooseFile } from './support/importTour';

async function openFile({ page, app }: Device, name: string, content?: string) {
  await row(app, 'Bring my old book').click();
  await chooseFile(page, button(app, 'Open a file'), name, content);
}

test('import: an ordinary file takes four taps, is not added twice, and can be undone', async ({
  device,
}) => {
  const { page, app } = device;
  await onboard(device);
  const tapCount = await countTaps(page, async () => {
    await openFile(device, 'party-list.xlsx');
    await expect(app.getByTestId('import-summary')).toContainText(
      /₹8,370.50.*₹12,000.*Same as the totals in your file/,
    );
    await button(app, 'Add 4 names').click();
  });
  // The fourth tap is in the system's file picker.
  expect(tapCount).toBe(3);
  await expect(row(app, 'Corner Dhaba')).toContainText('₹8,330');

  await openTab(app, 'Settings');
  await openFile(device, 'party-list.xlsx');
  await expect(button(app, 'Nothing new to add')).toBeDisabled();

  await button(app, 'Back').click();
  await row(app, 'party-list.xlsx').click();
  await button(app, 'Undo import').click();
  await expect(text(app, 'Undone')).toBeVisible();
  await button(app, 'Back').click();
  await openTab(app, 'Home');
  await expect(text(app, 'Add your first customer')).toBeVisible();
});

test('import: an unreadable pasted line is fixed in the preview', async ({
  device,
}) => {
  const { app } = device;
  await onboard(device);
  await button(app, 'Bring my old book').click();
  await field(app, 'Or paste names and amounts').fill(
    'Ramesh 500\nSita: ask later',
  );
  await button(app, 'Check these lines').click();

  await row(app, 'Row 2, “ask later” is not an amount').click();
  await field(app, 'Balance').fill('70');
  await button(app, 'Save').click();
  await button(app, 'Add 2 names').click();

  await expect(row(app, 'Sita')).toContainText('₹70');
  expect((await namesOnHome(app)).sort()).toEqual(['Ramesh', 'Sita']);
});

test('import: changing a column changes the totals', async ({ device }) => {
  const { app } = device;
  await onboard(device);
  await openFile(device, 'cash.csv', 'Date,Income,Diesel\n13/12/2025,500,90');

  await row(app, 'What is the column “Diesel”?').click();
  await choose(app, 'Money out');

  await expect(app.getByTestId('import-summary')).toContainText(
    /Money in₹500Money out₹90/,
  );
});

test('import: a PDF is refused with what to do instead', async ({ device }) => {
  await onboard(device);
  await openFile(device, 'report.pdf', '%PDF-1.7');
  await expect(device.app.getByRole('alert')).toContainText(
    'Export the same report as Excel or CSV',
  );
});

test('import: a long file shows progress, and Cancel leaves the book empty', async ({
  device,
}) => {
  const { app } = device;
  await onboard(device);
  await openFile(
    device,
    'long.csv',
    `Date,Name,Gave\n${'13/12/2025,Ramesh,1\n'.repeat(30_000)}`,
  );
  await row(app, 'Add 1 name and').click();

  await button(app, 'Cancel').click();

  await expect(text(app, 'Stopped. Your book is as it was.')).toBeVisible();
  await device.page.reload();
  await expect(text(app, 'Add your first customer')).toBeVisible();
});
