import { readFile, writeFile } from 'node:fs/promises';
import { type Device, expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import { atTheStore, createAccount, orderPlan } from './support/cloud';
import { device as controlDevice } from './support/device';
import { setUpNewPhone, SYNC_WAIT, untilSynced } from './support/sync';

const LOGO_PATH = 'ios/Gallabahi/Images.xcassets/AppIcon.appiconset/icon.png';

async function pickLogo({ app, page }: Device, buffer: Buffer) {
  await openTab(app, 'Settings');
  await row(app, 'Business profile').click();
  const [gallery] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(app, /(Add your|Change) logo$/).click(),
  ]);
  await gallery.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

async function expectImageInPdf({ app, page }: Device, buttonLabel: string) {
  const { name, bytes } = await controlDevice(page).sharedFile(() =>
    button(app, buttonLabel).click(),
  );
  await writeFile(test.info().outputPath(name), bytes);
  expect(bytes.includes('/Subtype /Image'), name).toBe(true);
}

test.beforeEach(({ device }) => onboard(device));

test('premium: buying saves the chosen logo, and after a lapse a new phone still prints it', async ({
  device,
  app,
  openDevice,
}) => {
  test.slow();
  const logo = await readFile(LOGO_PATH);
  await addParty(app, 'Asha');
  await addEntry(app, 'Gave', '500');
  await button(app, 'Back').click();
  const login = await createAccount(app);
  await pickLogo(device, logo);
  await orderPlan(app, 'yearly');
  await expect(button(app, 'Change logo')).toBeVisible(SYNC_WAIT);
  await button(app, 'Back').click();
  await untilSynced(app);

  await atTheStore(device, 'Expire');
  await expect(text(app, 'Premium ended on')).toBeVisible();
  const newDevice = await openDevice();
  await setUpNewPhone(newDevice, login);

  await row(newDevice.app, 'Asha').click();
  await button(newDevice.app, 'Statement').click();
  await expectImageInPdf(newDevice, 'Share PDF');
  await button(newDevice.app, 'Back').click();
  await row(newDevice.app, 'Sale').click();
  await button(newDevice.app, 'Share receipt').click();
  await expect(newDevice.app.getByRole('img', { name: 'Logo' })).toBeAttached();
  await newDevice.page.reload();
  await openTab(newDevice.app, 'Reports');
  await row(newDevice.app, 'Monthly bills').click();
  await expectImageInPdf(newDevice, 'Share this bill as a PDF');

  await pickLogo(device, logo);
  await expect(button(app, /^Get Premium/)).toBeVisible();
});

test('premium: a file that is no picture is refused as a logo before the plans open', async ({
  device,
  app,
}) => {
  await pickLogo(device, Buffer.from('not a picture'));

  await expect(text(app, 'That picture could not be read.')).toBeVisible();
});
