import {
  getStored,
  isInUse,
  listAccountOpenings,
  type Transaction,
} from '../database';
import { getRecordList } from '../database/derived/recordList';
import type { CatalogJoin } from '../database/syncValues';
import { hasDerivedOpeningId } from '../domain/cash/balanceEntries';
import { getDefinition, type Records } from '../domain/records';
import { groupBy } from '../utils/groupBy';
import { amend, OUT_OF_BIN } from './amend';
import { joinCatalogRecords, type RecordEditor } from './catalogJoin';
import type { Run } from './run';
import { marksOf } from './stamp';

type CatalogCollection = CatalogJoin['collection'];

function createRepairEditor(run: Run): RecordEditor {
  return async (tx, collection, patch, repair) => {
    // The patch for a new record has every other field. Time zero makes it lose to any phone's own.
    const record = {
      ...patch,
      updatedAt: 0,
      editId: '',
    } as Records[typeof collection];
    const stored = (await getStored(tx, collection, patch.id)) ?? {
      record,
      syncState: 'local',
      marks: marksOf(record, 0),
    };
    return amend(tx, run, collection, stored, patch, repair);
  };
}

/** Pairs each record that is live or in use with the oldest live one of its name. Every phone finds the same pairs. */
async function findJoins<C extends CatalogCollection>(
  tx: Transaction,
  collection: C,
): Promise<CatalogJoin[]> {
  const { getMatchKey } = getDefinition(collection).merge;
  if (!getMatchKey) return [];
  const joins: CatalogJoin[] = [];
  for (const namesakes of groupBy(
    await getRecordList(tx, collection),
    getMatchKey,
  ).values()) {
    const targetId = namesakes.find(({ deleted }) => !deleted)?.id;
    for (const { id, deleted } of namesakes)
      if (
        targetId &&
        id !== targetId &&
        (!deleted || (await isInUse(tx, collection, id)))
      )
        joins.push({ collection, sourceId: id, targetId });
  }
  return joins;
}

/** One that was deleted while another phone used it comes back archived, so it needs no room in the plan. */
async function restoreUsedRecords(
  tx: Transaction,
  edit: RecordEditor,
  collection: CatalogCollection,
): Promise<void> {
  for (const { id, deleted } of await getRecordList(tx, collection))
    if (deleted && (await isInUse(tx, collection, id)))
      await edit(
        tx,
        collection,
        { id, ...OUT_OF_BIN, archived: true },
        'catalogBack',
      );
}

/** Keeps each account's latest opening balance. Several from format 1, whose ids are random, were kept on purpose and add up. */
async function deleteEarlierOpenings(
  tx: Transaction,
  edit: RecordEditor,
): Promise<void> {
  const openings = await listAccountOpenings(tx);
  for (const group of groupBy(openings, entry => entry.accountId).values()) {
    if (!group.some(hasDerivedOpeningId)) continue;
    group.sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
    for (const { id } of group.slice(0, -1))
      await edit(tx, 'entries', { id, deleted: true }, 'openingReplaced');
  }
}

/** Leaves one account or category of a name, none in use in the bin, and one opening balance an account. */
export async function repairCatalog(run: Run): Promise<void> {
  const { book } = run;
  const edit = createRepairEditor(run);
  for (const collection of ['accounts', 'categories'] as const) {
    for (const join of await book.read(tx => findJoins(tx, collection)))
      await joinCatalogRecords(book, join, edit);
    await book.write(tx => restoreUsedRecords(tx, edit, collection));
  }
  await book.write(tx => deleteEarlierOpenings(tx, edit));
}
