import {
  getSignedMinor,
  isAccountOpening,
} from '../../domain/cash/balanceEntries';
import { toEntryInput } from '../../domain/ledger/draftPreview';
import type { DraftContext, EntryDraft } from '../../domain/ledger/entryDraft';
import {
  isUpiAccountOffered,
  OFFERED_UPI_ACCOUNT,
} from '../../domain/money/upi';
import type { Entry, EntryInput, PhotoInput } from '../../domain/records';
import type { Book } from '../book';
import { bookValue, type LocalValue } from '../localValues';
import { getCatalog } from '../queries/catalog';
import { type EntryDetail, getEntryDetail } from '../queries/entryDetail';
import type { InclusionQuestion } from '../queries/inclusion';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { includeOpeningInFirstCount } from './accountOpenings';
import { savePhotos } from './attachments';
import { saveAccount } from './catalog';
import { saveEditedEntry, saveEntry } from './entries';
import { includeInFigure } from './inclusion';
import { archiveParty } from './parties';

const DRAFTS_BY_ROLE = {
  owner: bookValue<EntryDraft>('entryDraft'),
  helper: bookValue<EntryDraft>('helperEntryDraft'),
};

/** The half-typed entry of the transaction's role, kept so that it outlives the app being killed. */
export const keptDraft: LocalValue<EntryDraft> = {
  get: tx => DRAFTS_BY_ROLE[tx.role].get(tx),
  set: (tx, draft) => DRAFTS_BY_ROLE[tx.role].set(tx, draft),
};

/** Returns the attachments of both roles' drafts. */
export async function listDraftPhotos(tx: Transaction): Promise<PhotoInput[]> {
  const drafts = await Promise.all(
    Object.values(DRAFTS_BY_ROLE).map(draft => draft.get(tx)),
  );
  return drafts.flatMap(draft => draft?.photos ?? []);
}

async function createOfferedAccount(
  tx: Transaction,
  { accountId, toAccountId }: EntryInput,
  currency: string,
): Promise<void> {
  if (![accountId, toAccountId].includes(OFFERED_UPI_ACCOUNT.id)) return;
  // Every plan has room for a second account.
  if (isUpiAccountOffered((await getCatalog(tx)).accounts, currency))
    await saveAccount(tx, OFFERED_UPI_ACCOUNT, 'free');
}

/** An account's opening balance affects the first count as it does in `saveAccountOpening`. */
async function saveFormEdit(
  tx: Transaction,
  original: Entry,
  edited: EntryInput,
): Promise<void> {
  const before = await getRecord(tx, 'entries', original.id);
  const after = await saveEditedEntry(tx, original, edited);
  if (before && isAccountOpening(before) && isAccountOpening(after))
    await includeOpeningInFirstCount(
      tx,
      after.accountId,
      getSignedMinor(after) - getSignedMinor(before),
    );
}

/** A party that gets a new bill returns to Home. */
async function unarchiveParty(
  tx: Transaction,
  partyId: string | undefined,
): Promise<void> {
  const party = await getRecord(tx, 'parties', partyId);
  if (!party?.archived) return;
  // It also skips the past days of the party's repeats, which the helper cannot do directly.
  const { role } = tx;
  tx.role = 'owner';
  await archiveParty(tx, party.id, false);
  tx.role = role;
}

/**
 * Atomically saves the entry and its photos, and clears the stored draft. Returns the saved entry's detail.
 * `inclusions` are the stated balances that already include the entry.
 */
export function saveDraft(
  book: Book,
  draft: EntryDraft,
  context: DraftContext,
  inclusions: readonly InclusionQuestion[] = [],
): Promise<EntryDetail | undefined> {
  return book.write(async tx => {
    const entry = toEntryInput(draft, context);
    await createOfferedAccount(tx, entry, context.format.currency);
    if (draft.original) await saveFormEdit(tx, draft.original, entry);
    else await saveEntry(tx, entry);
    for (const inclusion of inclusions) await includeInFigure(tx, inclusion);
    if (entry.kind === 'credit' && entry.partyId !== draft.original?.partyId)
      await unarchiveParty(tx, entry.partyId);
    if (draft.photos.length + draft.originalPhotos.length > 0)
      await savePhotos(tx, draft.id, draft.originalPhotos, draft.photos);
    keptDraft.set(tx, undefined);
    const detail = await getEntryDetail(tx, draft.id);
    // Storage drops undefined fields. Without them the next read is equal to this one, and renders nothing.
    return (
      detail && {
        ...detail,
        entry: JSON.parse(JSON.stringify(detail.entry)) as Entry,
      }
    );
  });
}
