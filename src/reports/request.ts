import type { AccountScope } from '../database';
import type { Period } from '../domain/calendar/days';
import type { PartyType } from '../domain/records';
import type { EntryFilterName } from '../domain/search/entryFilters';
import type { EntrySearch } from '../domain/search/entrySearch';

export const REPORT_KINDS = [
  'statement',
  'customers',
  'suppliers',
  'cashbook',
  'expenses',
  'entries',
  'openBills',
] as const;
export const REPORT_FORMATS = ['pdf', 'xlsx', 'csv'] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export type ReportRequest = { period: Period } & (
  | { kind: 'statement'; partyId: string }
  | { kind: 'cashbook'; scope: AccountScope }
  | { kind: 'entries'; filter?: EntryFilterName; search?: EntrySearch }
  | { kind: 'expenses'; scope?: AccountScope; categoryId?: string }
  | { kind: 'openBills'; partyType: PartyType }
  | { kind: 'customers' | 'suppliers' }
);

/** docs/reports.md has the measurements behind these. */
export const MAX_ROWS: Record<ReportFormat, number> = {
  pdf: 2_500,
  xlsx: 100_000,
  csv: 100_000,
};
export const MAX_PDF_PAGES = 100;

/** No file was made, for a cause that is no fault of the app's. */
export class ReportStopped extends Error {
  constructor(
    readonly why:
      'cancelled' | 'tooLong' | 'tooManyPages' | 'bookKeepsChanging',
  ) {
    super(`The report stopped: ${why}`);
    this.name = 'ReportStopped';
  }
}
