import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  getBinTimeMs,
  putStored,
  type Stored,
  type Transaction,
} from '../database';
import { addToEditLog, type Repair, REPAIRS } from '../database/editLog';
import type { Collection, Records } from '../domain/records';
import type { Run } from './run';
import { marksOf, stamp } from './stamp';

export const OUT_OF_BIN = { deleted: false, deletedAt: undefined };

/** The same on every phone, so that two phones making the same repair make it once. */
export const idFrom = (...parts: unknown[]): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts)))).slice(0, 24);

/** Starts the `editId` of a repair that has no line in the edit log. */
const UNLOGGED_REPAIR = 'moved';

export function isRepairEdit({ editId }: Stored['record']): boolean {
  return [...REPAIRS, UNLOGGED_REPAIR].some(kind =>
    editId.startsWith(`${kind}-`),
  );
}

/** Stores `changes` as a repair, dated 1 ms after `stored` so that any later edit wins. Its `editId` tells other phones the kind of repair. */
export async function amend<C extends Collection>(
  tx: Transaction,
  { clock }: Run,
  collection: C,
  stored: Stored<C>,
  changes: Partial<Records[C]>,
  repair?: Repair,
): Promise<Records[C]> {
  const { record: base, marks } = stamp(stored, clock, tx.nowMs);
  const record = {
    ...base,
    ...changes,
    ...(changes.deleted && { deletedAt: await getBinTimeMs(tx) }),
    updatedAt: base.updatedAt + 1,
    editId: `${repair ?? UNLOGGED_REPAIR}-${idFrom(base.editId, changes)}`,
  };
  await putStored(tx, collection, {
    record,
    syncState: 'local',
    marks: { ...marks, ...marksOf(record, marks.rev) },
  });
  if (repair) await addToEditLog(tx, repair, collection, record);
  return record;
}
