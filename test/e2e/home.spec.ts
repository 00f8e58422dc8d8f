import { expect, test } from './fixtures';
import {
  button,
  field,
  loadSampleShop,
  onboard,
  row,
  typeOnKeypad,
} from './support/book';
import { countTaps, namesOnHome } from './support/counter';
import { device as controlDevice } from './support/device';
import { ledgerBook, loadBook } from './support/loadBook';

test('counter: sale after sale to searched names takes 3 taps each', async ({
  device,
  page,
  app,
}) => {
  await loadSampleShop(device);
  await app.getByRole('searchbox').click();

  for (const [typed, name] of [
    ['clinic', 'City Clinic'],
    ['laxmi', 'लक्ष्मी टेलर्स'],
  ]) {
    const tapCount = await countTaps(page, async () => {
      await page.keyboard.type(typed);
      await expect.poll(() => namesOnHome(app)).toEqual([name]);
      await button(app, `New entry for ${name}`).click();
      await typeOnKeypad(app, '500');
      await button(app, 'Save ₹500').click();
      await button(app, 'Done').click();
    });

    expect(tapCount).toBe(3);
    await expect(app.getByRole('searchbox')).toHaveValue('');
    await expect(app.getByRole('searchbox')).toBeFocused();
  }
});

test('counter: Home shows seven names at 360x760, clear of the Add button', async ({
  device,
  page,
  app,
}) => {
  await page.setViewportSize({ width: 360, height: 760 });
  await loadSampleShop(device);
  await expect
    .poll(async () => (await namesOnHome(app)).length)
    .toBeGreaterThan(6);

  const seventhRow = row(app, `${(await namesOnHome(app))[6]},`);
  const rowBox = (await seventhRow.boundingBox())!;
  const addBox = (await button(app, 'Add customer').boundingBox())!;

  expect(rowBox.y + rowBox.height).toBeLessThanOrEqual(addBox.y);
});

test('counter: only namesakes show their phone on Home', async ({
  device,
  app,
}) => {
  await loadBook(device, {
    ...ledgerBook('Ramesh', []),
    parties: [
      { id: 'a', type: 'customer', name: 'Ramesh', phone: '98765 00001' },
      { id: 'b', type: 'customer', name: 'Ramesh', phone: '98765 00002' },
      { id: 'c', type: 'customer', name: 'Suresh', phone: '98765 00003' },
    ],
  });

  await expect(row(app, 'Ramesh, 98765')).toHaveCount(2);
  await expect(row(app, 'Suresh')).not.toContainText('98765');
});

test('counter: picking a contact that has no phone keeps the typed number', async ({
  device,
  page,
  app,
}) => {
  await onboard(device);
  await controlDevice(page).set({ contact: { name: 'Meena' } });
  await button(app, 'Add customer').click();
  await field(app, 'Phone').fill('98765 43210');

  await button(app, /contacts/).click();

  await expect(field(app, 'Name')).toHaveValue('Meena');
  await expect(field(app, 'Phone')).toHaveValue('98765 43210');
});
