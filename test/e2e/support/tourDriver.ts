import type { Locator } from '@playwright/test';
import type { Language } from '../../../src/domain/records';
import { i18n } from '../../../src/i18n';
import { type Device, expect } from '../fixtures';
import { button, choose, field, openTab, row } from './book';
import type { TourBook } from './tourBooks';

export interface TourOptions {
  language: Language;
  book: TourBook;
  /** Runs on each screen, sheet and dialog once it has loaded. */
  checkScreen(screenName: string): Promise<void>;
}

export type TourDriver = ReturnType<typeof createTourDriver>;

/** Operates the app by i18n key, so that one tour runs in any `language`. */
export function createTourDriver(
  device: Device,
  { language, book, checkScreen }: TourOptions,
) {
  const { app } = device;
  const t = i18n.getFixedT(language);
  // An overlay is rendered after the screen, so the last match is the one in front.
  const tap = (key: string, values = {}) =>
    row(app, t(key, values)).last().click();

  async function inspectScreen(screenName: string, expectedElement?: Locator) {
    await expectedElement?.first().waitFor();
    await expect(app.getByRole('progressbar').first()).not.toBeInViewport();
    await checkScreen(screenName);
  }

  return {
    ...device,
    book,
    t,
    tap,
    inspectScreen,
    getButton: (key: string) => button(app, t(key)),
    goBack: () => button(app, t('common.back')).click(),
    closeSheet: () => button(app, t('common.close')).first().click(),
    openTab: (tabName: string) => openTab(app, t(`common.tabs.${tabName}`)),
    chooseOption: (key: string) => choose(app, t(key)),
    fillField: (key: string, value: string) => field(app, t(key)).fill(value),
  };
}
