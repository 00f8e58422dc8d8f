import { type AmountFormat, amountText } from '../money/typedAmount';
import { REASONS_BY_KIND, resolveEntryKind } from '../records';
import { getAllocatedMinor } from './billChoices';
import { amountSoFar, type EntryDraft } from './entryDraft';

/** A reason goes with a kind that cannot have it. So a category turns Drawer short into an expense. */
function dropInvalidReason(draft: EntryDraft): Partial<EntryDraft> {
  const reasons =
    REASONS_BY_KIND[resolveEntryKind(draft.kind, draft.categoryId)];
  return { reason: reasons.find(reason => reason === draft.reason) };
}

/** Choosing the account at the other end of a transfer reverses the transfer. */
function swapTransferAccounts(
  before: EntryDraft,
  after: EntryDraft,
): Partial<EntryDraft> | undefined {
  if (after.accountId !== after.toAccountId) return undefined;
  if (after.accountId !== before.accountId)
    return { toAccountId: before.accountId };
  return before.toAccountId ? { accountId: before.toAccountId } : undefined;
}

/**
 * A discount was agreed for one remainder, so it is unticked when the remainder changes. A saved discount does not
 * depend on the party or the chosen bills.
 */
function untickStaleDiscount(
  before: EntryDraft,
  after: EntryDraft,
): Partial<EntryDraft> | undefined {
  const isStale =
    (['amount', 'kind', 'reason'] as const).some(
      field => after[field] !== before[field],
    ) ||
    (!after.discountMinor &&
      (after.partyId !== before.partyId ||
        after.allocations !== before.allocations));
  return isStale ? { settles: undefined, discountMinor: undefined } : undefined;
}

/** The amount follows the chosen bills, unless the user has typed another. */
function fillAmountFromBills(
  before: EntryDraft,
  after: EntryDraft,
  format: AmountFormat,
): Partial<EntryDraft> | undefined {
  if (
    after.original ||
    !after.allocations ||
    after.allocations === before.allocations
  )
    return undefined;
  const { amountMinor } = amountSoFar(after.amount, format);
  const isUntouched =
    amountMinor === 0 || amountMinor === getAllocatedMinor(before.allocations);
  return isUntouched
    ? { amount: amountText(getAllocatedMinor(after.allocations), format) }
    : undefined;
}

/** Applies the user's `changes` to `draft`, with the changes to other fields that follow from them. */
export function applyDraftChanges(
  draft: EntryDraft,
  changes: Partial<EntryDraft>,
  format: AmountFormat,
): EntryDraft {
  const changed = { ...draft, ...changes };
  return {
    ...changed,
    ...dropInvalidReason(changed),
    ...swapTransferAccounts(draft, changed),
    ...fillAmountFromBills(draft, changed, format),
    ...untickStaleDiscount(draft, changed),
  };
}
