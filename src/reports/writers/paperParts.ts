import type { TFunction } from 'i18next';
import { colors } from '../../constants/colors';
import { upiIdOf, upiPayLink } from '../../domain/money/upi';
import type { Business } from '../../domain/records';
import { formatMoney } from '../../i18n/money';
import { listContactLines, listPaymentLines } from '../../i18n/paperWords';
import { escapeHtml, typedHtml } from './htmlText';

export const PAPER_PARTS_CSS = `
.shop { display: flex; align-items: center; }
.shop div { min-width: 0; }
.shop .logo { width: 40pt; height: 40pt; margin-inline-end: 10pt; }
.payment { display: flex; align-items: center; padding: 6pt 10pt; background: ${colors.strip}; border: 0.75pt solid ${colors.stripRule}; border-radius: 4pt; }
.payment .request { flex: 1; min-width: 0; }
.payment b { display: block; font-size: 18pt; line-height: 24pt; color: ${colors.primary}; }
.payment .qr { width: 78pt; margin-inline-start: 8pt; }
.qr svg { display: block; }
`;

/** The image is in the style sheet, so that a PDF of many bills holds it once. Unlike a background, `content` prints on every iOS. */
export function renderLogoCss(logoUri: string | undefined): string {
  return logoUri
    ? `.logo { flex: none; object-fit: contain; content: url("${logoUri}"); }`
    : '.logo { display: none; }';
}

/** Returns the QR to pay the shop by, or '' if it has no UPI id. */
export async function renderUpiQr(
  business: Business,
  amountMinor?: number,
): Promise<string> {
  const upiId = upiIdOf(business);
  if (!upiId) return '';
  const { default: qrCode } = await import('qrcode');
  const link = upiPayLink(upiId, business.name, amountMinor);
  return `<div class="qr">${await qrCode.toString(link, { type: 'svg' })}</div>`;
}

/** The logo, the name and the contacts. */
export function renderShopHeading(t: TFunction, business: Business): string {
  const contacts = listContactLines(t, business).map(typedHtml).join(' · ');
  return `<div class="shop"><div class="logo"></div><div><h1>${typedHtml(business.name)}</h1><p>${contacts}</p></div></div>`;
}

/** The amount to pay under `label`, with the ways to pay it. */
export async function renderPaymentRequest(
  business: Business,
  label: string,
  amountMinor: number,
): Promise<string> {
  const request = [
    `<p>${escapeHtml(label)}</p>`,
    `<b>${typedHtml(formatMoney(amountMinor, business.currency))}</b>`,
    ...listPaymentLines(business)
      .flatMap(text => text.split('\n'))
      .map(line => `<div>${typedHtml(line)}</div>`),
  ].join('');
  return `<div class="payment"><div class="request">${request}</div>${await renderUpiQr(business, amountMinor)}</div>`;
}
