import type { TFunction } from 'i18next';
import { type Day, dayAt } from '../../domain/calendar/days';
import { formatMoney } from '../../i18n/money';
import { getBillDaysLate } from '../../domain/ledger/bills';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { Business, Settings } from '../../domain/records';
import {
  type OpenBill,
  pressingPart,
  selectNamedBills,
} from '../../domain/messages/reminders';
import { upiIdOf } from '../../domain/money/upi';
import { i18n } from '../../i18n';
import { dayName } from '../../i18n/dayWords';

export type Wording = Pick<Settings, 'reminderLanguage' | 'reminderTone'>;

/** Returns a line for each numbered bill and one for the rest of the balance, or none if no bill has a number. */
function formatBillLines(
  t: TFunction,
  party: PartySummary,
  openBills: readonly OpenBill[],
  currency: string,
  today: Day,
): string[] {
  const { namedBills, otherMinor } = selectNamedBills(party, openBills);
  const lines = namedBills.map(({ entry, leftMinor }) => {
    const lateDays = getBillDaysLate(entry, today);
    return [
      t('reminder.bill', {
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
      t('reminder.otherBills', { amount: formatMoney(otherMinor, currency) }),
    );
  return lines.map(line => `• ${line}`);
}

export function reminderMessage(
  party: PartySummary,
  openBills: readonly OpenBill[],
  business: Business,
  { reminderLanguage, reminderTone }: Wording,
  today: Day,
): string {
  const t = i18n.getFixedT(reminderLanguage);
  const money = (minor: number): string =>
    formatMoney(minor, business.currency);
  const part = pressingPart(party, today);
  const upiId = upiIdOf(business);
  return [
    t(`reminder.${reminderTone}.greeting`, { name: party.name }),
    t(`reminder.${reminderTone}.balance`, {
      business: business.name,
      amount: money(party.balanceMinor),
    }),
    part &&
      t(`reminder.part.${part.state}`, {
        amount: money(part.amountMinor),
        day: dayName(t, part.dueDate),
      }),
    ...formatBillLines(t, party, openBills, business.currency, today),
    party.disputedMinor &&
      t('reminder.disputed', { amount: money(party.disputedMinor) }),
    t(`reminder.${reminderTone}.request`),
    upiId && t('reminder.upi', { upiId }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function remindedWords(
  t: TFunction,
  atMs: number | undefined,
  today: Day,
): string {
  if (atMs === undefined) return t('reminder.never');
  const day = dayAt(atMs);
  return day === today
    ? t('reminder.openedToday')
    : t('reminder.openedOn', { day: dayName(t, day, today) });
}
