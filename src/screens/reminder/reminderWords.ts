import type { TFunction } from 'i18next';
import { type Day, dayAt } from '../../domain/calendar/days';
import { formatMoney } from '../../i18n/money';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { Business, Settings } from '../../domain/records';
import { pressingPart } from '../../domain/messages/reminders';
import { upiIdOf } from '../../domain/money/upi';
import { i18n } from '../../i18n';
import { dayName } from '../../i18n/dayWords';

export type Wording = Pick<Settings, 'reminderLanguage' | 'reminderTone'>;

export function reminderMessage(
  party: PartySummary,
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
