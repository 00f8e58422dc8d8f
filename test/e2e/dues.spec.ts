import { expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  choose,
  field,
  headline,
  onboard,
  row,
  text,
} from './support/book';
import {
  countTaps,
  dated,
  passDoubleTapTime,
  startOn,
} from './support/counter';
import { device as phone } from './support/device';

const TODAY = '2027-03-15';

test.beforeEach(async ({ device, app }) => {
  await startOn(device.page, TODAY);
  await onboard(device);
  await addParty(app, 'Sharma & Sons', { phone: '098765 43210' });
  await addEntry(
    app,
    'Gave',
    '1250',
    dated(app, TODAY, '2027-03-01', '2027-03-10'),
  );
});

test('daily use: a reminder is edited, worded firmly in Hindi, and shared when WhatsApp is missing', async ({
  page,
  app,
}) => {
  await phone(page).set({ whatsAppMissing: true });
  await button(app, 'Remind').click();
  await choose(app, 'Firm');
  await row(app, 'Language').click();
  await choose(app, 'हिन्दी');
  await expect(field(app, 'Message')).toHaveValue(/बिना देर किए/);
  await field(app, 'Message').press('Control+End');
  await page.keyboard.type(' Shop shuts at 9.');
  await button(app, 'WhatsApp').click();
  await expect
    .poll(phone(page).sharedTexts)
    .toEqual([expect.stringMatching(/बिना देर किए.* Shop shuts at 9\.$/s)]);

  await button(app, 'Remind').click();
  await expect(field(app, 'Message')).toHaveValue(/10 मार्च 2027.*बिना देर किए/s);
  await button(app, 'SMS').click();
  await expect
    .poll(phone(page).openedLinks)
    .toEqual([
      expect.stringMatching(/^sms:09876543210\?body=Sharma%20%26%20Sons/),
    ]);
});

test('daily use: the overdue chip steps through the late, the due and the quiet at one tap each', async ({
  page,
  app,
}) => {
  for (const [name, date, dueDate] of [
    ['Due Today', TODAY, TODAY],
    ['Quiet', '2027-02-01'],
    ['Recent', '2027-03-02'],
  ]) {
    await button(app, 'Back').click();
    await addParty(app, name);
    await addEntry(app, 'Gave', '100', dated(app, TODAY, date, dueDate));
  }
  await button(app, 'Back').click();

  const taps = await countTaps(page, async () => {
    await button(app, '1 late · ₹1,250').click();
    await expect(headline(app)).toHaveText('To collect now₹1,450');
    await button(app, 'Remind one by one').click();
    for (const [name, way] of [
      ['Sharma & Sons', 'WhatsApp'],
      ['Due Today', 'Skip'],
      ['Quiet', 'Share'],
    ]) {
      await expect(field(app, 'Message')).toHaveValue(
        new RegExp(`^Hello ${name},`),
      );
      await passDoubleTapTime(page);
      await button(app, way).click();
    }
  });
  expect(taps).toBe(5);
  await expect(row(app, 'Sharma & Sons')).toHaveAccessibleName(
    /5 days late, Reminder opened today/,
  );
  await expect(row(app, 'Due Today')).toHaveAccessibleName(/Not reminded yet/);
  await expect(row(app, 'Quiet')).toHaveAccessibleName(
    /Unpaid since 1 Feb, Reminder opened today/,
  );
});

test('daily use: suppliers get a list of what to pay, and only a customer who owes is reminded', async ({
  app,
}) => {
  await addEntry(app, 'Got', '1250');
  await expect(headline(app)).toHaveText('Settled₹0');
  await expect(button(app, 'Remind')).toBeHidden();
  await button(app, 'Back').click();

  await addParty(app, 'Sugar Mill', { type: 'supplier' });
  await addEntry(
    app,
    'Purchase',
    '900',
    dated(app, TODAY, '2027-03-01', '2027-03-14'),
  );
  await expect(headline(app)).toHaveText('To pay₹900');
  await expect(button(app, 'Remind')).toBeHidden();
  await button(app, 'Back').click();
  await button(app, '1 late · ₹900').click();
  await expect(row(app, 'Sugar Mill')).toHaveAccessibleName(
    'Sugar Mill, 1 day late, ₹900',
  );
  await addEntry(app, 'Pay Sugar Mill', '900');
  await expect(text(app, 'Nothing is late or due today')).toBeVisible();
});
