import type { Locator } from '@playwright/test';
import moment from 'moment';
import { type Device, expect } from '../fixtures';

export const button = (app: Locator, name: string | RegExp) =>
  app.getByRole('button', { name, exact: true });

/** A row, chip or button whose label starts with the text. */
export const row = (app: Locator, start: string) =>
  button(app, new RegExp(`^${start.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`));

export const field = (app: Locator, name: string) =>
  app.getByRole('textbox', { name });
export const choose = (app: Locator, name: string | RegExp) =>
  app.getByRole('radio', { name }).click();
export const openTab = (app: Locator, name: string) =>
  app.getByRole('tab', { name }).click();

/** Screens further down the stack, and other tabs, stay in the page but are hidden. */
const inFront = (app: Locator, found: Locator) =>
  found.and(app.locator(':visible:not([aria-hidden="true"] *)'));

export const text = (app: Locator, words: string | RegExp) =>
  inFront(app, app.getByText(words));
export const headline = (app: Locator) =>
  inFront(app, app.getByTestId('headline'));
export const detail = (app: Locator, label: string) =>
  inFront(
    app,
    app.getByTestId('detail').filter({ hasText: new RegExp(`^${label}`) }),
  );

export async function onboard(
  { page, app }: Device,
  { name = 'Sample Stores', openingCash = '' } = {},
) {
  await page.goto('/');
  await button(app, 'Start my book').click();
  await field(app, 'Business name').fill(name);
  await field(app, 'Your name').fill('Owner');
  await field(app, 'Cash in the drawer').fill(openingCash);
  await button(app, 'Open my book').click();
  await expect(app.getByRole('heading', { name })).toBeVisible();
}

export async function loadSampleShop({ page, app, panel }: Device) {
  await page.goto('/');
  await button(panel, 'Load the sample shop').click();
  await expect(
    app.getByRole('heading', { name: 'Sample Stores' }),
  ).toBeVisible();
  await app.scrollIntoViewIfNeeded();
}

/** From Home. Ends on the new party's ledger. */
export async function addParty(
  app: Locator,
  name: string,
  { type = 'customer', phone = '' } = {},
) {
  await choose(app, `${type}s`);
  await button(app, `Add ${type}`).click();
  await field(app, 'Name').fill(name);
  await field(app, 'Phone').fill(phone);
  await button(app, 'Save').click();
  await expect(app.getByRole('heading', { name })).toBeVisible();
}

export async function typeOnKeypad(app: Locator, keys: string) {
  const names = {
    '+': 'Plus',
    '−': 'Minus',
    '×': 'Times',
    '÷': 'Divide',
    '%': 'Percent',
    C: 'Clear',
    '.': 'Decimal point',
  };
  for (const key of keys) await button(app, names[key] ?? key).click();
}

/** In an open calendar, which starts at the month of `shown`. */
export async function pickDay(app: Locator, day: string, shown: string) {
  const months = (each: string) =>
    Number(each.slice(0, 4)) * 12 + Number(each.slice(5, 7));
  const steps = months(day) - months(shown);
  for (let step = 0; step < Math.abs(steps); step++)
    await button(app, steps < 0 ? 'Previous month' : 'Next month').click();
  const name = moment(day).format('ddd D MMM YYYY');
  await app.getByRole('radio', { name }).click();
}

/** Opens the Entry Form by a button such as Gave or Cash in, saves, and comes back. `more` fills in anything else. */
export async function addEntry(
  app: Locator,
  opener: string,
  amount: string,
  more?: () => Promise<unknown>,
) {
  await button(app, opener).click();
  await typeOnKeypad(app, amount);
  await more?.();
  await row(app, 'Save').click();
  await button(app, 'Done').click();
}
