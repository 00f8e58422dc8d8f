import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import { sumOf } from '../../domain/money/amounts';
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
import { getFiguresHeightPt, LINE_PT, linesOf, paginate } from './pageLayout';
import {
  renderLogoCss,
  renderPaymentRequest,
  renderShopHeading,
} from './paperParts';
import { REPORT_CSS } from './reportCss';
import { isTextColumn, layOutTable } from './tableLayout';

interface PrintedRow {
  html: string;
  lines: number;
}

/** The shop's name and the title. */
const LETTERHEAD_PT = 75;
/** The height of a payment request with its QR, in lines. */
const PAYMENT_LINES = 9;
const GROUP_SEPARATOR = /\d\D(?=\d{3}|\d\d\D)/g;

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

function renderFigures(figures: { label: string; amount: string }[]): string {
  const boxes = figures.map(({ label, amount }) =>
    element('div', element('p', escapeHtml(label)) + element('b', amount)),
  );
  return element('div', boxes.join(''), 'figures');
}

/** Returns the texts of `row` in `stackedColumns`. A bill number or a reference needs its title to be understood. */
function listStackedTexts(row: Row, stackedColumns: Column[]): string[] {
  return stackedColumns.flatMap(({ key, title, isOptional }) => {
    const cell = row[key];
    if (!cell || typeof cell !== 'string') return [];
    return isOptional ? `${title} ${cell}` : cell;
  });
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
  const {
    columns,
    stackedColumns,
    fontSizePt,
    keepZeroDecimals,
    wrapsAmounts,
  } = layOutTable(
    printedColumns(table).filter(column => isFilled(table, column)),
    [opening ?? {}, ...table.rows, table.closing],
    business.currency,
  );
  const primaryIndex = columns.findIndex(isTextColumn);
  const classes = columns.map(classOf);
  const wordsForDay = dayWords(t);
  const figures = table.figures.map(({ label, amountMinor }) => ({
    label,
    amount: formatMoney(amountMinor, business.currency),
  }));

  const formatCell = (cell: Cell = ''): string => {
    if (typeof cell === 'string') return cell;
    if (typeof cell === 'number')
      return formatMoney(cell, business.currency, { keepZeroDecimals });
    return 'day' in cell ? wordsForDay(cell.day) : String(cell.count);
  };
  const printCell = (cell: Cell, widthPt: number): PrintedRow => {
    const text = formatCell(cell);
    if (cell && typeof cell === 'string')
      return { html: typedHtml(text), lines: linesOf(text, widthPt) };
    if (wrapsAmounts && typeof cell === 'number')
      return {
        html: text.replace(GROUP_SEPARATOR, '$&<wbr>'),
        lines: linesOf(text, widthPt),
      };
    return { html: text, lines: 1 };
  };
  const printed = (row: Row, className?: string): PrintedRow => {
    const stackedTexts = listStackedTexts(row, stackedColumns);
    let lines = 1;
    const cells = columns.map(({ key, widthPt }, index) => {
      const cell = printCell(row[key], widthPt);
      if (index === primaryIndex && stackedTexts.length > 0) {
        const html = stackedTexts.map(typedHtml).join(' · ');
        cell.html += element('div', html, 'stacked');
        cell.lines += linesOf(stackedTexts.join(' · '), widthPt);
      }
      lines = Math.max(lines, cell.lines);
      return element('td', cell.html, classes[index]);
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
      getFiguresHeightPt(figures) +
      LINE_PT * linesOf(listContactLines(t, business).join(' · ')),
  );
  if (pages.length > MAX_PDF_PAGES) throw new ReportStopped('tooManyPages');

  const tableWidthPt = sumOf(columns, column => column.widthPt);
  const headings = columns.map(
    (column, index) =>
      `<th class="${classes[index]}" style="width:${((100 * column.widthPt) / tableWidthPt).toFixed(2)}%">${escapeHtml(column.title)}</th>`,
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
        ? letterhead(t, table) + running([period]) + renderFigures(figures)
        : running(about);
    const tbody = element('tbody', rows.map(({ html }) => html).join(''));
    return element(
      'section',
      top + element('table', head + tbody, clsx({ wrapped: wrapsAmounts })),
    );
  });
  return htmlDocument(
    about.join(' · '),
    `${REPORT_CSS}table { font-size: ${fontSizePt.toFixed(2)}pt; }` +
      renderLogoCss(table.letter?.logoUri),
    sections.join(''),
  );
}
