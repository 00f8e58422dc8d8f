import type { Locator, Page } from '@playwright/test';
import { DOUBLE_TAP_MS } from '../../../src/hooks/useDoubleTapGuard';
import { button, pickDay, row } from './book';

/** Starts the phone's clock at ten in the morning, in India, on a day. */
export const startOn = (page: Page, day: string) =>
  page.clock.install({ time: `${day}T10:00:00+05:30` });

/** Waits until the next tap no longer counts as the second of a double tap. */
export const passDoubleTapTime = (page: Page) =>
  page.waitForTimeout(DOUBLE_TAP_MS * 1.5);

/** Taps the topmost of `buttons`, waits for `afterFirstTap`, and taps the topmost again, with the app's clock stopped in between. */
export async function doubleTap(
  buttons: Locator,
  afterFirstTap: () => Promise<void>,
) {
  await buttons.first().waitFor();
  await buttons.page().evaluate(() => {
    const nowMs = performance.now();
    performance.now = () => nowMs;
  });
  await buttons.first().click();
  await afterFirstTap();
  await buttons.first().click();
}

/** How many taps a job takes, as the page counts them. The keypad's digits are not counted. */
export async function countTaps(page: Page, job: () => Promise<unknown>) {
  const taps = await page.evaluateHandle(() => {
    const labels: string[] = [];
    document.addEventListener(
      'pointerdown',
      ({ target }) =>
        labels.push(
          (target as Element).closest('[aria-label]')?.ariaLabel ?? '',
        ),
      true,
    );
    return labels;
  });
  await job();
  return (await taps.jsonValue()).filter(label => !/^\d+$/.test(label)).length;
}

/** For `addEntry`: sets the form's date, and its due date if one is given. */
export const dated =
  (app: Locator, today: string, date: string, dueDate?: string) => async () => {
    await row(app, 'Date').click();
    await pickDay(app, date, today);
    if (!dueDate) return;
    await button(app, 'Due date').click();
    await pickDay(app, dueDate, date);
  };

/** The labels of a list's rows from top to bottom. */
export const labelsInOrder = (rows: Locator) =>
  rows.evaluateAll(found => found.map(({ ariaLabel }) => ariaLabel));

export const namesOnHome = async (app: Locator) =>
  (await labelsInOrder(row(app, 'New entry for '))).map(label =>
    label?.replace('New entry for ', ''),
  );
