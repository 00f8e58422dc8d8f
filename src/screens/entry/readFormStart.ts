import {
  active,
  getAllocationLimits,
  getCatalog,
  getPartyDetail,
  getRecord,
  listAttachments,
  listCategoryIdsByUse,
  listRecentEntries,
  openBillsPage,
  type PartyDetail,
  requireRecord,
  type Transaction,
} from '../../database';
import { findLastEntry } from '../../domain/ledger/entrySuggestions';
import {
  draftOf,
  type EntryDraft,
  newDraft,
} from '../../domain/ledger/entryDraft';
import { type AmountFormat, amountText } from '../../domain/money/typedAmount';
import type { Entry } from '../../domain/records';
import type { RootRoutes } from '../../navigation/types';

type Params = RootRoutes['EntryForm'];

/** Everything that the form's first render needs, so that no control moves after it. */
export interface FormStart {
  draft: EntryDraft;
  party?: PartyDetail;
  /** The draft was typed before the app was last closed. */
  isResumed: boolean;
  /** Newest first. Empty for an edit. */
  recentEntries: readonly Entry[];
  categoryIdsByUse: readonly string[];
  hasSeveralOpenBills: boolean;
}

/** Returns the only active account other than `sourceAccountId`, or undefined if there are several. */
async function findDefaultDestinationId(
  tx: Transaction,
  sourceAccountId: string,
): Promise<string | undefined> {
  const { accounts } = await getCatalog(tx);
  const candidates = active(accounts).filter(
    ({ id }) => id !== sourceAccountId,
  );
  return candidates.length === 1 ? candidates[0]?.id : undefined;
}

/** Returns the form's initial values: a resumed draft, an existing entry, or a new entry's defaults. */
async function readInitialDraft(
  tx: Transaction,
  params: Params,
  format: AmountFormat,
): Promise<EntryDraft> {
  if ('draft' in params) return params.draft;
  if ('entryId' in params) {
    const entry = await requireRecord(tx, 'entries', params.entryId);
    const [photos, party, allocations] = await Promise.all([
      listAttachments(tx, entry.id),
      getRecord(tx, 'parties', entry.partyId),
      getAllocationLimits(tx, entry),
    ]);
    return {
      ...draftOf(entry, photos, format, party?.creditDays),
      allocations,
    };
  }

  const { amountMinor, ...start } = params;
  const draft = newDraft(start);
  if (amountMinor) draft.amount = amountText(amountMinor, format);
  if (draft.kind === 'transfer')
    draft.toAccountId ??= await findDefaultDestinationId(tx, draft.accountId);
  return draft;
}

/** The helper's entry is dated on the day it is saved, and is offered none of the owner's amounts and notes. */
function limitToHelper(start: FormStart): FormStart {
  return {
    ...start,
    draft: { ...start.draft, date: undefined },
    recentEntries: start.recentEntries.filter(entry => entry.byHelper),
  };
}

export async function readFormStart(
  tx: Transaction,
  params: Params,
  format: AmountFormat,
): Promise<FormStart> {
  const draft = await readInitialDraft(tx, params, format);
  const { original, partyId } = draft;
  const [party, recentEntries, categoryIdsByUse, openBills] = await Promise.all(
    [
      getPartyDetail(tx, partyId),
      original ? [] : listRecentEntries(tx, partyId),
      partyId ? [] : listCategoryIdsByUse(tx),
      partyId ? openBillsPage(tx, partyId, { limit: 1 }) : undefined,
    ],
  );
  const isResumed = 'draft' in params;
  // A party whose last bill had a number gets the field at once.
  const isNumbered =
    !isResumed && findLastEntry(recentEntries, { kind: 'credit' })?.billNumber;
  const start = {
    draft: isNumbered ? { ...draft, billNumber: '' } : draft,
    party,
    isResumed,
    recentEntries,
    categoryIdsByUse,
    hasSeveralOpenBills: openBills?.next !== undefined,
  };
  return tx.role === 'helper' ? limitToHelper(start) : start;
}
