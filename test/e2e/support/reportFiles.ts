import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';

/** Each page's text, on one line. */
export async function pdfPages(bytes: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map(page => page.replace(/\s+/g, ' '));
}

export const csvRows = (bytes: Buffer): string[][] =>
  parse(bytes, { bom: true });

/** The amounts in a screen's or a page's text, in paise. */
export const paiseIn = (text: string): number[] =>
  (text.match(/−?₹[\d,]+(\.\d\d)?/g) ?? []).map(amount =>
    paise(amount.replace(/[₹,]/g, '').replace('−', '-')),
  );

const paise = (rupees: unknown): number => Math.round(Number(rupees) * 100);
const CLOSING = /^(Closing balance|Total)$/;

/** The amounts on a report's closing row, in paise, as a reader that shares no code with the app finds them. */
export const closingAmounts = {
  CSV: async (bytes: Buffer) =>
    csvRows(bytes)
      .at(-1)!
      .filter(cell => /^-?\d/.test(cell))
      .map(paise),
  Excel: async (bytes: Buffer) =>
    (await readSheet(bytes))
      .find(row => row.some(cell => CLOSING.test(String(cell))))!
      .filter(cell => typeof cell === 'number')
      .map(paise),
  PDF: async (bytes: Buffer) =>
    paiseIn(
      (await pdfPages(bytes))
        .join(' ')
        .match(/(Closing balance|Total)( −?₹[\d,.]+)+/g)!
        .at(-1)!,
    ),
};
