import type { CountryCode } from 'libphonenumber-js';
import { nextDue, overdueMinor, type Standing } from '../ledger/bills';
import type { Day } from '../calendar/days';
import { sumOf } from '../money/amounts';
import type { Entry, PartyType } from '../records';
import { getRecipient } from './recipient';
import { splitPhones } from './splitPhones';

/** Only a customer who owes is reminded. */
export function owesUs({
  type,
  balanceMinor,
}: {
  type: PartyType;
  balanceMinor: number;
}): boolean {
  return type === 'customer' && balanceMinor > 0;
}

/** The part of a balance that a reminder names, with its date: all that is overdue or, with nothing late, what falls due next. */
export function pressingPart(
  party: Standing,
  today: Day,
):
  | {
      state: 'coming' | 'late' | 'lateOnSeveral';
      amountMinor: number;
      dueDate: Day;
    }
  | undefined {
  const dueDate = nextDue(party);
  const firstMinor = party.dues.amountsMinor[0];
  if (!dueDate || !firstMinor) return undefined;
  const lateMinor = overdueMinor(party, today);
  if (lateMinor === 0)
    return { state: 'coming', amountMinor: firstMinor, dueDate };
  return {
    state: lateMinor > firstMinor ? 'lateOnSeveral' : 'late',
    amountMinor: lateMinor,
    dueDate,
  };
}

export interface OpenBill {
  entry: Entry;
  leftMinor: number;
}

/** How many of a party's oldest open bills to pass to `selectNamedBills`. */
export const REMINDER_BILL_COUNT = 50;
const MAX_NAMED_BILLS = 8;

/** Returns the first few of `openBills` that have a number, and the rest of the balance. */
export function selectNamedBills(
  { balanceMinor }: Standing,
  openBills: readonly OpenBill[],
): { namedBills: OpenBill[]; otherMinor: number } {
  const namedBills = openBills
    .filter(({ entry }) => entry.billNumber)
    .slice(0, MAX_NAMED_BILLS);
  return {
    namedBills,
    otherMinor: balanceMinor - sumOf(namedBills, bill => bill.leftMinor),
  };
}

const dialable = (phone = ''): string =>
  phone.replace('(0)', '').replace(/[^\d+]/g, '');

/** Dials the first number in `phone`. */
export function callLink(phone: string): string {
  return `tel:${dialable(splitPhones(phone)[0])}`;
}

/** `country` tells which of two numbers is the mobile. */
export function smsLink(
  phone: string | undefined,
  message: string,
  country?: CountryCode,
): string {
  const number = dialable(getRecipient(phone, country)?.text);
  return `sms:${number}?body=${encodeURIComponent(message)}`;
}
