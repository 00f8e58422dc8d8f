import { type Day, daysBetween } from '../calendar/days';
import {
  type AmountFormat,
  amountText,
  parseAmount,
} from '../money/typedAmount';
import {
  type Entry,
  type EntryInput,
  type PartyType,
  type PhotoInput,
  pickEntryInput,
} from '../records';
import { MAIN_CASH_ID } from '../records/builtIns';
import { newId } from '../records/ids';

/** The due-date shortcuts, in days after the entry's date. */
export const CREDIT_TERMS_DAYS = [7, 15, 30];

/** What a new entry starts with. */
export type NewEntry = Pick<Entry, 'kind'> &
  Partial<
    Pick<
      Entry,
      | 'reason'
      | 'partyId'
      | 'accountId'
      | 'toAccountId'
      | 'categoryId'
      | 'date'
      | 'allocations'
    >
  >;

/**
 * The Entry Form's input. Its id is made before the first try at saving, so a second try is harmless.
 * `allocations` holds the most that each chosen bill may get, and `discountMinor` a discount that is already saved.
 * A text field that is undefined is not shown.
 */
export interface EntryDraft extends Omit<
  EntryInput,
  'amountMinor' | 'paidNowMinor' | 'date' | 'dueDate'
> {
  note: string;
  /** The entry being edited, as it was. */
  original?: Entry;
  amount: string;
  /** Left out, it is whichever day is today. */
  date?: Day;
  /** A fixed due date, or `null` for none. Left out, it is counted from `date`. */
  dueDate?: Day | null;
  /** The days to count. Left out, they are the party's credit days. */
  dueInDays?: number;
  paidNow?: string;
  /** The offered discount is ticked. */
  settles?: boolean;
  photos: readonly PhotoInput[];
  originalPhotos: readonly PhotoInput[];
}

export interface DraftContext {
  today: Day;
  format: AmountFormat;
  party?: {
    type: PartyType;
    balanceMinor: number;
    creditDays?: number;
    creditLimitMinor?: number;
  };
}

export function newDraft({
  accountId = MAIN_CASH_ID,
  ...start
}: NewEntry): EntryDraft {
  return {
    ...start,
    id: newId(),
    accountId,
    amount: '',
    note: '',
    photos: [],
    originalPhotos: [],
  };
}

/** The start of "Add another". Someone who is copying in an earlier day's entries stays on that day. */
export function getNextEntry(entry: Entry, today: Day): NewEntry {
  const { kind, reason, partyId, accountId, toAccountId, date } = entry;
  return {
    kind,
    reason: reason === 'opening' ? undefined : reason,
    partyId,
    accountId,
    toAccountId,
    date: date === today ? undefined : date,
  };
}

/** Returns the text for an entry's amount field: its typed calculation, if this phone reads that as the same amount. */
export function getAmountInput(
  { amountMinor, amountExpression = '' }: Entry,
  format: AmountFormat,
): string {
  return parseAmount(amountExpression, format).amountMinor === amountMinor
    ? amountExpression
    : amountText(amountMinor, format);
}

/** A saved due date that matches the party's credit days, or a shortcut, is recounted by an edit. */
function getDueFields(
  { date, dueDate, reason }: Entry,
  creditDays: number | undefined,
): Pick<EntryDraft, 'dueDate' | 'dueInDays'> {
  if (!dueDate) return { dueDate: null };
  const dueInDays = daysBetween(date, dueDate);
  if (dueInDays === creditDays && reason !== 'refund')
    return { dueDate: undefined };
  return CREDIT_TERMS_DAYS.includes(dueInDays)
    ? { dueDate: undefined, dueInDays }
    : { dueDate };
}

/** `creditDays` are those of the entry's party. */
export function draftOf(
  original: Entry,
  photos: readonly PhotoInput[],
  format: AmountFormat,
  creditDays?: number,
): EntryDraft {
  const { amountMinor, paidNowMinor, kind, ...fields } =
    pickEntryInput(original);
  return {
    // As cash out with a category, an expense can lose its category or change direction.
    ...newDraft({ kind: kind === 'expense' ? 'cash_out' : kind }),
    ...fields,
    ...getDueFields(original, creditDays),
    original,
    photos,
    amount: getAmountInput(original, format),
    paidNow: paidNowMinor ? amountText(paidNowMinor, format) : undefined,
    settles: original.discountMinor ? true : undefined,
    originalPhotos: photos,
  };
}

/** While a sum is being typed, the sign at its end is not yet a mistake. */
export function amountSoFar(
  typed: string,
  format: AmountFormat,
): ReturnType<typeof parseAmount> {
  const whole = parseAmount(typed.trim() || '0', format, 0);
  return whole.problem === 'amountUnfinished'
    ? parseAmount(typed.trim().slice(0, -1), format, 0)
    : whole;
}
