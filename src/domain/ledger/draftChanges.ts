import { REASONS_BY_KIND, resolveEntryKind } from '../records';
import type { EntryDraft } from './entryDraft';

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

/** A discount was agreed for one remainder, so it is unticked when the remainder changes. A saved discount has a fixed amount, and stays. */
function untickStaleDiscount(
  before: EntryDraft,
  after: EntryDraft,
): Partial<EntryDraft> | undefined {
  const isStale = (['amount', 'kind', 'reason', 'partyId'] as const).some(
    field => after[field] !== before[field],
  );
  return isStale ? { settles: undefined } : undefined;
}

/** Applies the user's `changes` to `draft`, with the changes to other fields that follow from them. */
export function applyDraftChanges(
  draft: EntryDraft,
  changes: Partial<EntryDraft>,
): EntryDraft {
  const changed = { ...draft, ...changes };
  return {
    ...changed,
    ...dropInvalidReason(changed),
    ...swapTransferAccounts(draft, changed),
    ...untickStaleDiscount(draft, changed),
  };
}
