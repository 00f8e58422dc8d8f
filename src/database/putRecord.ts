import { newId } from '../domain/records/ids';
import {
  type Collection,
  type Entry,
  type Records,
  SCHEMAS,
} from '../domain/records';
import { checked } from '../domain/records/refusal';
import { differingFields } from '../domain/records/versions';
import { derive } from './derived/derive';
import { getStored, type Stored } from './stored';
import type { Transaction } from './transaction';

/** The first version and the latest ones are kept. */
const MAX_VERSIONS = 50;

async function keepVersion(
  tx: Transaction,
  before: Entry,
  after: Entry,
): Promise<void> {
  if (
    differingFields(before, after).every(
      field => field === 'deleted' || field === 'deletedAt',
    )
  )
    return;
  const versions = await tx.edit<Entry[]>(tx.keys.versions(before.id), []);
  versions.push(before);
  if (versions.length > MAX_VERSIONS) versions.splice(1, 1);
}

/** The one door through which a record is written, by a screen or by sync. */
export async function putStored<C extends Collection>(
  tx: Transaction,
  collection: C,
  stored: Stored<C>,
): Promise<void> {
  const before = await getStored(tx, collection, stored.record.id);
  tx.set(tx.keys.record(collection, stored.record.id), stored);
  if (before && collection === 'entries')
    await keepVersion(tx, before.record as Entry, stored.record as Entry);
  await derive(tx, collection, before, stored);
}

/** Checks a record against its schema, and stores it as an edit made on this phone. Saving what is already there changes nothing. */
export async function editRecord<C extends Collection>(
  tx: Transaction,
  collection: C,
  fields: Omit<Records[C], 'updatedAt' | 'editId'>,
): Promise<Records[C]> {
  const record = checked(SCHEMAS[collection], {
    ...fields,
    updatedAt: tx.nowMs,
    editId: newId(),
  });
  const before = await getStored(tx, collection, record.id);
  if (before && differingFields(before.record, record).length === 0)
    return before.record;
  await putStored(tx, collection, {
    record,
    syncState: 'local',
    marks: before?.marks,
  });
  return record;
}
