import { expect, test } from './fixtures';
import {
  button,
  choose,
  detail,
  field,
  row,
  typeOnKeypad,
} from './support/book';
import { countTaps } from './support/counter';
import { device as deviceOf } from './support/device';
import { ledgerBook, loadBook } from './support/loadBook';

const BOOK = {
  ...ledgerBook('Asha', [
    { amountMinor: 28_000, amountExpression: '8 × 35', note: 'Milk' },
  ]),
  parties: [
    {
      id: 'party',
      type: 'customer' as const,
      name: 'Asha',
      phone: '98765 43210',
    },
  ],
};
/** A status bar and a three-button navigation bar. */
const SAFE_AREA_HEIGHT = 24 + 48;

test('counter: Same as last, Save and WhatsApp are one tap each', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, BOOK);
  await button(app, 'New entry for Asha').click();
  const tapCount = await countTaps(page, async () => {
    await button(app, 'Same as last ₹280').click();
    await button(app, 'Save ₹280').click();
    await button(app, 'WhatsApp').click();
  });
  expect(tapCount).toBe(3);
  const message =
    'Sample Stores: ₹280 added on 10 Apr (Milk). Your balance is ₹560.';
  await expect
    .poll(deviceOf(page).openedLinks)
    .toEqual([
      `https://wa.me/919876543210?text=${encodeURIComponent(message)}`,
    ]);
});

test('counter: a new rupee book takes a UPI payment with one more tap', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, BOOK);
  await row(app, 'Asha').click();
  const tapCount = await countTaps(page, async () => {
    await button(app, 'Got').click();
    await typeOnKeypad(app, '100');
    await choose(app, 'UPI');
    await button(app, 'Save ₹100').click();
  });
  expect(tapCount).toBe(3);
  await expect(detail(app, 'Account')).toHaveText('AccountUPI');
});

test('counter: Paid now and its accounts are in view at 360×640 with safe areas', async ({
  device,
  page,
  app,
}) => {
  await page.setViewportSize({ width: 360, height: 640 - SAFE_AREA_HEIGHT });
  await loadBook(device, BOOK);
  await button(app, 'New entry for Asha').click();
  await expect(button(app, 'Paid now')).toBeInViewport({ ratio: 1 });
  await button(app, 'Paid now').click();
  await expect(field(app, 'Paid now')).toBeInViewport({ ratio: 1 });
  await expect(app.getByRole('radio', { name: 'UPI' })).toBeInViewport({
    ratio: 1,
  });
});
