import type { TFunction } from 'i18next';
import { upiIdOf } from '../domain/money/upi';
import { type Business, type Entry, isPartyKind } from '../domain/records';
import { reasonName } from './bookWords';

const GSTIN = /^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]{3}$/i;

export function formatAddress({ address }: Business): string | undefined {
  return address?.replace(/[,\s]*\n\s*/g, ', ');
}

export function formatTaxId(
  t: TFunction,
  { taxId }: Business,
): string | undefined {
  if (!taxId) return undefined;
  return `${GSTIN.test(taxId) ? 'GSTIN' : t('messages.taxId')}: ${taxId}`;
}

/** Returns those of the address, the phone and the tax id that the shop has. */
export function listContactLines(t: TFunction, business: Business): string[] {
  return [
    formatAddress(business),
    business.phone,
    formatTaxId(t, business),
  ].flatMap(line => line ?? []);
}

/** Returns the UPI id and the owner's own line, to print beside an amount. */
export function listPaymentLines(business: Business): string[] {
  const upiId = upiIdOf(business);
  return [upiId && `UPI: ${upiId}`, business.paymentLine].flatMap(
    line => line ?? [],
  );
}

/** Returns the lines of a message that say how to pay, or '' if the shop has given no way. */
export function formatHowToPay(t: TFunction, business: Business): string {
  const upiId = upiIdOf(business);
  return [upiId && t('messages.payByUpi', { upiId }), business.paymentLine]
    .filter(Boolean)
    .join('\n');
}

/** Names an entry from its party's side: the shop's Sale is "Your purchase". */
export function formatReasonForParty(
  t: TFunction,
  entry: Pick<Entry, 'kind' | 'reason' | 'partyType'>,
): string {
  const { kind, reason, partyType = 'customer' } = entry;
  if (
    !isPartyKind(kind) ||
    reason === 'opening' ||
    reason === 'count' ||
    reason === 'owner'
  )
    return reasonName(t, entry);
  return t(`papers.${partyType}.entries.${reason ?? kind}`);
}
