import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';

/** Each page's text, on one line. unpdf needs a newer Node than the project does, so it runs in the browser. */
export async function pdfPages(bytes: Buffer, page: Page): Promise<string[]> {
  await page.route('**/node_modules/unpdf/**', route =>
    route.fulfill({ path: `.${new URL(route.request().url()).pathname}` }),
  );
  const { text } = await page.evaluate<{ text: string[] }>(`
    import('/node_modules/unpdf/dist/index.mjs').then(async unpdf => {
      await unpdf.definePDFJSModule(() => import('/node_modules/unpdf/dist/pdfjs.mjs'));
      return unpdf.extractText(Uint8Array.from([${bytes.join()}]));
    })`);
  return text.map(words => words.replace(/\s+/g, ' '));
}

export const csvRows = (bytes: Buffer): string[][] =>
  parse(bytes, { bom: true });

/** The amounts in a screen's or a page's text, in paise. */
export const paiseIn = (text: string): number[] =>
  (text.match(/−?₹[\d,]+(\.\d\d)?/g) ?? []).map(amount =>
    paise(amount.replace(/[₹,]/g, '').replace('−', '-')),
  );

const paise = (rupees: unknown): number => Math.round(Number(rupees) * 100);
const TOTAL_ROW = /^((Previous|Opening|Closing) balance|Total)$/;
const PRINTED_OPENING = / Balance (Previous|Opening) balance \S+/;
const PRINTED_CLOSING = /(Closing balance|Total)( −?₹[\d,.]+)+/g;

/** The amounts on a report's opening and closing rows, in paise, as a reader that shares no code with the app finds them. */
export const totalsIn = {
  CSV: async (bytes: Buffer) =>
    csvRows(bytes)
      .at(-1)!
      .filter(cell => /^-?\d/.test(cell))
      .map(paise),
  Excel: async (bytes: Buffer) =>
    (await readSheet(bytes))
      .filter(row => row.some(cell => TOTAL_ROW.test(String(cell))))
      .flat()
      .filter(cell => typeof cell === 'number')
      .map(paise),
  async PDF(bytes: Buffer, page: Page) {
    const text = (await pdfPages(bytes, page)).join(' ');
    return paiseIn(
      `${text.match(PRINTED_OPENING)?.[0]} ${text.match(PRINTED_CLOSING)?.at(-1)}`,
    );
  },
};
