import {
  hasDerivedOpeningId,
  isAccountOpening,
} from '../../domain/cash/balanceEntries';
import { daysLeftInBin } from '../../domain/records/bin';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import type { Tier } from '../../domain/plans/limits';
import {
  type Binnable,
  BUSINESS_ID,
  type Entry,
  getOwner,
  type Party,
  type Records,
} from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { getBinTimeMs } from '../binClock';
import { readPartyPostings } from '../derived/ledgerList';
import { editRecord } from '../putRecord';
import { getAccountOpening } from '../queries/accountOpenings';
import { isInUse } from '../queries/catalog';
import { getCount, listDifferenceEntries } from '../queries/drawer';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { findNamesake, hasRoomForAccount } from './catalog';
import { updateCountForEntry } from './differenceEdits';
import { editParty } from './parties';
import { skipStoppedDays } from './repeats';

/** An entry that is in the bin with its party moves only with that party. */
async function requireMovable(
  tx: Transaction,
  collection: Binnable,
  id: string,
): Promise<Records[Binnable]> {
  const record = await requireRecord(tx, collection, id);
  const owner = getOwner(collection, record);
  if (owner && (await getRecord(tx, owner.collection, owner.id))?.deleted)
    refuse('record', 'partyInBin');
  return record;
}

/** Why a record is deleted, if not by hand. It is stored on the record, so that every phone knows it. */
type DeletionCause = Pick<Entry, 'importUndone'> & Pick<Party, 'mergedInto'>;

async function setDeleted(
  tx: Transaction,
  collection: Binnable,
  id: string,
  deleted: boolean,
  { importUndone, mergedInto }: DeletionCause = {},
): Promise<unknown> {
  await skipStoppedDays(tx, collection, id);
  const patch = { id, deleted, deletedAt: deleted ? tx.nowMs : undefined };
  if (collection === 'parties')
    return editRecord(tx, collection, { ...patch, mergedInto });
  if (collection !== 'entries') return editRecord(tx, collection, patch);
  const before = await getRecord(tx, collection, id);
  return updateCountForEntry(
    tx,
    before,
    await editRecord(tx, collection, { ...patch, importUndone }),
  );
}

export async function moveToBin(
  tx: Transaction,
  collection: Binnable,
  id: string,
  cause?: DeletionCause,
): Promise<void> {
  const record = await requireMovable(tx, collection, id);
  if (collection === 'accounts' && id === MAIN_CASH_ID)
    refuse('record', 'mainCashFixed');
  if (
    (collection === 'accounts' || collection === 'categories') &&
    (await isInUse(tx, collection, id))
  )
    refuse('record', 'inUse');
  if (record.deleted) return;
  // Unlike an undone entry of a repeat, one that is deleted by hand is not offered again.
  if (
    collection === 'entries' &&
    (await requireRecord(tx, collection, id)).recording
  )
    await editRecord(tx, 'entries', { id, recording: 'adjusted' });
  await setDeleted(tx, collection, id, true, cause);
}

/**
 * Refuses to bring back an account's second opening balance, a count's second difference, or an entry that was
 * made under another currency or party type. A party with an empty ledger takes the entry's type.
 */
export async function admitEntry(tx: Transaction, entry: Entry): Promise<void> {
  const { currency } = await requireRecord(tx, 'business', BUSINESS_ID);
  if (entry.currency !== currency) refuse('record', 'entryOtherCurrency');
  if (isAccountOpening(entry)) {
    const { entries } = await getAccountOpening(tx, entry.accountId);
    const others = entries.filter(({ id }) => id !== entry.id);
    if (others.length > 0 && [entry, ...others].some(hasDerivedOpeningId))
      refuse('record', 'openingExists');
  }
  if (entry.reason === 'count' && (await getCount(tx, entry))) {
    const differences = await listDifferenceEntries(tx, entry);
    if (differences.some(({ id }) => id !== entry.id))
      refuse('record', 'differenceExists');
  }
  const party = await getRecord(tx, 'parties', entry.partyId);
  if (!party || party.type === entry.partyType) return;
  if ((await readPartyPostings(tx, party.id, 1)).length > 0)
    refuse('record', 'entryOtherPartyType');
  await editParty(tx, { id: party.id, type: entry.partyType });
}

/** Puts the book back as it was before `moveToBin`, whatever the plan. */
export async function undoMoveToBin(
  tx: Transaction,
  collection: Binnable,
  id: string,
): Promise<void> {
  const record = await requireMovable(tx, collection, id);
  if (!record.deleted) return;
  if (
    daysLeftInBin(
      record.deletedAt ?? record.updatedAt,
      await getBinTimeMs(tx),
    ) === 0
  )
    refuse('record', 'leftBin');
  if (collection === 'entries')
    await admitEntry(tx, await requireRecord(tx, collection, id));
  if (collection === 'accounts' || collection === 'categories') {
    const named = await requireRecord(tx, collection, id);
    if (await findNamesake(tx, collection, named))
      refuse('record', 'namesakeInBook');
  }
  await setDeleted(tx, collection, id, false);
}

/** `tier` matters for an account, which needs room in the plan to come back. */
export async function restoreFromBin(
  tx: Transaction,
  collection: Binnable,
  id: string,
  tier: Tier = 'free',
): Promise<void> {
  const hasRoom =
    collection !== 'accounts' ||
    (await requireRecord(tx, collection, id)).archived ||
    (await hasRoomForAccount(tx, id, tier));
  await undoMoveToBin(tx, collection, id);
  if (!hasRoom) refuse('record', 'accountLimit');
}
