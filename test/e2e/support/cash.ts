import type { Locator } from '@playwright/test';
import { expect } from '../fixtures';
import { addEntry, button, field } from './book';
import { labelsInOrder } from './counter';

/** Opens a chip or a filter such as Account, and picks the choice whose label starts with the text. */
export async function pick(app: Locator, name: string, choice: string) {
  await button(app, new RegExp(`^${name}(:|$)`)).click();
  await app.getByRole('radio', { name: new RegExp(`^${choice}(,|$)`) }).click();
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

/** The entries on screen, from the top. */
export const expectEntries = (app: Locator, labels: string[]) =>
  expect.poll(() => labelsInOrder(button(app, /, [+−] ₹/))).toEqual(labels);

/** A chart's legend, from the top. */
export const expectLegend = (app: Locator, labels: string[]) =>
  expect.poll(() => labelsInOrder(button(app, /%$/))).toEqual(labels);
