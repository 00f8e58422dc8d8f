import { MAIN_CASH_ID } from '../records/builtIns';
import { addDays, type Day, daysBetween } from '../calendar/days';
import type { ProblemCode } from '../records/refusal';
import { newId } from '../records/ids';
import { moneyDirection, partyEffectMinor } from './postings';
import {
  type Entry,
  type EntryInput,
  type PartyType,
  type PhotoInput,
  pickEntryInput,
  resolveEntryKind,
} from '../records';
import {
  type AmountFormat,
  amountText,
  isCalculation,
  optionalAmount,
  parseAmount,
  requireAmount,
} from '../money/typedAmount';

/** The due-date shortcuts, in days after the entry's date. */
export const CREDIT_TERMS_DAYS = [7, 15, 30];
/** A remainder is offered as a discount up to this share of what was owed. */
const MAX_OFFERED_DISCOUNT_PERCENT = 10;

/** What a new entry starts with. */
export type NewEntry = Pick<Entry, 'kind'> &
  Partial<
    Pick<
      Entry,
      'reason' | 'partyId' | 'accountId' | 'toAccountId' | 'categoryId' | 'date'
    >
  >;

/** The Entry Form's input. Its ids are made before the first try at saving, so a second try is harmless. */
export interface EntryDraft extends Omit<
  EntryInput,
  'amountMinor' | 'date' | 'dueDate'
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
  /** The id for the payment that `paidNow` makes, or the discount that `settles` makes. */
  pairId: string;
  paidNow?: string;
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

/** What a draft comes to so far. An amount that cannot be read yet counts as 0. */
export interface DraftPreview {
  amountMinor: number;
  amountProblem?: ProblemCode;
  date: Day;
  dueDate?: Day;
  /** The party's balance without this entry, and with it and its pair. */
  beforeMinor: number;
  afterMinor: number;
  overLimitMinor: number;
  canPayNow: boolean;
  /** The discount that `settles` gives, or 0 if none is offered. */
  discountOfferMinor: number;
  movesMoney: boolean;
  /** What the entry adds to its account. */
  accountEffectMinor: number;
  /** The edit moves the entry between a customer and a supplier, so its money goes the other way. */
  reversesMoney: boolean;
}

export function newDraft({
  accountId = MAIN_CASH_ID,
  ...start
}: NewEntry): EntryDraft {
  return {
    ...start,
    id: newId(),
    pairId: newId(),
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
  const { amountMinor, kind, ...fields } = pickEntryInput(original);
  return {
    // As cash out with a category, an expense can lose its category or change direction.
    ...newDraft({ kind: kind === 'expense' ? 'cash_out' : kind }),
    ...fields,
    ...getDueFields(original, creditDays),
    original,
    photos,
    amount: getAmountInput(original, format),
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

function getDueDate(
  draft: EntryDraft,
  date: Day,
  creditDays: number | undefined,
): Day | undefined {
  if (draft.kind !== 'credit' || draft.dueDate === null) return undefined;
  const dayCount =
    draft.dueInDays ?? (draft.reason === 'refund' ? undefined : creditDays);
  return (
    draft.dueDate ??
    (dayCount === undefined ? undefined : addDays(date, dayCount))
  );
}

function getDiscountOfferMinor(
  draft: EntryDraft,
  amountMinor: number,
  owedMinor: number,
): number {
  if (draft.original || draft.kind !== 'payment' || draft.reason) return 0;
  const restMinor = Math.max(0, owedMinor - amountMinor);
  const isSmall = restMinor * 100 <= owedMinor * MAX_OFFERED_DISCOUNT_PERCENT;
  return isSmall || draft.settles ? restMinor : 0;
}

export function previewOf(
  draft: EntryDraft,
  { today, format, party }: DraftContext,
): DraftPreview {
  const { original, kind, reason } = draft;
  const { amountMinor = 0, problem } = amountSoFar(draft.amount, format);
  const chosenDate = draft.date ?? today;
  const dueDate = getDueDate(draft, chosenDate, party?.creditDays);

  const beforeMinor =
    (party?.balanceMinor ?? 0) -
    (original && original.partyId === draft.partyId
      ? partyEffectMinor(original)
      : 0);
  const canPayNow = !original && !reason && kind === 'credit';
  const paidNowMinor = canPayNow
    ? (amountSoFar(draft.paidNow ?? '', format).amountMinor ?? 0)
    : 0;
  const discountOfferMinor = getDiscountOfferMinor(
    draft,
    amountMinor,
    beforeMinor,
  );
  const discountMinor = draft.settles ? discountOfferMinor : 0;
  const afterMinor =
    beforeMinor +
    partyEffectMinor({ kind, amountMinor }) -
    paidNowMinor -
    discountMinor;
  const direction = moneyDirection({ kind, reason, partyType: party?.type });

  return {
    amountMinor,
    amountProblem: problem,
    // An opening balance that is already overdue is dated on its due date.
    date:
      reason === 'opening' && dueDate && dueDate < chosenDate
        ? dueDate
        : chosenDate,
    dueDate,
    beforeMinor,
    afterMinor,
    canPayNow,
    discountOfferMinor,
    overLimitMinor:
      kind === 'credit' && party?.creditLimitMinor
        ? Math.max(0, afterMinor - party.creditLimitMinor)
        : 0,
    movesMoney: direction !== 0 || (canPayNow && draft.paidNow !== undefined),
    accountEffectMinor: direction * amountMinor,
    reversesMoney:
      original !== undefined &&
      original.partyType !== party?.type &&
      moneyDirection(original) * direction < 0,
  };
}

/** The entry that a draft stands for, followed by its pair if it has one. Refuses an amount that cannot be read. */
export function entriesOf(
  draft: EntryDraft,
  context: DraftContext,
): [entry: EntryInput, pair?: EntryInput] {
  const { kind, partyId } = draft;
  const { date, dueDate, canPayNow, discountOfferMinor, movesMoney } =
    previewOf(draft, context);
  const shared = {
    date,
    partyId,
    accountId: movesMoney
      ? draft.accountId
      : (draft.original?.accountId ?? MAIN_CASH_ID),
  };
  const amountMinor = requireAmount('amount', draft.amount, context.format);
  const categoryId = kind === 'cash_in' ? undefined : draft.categoryId;
  const entry = pickEntryInput({
    ...draft,
    ...shared,
    kind: resolveEntryKind(kind, categoryId),
    amountMinor,
    amountExpression: isCalculation(draft.amount, context.format)
      ? draft.amount
      : undefined,
    dueDate,
    categoryId,
  });

  const pair = { ...shared, id: draft.pairId, kind: 'payment' } as const;
  const paidMinor =
    canPayNow && optionalAmount('paidNow', draft.paidNow ?? '', context.format);
  if (paidMinor) return [entry, { ...pair, amountMinor: paidMinor }];
  return draft.settles && discountOfferMinor > 0
    ? [entry, { ...pair, reason: 'discount', amountMinor: discountOfferMinor }]
    : [entry];
}
