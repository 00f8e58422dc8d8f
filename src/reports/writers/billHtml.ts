import type { TFunction } from 'i18next';
import { colors } from '../../constants/colors';
import type { Day } from '../../domain/calendar/days';
import type { MessageLanguage } from '../../domain/records';
import { dayName } from '../../i18n/dayWords';
import {
  getMessageTranslator,
  isRightToLeft,
} from '../../i18n/messageLanguages';
import { formatMoney } from '../../i18n/money';
import {
  type BillFacts,
  formatBillItem,
  getBillWords,
} from '../../i18n/monthlyBillWords';
import { chunks } from '../../utils/chunks';
import { escapeHtml, typedHtml } from './htmlText';
import {
  PAPER_PARTS_CSS,
  renderPaymentRequest,
  renderShopHeading,
} from './paperParts';

/** Entries go side by side, so that a month of daily purchases takes half a page. */
const MAX_COLUMNS = 3;
const ROWS_BEFORE_NEXT_COLUMN = 8;
/** A longer list spans pages, where columns would be read out of order. */
const MAX_ITEMS_IN_COLUMNS = 99;

export const BILL_CSS = `${PAPER_PARTS_CSS}
body { font-size: 9pt; line-height: 12pt; color: ${colors.text}; }
article { padding: 10pt 0 14pt; page-break-inside: avoid; }
article:not(:last-of-type) { border-bottom: 0.75pt dashed ${colors.secondaryText}; }
header { display: flex; align-items: center; justify-content: space-between; padding-bottom: 6pt; border-bottom: 1.5pt solid ${colors.primary}; }
header .shop { min-width: 0; }
header .title { flex: none; margin-inline-start: 12pt; text-align: end; }
h1 { font-size: 15pt; line-height: 20pt; color: ${colors.primary}; }
h2 { font-size: 12pt; line-height: 20pt; }
p, .date, .summary th { color: ${colors.secondaryText}; }
table { width: 100%; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { padding: 1.5pt 0; font-weight: normal; text-align: start; vertical-align: top; border-bottom: 0.5pt solid ${colors.stripRule}; }
.money { padding-inline-start: 6pt; text-align: end; white-space: nowrap; font-variant-numeric: tabular-nums; }
.columns { display: flex; align-items: flex-start; margin-top: 8pt; }
.columns > * { flex: 1; min-width: 0; }
.columns > * + * { margin-inline-start: 16pt; }
.summary .money { font-weight: bold; }
.items td { padding-top: 1pt; padding-bottom: 1pt; font-size: 8.5pt; word-break: break-word; }
.items .date { width: 1%; padding-inline-end: 6pt; white-space: nowrap; }
`;

const renderAmountCell = (amount: string): string =>
  `<td class="money"><bdi dir="ltr">${escapeHtml(amount)}</bdi></td>`;

function renderItems(t: TFunction, { bill, business }: BillFacts): string {
  const rows = bill.items.map(item =>
    [
      `<tr><td class="date">${dayName(t, item.date, bill.closingDay)}</td>`,
      `<td>${typedHtml(formatBillItem(t, item))}</td>`,
      renderAmountCell(formatMoney(item.amountMinor, business.currency)),
      '</tr>',
    ].join(''),
  );
  if (rows.length === 0) return '';
  const columnCount =
    rows.length > MAX_ITEMS_IN_COLUMNS
      ? 1
      : Math.min(MAX_COLUMNS, Math.ceil(rows.length / ROWS_BEFORE_NEXT_COLUMN));
  const columns = chunks(rows, Math.ceil(rows.length / columnCount)).map(
    columnRows => `<div><table>${columnRows.join('')}</table></div>`,
  );
  return `<div class="columns items">${columns.join('')}</div>`;
}

/** Renders one bill in `language`, as issued on `today`. */
export async function renderBill(
  facts: BillFacts,
  language: MessageLanguage,
  today: Day,
): Promise<string> {
  const t = getMessageTranslator(language);
  const { business } = facts;
  const { party } = facts.bill;
  const { title, rows, disputeNote = '', request } = getBillWords(t, facts);
  const summary = rows.map(
    ({ label, value }) =>
      `<tr><th>${escapeHtml(label)}</th>${renderAmountCell(value)}</tr>`,
  );
  return [
    `<article lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">`,
    `<header>${renderShopHeading(t, business)}`,
    `<div class="title"><h2>${escapeHtml(title)}</h2><p>${dayName(t, today)}</p></div></header>`,
    `<div class="columns"><div><h2>${typedHtml(party.name)}</h2>`,
    `<table class="summary">${summary.join('')}</table><p>${escapeHtml(disputeNote)}</p></div>`,
    await renderPaymentRequest(business, request, party.balanceMinor),
    `</div>${renderItems(t, facts)}</article>`,
  ].join('');
}
