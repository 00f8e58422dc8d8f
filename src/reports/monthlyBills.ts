import {
  getLogoUri,
  getMonthlyBill,
  getSettings,
  type MonthlyBill,
  requireRecord,
} from '../database';
import { type Day, dayAt, type Month } from '../domain/calendar/days';
import { owesUs } from '../domain/messages/reminders';
import { BUSINESS_ID, type Party } from '../domain/records';
import { getMessageLanguage } from '../i18n/messageLanguages';
import type { PdfPrinter, ShareableFile } from '../services/files';
import { chunks } from '../utils/chunks';
import { fileName } from '../utils/fileName';
import { type Reading, readTurn, stopIfCancelled, yieldToInput } from './job';
import { ReportStopped } from './request';
import { BILL_CSS, renderBill } from './writers/billHtml';
import { htmlDocument } from './writers/htmlText';
import { A4 } from './writers/pageLayout';
import { renderLogoCss } from './writers/paperParts';

export interface BillsRequest {
  parties: readonly Pick<Party, 'id' | 'name'>[];
  month: Month;
  payByDay?: Day;
  /** The index in `parties` to start from. */
  startIndex?: number;
}

export interface BillsPdf {
  file: ShareableFile;
  /** The index after the last party in the file. It is below `parties.length` if the rest need another file. */
  endIndex: number;
}

/** Android's PDF library times out after 30 s. This is about 80 pages: 150 bills with an entry for every day. */
const MAX_BILL_LINES = 8000;
/** What a bill's heading, summary and QR count as. */
const LINES_PER_BILL = 20;
const BILLS_PER_STEP = 10;

function getFileName(
  { t }: Reading,
  { parties, month, startIndex = 0 }: BillsRequest,
  endIndex: number,
): string {
  if (parties.length === 1)
    return fileName([t('wording.kinds.bill'), parties[0]?.name, month], 'pdf');
  const isPart = endIndex - startIndex < parties.length;
  const range = isPart ? `${startIndex + 1}-${endIndex}` : undefined;
  return fileName([t('monthlyBills.title'), month, range], 'pdf');
}

/** Returns undefined for a party that no longer owes. */
async function readBills(
  reading: Reading,
  parties: BillsRequest['parties'],
  month: Month,
): Promise<(MonthlyBill | undefined)[]> {
  const bills = await readTurn(reading, tx =>
    Promise.all(parties.map(({ id }) => getMonthlyBill(tx, id, month))),
  );
  return bills.map(bill => (bill && owesUs(bill.party) ? bill : undefined));
}

/**
 * Prints as many bills as one PDF holds, each in its customer's language.
 * Rejects with ReportStopped if it is cancelled, or if the first bill alone exceeds MAX_BILL_LINES.
 */
export async function makeBillsPdf(
  request: BillsRequest,
  reading: Reading,
  pdf: PdfPrinter,
): Promise<BillsPdf> {
  const { parties, month, payByDay, startIndex = 0 } = request;
  const [business, settings, logoUri, today] = await readTurn(reading, tx =>
    Promise.all([
      requireRecord(tx, 'business', BUSINESS_ID),
      getSettings(tx),
      getLogoUri(tx),
      dayAt(tx.nowMs),
    ]),
  );

  const articles: string[] = [];
  let lineCount = 0;
  let endIndex = startIndex;
  for (const batch of chunks(parties.slice(startIndex), BILLS_PER_STEP)) {
    for (const bill of await readBills(reading, batch, month)) {
      if (bill) {
        lineCount += LINES_PER_BILL + bill.items.length;
        if (lineCount > MAX_BILL_LINES) break;
        const language = getMessageLanguage(
          bill.party,
          settings?.reminderLanguage,
        );
        articles.push(
          await renderBill({ bill, business, payByDay }, language, today),
        );
      }
      endIndex++;
    }
    if (lineCount > MAX_BILL_LINES) break;
    const partyFraction =
      (endIndex - startIndex) / (parties.length - startIndex);
    reading.onProgress?.(Math.max(partyFraction, lineCount / MAX_BILL_LINES));
    await yieldToInput(reading);
  }
  if (endIndex === startIndex && lineCount > MAX_BILL_LINES)
    throw new ReportStopped('tooLong');

  stopIfCancelled(reading);
  const name = getFileName(reading, request, endIndex);
  const css = BILL_CSS + renderLogoCss(logoUri);
  const html = htmlDocument(name, css, articles.join(''));
  return { file: await pdf.print({ name, html, page: A4 }), endIndex };
}
