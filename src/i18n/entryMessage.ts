import type { Day } from '../domain/calendar/days';
import type {
  Business,
  Entry,
  MessageLanguage,
  Reason,
} from '../domain/records';
import { tidyLine } from '../utils/text';
import { formatEntryNumber } from './billWords';
import { dayName } from './dayWords';
import { getMessageTranslator, isRightToLeft } from './messageLanguages';
import { formatMoney } from './money';
import { listPaymentLines } from './paperWords';

/** Sets a paragraph's direction, which a shop name in Latin letters would otherwise set. */
const RIGHT_TO_LEFT_MARK = '\u200f';

export interface EntryMessageFacts {
  /** An entry in a customer's ledger. */
  entry: Entry;
  /** The customer's current balance. */
  balanceMinor: number;
  business: Business;
  language: MessageLanguage;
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
  const t = getMessageTranslator(language);
  const formatMinor = (minor: number): string =>
    formatMoney(minor, business.currency);
  const details = [formatEntryNumber(t, entry), tidyLine(entry.note)]
    .filter(Boolean)
    .join(', ');
  const directionMark = isRightToLeft(language) ? RIGHT_TO_LEFT_MARK : '';
  const sentences = [
    `${directionMark}${business.name}${directionMark}:`,
    t(`messages.entry.events.${getEventKey(entry)}`, {
      amount: formatMinor(entry.amountMinor),
      day: dayName(t, entry.date, today),
      details: details && ` (${details})`,
    }),
    entry.paidNowMinor &&
      t('messages.entry.paidNow', { amount: formatMinor(entry.paidNowMinor) }),
    entry.discountMinor &&
      t('messages.entry.discount', {
        amount: formatMinor(entry.discountMinor),
      }),
    t(`messages.entry.${getBalanceKey(balanceMinor)}`, {
      amount: formatMinor(Math.abs(balanceMinor)),
    }),
  ];
  const text = sentences.filter(Boolean).join(' ');
  const paymentLines = balanceMinor > 0 ? listPaymentLines(business) : [];
  return [text, ...paymentLines].join('\n');
}
