import { test } from '../support/scenario';
import { openSetting, startBook } from '../support/steps';

test('Hindi stays chosen after a restart', async () => {
  const phone = await startBook();
  await openSetting(phone, 'हिन्दी');

  await phone.launchApp();

  await phone.waitForText(/^सेटिंग/);
});

test('a new expense category is listed', async () => {
  const phone = await startBook();
  await openSetting(phone, /^Expense categories/);

  await phone.pressButton('Add category');
  await phone.typeText('Category name', 'Chai');
  await phone.pressButton('Save');

  await phone.waitForText(/^Chai/);
});
