import type { TFunction } from 'i18next';
import { colors } from '../constants/colors';
import { upiIdOf } from '../domain/money/upi';
import type { Business } from '../domain/records';
import { formatAddress, formatTaxId } from '../i18n/paperWords';
import type { PdfJob } from '../services/files';
import { fileName } from '../utils/fileName';
import { htmlDocument, typedHtml } from './writers/htmlText';
import { renderLogoCss, renderUpiQr } from './writers/paperParts';

export interface CardLine {
  kind: 'phone' | 'address' | 'upi' | 'taxId';
  text: string;
}

/** Twice a visiting card's 3½ × 2 inches, so that it reads well in a chat and prints down to size. */
const CARD = { widthPt: 504, heightPt: 288, marginPt: 0 };

/** Past these lengths, smaller type keeps the card on one page. */
const SHORT_NAME_LENGTH = 20;
const SHORT_DETAILS_LENGTH = 130;

export function listCardLines(t: TFunction, business: Business): CardLine[] {
  const upiId = upiIdOf(business);
  const lines = [
    ['phone', business.phone],
    ['address', formatAddress(business)],
    ['upi', upiId && `UPI: ${upiId}`],
    ['taxId', formatTaxId(t, business)],
  ] as const;
  return lines.flatMap(([kind, text]) => (text ? [{ kind, text }] : []));
}

export async function createBusinessCard(
  t: TFunction,
  business: Business,
  logoUri: string | undefined,
): Promise<PdfJob> {
  const { name, ownerName } = business;
  const lines = listCardLines(t, business);
  const details = ownerName + lines.map(({ text }) => text).join('');
  const css = `${renderLogoCss(logoUri)}
body { font-size: ${details.length > SHORT_DETAILS_LENGTH ? 9.5 : 14}pt; line-height: 1.3; color: ${colors.text}; }
header, main { display: flex; align-items: center; padding: 0 32pt; }
header { height: 124pt; background: ${colors.strip}; border-top: 14pt solid ${colors.primary}; border-bottom: 3pt solid ${colors.accent}; }
main { min-height: 156pt; }
.logo { width: 72pt; height: 72pt; margin-right: 18pt; }
.words { flex: 1; min-width: 0; }
h1 { font-size: ${name.length > SHORT_NAME_LENGTH ? 18 : 30}pt; line-height: 1.2; color: ${colors.primary}; }
main p { padding: 0.2em 0; }
.phone { font-size: 1.3em; font-weight: bold; }
.taxId { color: ${colors.secondaryText}; }
.qr { width: 124pt; margin: 0 -10pt 0 10pt; }`;
  const body = [
    '<header><div class="logo"></div>',
    `<div class="words"><h1>${typedHtml(name)}</h1><p>${typedHtml(ownerName)}</p></div></header>`,
    '<main><div class="words">',
    ...lines.map(
      ({ kind, text }) => `<p class="${kind}">${typedHtml(text)}</p>`,
    ),
    `</div>${await renderUpiQr(business)}</main>`,
  ].join('');
  return {
    name: fileName([t('receipt.card.title'), name], 'pdf'),
    html: htmlDocument(name, css, body),
    page: CARD,
  };
}
