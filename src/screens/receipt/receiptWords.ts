import type { TFunction } from 'i18next';
import type { Detail } from '../../components/DetailRow';
import type { Catalog } from '../../database';
import { moneyDirection } from '../../domain/ledger/postings';
import { formatAllocatedBills } from '../../i18n/billWords';
import { entryName, nameIn, standingOf } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';
import { formatMoney } from '../../i18n/money';
import { formatReasonForParty } from '../../i18n/paperWords';
import type { Receipt } from './readReceipt';

/** Worded for whoever receives it, who would misread Gave and Got. */
export function formatReceiptHeading(
  t: TFunction,
  { entry, party, allocatedBills }: Receipt,
  catalog: Catalog,
): string {
  const name = party
    ? formatReasonForParty(t, entry)
    : entryName(t, entry, catalog);
  return [name, formatAllocatedBills(t, allocatedBills)]
    .filter(Boolean)
    .join(', ');
}

/** Returns the rows under a receipt's amount. They end on the balance of the entry's ledger row, unless a payment request states today's. */
export function listReceiptDetails(
  t: TFunction,
  { entry, party, balanceAfterMinor = 0 }: Receipt,
  { accounts }: Catalog,
  { hasPaymentRequest = false } = {},
): Detail[] {
  const money = (amountMinor: number): string =>
    formatMoney(amountMinor, entry.currency);
  const isCurrentBalance = party?.balanceMinor === balanceAfterMinor;
  const rows = [
    [t('receipt.billNumber'), entry.billNumber],
    [t('receipt.date'), dayName(t, entry.date)],
    [t('receipt.dueDate'), entry.dueDate && dayName(t, entry.dueDate)],
    [t('receipt.paid'), entry.paidNowMinor && money(entry.paidNowMinor)],
    [t('receipt.discount'), entry.discountMinor && money(entry.discountMinor)],
    [
      t('receipt.account'),
      moneyDirection(entry) !== 0 && nameIn(t, accounts, entry.accountId),
    ],
    [t('receipt.reference'), entry.reference],
    [t('receipt.note'), entry.note],
    [
      t(isCurrentBalance ? 'receipt.balance' : 'receipt.balanceAfter'),
      party &&
        !hasPaymentRequest &&
        t(`receipt.standing.${standingOf(party.type, balanceAfterMinor)}`, {
          amount: money(Math.abs(balanceAfterMinor)),
        }),
    ],
  ] as const;
  return rows.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
