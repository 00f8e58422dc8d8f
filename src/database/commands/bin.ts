import { daysLeftInBin } from '../../domain/records/bin';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import type { Tier } from '../../domain/plans/limits';
import { type Binnable, getOwner, type Records } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord } from '../putRecord';
import { isInUse } from '../queries/catalog';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { findNamesake, hasRoomForAccount } from './catalog';
import { updateCountForEntry } from './differenceEdits';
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

async function setDeleted(
  tx: Transaction,
  collection: Binnable,
  id: string,
  deleted: boolean,
): Promise<unknown> {
  const patch = { id, deleted, deletedAt: deleted ? tx.nowMs : undefined };
  if (collection !== 'entries') return editRecord(tx, collection, patch);
  const before = await getRecord(tx, collection, id);
  return updateCountForEntry(
    tx,
    before,
    await editRecord(tx, collection, patch),
  );
}

export async function moveToBin(
  tx: Transaction,
  collection: Binnable,
  id: string,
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
  if ('recording' in record && record.recording)
    await editRecord(tx, 'entries', { id, recording: 'adjusted' });
  await setDeleted(tx, collection, id, true);
}

/** Puts the book back as it was before `moveToBin`, whatever the plan. */
export async function undoMoveToBin(
  tx: Transaction,
  collection: Binnable,
  id: string,
): Promise<void> {
  const record = await requireMovable(tx, collection, id);
  if (!record.deleted) return;
  if (daysLeftInBin(record.deletedAt ?? record.updatedAt, tx.nowMs) === 0)
    refuse('record', 'leftBin');
  if (collection === 'accounts' || collection === 'categories') {
    const named = await requireRecord(tx, collection, id);
    if (await findNamesake(tx, collection, named))
      refuse('record', 'namesakeInBook');
  }
  await setDeleted(tx, collection, id, false);
  await skipStoppedDays(tx, { collection, id }, record.updatedAt);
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
