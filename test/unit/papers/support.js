import * as db from '../../../src/database';
import { i18n } from '../../../src/i18n';
import { makeBillsPdf } from '../../../src/reports/monthlyBills';

export const DECEMBER = '2026-12';
export const LOGO_URI = 'data:image/png;base64,TG9nbw==';

export const toText = html =>
  html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/(<[^>]+>\s*)+/g, ' ')
    .trim();

/** Returns the HTML that the phone would print for December's bills. */
export async function printBills(book, request, job) {
  const { file, endIndex } = await makeBillsPdf(
    { parties: await book.read(db.listDebtors), month: DECEMBER, ...request },
    { book, t: i18n.t, ...job },
    { print: async pdfJob => pdfJob },
  );
  return { ...file, endIndex };
}
