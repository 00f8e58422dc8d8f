import { MemoryStorage } from '../../dev/memoryStorage';
import { applyBook } from '../../dev/replay/applyBook';
import { Book, type EntryInput } from '../../src/database';
import { startOfDayMs } from '../../src/domain/calendar/days';
import { maxAmountMinor } from '../../src/domain/money/amounts';
import { i18n } from '../../src/i18n';
import { readTable, REPORT_KINDS } from '../../src/reports';
import { writeHtml } from '../../src/reports/writers/html';
import { A4, TABLE_WIDTH_PT } from '../../src/reports/writers/pageLayout';
import { expect, test } from './fixtures';
import { ledgerBook, TODAY } from './support/loadBook';

const PX_PER_PT = 4 / 3;
const ANDROID_MIN_FONT_PX = 8;
const PARTY_COUNT = 30;
const REQUEST = {
  period: { from: '2026-03-01', to: '2026-03-31' },
  partyId: 'party0',
  partyType: 'customer',
  scope: 'all',
} as const;

/** Fills every optional column of every report. */
async function openWholesaleBook(
  currency: string,
  amountMinor: number,
): Promise<Book> {
  const parties = Array.from({ length: PARTY_COUNT }, (_, index) => ({
    id: `party${index}`,
    type: index % 5 === 4 ? ('supplier' as const) : ('customer' as const),
    name: `${index % 2 ? 'महालक्ष्मी किराना' : 'Chandrashekhar Traders'} ${index}`,
    phone: String(9876510000 + index),
  }));
  const entries = parties.flatMap(
    ({ id: partyId }, index): Partial<EntryInput>[] => [
      { partyId, reason: 'opening', date: `2026-0${index % 2 ? 2 : 3}-01` },
      {
        partyId,
        billNumber: `INV/2026/014${index}`,
        note: 'Basmati rice 200 bags, sunflower oil 40 tins',
        dueDate: '2026-03-20',
        paidNowMinor: 100_000,
      },
      { partyId, kind: 'payment', reference: 'SBINR52026031012345678' },
      {
        partyId,
        kind: 'payment',
        reason: 'return',
        amountMinor: Math.floor(amountMinor / 10),
      },
      {
        partyId: undefined,
        kind: 'expense',
        categoryId: 'rent',
        note: 'Godown',
      },
    ],
  );
  const file = ledgerBook(
    '',
    entries.map(entry => ({ amountMinor, ...entry })),
    { currency, paymentLine: 'Bank account 1234567' },
  );
  const book = await Book.open(new MemoryStorage(), {
    nowMs: () => startOfDayMs(TODAY),
  });
  expect(await applyBook(book, { ...file, parties })).toEqual([]);
  return book;
}

/** Runs in the page. Returns the texts that overflow their box, are split inside a word, or are smaller than `minFontPx`. */
function findUnreadableTexts(minFontPx: number): string[] {
  const texts = [...document.querySelectorAll<HTMLElement>('th, td, .figures')]
    .filter(
      box =>
        box.scrollWidth > box.clientWidth + 1 ||
        parseFloat(getComputedStyle(box).fontSize) < minFontPx,
    )
    .map(box => box.innerText);
  for (const { firstChild } of document.querySelectorAll('th, td bdi'))
    for (const word of firstChild!.textContent!.matchAll(/[^\s/]+/g)) {
      const range = new Range();
      range.setStart(firstChild!, word.index);
      range.setEnd(firstChild!, word.index + word[0].length);
      if (range.getClientRects().length > 1) texts.push(word[0]);
    }
  return texts;
}

for (const [currency, amountMinor] of [
  ['INR', 84_000_050],
  ['IDR', 1_680_000_000],
  ['INR', maxAmountMinor('INR')],
  ['KWD', maxAmountMinor('KWD')],
] as const)
  for (const language of ['en', 'hi'])
    test.describe(`reports: with entries of ${amountMinor} minor units of ${currency}, in ${language}`, () => {
      const htmlByKind = new Map<string, string>();
      test.beforeAll(async () => {
        const book = await openWholesaleBook(currency, amountMinor);
        const reading = {
          book,
          t: i18n.getFixedT(language),
          format: 'pdf' as const,
        };
        for (const kind of REPORT_KINDS) {
          const table = await readTable({ ...REQUEST, kind }, reading);
          htmlByKind.set(kind, await writeHtml(table, reading));
        }
      });

      test('every PDF is readable', async ({ page }) => {
        await page.setViewportSize({
          width: Math.floor(TABLE_WIDTH_PT * PX_PER_PT),
          height: 1000,
        });
        for (const [kind, html] of htmlByKind) {
          await page.setContent(html);
          expect(
            await page.evaluate(findUnreadableTexts, ANDROID_MIN_FONT_PX),
            kind,
          ).toEqual([]);
        }
      });

      test('every PDF has the pages that it numbers', async ({
        page,
      }, info) => {
        for (const [kind, html] of htmlByKind) {
          await page.setContent(html);
          await page.addStyleTag({
            content: `@page { margin: ${A4.marginPt}pt }`,
          });
          const pdf = await page.pdf({
            format: 'A4',
            path: info.outputPath(`${kind}.pdf`),
          });
          const pageCount = pdf
            .toString('latin1')
            .match(/\/Type \/Page\b/g)?.length;
          await expect(page.locator('section'), kind).toHaveCount(
            pageCount ?? 0,
          );
        }
      });
    });
