import { expect, test } from './fixtures';
import { button, field, onboard, openTab, row, text } from './support/book';
import { doubleTap } from './support/counter';
import { device as controlDevice } from './support/device';
import { ledgerBook, loadBook } from './support/loadBook';

test('counter: a double tap on Restore restores one row', async ({
  device,
  app,
}) => {
  const book = ledgerBook('Asha', [{}, {}]);
  book.steps.push(
    { op: 'delete', id: 'entry0' },
    { op: 'delete', id: 'entry1' },
  );
  await loadBook(device, book);
  await openTab(app, 'Settings');
  await row(app, 'Bin').click();
  const restoreButtons = row(app, 'Restore Asha');

  await doubleTap(restoreButtons, () => expect(restoreButtons).toHaveCount(1));

  await button(app, 'Back').click();
  await openTab(app, 'Home');
  await expect(row(app, 'Asha')).toHaveAccessibleName(/₹1, to receive/);
});

test('counter: a double tap on WhatsApp in a run of reminders opens one chat', async ({
  device,
  page,
  app,
}) => {
  const dueDate = '2026-03-20';
  const book = ledgerBook('Asha', [{ dueDate }, { dueDate, partyId: 'other' }]);
  book.parties!.push({ id: 'other', type: 'customer', name: 'Bilal' });
  await loadBook(device, book);
  await row(app, '2 late').click();
  await button(app, 'Remind one by one').click();

  await doubleTap(button(app, 'WhatsApp'), () =>
    expect(text(app, '2 of 2')).toBeVisible(),
  );

  expect(await controlDevice(page).openedLinks()).toHaveLength(1);
});

test('counter: a number one digit short gets a warning on the form and the reminder', async ({
  device,
  app,
}) => {
  const warning = text(app, 'Messages cannot reach 98765 4321.');
  await onboard(device);
  await button(app, 'Add customer').click();
  await field(app, 'Name').fill('Asha');
  await field(app, 'Opening balance').fill('500');

  await field(app, 'Phone').fill('98765 4321');
  await expect(warning).toBeVisible();

  await button(app, 'Save').click();
  await button(app, 'Remind').click();
  await expect(warning).toBeVisible();
});
