import type { Day } from '../domain/calendar/days';
import { upiIdOf } from '../domain/money/upi';
import type { Business, Entry, Language, Reason } from '../domain/records';
import { tidyLine } from '../utils/text';
import { i18n } from '.';
import { formatEntryNumber } from './billWords';
import { dayName } from './dayWords';
import { formatMoney } from './money';

export interface EntryMessageFacts {
  /** An entry in a customer's ledger. */
  entry: Entry;
  /** The customer's current balance. */
  balanceMinor: number;
  business: Business;
  language: Language;
  today: Day;
}

type EventKey =
  Exclude<Reason, 'count' | 'owner'> | 'openingAdvance' | 'credit' | 'payment';

function getEventKey({ kind, reason }: Entry): EventKey {
  if (
    reason &&
    reason !== 'opening' &&
    reason !== 'count' &&
    reason !== 'owner'
  )
    return reason;
  if (kind === 'credit') return reason ? 'opening' : 'credit';
  return reason ? 'openingAdvance' : 'payment';
}

function getBalanceKey(balanceMinor: number): 'owed' | 'advance' | 'settled' {
  if (balanceMinor === 0) return 'settled';
  return balanceMinor > 0 ? 'owed' : 'advance';
}

/** Composes the message that tells a customer about an entry and their balance. */
export function composeEntryMessage({
  entry,
  balanceMinor,
  business,
  language,
  today,
}: EntryMessageFacts): string {
  const t = i18n.getFixedT(language);
  const money = (minor: number): string =>
    formatMoney(minor, business.currency);
  const details = [formatEntryNumber(t, entry), tidyLine(entry.note)]
    .filter(Boolean)
    .join(', ');
  const upiId = balanceMinor > 0 && upiIdOf(business);
  const sentences = [
    `${business.name}:`,
    t(`entry.message.events.${getEventKey(entry)}`, {
      amount: money(entry.amountMinor),
      day: dayName(t, entry.date, today),
      details: details && ` (${details})`,
    }),
    entry.paidNowMinor &&
      t('entry.message.paidNow', { amount: money(entry.paidNowMinor) }),
    entry.discountMinor &&
      t('entry.message.discount', { amount: money(entry.discountMinor) }),
    t(`entry.message.${getBalanceKey(balanceMinor)}`, {
      amount: money(Math.abs(balanceMinor)),
    }),
  ];
  const text = sentences.filter(Boolean).join(' ');
  return upiId ? `${text}\n${t('entry.message.upi', { upiId })}` : text;
}
