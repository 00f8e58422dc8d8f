import { MAIN_CASH_ID } from '../records/builtIns';
import { addDays, type Day } from '../calendar/days';
import { newId } from '../records/ids';
import { moneyDirection, partyEffectMinor } from './postings';
import {
  type Entry,
  type EntryInput,
  type EntryKind,
  type PartyType,
  type PhotoInput,
  pickEntryInput,
  REASONS_BY_KIND,
  resolveEntryKind,
} from '../records';
import {
  type AmountFormat,
  amountText,
  optionalAmount,
  parseAmount,
  requireAmount,
} from '../money/typedAmount';

/** What a new entry starts with. */
export type NewEntry = Pick<Entry, 'kind'> &
  Partial<Pick<Entry, 'partyId' | 'accountId' | 'categoryId' | 'date'>>;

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
  /** Left out, the party's credit days decide; `null` is no due date. */
  dueDate?: Day | null;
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
  date: Day;
  dueDate?: Day;
  /** The party's balance without this entry, and with it and its pair. */
  beforeMinor: number;
  afterMinor: number;
  overLimitMinor: number;
  canPayNow: boolean;
  /** What is left after this payment, which a discount could settle. */
  restMinor: number;
  movesMoney: boolean;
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

export function draftOf(
  original: Entry,
  photos: readonly PhotoInput[],
  format: AmountFormat,
): EntryDraft {
  const {
    amountMinor,
    kind,
    dueDate = null,
    ...fields
  } = pickEntryInput(original);
  return {
    // As cash out with a category, an expense can lose its category or change direction.
    ...newDraft({ kind: kind === 'expense' ? 'cash_out' : kind }),
    ...fields,
    original,
    dueDate,
    photos,
    amount: amountText(amountMinor, format),
    originalPhotos: photos,
  };
}

/** The changes that turn a draft the other way. A reason that both ways have is kept. */
export function turnedTo(
  kind: EntryKind,
  { reason }: EntryDraft,
): Partial<EntryDraft> {
  return { kind, reason: REASONS_BY_KIND[kind].find(each => each === reason) };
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

export function previewOf(
  draft: EntryDraft,
  { today, format, party }: DraftContext,
): DraftPreview {
  const { original, kind, reason } = draft;
  const soFar = (typed = ''): number =>
    amountSoFar(typed, format).amountMinor ?? 0;
  const amountMinor = soFar(draft.amount);
  const date = draft.date ?? today;
  const usualDue =
    party?.creditDays === undefined || reason === 'refund'
      ? undefined
      : addDays(date, party.creditDays);

  const beforeMinor =
    (party?.balanceMinor ?? 0) -
    (original && original.partyId === draft.partyId
      ? partyEffectMinor(original)
      : 0);
  const isPlainAndNew = !original && !reason;
  const canPayNow = isPlainAndNew && kind === 'credit';
  const restMinor =
    isPlainAndNew && kind === 'payment' && amountMinor > 0
      ? Math.max(0, beforeMinor - amountMinor)
      : 0;
  const pairMinor =
    (canPayNow ? soFar(draft.paidNow) : 0) + (draft.settles ? restMinor : 0);
  const afterMinor =
    beforeMinor + partyEffectMinor({ kind, amountMinor }) - pairMinor;

  return {
    amountMinor,
    date,
    beforeMinor,
    afterMinor,
    canPayNow,
    restMinor,
    dueDate:
      kind !== 'credit' || draft.dueDate === null
        ? undefined
        : (draft.dueDate ?? usualDue),
    overLimitMinor:
      kind === 'credit' && party?.creditLimitMinor
        ? Math.max(0, afterMinor - party.creditLimitMinor)
        : 0,
    movesMoney:
      moneyDirection(draft) !== 0 || (canPayNow && draft.paidNow !== undefined),
  };
}

/** The entry that a draft stands for, followed by its pair if it has one. Refuses an amount that cannot be read. */
export function entriesOf(
  draft: EntryDraft,
  context: DraftContext,
): [entry: EntryInput, pair?: EntryInput] {
  const { kind, partyId } = draft;
  const { date, dueDate, canPayNow, restMinor, movesMoney } = previewOf(
    draft,
    context,
  );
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
    dueDate,
    categoryId,
  });

  const pair = { ...shared, id: draft.pairId, kind: 'payment' } as const;
  const paidMinor =
    canPayNow && optionalAmount('paidNow', draft.paidNow ?? '', context.format);
  if (paidMinor) return [entry, { ...pair, amountMinor: paidMinor }];
  return draft.settles && restMinor > 0
    ? [entry, { ...pair, reason: 'discount', amountMinor: restMinor }]
    : [entry];
}
