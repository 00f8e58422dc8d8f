import { MAIN_CASH_ID } from '../records/builtIns';
import { addDays, type Day } from '../calendar/days';
import { normalizeSign } from '../cash/openingDraft';
import { newId } from '../records/ids';
import type { EntryInput, Party, PartyInput, PartyType } from '../records';
import { refuse } from '../records/refusal';
import { plainFigures } from '../../utils/text';
import {
  type AmountFormat,
  amountText,
  optionalAmount,
} from '../money/typedAmount';

/** The Party Form's input, as typed. */
export interface PartyDraft extends Pick<Party, 'id' | 'type' | 'name'> {
  phone: string;
  notes: string;
  creditLimit: string;
  creditDays: string;
  openingId: string;
  opening: string;
  /** Owed, or an advance. */
  openingKind: 'credit' | 'payment';
  /** Undefined follows `creditDays`, and null is a choice of no due date. */
  dueDate?: Day | null;
}

/** What was searched for goes into the phone if it is a number, and otherwise into the name. */
export function newPartyDraft(type: PartyType, nameOrPhone = ''): PartyDraft {
  const isPhone = /^[\d ()+/-]{6,}$/.test(plainFigures(nameOrPhone));
  return {
    id: newId(),
    type,
    name: isPhone ? '' : nameOrPhone,
    phone: isPhone ? nameOrPhone : '',
    notes: '',
    creditLimit: '',
    creditDays: '',
    openingId: newId(),
    opening: '',
    openingKind: 'credit',
  };
}

export function partyDraftOf(
  {
    id,
    type,
    name,
    phone = '',
    notes = '',
    creditLimitMinor,
    creditDays,
  }: Party,
  format: AmountFormat,
): PartyDraft {
  return {
    ...newPartyDraft(type),
    id,
    name,
    phone,
    notes,
    creditLimit: creditLimitMinor ? amountText(creditLimitMinor, format) : '',
    creditDays: String(creditDays ?? ''),
  };
}

function parseCreditDays(typed: string): number | undefined {
  const digits = /^(\d{1,4}) ?(days?|दिन)?$/i.exec(plainFigures(typed))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function readCreditDays(typed: string): number | undefined {
  if (plainFigures(typed) === '') return undefined;
  return parseCreditDays(typed) ?? refuse('creditDays', 'creditDaysInvalid');
}

export function partyOf(
  { id, type, name, phone, notes, creditLimit, creditDays }: PartyDraft,
  format: AmountFormat,
): PartyInput {
  return {
    id,
    type,
    name,
    phone,
    notes,
    creditLimitMinor: optionalAmount('creditLimit', creditLimit, format),
    creditDays: readCreditDays(creditDays),
  };
}

/** Returns the chosen due date of an owed opening balance or, if none was chosen, the one that the credit days give. */
export function getOpeningDueDate(
  { openingKind, dueDate, creditDays }: PartyDraft,
  today: Day,
): Day | undefined {
  if (openingKind !== 'credit' || dueDate === null) return undefined;
  const days = parseCreditDays(creditDays);
  return dueDate ?? (days === undefined ? undefined : addDays(today, days));
}

/** Turns an opening balance that was typed with a minus into an advance. */
export function normalizeOpening(draft: PartyDraft): PartyDraft {
  const { amount, sign } = normalizeSign({
    amount: draft.opening,
    sign: 'held',
  });
  return sign === 'held'
    ? draft
    : { ...draft, opening: amount, openingKind: 'payment' };
}

/** A balance from the paper book may be overdue already. It is then dated on its due date. */
export function openingOf(
  typed: PartyDraft,
  format: AmountFormat,
  today: Day,
): EntryInput | undefined {
  const draft = normalizeOpening(typed);
  const amountMinor = optionalAmount('opening', draft.opening, format);
  if (!amountMinor) return undefined;
  const dueDate = getOpeningDueDate(draft, today);
  return {
    id: draft.openingId,
    kind: draft.openingKind,
    reason: 'opening',
    partyId: draft.id,
    accountId: MAIN_CASH_ID,
    amountMinor,
    dueDate,
    date: dueDate && dueDate < today ? dueDate : today,
  };
}
