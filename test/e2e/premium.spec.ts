import { DAY_MS } from '../../src/domain/calendar/days';
import { expect, test } from './fixtures';
import { button, field, onboard, openTab, row, text } from './support/book';
import {
  atTheStore,
  buyPlan,
  createAccount,
  openPlans,
  orderPlan,
  setStore,
  signIn,
  signOut,
  submitNewAccount,
} from './support/cloud';

const REDEEM = '**/redeemReceipt';
const STATUS = '**/planStatus';

async function expectPlan(app, plan: string) {
  await openTab(app, 'Settings');
  await expect(row(app, `Gallabahi Premium, ${plan}`)).toBeVisible();
}

async function daysToRenewal(app) {
  const sentence = await text(app, /^Renews on/).innerText();
  return (
    (Date.parse(sentence.slice('Renews on '.length, -1)) - Date.now()) / DAY_MS
  );
}
const monthsToRenewal = async app =>
  Math.round((await daysToRenewal(app)) / 30.4);

async function payWithServerCutOff({ app, page }) {
  await page.route(REDEEM, route => route.abort());
  await openPlans(app);
  await orderPlan(app, 'yearly');
  await expect(text(app, 'Your payment is safe')).toBeVisible();
}

test.beforeEach(({ device }) => onboard(device));

for (const [plan, months] of [
  ['monthly', 1],
  ['yearly', 12],
] as const)
  test(`premium: buying the ${plan} plan, after signing in`, async ({
    app,
    page,
  }) => {
    await openPlans(app);
    await expect(app.getByRole('radio')).toHaveText([
      /Yearly.*Save 33%.*₹799.*₹66.58 a month/,
      /Monthly.*₹99/,
    ]);
    await orderPlan(app, plan);
    await expect(text(app, 'Sign in first')).toBeVisible();
    await submitNewAccount(app);

    await expect(text(app, `Premium, ${plan}`)).toBeVisible();
    expect(await monthsToRenewal(app)).toBe(months);
    await page.route(STATUS, route => route.abort());
    await page.reload();
    await expectPlan(app, `Premium, ${plan}`);
  });

test('premium: a payment that is declined while the owner is elsewhere leaves a notice that outlasts a restart', async ({
  device,
  app,
  page,
  panel,
}) => {
  const notice = text(app, 'Your payment for Premium did not go through');
  await createAccount(app);
  await setStore(panel, 'pending');
  await openPlans(app);
  await orderPlan(app, 'monthly');
  await expect(text(app, 'Your payment is pending')).toBeVisible();
  await button(app, 'Back').click();
  await expectPlan(app, 'Free plan · Payment pending');

  await openTab(app, 'Home');
  await atTheStore(device, 'Decline the payment');

  await expect(notice).toBeVisible();
  await page.reload();
  await expect(notice).toBeVisible();
});

test('premium: prices that cannot be had, or are slow, say so', async ({
  app,
  panel,
}) => {
  await setStore(panel, 'down');
  await openPlans(app);
  await expect(app.getByRole('alert')).toContainText(
    'Could not reach the store',
  );
  await expect(button(app, /^Get Premium/)).toBeHidden();

  await setStore(panel, 'slow');
  await button(app, 'Try again').click();
  await expect(text(app, 'Getting the prices')).toBeVisible();
  await expect(button(app, 'Get Premium for ₹799 a year')).toBeVisible();
});

test('premium: changing plan, both ways', async ({ app }) => {
  await createAccount(app);
  await buyPlan(app, 'monthly');
  await openPlans(app);
  for (const plan of ['yearly', 'monthly'] as const) {
    await orderPlan(app, plan);
    await expect(text(app, `Premium, ${plan}`)).toBeVisible();
    await expect(app.getByRole('radio', { name: plan })).toContainText(
      'Your plan',
    );
  }
});

for (const [title, behaviour, message] of [
  ['failure of the payment', 'failing', 'The payment did not go through'],
  ['cancelling the payment', 'cancelled', 'Nothing was charged'],
] as const)
  test(`premium: ${title} leaves the tier unchanged`, async ({
    app,
    panel,
  }) => {
    await createAccount(app);
    for (const tier of ['Free plan', 'Premium, monthly']) {
      await setStore(panel, 'working');
      if (tier !== 'Free plan') await buyPlan(app, 'monthly');
      await setStore(panel, behaviour);
      await openPlans(app);
      await orderPlan(app, 'yearly');
      await expect(text(app, message)).toBeVisible();
      await button(app, 'Back').click();
      await expectPlan(app, tier);
    }
  });

