import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { i18n } from '../../../src/i18n';
import { makeReport } from '../../../src/reports';

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };
export const STATEMENT = { kind: 'statement', partyId: 'ram', period: MARCH };

const handBack = async file => file;

/** What the phone would be asked to write or print. */
export function fileOf(book, request, format, { language, ...job } = {}) {
  return makeReport(
    request,
    format,
    { book, t: i18n.getFixedT(language ?? 'en'), ...job },
    { files: { write: handBack }, pdf: { print: handBack } },
  );
}

export async function csvOf(book, request, job) {
  const { content } = await fileOf(book, request, 'csv', job);
  return parse(content, { bom: true, columns: true });
}

export async function sheetOf(book, request, job) {
  const { content } = await fileOf(book, request, 'xlsx', job);
  return readSheet(Buffer.from(content, 'base64'));
}

const entry = kind => (date, rupees, more) => ({
  kind,
  date: `2026-${date}`,
  amountMinor: Math.round(rupees * 100),
  ...(kind === 'credit' || kind === 'payment' ? { partyId: 'ram' } : {}),
  ...more,
});

export const [gave, got, cashIn, cashOut, spent, moved] = [
  'credit',
  'payment',
  'cash_in',
  'cash_out',
  'expense',
  'transfer',
].map(entry);
