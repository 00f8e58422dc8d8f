import type { TFunction } from 'i18next';
import { colors } from '../constants/colors';
import type { Business } from '../domain/records';
import { upiIdOf } from '../domain/money/upi';
import type { PdfJob } from '../services/files';
import { fileName } from '../utils/fileName';
import {
  addressLine,
  escapeHtml,
  htmlDocument,
  typedHtml,
} from './writers/htmlText';

/** Twice a visiting card's 3½ × 2 inches, so that it reads well in a chat and prints down to size. */
const CARD = { widthPt: 504, heightPt: 288, marginPt: 0 };

/** Past these, smaller type keeps the card on one page. */
const SHORT_NAME = 24;
const SHORT_DETAILS = 130;

export function businessCard(t: TFunction, business: Business): PdfJob {
  const { name, ownerName } = business;
  const details = Object.entries({
    [t('receipt.card.phone')]: business.phone,
    [t('receipt.card.upi')]: upiIdOf(business),
    [t('receipt.card.address')]: addressLine(business.address),
  });
  const rows = details.map(([label, value]) =>
    value
      ? `<tr><th>${escapeHtml(label)}</th><td>${typedHtml(value)}</td></tr>`
      : '',
  );
  const css = `
body { font-size: ${(ownerName + details.join()).length > SHORT_DETAILS ? 10.5 : 15}pt; line-height: 1.3; color: ${colors.text}; }
header { padding: 0 32pt; height: 124pt; display: flex; flex-direction: column; justify-content: center;
  background: ${colors.strip}; border-top: 14pt solid ${colors.primary}; border-bottom: 3pt solid ${colors.accent}; }
h1 { font-size: ${name.length > SHORT_NAME ? 18 : 30}pt; line-height: 1.2; color: ${colors.primary}; }
main { padding: 14pt 32pt 0; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 0.2em 0; text-align: left; vertical-align: top; }
th { width: 5em; font-weight: normal; color: ${colors.secondaryText}; }`;
  const body = `<header><h1>${typedHtml(name)}</h1><p>${typedHtml(ownerName)}</p></header><main><table>${rows.join('')}</table></main>`;
  return {
    name: fileName([t('receipt.card.title'), name], 'pdf'),
    html: htmlDocument(name, css, body),
    page: CARD,
  };
}
