import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { SYNC_WAIT } from './support/sync';
import { createSampleBook } from './support/tourBooks';
import { createTourDriver } from './support/tourDriver';
import { TOURS } from './support/tours';

test.use({
  viewport: { width: 360, height: 640 },
  actionTimeout: SYNC_WAIT.timeout,
});

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#phone')
    .options({ resultTypes: ['violations'] })
    // The default mode opens a page for each analysis, which only iframes need.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [tourName, runTour] of TOURS) {
  test(`access: axe has no serious finding on the ${tourName} screens`, async ({
    device,
    page,
  }) => {
    await runTour(
      createTourDriver(device, {
        language: 'en',
        book: createSampleBook(),
        async checkScreen(screenName) {
          expect
            .soft(await findSeriousViolations(page), screenName)
            .toEqual([]);
        },
      }),
    );
  });
}