test('premium: a pending payment grants nothing until it is approved', async ({
  device,
  app,
  page,
  panel,
}) => {
  await createAccount(app);
  await setStore(panel, 'pending');
  await openPlans(app);
  await orderPlan(app, 'monthly');
  await expect(text(app, 'Your payment is pending')).toBeVisible();
  await expect(button(app, /^Get Premium/)).toBeHidden();
  await atTheStore(device, 'Decline the payment');
  await expect(app.getByRole('alert')).toContainText('did not go through');

  await orderPlan(app, 'monthly');
  await expect(text(app, 'Your payment is pending')).toBeVisible();
  await page.reload();
  await expectPlan(app, 'Free plan');
  await button(panel, 'Approve the payment').click();
  await expect(text(app, 'Premium is on')).toBeVisible();
  await expectPlan(app, 'Premium, monthly');
});

test('premium: a reload between paying and granting loses nothing', async ({
  device,
  app,
  page,
  panel,
}) => {
  await createAccount(app);
  await payWithServerCutOff(device);
  await setStore(panel, 'down');
  await page.reload();
  await expectPlan(app, 'Free plan');
  await page.unroute(REDEEM);
  await expectPlan(app, 'Premium, yearly');
});

test('premium: restoring on a second device, when the first was lost before the grant', async ({
  device,
  openDevice,
}) => {
  const login = await createAccount(device.app);
  await payWithServerCutOff(device);
  const shopper = await field(device.panel, 'Store account').inputValue();
  await device.page.close();

  const second = await openDevice();
  const { app, panel } = second;
  await onboard(second);
  await signIn(app, login);
  await openPlans(app);
  await button(app, 'Restore purchase').click();
  await expect(text(app, 'No running subscription')).toBeVisible();

  await field(panel, 'Store account').fill(shopper);
  await button(app, 'Restore purchase').click();
  await expect(text(app, 'Premium, yearly')).toBeVisible();
});

test('premium: it follows the account to a second device, and goes with signing out', async ({
  app,
  openDevice,
}) => {
  const login = await createAccount(app);
  await buyPlan(app);
  await signOut(app);
  await expectPlan(app, 'Free plan');

  const second = await openDevice();
  await onboard(second);
  await signIn(second.app, login);
  await expectPlan(second.app, 'Premium, yearly');
});

test('premium: renewal moves the date on', async ({ device, app }) => {
  await createAccount(app);
  await buyPlan(app, 'monthly');
  await openPlans(app);
  await atTheStore(device, 'Renew');
  await expect.poll(() => monthsToRenewal(app)).toBe(2);
});

test('premium: cancelling the subscription keeps it to its end, with notice', async ({
  device,
  app,
}) => {
  await createAccount(app);
  await buyPlan(app, 'monthly');
  await openPlans(app);
  await expect(
    app.getByRole('heading', { name: 'How to cancel' }),
  ).toBeVisible();
  await atTheStore(device, 'Turn renewal off');
  await expect(text(app, 'It will not renew')).toBeVisible();
  await button(app, 'Back').click();
  await expectPlan(app, 'Premium, monthly');

  await openTab(app, 'Home');
  await atTheStore(device, 'End in two days');
  await expect(text(app, 'Premium ends on')).toBeVisible();
  await button(app, 'See plans').click();
  await button(app, 'Keep Premium for ₹99 a month').click();
  await expect(text(app, /^Renews on/)).toBeVisible();
});

test('premium: a refund ends it at once', async ({ device, app }) => {
  await createAccount(app);
  await buyPlan(app);
  await atTheStore(device, 'Refund');
  await expectPlan(app, 'Free plan');
  await openTab(app, 'Home');
  await expect(text(app, 'Premium was refunded')).toBeVisible();
});

test('premium: offline it lasts three days past its renewal, and setting the clock back does not revive it', async ({
  app,
  page,
}) => {
  await createAccount(app);
  await buyPlan(app, 'monthly');
  await page.route(STATUS, route => route.abort());
  const renewalMs = new Date().setUTCMonth(new Date().getUTCMonth() + 1);
  const restartOnDay = async day => {
    await page.clock.setSystemTime(renewalMs + day * DAY_MS);
    await page.reload();
  };

  await restartOnDay(2);
  await expectPlan(app, 'Premium, monthly');
  for (const day of [4, -20]) {
    await restartOnDay(day);
    await expect(text(app, 'Premium was due to renew')).toBeVisible();
    await expectPlan(app, 'Free plan');
  }

  // The server knows the true time.
  await page.unroute(STATUS);
  await openPlans(app);
  await expect(text(app, 'Premium, monthly')).toBeVisible();
});
