import { addDays, type Day } from '../calendar/days';
import {
  isCalculation,
  optionalAmount,
  requireAmount,
} from '../money/typedAmount';
import {
  type EntryInput,
  fitAllocations,
  pickEntryInput,
  resolveEntryKind,
} from '../records';
import { MAIN_CASH_ID } from '../records/builtIns';
import type { ProblemCode } from '../records/refusal';
import { getAllocatedMinor } from './billChoices';
import { amountSoFar, type DraftContext, type EntryDraft } from './entryDraft';
import {
  getAccountEffectMinor,
  moneyDirection,
  partyEffectMinor,
} from './postings';

/** A remainder is offered as a discount up to this share of what was owed. */
const MAX_OFFERED_DISCOUNT_PERCENT = 10;

/** What a draft comes to so far. An amount that cannot be read yet counts as 0. */
export interface DraftPreview {
  amountMinor: number;
  amountProblem?: ProblemCode;
  date: Day;
  dueDate?: Day;
  /** The party's balance without this entry, and with it. */
  beforeMinor: number;
  afterMinor: number;
  overLimitMinor: number;
  canPayNow: boolean;
  canChooseBills: boolean;
  /** The discount that `settles` gives, or 0 if none is offered. */
  discountOfferMinor: number;
  movesMoney: boolean;
  /** What the entry adds to its account. */
  accountEffectMinor: number;
  /** The edit moves the entry between a customer and a supplier, so its money goes the other way. */
  reversesMoney: boolean;
}

function getDates(
  draft: EntryDraft,
  { today, party }: DraftContext,
): Pick<DraftPreview, 'date' | 'dueDate'> {
  const { kind, reason, date = today } = draft;
  if (kind !== 'credit' || draft.dueDate === null) return { date };
  const dayCount =
    draft.dueInDays ?? (reason === 'refund' ? undefined : party?.creditDays);
  const dueDate =
    draft.dueDate ??
    (dayCount === undefined ? undefined : addDays(date, dayCount));
  // An opening balance that is already overdue is dated on its due date.
  const isOverdueOpening = reason === 'opening' && dueDate && dueDate < date;
  return { date: isOverdueOpening ? dueDate : date, dueDate };
}

/** Returns what a payment is for: what it settled with a saved discount, or else the chosen bills or `balanceMinor`. */
function getOwedMinor(
  { original, allocations }: EntryDraft,
  amountMinor: number,
  balanceMinor: number,
): number {
  if (original?.discountMinor) return -partyEffectMinor(original);
  const billsMinor = getAllocatedMinor(allocations);
  return billsMinor >= amountMinor ? billsMinor : balanceMinor;
}

/** Returns a saved discount, or else a small remainder of what is owed. */
function getDiscountOfferMinor(
  draft: EntryDraft,
  amountMinor: number,
  balanceMinor: number,
): number {
  if (draft.kind !== 'payment' || draft.reason) return 0;
  if (draft.discountMinor) return draft.discountMinor;
  const owedMinor = getOwedMinor(draft, amountMinor, balanceMinor);
  const restMinor = Math.max(0, owedMinor - amountMinor);
  const isSmall = restMinor * 100 <= owedMinor * MAX_OFFERED_DISCOUNT_PERCENT;
  return isSmall || draft.settles ? restMinor : 0;
}

export function previewDraft(
  draft: EntryDraft,
  context: DraftContext,
): DraftPreview {
  const { format, party } = context;
  const { original, kind, reason } = draft;
  const { amountMinor = 0, problem } = amountSoFar(draft.amount, format);
  const beforeMinor =
    (party?.balanceMinor ?? 0) -
    (original && original.partyId === draft.partyId
      ? partyEffectMinor(original)
      : 0);
  const canPayNow = kind === 'credit' && !reason;
  const paidNow = canPayNow ? draft.paidNow : undefined;
  const discountOfferMinor = getDiscountOfferMinor(
    draft,
    amountMinor,
    beforeMinor,
  );
  const posting = {
    kind,
    reason,
    partyType: party?.type,
    amountMinor,
    paidNowMinor: paidNow
      ? amountSoFar(paidNow, format).amountMinor
      : undefined,
    discountMinor: draft.settles ? discountOfferMinor : undefined,
  };
  const afterMinor = beforeMinor + partyEffectMinor(posting);
  const direction = moneyDirection(posting);

  return {
    ...getDates(draft, context),
    amountMinor,
    amountProblem: problem,
    beforeMinor,
    afterMinor,
    canPayNow,
    canChooseBills: kind === 'payment' && reason !== 'opening',
    discountOfferMinor,
    overLimitMinor:
      kind === 'credit' && party?.creditLimitMinor
        ? Math.max(0, afterMinor - party.creditLimitMinor)
        : 0,
    movesMoney: direction !== 0 || paidNow !== undefined,
    accountEffectMinor: getAccountEffectMinor(posting),
    reversesMoney:
      original !== undefined &&
      original.partyType !== party?.type &&
      moneyDirection(original) * direction < 0,
  };
}

/** Returns the entry that a draft stands for, without the fields that the form hides. Refuses an amount that cannot be read. */
export function toEntryInput(
  draft: EntryDraft,
  context: DraftContext,
): EntryInput {
  const { format } = context;
  const { kind, amount } = draft;
  const preview = previewDraft(draft, context);
  const amountMinor = requireAmount('amount', amount, format);
  const discountMinor = draft.settles ? preview.discountOfferMinor : 0;
  const paidNowMinor = preview.canPayNow
    ? optionalAmount('paidNow', draft.paidNow ?? '', format)
    : undefined;
  const categoryId = kind === 'cash_in' ? undefined : draft.categoryId;
  const usesAccount = moneyDirection({ ...draft, paidNowMinor }) !== 0;
  const isBill = kind === 'credit';
  return pickEntryInput({
    ...draft,
    kind: resolveEntryKind(kind, categoryId),
    amountMinor,
    amountExpression: isCalculation(amount, format) ? amount : undefined,
    paidNowMinor,
    discountMinor: discountMinor || undefined,
    date: preview.date,
    dueDate: preview.dueDate,
    accountId: usesAccount
      ? draft.accountId
      : (draft.original?.accountId ?? MAIN_CASH_ID),
    categoryId,
    billNumber: (isBill && draft.billNumber) || undefined,
    disputed: isBill ? draft.disputed : undefined,
    reference: (kind === 'payment' && draft.reference) || undefined,
    allocations:
      preview.canChooseBills && draft.allocations
        ? fitAllocations(draft.allocations, amountMinor + discountMinor)
        : undefined,
  });
}
