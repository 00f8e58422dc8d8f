import { writeFile } from 'node:fs/promises';
import { type Device, expect, test } from './fixtures';
import {
  button,
  choose,
  field,
  headline,
  openTab,
  row,
  text,
} from './support/book';
import { countTaps, doubleTap, passDoubleTapTime } from './support/counter';
import { device as controlDevice } from './support/device';
import { ledgerBook, loadBook } from './support/loadBook';
import { pdfPages } from './support/reportFiles';

const LATE = { date: '2026-12-10', dueDate: '2026-12-20' };

function createBook() {
  const book = ledgerBook(
    'Asha',
    [
      { ...LATE, amountMinor: 324_800, note: 'Milk' },
      { kind: 'payment', date: '2027-01-03', amountMinor: 100_000 },
      { ...LATE, partyId: 'flat10', amountMinor: 50_000 },
      {
        partyId: 'flat2',
        date: '2026-12-28',
        dueDate: '2027-02-28',
        amountMinor: 7000,
      },
    ],
    { upiId: 'shop@bank', paymentLine: 'Or in cash', taxId: '23AAAAA0000A1Z5' },
  );
  book.parties!.push(
    { id: 'flat10', type: 'customer', name: 'Flat 10', phone: '98765 43210' },
    { id: 'flat2', type: 'customer', name: 'Flat 2', phone: '91234 00078' },
  );
  return { ...book, today: '2027-01-05' };
}

async function openBills({ app }: Device) {
  await openTab(app, 'Reports');
  await row(app, 'Monthly bills').click();
}

async function finishBill(
  { app, page }: Device,
  name: string,
  buttonLabel: string,
) {
  await app.getByRole('heading', { name, exact: true }).waitFor();
  await passDoubleTapTime(page);
  await button(app, buttonLabel).click();
}

async function listSentTexts({ page }: Device) {
  return (await controlDevice(page).openedLinks()).map(decodeURIComponent);
}

async function sharePdf({ app, page }: Device, buttonLabel: string) {
  const { name, bytes } = await controlDevice(page).sharedFile(() =>
    button(app, buttonLabel).click(),
  );
  await writeFile(test.info().outputPath(name), bytes);
  return (await pdfPages(bytes, page)).join(' ');
}

test.beforeEach(({ device }) => loadBook(device, createBook()));

test('month end: everyone who owes is billed at one tap each', async ({
  device,
  page,
  app,
}) => {
  await openBills(device);
  await expect(headline(app)).toHaveText('3 customers owe₹2,818');

  const tapCount = await countTaps(page, async () => {
    await finishBill(device, 'Asha', 'WhatsApp, then next');
    await finishBill(device, 'Flat 2', 'SMS');
    await finishBill(device, 'Flat 10', 'WhatsApp, then next');
  });

  expect(tapCount).toBe(3);
  await expect(text(app, 'The bills for December 2026 are done')).toBeVisible();
  expect(await listSentTexts(device)).toEqual([
    expect.stringMatching(/Due on 31 Dec: ₹3,248.*To pay now: ₹2,248/s),
    expect.stringMatching(/^sms:9123400078.*To pay now: ₹70/s),
    expect.stringMatching(/wa\.me\/919876543210.*To pay now: ₹500/s),
  ]);
});

test('month end: a double tap opens one bill, and the queue resumes after a restart', async ({
  device,
  page,
  app,
}) => {
  await openBills(device);
  await doubleTap(button(app, 'WhatsApp, then next'), () =>
    app.getByRole('heading', { name: 'Flat 2' }).waitFor(),
  );
  await expect(text(app, '1 done, 2 to go')).toBeVisible();
  expect(await listSentTexts(device)).toHaveLength(1);

  await page.reload();
  await openBills(device);

  await expect(app.getByRole('heading', { name: 'Flat 2' })).toBeVisible();
});

test('month end: a bill with its entries is one tap, and one PDF of all bills is two', async ({
  device,
  page,
  app,
}) => {
  await openBills(device);

  const tapCount = await countTaps(page, async () => {
    expect(await sharePdf(device, 'Share this bill as a PDF')).toMatch(
      /GSTIN: 23AAAAA0000A1Z5.*Asha.*To pay now ₹2,248 UPI: shop@bank Or in cash 10 Dec Milk ₹3,248$/,
    );
    await button(app, 'One PDF of all bills').click();
    expect(await sharePdf(device, 'Share or print')).toMatch(
      /Asha.*₹2,248.*Flat 2.*₹70.*Flat 10.*₹500/,
    );
  });

  expect(tapCount).toBe(3);
});

test('month end: a line added to a reminder reaches the next customer with no extra tap', async ({
  page,
  app,
}) => {
  await row(app, '2 late').click();
  await button(app, 'Remind one by one').click();
  const message = field(app, 'Message');
  await message.fill(`${await message.inputValue()}\nClosed on Sunday.`);
  await expect(
    app.getByRole('checkbox', { name: 'Keep my wording' }),
  ).toBeChecked();

  const tapCount = await countTaps(page, () => button(app, 'WhatsApp').click());

  expect(tapCount).toBe(1);
  await expect(message).toHaveValue(
    /^Hello Flat 10,.*₹500.*\nClosed on Sunday\.$/s,
  );
  await expect(message).not.toHaveValue(/Asha|2,248/);
});

test('month end: two taps give a customer a language, for bills and entry messages alike', async ({
  device,
  page,
  app,
}) => {
  await openBills(device);

  const tapCount = await countTaps(page, async () => {
    await row(app, 'Language').click();
    await choose(app, /Urdu/);
  });

  expect(tapCount).toBe(2);
  await expect(app.getByTestId('paymentRequest')).toContainText(
    'اب واجب الادا',
  );
  await page.reload();
  await row(app, 'Asha').click();
  await row(app, 'Milk').click();
  await expect(text(app, 'آپ کے ذمے ₹2,248 باقی ہیں')).toBeVisible();
});

test('month end: a statement reads from the customer’s side, and says how to pay', async ({
  device,
  app,
}) => {
  await row(app, 'Asha').click();
  await button(app, 'Statement').click();

  expect(await sharePdf(device, 'Share PDF')).toMatch(
    /Billed to you ₹3,248 You paid ₹1,000 You owe ₹2,248.*UPI: shop@bank Or in cash$/,
  );
});
