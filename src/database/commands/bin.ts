import { daysLeftInBin } from '../../domain/records/bin';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import type { Tier } from '../../domain/plans/limits';
import type { Records } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord } from '../putRecord';
import { isInUse } from '../queries/catalog';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { checkRoomForAccount } from './catalog';

export type Binnable = 'entries' | 'parties' | 'accounts' | 'categories';

/** An entry that is in the bin with its party moves only with that party. */
async function requireMovable(
  tx: Transaction,
  collection: Binnable,
  id: string,
): Promise<Records[Binnable]> {
  const record = await requireRecord(tx, collection, id);
  if (
    'partyId' in record &&
    (await getRecord(tx, 'parties', record.partyId))?.deleted
  )
    refuse('record', 'partyInBin');
  return record;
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
  if (!record.deleted)
    await editRecord(tx, collection, {
      ...record,
      deleted: true,
      deletedAt: tx.nowMs,
    });
}

/** `tier` matters for an account, which needs room in the plan to come back. */
export async function restoreFromBin(
  tx: Transaction,
  collection: Binnable,
  id: string,
  tier: Tier = 'free',
): Promise<void> {
  const record = await requireMovable(tx, collection, id);
  if (!record.deleted) return;
  if (daysLeftInBin(record.deletedAt ?? record.updatedAt, tx.nowMs) === 0)
    refuse('record', 'leftBin');
  if ('isDefaultCash' in record && !record.archived)
    await checkRoomForAccount(tx, id, tier);
  await editRecord(tx, collection, {
    ...record,
    deleted: false,
    deletedAt: undefined,
  });
}
