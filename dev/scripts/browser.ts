import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { chromiumPath } from './prerequisites';

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

/** A phone in India, in a window wide enough to show the dev tools beside it. */
export const DEVICE_OPTIONS = {
  viewport: { width: 1000, height: 700 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
} satisfies BrowserContextOptions;
