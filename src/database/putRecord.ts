import { isHelperWriteAllowed } from '../domain/lock/helperLimits';
import { newId } from '../domain/records/ids';
import {
  type Collection,
  type Entry,
  type Records,
  getDefinition,
  type Patch,
  splitUnknownFields,
} from '../domain/records';
import { parseOrThrow, refuse } from '../domain/records/refusal';
import { differingFields } from '../domain/records/versions';
import { isUndone } from '../domain/repeats/occurrences';
import { advanceBinClock } from './binClock';
import { updateIndexes } from './derived/updateIndexes';
import { getStored, type Stored } from './stored';
import type { Transaction } from './transaction';

/** The first version and the latest ones are kept. */
const MAX_VERSIONS = 50;
/** A change to only these fields makes no new version. */
const UNVERSIONED_FIELDS = [
  'deleted',
  'deletedAt',
  'createdAt',
  'enteredAt',
  'recording',
];

async function keepVersion(
  tx: Transaction,
  before: Entry,
  after: Entry,
): Promise<void> {
  if (
    isUndone(before) ||
    differingFields(before, after).every(field =>
      UNVERSIONED_FIELDS.includes(field),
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
  if (
    tx.role === 'helper' &&
    !isHelperWriteAllowed(collection, before?.record, stored.record, tx.today)
  )
    refuse('record', 'ownerOnly');
  const key = tx.keys.record(collection, stored.record.id);
  tx.set(key, stored);
  if (before && collection === 'entries')
    await keepVersion(tx, before.record as Entry, stored.record as Entry);
  await updateIndexes(tx, key, { collection, before, after: stored });
}

/** Stores `fields` as an edit made on this phone, unless they equal `before`. Fields that the schema lacks are kept unvalidated. */
async function putEdit<C extends Collection>(
  tx: Transaction,
  collection: C,
  before: Stored<C> | undefined,
  fields: object,
): Promise<Records[C]> {
  const { known, unknown } = splitUnknownFields(collection, {
    ...fields,
    ...(tx.role === 'helper' && collection === 'entries' && { byHelper: true }),
    updatedAt: tx.nowMs,
    editId: newId(),
  });
  const record = Object.assign(
    parseOrThrow(getDefinition(collection).getSchema(), known),
    unknown,
  );
  if (before && differingFields<Records[C]>(before.record, record).length === 0)
    return before.record;
  // Commands date a deletion by the phone's clock, which may be wrong.
  if (record.deletedAt === tx.nowMs)
    record.deletedAt = await advanceBinClock(tx);
  await putStored(tx, collection, {
    record,
    syncState: 'local',
    marks: before?.marks,
  });
  return record;
}

/** Applies `patch` to the record as it now stands, or creates the record from it. Every other field is kept, known to this version or not. */
export async function editRecord<C extends Collection>(
  tx: Transaction,
  collection: C,
  patch: Patch<Records[C]>,
): Promise<Records[C]> {
  const before = await getStored(tx, collection, patch.id);
  const { shape } = getDefinition(collection).getSchema();
  // The cloud's rules would refuse a field that no version declared.
  for (const field of Object.keys(patch))
    if (
      !Object.hasOwn(shape, field) &&
      !Object.hasOwn(before?.record ?? {}, field)
    )
      refuse(field, 'invalid');
  return putEdit(tx, collection, before, { ...before?.record, ...patch });
}

/** Makes another whole version of a record the current one, as an edit made on this phone. */
export async function replaceRecord<C extends Collection>(
  tx: Transaction,
  collection: C,
  version: Records[C],
): Promise<Records[C]> {
  return putEdit(
    tx,
    collection,
    await getStored(tx, collection, version.id),
    version,
  );
}
