import { expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  choose,
  detail,
  field,
  headline,
  loadSampleShop,
  onboard,
  openTab,
  row,
  text,
  typeOnKeypad,
} from './support/book';
import { countTaps, namesOnHome } from './support/counter';
import { storedValue } from './support/store';

test('daily use: Home keeps its scroll offset after a save', async ({
  device,
  page,
  app,
}) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await loadSampleShop(device);
  await row(app, 'Sort and filter').click();
  await choose(app, 'Name');
  const newEntryButton = button(app, 'New entry for Green Park Hostel');
  await app.getByRole('searchbox').hover();
  await page.mouse.wheel(0, 250);
  await expect(newEntryButton).toBeInViewport({ ratio: 1 });
  await newEntryButton.hover();
  const expectedBox = await newEntryButton.boundingBox();

  await addEntry(app, 'New entry for Green Park Hostel', '5');

  await expect.poll(() => newEntryButton.boundingBox()).toEqual(expectedBox);
});

test('daily use: Save stays visible in the height that a keyboard leaves', async ({
  device,
  page,
  app,
}) => {
  await loadSampleShop(device);
  await row(app, 'New entry for').first().click();

  await page.setViewportSize({ width: 360, height: 360 });

  await expect(row(app, 'Save')).toBeInViewport({ ratio: 1 });
});

test('daily use: bought 500 and paid 200 now, and 1,020 settled for 1,000, are one flow each', async ({
  device,
  page,
  app,
}) => {
  await onboard(device);
  await addParty(app, 'Asha');
  await button(app, 'Gave').click();
  await typeOnKeypad(app, '8×35+220');
  await button(app, 'Paid now').click();
  await typeOnKeypad(app, '200');
  await expect(text(app, 'Balance ₹0 → ₹300')).toBeVisible();
  await button(app, 'Save ₹500').click();
  await expect(detail(app, 'Paid now')).toContainText('₹200');
  await addEntry(app, 'Add another', '720');

  const taps = await countTaps(page, () =>
    addEntry(app, 'Got', '1000', () =>
      app.getByRole('checkbox', { name: 'Discount the last ₹20' }).click(),
    ),
  );
  expect(taps).toBe(4);
  await expect(headline(app)).toHaveText('Settled₹0');
  await expect(button(app, /With ₹20 discount/)).toHaveAccessibleName(/Bal ₹0/);
  await button(app, 'Back').click();
  await openTab(app, 'Cashbook');
  await expect(headline(app)).toHaveText('Cash in hand₹1,200');
});

test('daily use: a cash loan paid back in full leaves the drawer as it was', async ({
  device,
  app,
}) => {
  await onboard(device, { openingCash: '5000' });
  await addParty(app, 'Asha');
  await addEntry(app, 'Gave', '2000', async () => {
    await row(app, 'What for').click();
    await choose(app, 'Loan given, Money goes out');
  });
  await addEntry(app, 'Got', '', () =>
    button(app, 'Full balance ₹2,000').click(),
  );
  await expect(headline(app)).toHaveText('Settled₹0');
  await button(app, 'Back').click();
  await openTab(app, 'Cashbook');
  await expect(headline(app)).toHaveText('Cash in hand₹5,000');
  await expect(button(app, /Bal ₹3,000/)).toBeVisible();
});

test('daily use: a credit limit warns, credit days fill in the due date, and a UPI id gives a QR', async ({
  device,
  page,
  app,
}) => {
  await page.clock.install({ time: '2027-03-15T10:00:00+05:30' });
  await onboard(device);
  await addParty(app, 'Asha');
  await button(app, 'More').click();
  await button(app, 'Edit customer').click();
  await field(app, 'Credit limit').fill('400');
  await field(app, 'Credit days').fill('१० दिन');
  await button(app, 'Save').click();
  await addEntry(app, 'Gave', '500', () =>
    expect(text(app, '₹100 over the limit of ₹400')).toBeVisible(),
  );
  await expect(row(app, 'Sale')).toHaveAccessibleName(/Due 25 Mar/);
  await expect(button(app, 'UPI QR')).toBeHidden();

  await button(app, 'Back').click();
  await openTab(app, 'Settings');
  await row(app, 'Business profile').click();
  await field(app, 'UPI id').fill(' shop@example ');
  await button(app, 'Save').click();
  await openTab(app, 'Home');
  await row(app, 'Asha').click();
  await button(app, 'UPI QR').click();
  await expect(
    app.getByRole('img', { name: 'UPI QR' }).locator('svg path'),
  ).toBeVisible();
  await expect(text(app, '₹500')).toBeVisible();
});

test('daily use: Home is searched, sorted and filtered', async ({
  device,
  app,
}) => {
  await loadSampleShop(device);
  const names = expect.poll(() => namesOnHome(app));
  for (const [typed, found] of [
    ['  TEAstall', 'Ramesh Tea Stall'],
    ['५४३२१', 'Ramesh Tea Stall'],
    ['टेलर', 'लक्ष्मी टेलर्स'],
  ]) {
    await app.getByRole('searchbox').fill(typed);
    await names.toEqual([found]);
  }
  await button(app, 'Clear search').click();
  await row(app, 'Sort and filter').click();
  await choose(app, 'Name');
  await expect
    .poll(async () => (await namesOnHome(app)).slice(0, 3))
    .toEqual(['City Clinic', 'Corner Dhaba', 'Green Park Hostel']);
  await row(app, 'Sort and filter').click();
  await choose(app, 'Settled');
  await names.toEqual(['City Clinic']);
});

test('daily use: a half-typed entry survives the app being killed', async ({
  device,
  page,
  app,
}) => {
  await onboard(device);
  await addParty(app, 'Asha');
  await button(app, 'Gave').click();
  await typeOnKeypad(app, '8×35+');
  await field(app, 'Note').fill('Milk');
  await expect
    .poll(() => storedValue(page, 'b1/local/entryDraft'))
    .toContain('Milk');
  await page.reload();
  await expect(field(app, 'Note')).toHaveValue('Milk');
  await typeOnKeypad(app, '20');
  await button(app, 'Save ₹300').click();
  await button(app, 'Done').click();
  await page.reload();
  await row(app, 'Asha').click();
  await expect(row(app, 'Milk')).toHaveAccessibleName(/Gave ₹300, .*Bal ₹300/);
});

test('daily use: today rolls over at midnight, and 00:30 on 1 April in India is 1 April in São Paulo', async ({
  device,
  page,
  app,
  openDevice,
}) => {
  await page.clock.install({ time: '2027-03-31T23:50:00+05:30' });
  await onboard(device);
  await addParty(app, 'Asha');
  await button(app, 'Gave').click();
  await page.clock.fastForward('40:00');
  await typeOnKeypad(app, '5');
  await row(app, 'Save').click();
  await expect(detail(app, 'Date')).toContainText('1 Apr 2027');

  const abroad = await openDevice({
    timezoneId: 'America/Sao_Paulo',
    storageState: await device.context.storageState({ indexedDB: true }),
  });
  await abroad.page.clock.install({ time: '2027-04-01T00:35:00+05:30' });
  await abroad.page.goto('/');
  await row(abroad.app, 'Asha').click();
  await row(abroad.app, 'Sale').click();
  await button(abroad.app, 'Edit').click();
  await field(abroad.app, 'Note').fill('Edited a day behind');
  await row(abroad.app, 'Save').click();
  await expect(detail(abroad.app, 'Date')).toContainText('1 Apr 2027');
});
