import type { TFunction } from 'i18next';
import { type Day, monthOf } from '../domain/calendar/days';
import { getBillDaysLate } from '../domain/ledger/bills';
import type { PartySummary } from '../domain/ledger/partyList';
import {
  type OpenBill,
  pressingPart,
  selectNamedBills,
} from '../domain/messages/reminders';
import type { TemplateValues } from '../domain/messages/templates';
import type { Business } from '../domain/records';
import { dayName, monthName } from './dayWords';
import { formatMoney } from './money';
import { formatHowToPay } from './paperWords';

export interface ReminderFacts {
  party: PartySummary;
  openBills: readonly OpenBill[];
  business: Business;
  today: Day;
}

/** Returns a line for each numbered bill and one for the rest of the balance, or none if no bill has a number. */
function formatBillLines(
  t: TFunction,
  { party, openBills, business: { currency }, today }: ReminderFacts,
): string[] {
  const { namedBills, otherMinor } = selectNamedBills(party, openBills);
  const lines = namedBills.map(({ entry, leftMinor }) => {
    const lateDays = getBillDaysLate(entry, today);
    return [
      t('messages.reminder.bill', {
        number: entry.billNumber,
        day: dayName(t, entry.date, today),
        amount: formatMoney(leftMinor, currency),
      }),
      lateDays > 0 && t('dues.daysLate', { count: lateDays }),
    ]
      .filter(Boolean)
      .join(', ');
  });
  if (lines.length > 0 && otherMinor > 0)
    lines.push(
      t('messages.reminder.otherBills', {
        amount: formatMoney(otherMinor, currency),
      }),
    );
  return lines.map(line => `• ${line}`);
}

export function getReminderValues(
  t: TFunction,
  facts: ReminderFacts,
): TemplateValues {
  const { party, business, today } = facts;
  const formatMinor = (minor: number): string =>
    formatMoney(minor, business.currency);
  const part = pressingPart(party, today);
  const details = [
    part &&
      t(`messages.reminder.${part.state}`, {
        amount: formatMinor(part.amountMinor),
        day: dayName(t, part.dueDate),
      }),
    ...formatBillLines(t, facts),
    party.disputedMinor &&
      t('messages.reminder.disputed', {
        amount: formatMinor(party.disputedMinor),
      }),
  ];
  return {
    name: party.name,
    shop: business.name,
    month: monthName(t, monthOf(today)),
    amount: formatMinor(party.balanceMinor),
    details: details.filter(Boolean).join('\n'),
    payment: formatHowToPay(t, business),
  };
}
