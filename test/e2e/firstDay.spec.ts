import { expect, test } from './fixtures';
import {
  addParty,
  button,
  choose,
  field,
  headline,
  onboard,
  openTab,
  pickDay,
  row,
  text,
} from './support/book';
import { countTaps, startOn } from './support/counter';
import { device as phone } from './support/device';
import { ledgerBook, loadBook, TODAY } from './support/loadBook';

test('daily use: the paper book goes in at one tap a name, with balances, advances and due dates', async ({
  device,
  page,
  app,
}) => {
  await startOn(page, '2027-03-15');
  await onboard(device);
  await button(app, 'Add customer').click();
  const copyIn = async (
    name: string,
    opening: string,
    more?: () => Promise<unknown>,
  ) => {
    await expect(field(app, 'Name')).toBeFocused();
    await page.keyboard.type(name);
    await field(app, 'Opening balance').fill(opening);
    await more?.();
    await button(app, 'Save and add another').click();
    await expect(text(app, `Added ${name}.`)).toBeVisible();
  };
  expect(await countTaps(page, () => copyIn('Asha', '1,250'))).toBe(1);
  await copyIn('Bilal', '300', () => choose(app, 'Advance'));
  await copyIn('Chitra', '400', async () => {
    await button(app, 'Due date').click();
    await pickDay(app, '2027-03-01', '2027-03-15');
  });
  await button(app, 'Back').click();

  await expect(headline(app)).toHaveText('To receive₹1,650');
  await expect(button(app, 'Advances ₹300')).toBeVisible();
  await expect(row(app, 'Chitra')).toHaveAccessibleName(/14 days late/);
  await openTab(app, 'Cashbook');
  await expect(headline(app)).toHaveText('Cash in hand₹0');
});

test('daily use: a contact fills the form, and a denied permission leads to Settings', async ({
  device,
  page,
  app,
}) => {
  await onboard(device);
  await button(app, 'Add customer').click();
  await phone(page).set({ contactsDenied: true });
  await button(app, 'Pick from contacts').click();
  await expect(text(app, 'not allowed to see your contacts')).toBeVisible();
  await button(app, 'Open Settings').click();
  await expect.poll(phone(page).openedLinks).toEqual(['app-settings:']);

  await phone(page).set({
    contactsDenied: false,
    contact: { name: 'Imran', phone: '+91 98765-43210' },
  });
  await button(app, 'Pick from contacts').click();
  await expect(field(app, 'Name')).toHaveValue('Imran');
  await button(app, 'Save').click();
  await button(app, 'Call').click();
  await expect.poll(phone(page).openedLinks).toContain('tel:+919876543210');
});

test('daily use: a contact with no name keeps the typed name', async ({
  device,
  page,
  app,
}) => {
  await onboard(device);
  await button(app, 'Add customer').click();
  await field(app, 'Name').fill('Imran');
  await phone(page).set({ contact: { name: '', phone: '98765 43210' } });

  await button(app, 'Pick from contacts').click();

  await expect(field(app, 'Phone')).toHaveValue('98765 43210');
  await expect(field(app, 'Name')).toHaveValue('Imran');
});

test('daily use: a search with no match offers the name, and a repeat warns without blocking', async ({
  device,
  app,
}) => {
  await onboard(device);
  await addParty(app, 'José', { phone: '098765 43210' });
  await button(app, 'Back').click();
  await app.getByRole('searchbox').fill('Meena ');
  await button(app, 'Add “Meena”').click();
  await expect(field(app, 'Name')).toHaveValue('Meena');
  await field(app, 'Name').fill('JOSE');
  await field(app, 'Phone').fill('+91 98765-43210');
  await expect(
    text(app, 'You already have a customer called José.'),
  ).toBeVisible();
  await expect(text(app, 'José has this number too.')).toBeVisible();
  await button(app, 'Save').click();
  await expect(
    app.getByRole('heading', { name: 'JOSE', exact: true }),
  ).toBeVisible();
});

test('daily use: Hindi and another currency are chosen at onboarding, and the language again in Settings', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await choose(app, 'हिन्दी');
  await button(app, 'मेरी बही शुरू करें').click();
  await button(app, /INR/).click();
  await app.getByRole('searchbox').fill('jpy');
  await button(app, /JPY/).click();
  await field(app, 'कारोबार का नाम').fill('श्री लक्ष्मी स्टोर');
  await field(app, 'आपका नाम').fill('मालिक');
  await button(app, 'मेरी बही खोलें').click();
  await expect(text(app, 'अपना पहला ग्राहक जोड़ें')).toBeVisible();
  await page.reload();
  await expect(headline(app)).toHaveText('लेने हैं¥0');
  await openTab(app, 'सेटिंग');
  await choose(app, 'English');
  await openTab(app, 'Home');
  await expect(headline(app)).toHaveText('To receive¥0');
});

test.describe('a book with one opening balance, from today', () => {
  test.beforeEach(({ device }) =>
    loadBook(
      device,
      ledgerBook('Asha', [
        { reason: 'opening', date: TODAY, amountMinor: 102_000 },
      ]),
    ),
  );

  test('daily use: the ledger’s total names the opening balance', async ({
    app,
  }) => {
    await row(app, 'Asha,').click();

    await expect(row(app, 'Total')).toContainText('Opening ₹1,020');
  });

  test('month end: the first bill is not for a month before the book began', async ({
    app,
  }) => {
    await openTab(app, 'Reports');
    await row(app, 'Monthly bills').click();

    await expect(text(app, 'Bill for April 2026')).toBeVisible();
  });

  test('sync: with no account, the status leads to a backup file', async ({
    app,
  }) => {
    await button(app, 'Sync: Off').click();
    await button(app, 'Backup file').click();

    await expect(button(app, 'Save file')).toBeVisible();
  });
});
