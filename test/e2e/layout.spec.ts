import { expect, test } from './fixtures';
import { onboard } from './support/book';
import { simulateFontScale } from './support/fontScale';
import { findLayoutFaults } from './support/layout';
import { SYNC_WAIT } from './support/sync';
import { createMaxLengthBook, createSampleBook } from './support/tourBooks';
import { createTourDriver } from './support/tourDriver';
import { TOURS } from './support/tours';

test.describe('at 200% text', () => {
  test.use({ viewport: { width: 320, height: 640 } });
  test.beforeEach(({ page }) => simulateFontScale(page, 2));

  test('a label is twice its default size', async ({ page, app }) => {
    await page.goto('/');

    await expect(app.getByText('Start my book')).toHaveCSS('font-size', '30px');
  });

  test('the tabs stay on one line', async ({ device, app }) => {
    await onboard(device);

    const tabTops = await app
      .getByRole('tab')
      .evaluateAll(tabs => tabs.map(tab => tab.getBoundingClientRect().top));

    expect(new Set(tabTops).size).toBe(1);
  });
});

const LAYOUT_CASES = [
  {
    title:
      'in Hindi at 320 wide, with the longest names and the largest amount',
    language: 'hi',
    viewport: { width: 320, height: 568 },
    fontScale: 1,
    createBook: createMaxLengthBook,
  },
  {
    title: 'at 200% text',
    language: 'en',
    viewport: { width: 360, height: 640 },
    fontScale: 2,
    createBook: createSampleBook,
  },
] as const;

for (const {
  title,
  language,
  viewport,
  fontScale,
  createBook,
} of LAYOUT_CASES) {
  test.describe(() => {
    test.use({
      viewport,
      locale: `${language}-IN`,
      actionTimeout: SYNC_WAIT.timeout,
    });

    for (const [tourName, runTour] of TOURS) {
      test(`daily use: the ${tourName} screens clip no text ${title}`, async ({
        device,
        page,
        app,
      }) => {
        await simulateFontScale(page, fontScale);
        await runTour(
          createTourDriver(device, {
            language,
            book: createBook(),
            async checkScreen(screenName) {
              expect.soft(await findLayoutFaults(app), screenName).toEqual([]);
            },
          }),
        );
      });
    }
  });
}
