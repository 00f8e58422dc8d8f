import { expect, test } from './fixtures';
import { button, onboard, text } from './support/book';
import {
  atTheStore,
  createAccount,
  openPlans,
  setStore,
} from './support/cloud';

test.beforeEach(({ device }) => onboard(device));

test('premium: both prices and the button are in view at 320×568', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPlans(app);
  for (const control of [
    app.getByRole('radio', { name: 'Yearly' }),
    app.getByRole('radio', { name: 'Monthly' }),
    button(app, /^Get Premium/),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
});

test('premium: a free trial says what is charged and when, and is offered once', async ({
  device,
  app,
  panel,
}) => {
  await createAccount(app);
  await setStore(panel, 'trial');
  await openPlans(app);
  const terms = await text(app, /^Nothing to pay today/).innerText();
  const [, chargeDate] = /₹799 on (.+) and every year/.exec(terms)!;

  await button(app, 'Try Premium free for 14 days').click();
  await expect(text(app, `Renews on ${chargeDate}.`)).toBeVisible();

  await button(app, 'Back').click();
  await atTheStore(device, 'Expire');
  await openPlans(app);
  await expect(button(app, 'Get Premium for ₹799 a year')).toBeVisible();
});
