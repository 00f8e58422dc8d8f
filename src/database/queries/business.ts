import type { Month } from '../../domain/calendar/days';
import {
  type Business,
  BUSINESS_ID,
  type Settings,
  SETTINGS_ID,
} from '../../domain/records';
import { getTotals } from '../derived/totals';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';

/** Absent until onboarding ends. */
export function getBusiness(tx: Transaction): Promise<Business | undefined> {
  return getRecord(tx, 'business', BUSINESS_ID);
}

export function getSettings(tx: Transaction): Promise<Settings | undefined> {
  return getRecord(tx, 'settings', SETTINGS_ID);
}

/** Any entry fixes it, even one in the bin. */
export async function isCurrencyFixed(tx: Transaction): Promise<boolean> {
  return Object.keys((await getTotals(tx)).uses.accounts).length > 0;
}

/** Each month that has entries, oldest first, with how many. */
export async function entriesByMonth(
  tx: Transaction,
): Promise<{ month: Month; entries: number }[]> {
  const { entries } = await getTotals(tx);
  return Object.keys(entries)
    .sort()
    .map(month => ({ month, entries: entries[month] ?? 0 }));
}
