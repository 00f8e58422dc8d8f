import {
  type Binnable,
  type Book,
  editRecord,
  getListed,
  getRecord,
  setAccountOpening,
  type Transaction,
} from '../database';
import {
  type CatalogJoin,
  mergeSteps,
  partyPostings,
} from '../database/syncValues';

async function bin(
  tx: Transaction,
  collection: Binnable,
  id: string,
): Promise<void> {
  const record = await getRecord(tx, collection, id);
  if (record && !record.deleted)
    await editRecord(tx, collection, {
      ...record,
      deleted: true,
      deletedAt: tx.nowMs,
    });
}

const ENTRIES_PER_MOVE = 40;

/** Moves some of a party's entries to another or, with none left, bins it. Gives whether there is more to do. */
async function joinSome(
  tx: Transaction,
  fromId: string,
  intoId: string,
): Promise<boolean> {
  const from = await getRecord(tx, 'parties', fromId);
  const into = await getRecord(tx, 'parties', intoId);
  if (!from || from.deleted || into?.type !== from.type || into.deleted)
    return false;
  const postings = await partyPostings(tx, fromId, ENTRIES_PER_MOVE);
  for (const { id } of postings) {
    const entry = await getRecord(tx, 'entries', id);
    if (entry) await editRecord(tx, 'entries', { ...entry, partyId: intoId });
  }
  if (postings.length > 0) return true;
  // Details that only the phone had, such as a number, are kept.
  await editRecord(tx, 'parties', {
    ...from,
    ...into,
    archived: from.archived && into.archived,
  });
  await bin(tx, 'parties', fromId);
  return false;
}

/** Points every entry that references a join's `sourceId` at its `targetId`. Deleted entries too, since they can be restored. */
async function reassignEntries(
  book: Book,
  joins: readonly CatalogJoin[],
): Promise<void> {
  const getTargetId = (
    collection: CatalogJoin['collection'],
    id: string,
  ): string =>
    joins.find(join => join.collection === collection && join.sourceId === id)
      ?.targetId ?? id;

  await book.writeInBatches(
    (await book.recordIds()).entries,
    async (tx, ids) => {
      const entries = await getListed(
        tx,
        ids.map(id => ({ collection: 'entries', id })),
      );
      for (const { record } of entries) {
        const accountId = getTargetId('accounts', record.accountId);
        const toAccountId =
          record.toAccountId && getTargetId('accounts', record.toAccountId);
        const categoryId =
          record.categoryId && getTargetId('categories', record.categoryId);
        const isUnchanged =
          accountId === record.accountId &&
          toAccountId === record.toAccountId &&
          categoryId === record.categoryId;
        // A transfer between a source and its target, saved since the pull, needs both accounts.
        if (isUnchanged || accountId === toAccountId) continue;
        await editRecord(tx, 'entries', {
          ...record,
          accountId,
          toAccountId,
          categoryId,
        });
      }
    },
  );
}

async function applyCatalogJoins(
  book: Book,
  joins: readonly CatalogJoin[],
): Promise<void> {
  if (joins.length === 0) return;
  await reassignEntries(book, joins);
  for (const { collection, sourceId, targetId } of joins)
    await book.write(async tx => {
      const source = await getRecord(tx, collection, sourceId);
      const target = await getRecord(tx, collection, targetId);
      if (target?.archived && !source?.archived)
        await editRecord(tx, collection, { ...target, archived: false });
      await bin(tx, collection, sourceId);
    });
}

/** Does what the user chose, once both books are on the phone. Each step is harmless to repeat. */
export async function takeMergeSteps(book: Book): Promise<void> {
  const steps = await book.read(mergeSteps.get);
  if (!steps) return;
  // Binning comes first, so that no entry is moved to a party that is on its way to the bin.
  for (const step of steps)
    if ('bin' in step) await book.write(tx => bin(tx, step.bin, step.id));
  for (const step of steps)
    if ('openingAccountId' in step)
      await book.write(tx =>
        setAccountOpening(tx, step.openingAccountId, step),
      );
  for (const step of steps) {
    if (!('joinPartyId' in step)) continue;
    const { joinPartyId, intoPartyId } = step;
    while (await book.write(tx => joinSome(tx, joinPartyId, intoPartyId)));
  }
  await applyCatalogJoins(
    book,
    steps.filter(step => 'sourceId' in step),
  );
  await book.write(tx => mergeSteps.set(tx, undefined));
}
