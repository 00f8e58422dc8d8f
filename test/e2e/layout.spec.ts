import { expect, test } from './fixtures';
import { simulateFontScale } from './support/fontScale';
import { findLayoutFaults } from './support/layout';
import { SYNC_WAIT } from './support/sync';
import { createMaxLengthBook, createSampleBook } from './support/tourBooks';
import { createTourDriver } from './support/tourDriver';
import { TOURS } from './support/tours';

test('simulateFontScale enlarges the text that the tours inspect', async ({
  page,
  app,
}) => {
  await simulateFontScale(page, 2);

  await page.goto('/');

  await expect(app.getByText('Start my book')).toHaveCSS('font-size', '30px');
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
