import type { Locator } from '@playwright/test';
import { expect } from '../fixtures';
import { addEntry, button, field } from './book';
import { labelsInOrder } from './counter';

/** Picks the choice whose label starts with `choice`: in the Entry Form's row `name`, or in the sheet that the control `name` opens. */
export async function pick(app: Locator, name: string, choice: string) {
  const option = { name: new RegExp(`^${choice}(,|$)`) };
  const opener = button(app, new RegExp(`^${name}(:|$)`));
  const inlineOption = app
    .getByRole('radiogroup', { name, exact: true })
    .getByRole('radio', option);
  await inlineOption.or(opener).first().waitFor();
  if (await inlineOption.isVisible()) return inlineOption.click();
  await opener.click();
  await app.getByRole('dialog').getByRole('radio', option).click();
}

/** From a screen with Add account. */
export async function addAccount(
  app: Locator,
  name: string,
  { kind = '', opening = '' } = {},
) {
  await button(app, 'Add account').click();
  await field(app, 'Account name').fill(name);
  if (kind) await pick(app, 'Kind', kind);
  await field(app, 'Opening balance').fill(opening);
  await button(app, 'Save').click();
}

export const addExpense = (
  app: Locator,
  category: string,
  amount: string,
  more?: () => Promise<unknown>,
) =>
  addEntry(app, 'Add expense', amount, async () => {
    await pick(app, 'Category', category);
    await more?.();
  });

/** The cashbook's or the expenses' entries, from the top, without their times. */
export const expectEntries = (app: Locator, labels: string[]) =>
  expect
    .poll(async () =>
      (await labelsInOrder(button(app, /, ([+−] ₹|Bal )/))).map(label =>
        label?.replace(/, \d+:\d\d [ap]m/, ''),
      ),
    )
    .toEqual(labels);

/** A chart's legend, from the top. */
export const expectLegend = (app: Locator, labels: string[]) =>
  expect.poll(() => labelsInOrder(button(app, /%$/))).toEqual(labels);
