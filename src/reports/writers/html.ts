import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import { formatMoney } from '../../i18n/money';
import { periodName } from '../../i18n/dayWords';
import { listContactLines, listPaymentLines } from '../../i18n/paperWords';
import { inSteps, type Job } from '../job';
import { MAX_PDF_PAGES, ReportStopped } from '../request';
import {
  type Cell,
  type Column,
  printedColumns,
  type ReportTable,
  type Row,
} from '../table';
import { dayWords } from '../words';
import { escapeHtml, htmlDocument, typedHtml } from './htmlText';
import {
  columnWidthsPt,
  LINE_PT,
  linesOf,
  paginate,
  percentOfTable,
} from './pageLayout';
import {
  renderLogoCss,
  renderPaymentRequest,
  renderShopHeading,
} from './paperParts';
import { REPORT_CSS } from './reportCss';

interface PrintedRow {
  html: string;
  lines: number;
}

/** The shop's name, the title and the headline figures. */
const LETTERHEAD_PT = 115;
/** The height of a payment request with its QR, in lines. */
const PAYMENT_LINES = 9;

const element = (tag: string, html: string, className?: string): string =>
  `<${tag}${className ? ` class="${className}"` : ''}>${html}</${tag}>`;

const classOf = ({ holds }: Column): string =>
  clsx({ money: holds === 'money' || holds === 'count' });

const present = (...texts: (string | undefined)[]): string[] =>
  texts.flatMap(text => text ?? []);

function letterhead(
  t: TFunction,
  { business, title, subject }: ReportTable,
): string {
  return [
    renderShopHeading(t, business),
    element('h2', present(title, subject).map(typedHtml).join(': ')),
  ].join('');
}

function figureStrip({ figures, business }: ReportTable): string {
  const boxes = figures.map(({ label, amountMinor }) =>
    element(
      'div',
      element('p', escapeHtml(label)) +
        element('b', formatMoney(amountMinor, business.currency)),
    ),
  );
  return element('div', boxes.join(''), 'figures');
}

/** With all its decimals, so that a column's figures line up. */
function tableAmount(amountMinor: number, currency: string): string {
  return formatMoney(amountMinor, currency, { keepZeroDecimals: true });
}

function widestAmount(table: ReportTable, { key }: Column): string {
  const largestMinor = [...table.rows, table.closing, table.opening].reduce(
    (largest, row) => Math.max(largest, Math.abs(Number(row?.[key] ?? 0))),
    0,
  );
  return tableAmount(-largestMinor, table.business.currency);
}

/** Paper is narrow, so a column of notes or due dates that nobody filled is left out. */
function isFilled({ rows }: ReportTable, { key, holds }: Column): boolean {
  return holds === 'money' || rows.length === 0 || rows.some(row => row[key]);
}

/** Returns a last row that says how to pay, or none if nothing is owed or the shop has given no way to pay. */
async function printPaymentRows(
  { business, letter }: ReportTable,
  columnCount: number,
): Promise<PrintedRow[]> {
  if (!letter?.paymentRequest || listPaymentLines(business).length === 0)
    return [];
  const { label, amountMinor } = letter.paymentRequest;
  const request = await renderPaymentRequest(business, label, amountMinor);
  const html = `<tr class="pay"><td colspan="${columnCount}">${request}</td></tr>`;
  return [{ html, lines: PAYMENT_LINES }];
}

/** The pages of a PDF, for a web view to print on A4. */
export async function writeHtml(table: ReportTable, job: Job): Promise<string> {
  const { t } = job;
  const { business, title, subject, opening, breakdown = [] } = table;
  const columns = printedColumns(table).filter(column =>
    isFilled(table, column),
  );
  const widthsPt = columnWidthsPt(columns, column =>
    widestAmount(table, column),
  );
  const classes = columns.map(classOf);
  const wordsForDay = dayWords(t);

  const cellHtml = (cell: Cell): string => {
    if (typeof cell === 'number') return tableAmount(cell, business.currency);
    if (typeof cell === 'object')
      return 'day' in cell ? wordsForDay(cell.day) : String(cell.count);
    return cell ? typedHtml(cell) : '';
  };
  const printed = (row: Row, className?: string): PrintedRow => {
    let lines = 1;
    const cells = columns.map(({ key }, index) => {
      const cell = row[key];
      if (cell && typeof cell === 'string')
        lines = Math.max(lines, linesOf(cell, widthsPt[index]));
      return element('td', cellHtml(cell), classes[index]);
    });
    return { html: element('tr', cells.join(''), className), lines };
  };
  const across = (text: string, className: string): PrintedRow => ({
    html: `<tr class="${className}"><td colspan="${columns.length}">${escapeHtml(text)}</td></tr>`,
    lines: 3,
  });

  const body = await inSteps(job, table.rows, rows =>
    rows.map(row => printed(row)),
  );
  const pages = paginate(
    [
      opening ? printed(opening, 'total') : [],
      table.hasEntries
        ? []
        : across(table.emptyText ?? t('reports.empty'), 'notice'),
      ...body,
      printed(table.closing, 'total'),
      breakdown.length > 0 ? across(t('reports.byCategory'), 'caption') : [],
      breakdown.map(row => printed(row)),
      await printPaymentRows(table, columns.length),
    ].flat(),
    LETTERHEAD_PT +
      LINE_PT * linesOf(listContactLines(t, business).join(' · ')),
  );
  if (pages.length > MAX_PDF_PAGES) throw new ReportStopped('tooManyPages');

  const headings = columns.map(
    (column, index) =>
      `<th class="${classes[index]}" style="width:${percentOfTable(widthsPt[index] ?? 0)}">${escapeHtml(column.title)}</th>`,
  );
  const head = element('thead', element('tr', headings.join('')));
  const period = periodName(t, table.period);
  const about = present(business.name, title, subject, period);
  const sections = pages.map((rows, index) => {
    const running = (words: string[]): string =>
      element(
        'div',
        element('span', words.map(typedHtml).join(' · ')) +
          element(
            'span',
            t('reports.page', { page: index + 1, pages: pages.length }),
          ),
        'running',
      );
    const top =
      index === 0
        ? letterhead(t, table) + running([period]) + figureStrip(table)
        : running(about);
    const tbody = element('tbody', rows.map(({ html }) => html).join(''));
    return element('section', top + element('table', head + tbody));
  });
  return htmlDocument(
    about.join(' · '),
    REPORT_CSS + renderLogoCss(table.letter?.logoUri),
    sections.join(''),
  );
}
