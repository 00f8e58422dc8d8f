import type { TFunction } from 'i18next';
import type { Day } from '../domain/calendar/days';
import type { PartySummary } from '../domain/ledger/partyList';
import {
  type BillFigures,
  type BillItem,
  countPurchases,
  isBalanceRow,
} from '../domain/messages/monthlyBill';
import type { TemplateValues } from '../domain/messages/templates';
import type { Business } from '../domain/records';
import { tidyLine } from '../utils/text';
import { formatEntryNumber } from './billWords';
import { dayName, monthName } from './dayWords';
import { formatMoney, formatSignedMoney } from './money';
import { formatHowToPay } from './paperWords';

export interface BillFacts {
  bill: BillFigures & {
    party: Pick<PartySummary, 'name' | 'balanceMinor' | 'disputedMinor'>;
  };
  business: Business;
  payByDay?: Day;
}

/** The words that a bill's card, message and PDF share. */
export interface BillWords {
  title: string;
  rows: { label: string; value: string }[];
  /** Says that a part of the balance is disputed. */
  disputeNote?: string;
  /** Introduces the amount to pay. */
  request: string;
}

/** A bill's title has the year. */
const formatDay = (t: TFunction, day: Day): string => dayName(t, day, day);

export function getBillWords(
  t: TFunction,
  { bill, business: { currency }, payByDay }: BillFacts,
): BillWords {
  const { disputedMinor } = bill.party;
  const rows = bill.rows.map(row => {
    const name = t(`messages.bill.rows.${row.kind}`, {
      day: formatDay(t, bill.closingDay),
    });
    const hasSign = !isBalanceRow(row) || row.amountMinor < 0;
    return {
      label:
        row.kind === 'purchases'
          ? `${name} (${countPurchases(bill.items)})`
          : name,
      value: hasSign
        ? formatSignedMoney(row.amountMinor, currency)
        : formatMoney(row.amountMinor, currency),
    };
  });
  return {
    title: t('messages.bill.title', { month: monthName(t, bill.month) }),
    rows,
    disputeNote: disputedMinor
      ? t('messages.reminder.disputed', {
          amount: formatMoney(disputedMinor, currency),
        })
      : undefined,
    request: payByDay
      ? t('messages.bill.payBy', { day: formatDay(t, payByDay) })
      : t('messages.bill.payNow'),
  };
}

/** A purchase goes by its note or number, if it has one. Any other item also says what it is. */
export function formatBillItem(
  t: TFunction,
  { kind, entry }: BillItem,
): string {
  const details = entry
    ? [formatEntryNumber(t, entry), tidyLine(entry.note)].filter(Boolean)
    : [];
  if (kind !== 'credit' || details.length === 0)
    details.unshift(t(`messages.bill.items.${kind}`));
  return details.join(', ');
}

export function getBillValues(t: TFunction, facts: BillFacts): TemplateValues {
  const { bill, business, payByDay } = facts;
  const { rows, disputeNote, request } = getBillWords(t, facts);
  const lines = rows.map(({ label, value }) => `${label}: ${value}`);
  return {
    name: bill.party.name,
    shop: business.name,
    month: monthName(t, bill.month),
    amount: formatMoney(bill.party.balanceMinor, business.currency),
    details: [...lines, disputeNote].filter(Boolean).join('\n'),
    payment: [payByDay && request, formatHowToPay(t, business)]
      .filter(Boolean)
      .join('\n'),
  };
}
