import {
  type Book,
  getCount,
  getExisting,
  getRecord,
  isInUse,
  listDifferenceEntries,
  type Transaction,
} from '../database';
import { planBalanceEntry } from '../database/commands/balanceEntries';
import { findNamesake } from '../database/commands/catalog';
import type { Repair } from '../database/editLog';
import type { CatalogJoin } from '../database/syncValues';
import { getCountId } from '../domain/cash/balanceEntries';
import {
  type Collection,
  COLLECTIONS,
  type Count,
  findReferringFields,
  getNumberedName,
  listReferenceFields,
  type Patch,
  type RecordRef,
  type Records,
} from '../domain/records';
import { chunks } from '../utils/chunks';

const RECORDS_PER_READ = 500;

/** Applies `patch` to a record or creates it: as the owner's edit in a merge of two books, or as a repair by sync. */
export type RecordEditor = <C extends Collection>(
  tx: Transaction,
  collection: C,
  patch: Patch<Records[C]>,
  repair?: Repair,
) => Promise<unknown>;

/** Returns the patch that points `record` at the join's target, or undefined for a record, such as a transfer, that needs both sides. */
function getReassignment(
  collection: Collection,
  record: { id: string },
  join: CatalogJoin,
): { id: string } | undefined {
  const findFields = (id: string): string[] =>
    findReferringFields(collection, record, {
      collection: join.collection,
      id,
    });
  if (findFields(join.targetId).length > 0) return undefined;
  const changes = findFields(join.sourceId).map(field => [
    field,
    join.targetId,
  ]);
  return { ...Object.fromEntries(changes), id: record.id };
}

/** Returns every record that refers to the join's source, deleted ones too, or undefined if one of them cannot be reassigned. */
async function findMovableRecords(
  book: Book,
  join: CatalogJoin,
): Promise<RecordRef[] | undefined> {
  const source = { collection: join.collection, id: join.sourceId };
  const recordIds = await book.recordIds();
  const refs: RecordRef[] = [];
  for (const collection of COLLECTIONS) {
    if (listReferenceFields(collection, join.collection).length === 0) continue;
    for (const ids of chunks(recordIds[collection], RECORDS_PER_READ))
      for (const { record } of await book.read(tx =>
        getExisting(tx, collection, ids),
      )) {
        if (findReferringFields(collection, record, source).length === 0)
          continue;
        if (!getReassignment(collection, record, join)) return undefined;
        refs.push({ collection, id: record.id });
      }
  }
  return refs;
}

/** Moves a count to `accountId`, whose id it then takes. Of two counts of one day, the later stands with its difference. */
async function moveCount(
  tx: Transaction,
  edit: RecordEditor,
  count: Count,
  accountId: string,
): Promise<void> {
  const drawer = { accountId, date: count.date };
  const rival = await getCount(tx, drawer);
  const latest = rival && rival.createdAt >= count.createdAt ? rival : count;
  const { createdAt, countedMinor, differenceMinor } = latest;
  await edit(tx, 'counts', {
    id: count.id,
    deleted: true,
    deletedAt: tx.nowMs,
  });
  if (latest === count)
    await edit(tx, 'counts', {
      ...drawer,
      id: getCountId(drawer),
      createdAt,
      countedMinor,
      differenceMinor,
      deleted: false,
      deletedAt: undefined,
    });
  const patches = await planBalanceEntry(
    tx,
    { ...drawer, reason: 'count', createdAt, signedMinor: differenceMinor },
    await listDifferenceEntries(tx, drawer),
  );
  for (const patch of patches) await edit(tx, 'entries', patch);
}

async function renameSource(
  tx: Transaction,
  edit: RecordEditor,
  { collection, sourceId: id }: CatalogJoin,
): Promise<void> {
  const source = await getRecord(tx, collection, id);
  if (!source) return;
  let name = getNumberedName(source.name, 2);
  for (
    let suffix = 3;
    await findNamesake(tx, collection, { id, name });
    suffix++
  )
    name = getNumberedName(source.name, suffix);
  await edit(tx, collection, { id, name }, 'catalogRenamed');
}

async function deleteSource(
  tx: Transaction,
  edit: RecordEditor,
  { collection, sourceId, targetId }: CatalogJoin,
): Promise<void> {
  const source = await getRecord(tx, collection, sourceId);
  if (!source || source.deleted || (await isInUse(tx, collection, sourceId)))
    return;
  if (!source.archived && (await getRecord(tx, collection, targetId))?.archived)
    await edit(tx, collection, { id: targetId, archived: false });
  await edit(
    tx,
    collection,
    { id: sourceId, deleted: true, deletedAt: tx.nowMs },
    'catalogJoined',
  );
}

/**
 * Moves all that refers to an account or category to its namesake, and deletes it. Two accounts with a transfer
 * between them stay apart, and the source gets another name. It can stop at any step and run again.
 */
export async function joinCatalogRecords(
  book: Book,
  join: CatalogJoin,
  edit: RecordEditor,
): Promise<void> {
  const refs = await findMovableRecords(book, join);
  if (!refs) return book.write(tx => renameSource(tx, edit, join));

  // Counts precede entries in COLLECTIONS, and must move after their differences.
  await book.writeInBatches(refs.reverse(), async (tx, batch) => {
    for (const { collection, id } of batch) {
      const record = await getRecord(tx, collection, id);
      const patch = record && getReassignment(collection, record, join);
      if (!patch) continue;
      if (collection !== 'counts') await edit(tx, collection, patch);
      else if (!record.deleted)
        await moveCount(tx, edit, record as Count, join.targetId);
    }
  });
  await book.write(tx => deleteSource(tx, edit, join));
}
