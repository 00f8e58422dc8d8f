import { ALL_TIME } from '../../domain/calendar/days';
import { expensesOf } from '../../domain/cash/cashflow';
import { refuse } from '../../domain/records/refusal';
import { chunks } from '../../utils/chunks';
import type { Book } from '../book';
import { repeatRows } from '../derived/repeatDays';
import { type Job, type JobControls, runJob } from '../job';
import { cashPage } from '../queries/cashbook';
import { cashSummary } from '../queries/cashFigures';
import { getCatalog } from '../queries/catalog';
import { findLiveEntry } from '../queries/entries';
import {
  importHistory,
  type ImportSummary,
  listImports,
} from '../queries/imports';
import { listParties } from '../queries/parties';
import type { Transaction } from '../transaction';
import { moveToBin } from './bin';
import { saveAccount, saveCategory } from './catalog';
import { saveEntry } from './entries';
import { type ReversalTest, revertCount, revertOpening } from './importFigures';
import {
  type AddedCollection,
  type UndoPart,
  getUndoValue,
  ENTRIES_PER_INDEX_UPDATE,
} from './imports';

async function readUndoParts(
  tx: Transaction,
  importId: string,
): Promise<UndoPart[]> {
  const parts: UndoPart[] = [];
  for (;;) {
    const part = await getUndoValue(importId, parts.length).get(tx);
    if (!part) return parts;
    parts.push(part);
  }
}

function listAdded(
  parts: readonly UndoPart[],
  collection: AddedCollection,
): { id: string }[] {
  return parts.flatMap(part => part[collection] ?? []).map(id => ({ id }));
}

/** Returns how many of `entries` were still in the book. */
async function deleteEntries(
  tx: Transaction,
  job: Job,
  entries: readonly { id: string }[],
): Promise<number> {
  let deletedCount = 0;
  for (const batch of chunks(entries, ENTRIES_PER_INDEX_UPDATE))
    await job.forEach('entries', batch, async ({ id }) => {
      if (!(await findLiveEntry(tx, id))) return;
      await moveToBin(tx, 'entries', id, { importUndone: true });
      deletedCount++;
    });
  return deletedCount;
}

/** If none of an import's entries is left, a restored backup may have taken its other changes back too. */
function createReversalTest(
  addedCount: number,
  liveCount: number,
): ReversalTest {
  return (changeMinor, totalChangeMinor) =>
    addedCount === 0
      ? totalChangeMinor !== 0
      : liveCount > 0 || totalChangeMinor === changeMinor;
}

async function deleteUnusedParties(
  tx: Transaction,
  job: Job,
  parties: readonly { id: string }[],
): Promise<void> {
  const unusedIds = new Set<string | undefined>(
    (await listParties(tx)).flatMap(({ id, lastEntryDate }) =>
      lastEntryDate ? [] : id,
    ),
  );
  for (const { repeat } of await repeatRows.getAll(tx))
    unusedIds.delete(repeat.partyId);
  await job.forEach(
    'parties',
    parties.filter(({ id }) => unusedIds.has(id)),
    ({ id }) => moveToBin(tx, 'parties', id),
  );
}

/** Entries in the bin still refer to these, so they are archived and not deleted. */
async function archiveUnused(
  tx: Transaction,
  accounts: { id: string }[],
  categories: { id: string }[],
): Promise<void> {
  const catalog = await getCatalog(tx);
  for (const { id } of catalog.accounts)
    if (
      accounts.some(added => added.id === id) &&
      (await cashPage(tx, { scope: { accountId: id }, period: ALL_TIME })).lines
        .length === 0
    )
      await saveAccount(tx, { id, archived: true }, 'free');
  const spending = expensesOf(await cashSummary(tx, 'all', ALL_TIME));
  for (const { id } of catalog.categories)
    if (
      categories.some(added => added.id === id) &&
      !spending.some(({ categoryId }) => categoryId === id)
    )
      await saveCategory(tx, { id, archived: true });
}

/**
 * Moves an import's entries to the bin and reverses its other changes, all or none.
 * A party or an account that it added stays if it has other entries, and so does a party that has a repeat.
 */
export function undoImport(
  book: Book,
  summary: ImportSummary,
  controls: JobControls = {},
): Promise<void> {
  return runJob(
    book,
    { ...controls, itemCount: summary.itemCount },
    async (tx, job) => {
      const imports = await listImports(tx);
      const parts = await readUndoParts(tx, summary.id);
      if (
        parts.length === 0 ||
        imports.some(({ id, undoneAt }) => id === summary.id && undoneAt)
      )
        refuse('record', 'notFound');

      await job.forEach(
        'entries',
        parts.flatMap(({ amounts }) => amounts ?? []),
        async amounts => {
          if (await findLiveEntry(tx, amounts.id))
            await saveEntry(tx, { paidNowMinor: undefined, ...amounts });
        },
      );
      const entries = listAdded(parts, 'entries');
      const deletedCount = await deleteEntries(tx, job, entries);
      const needsReversal = createReversalTest(entries.length, deletedCount);
      for (const opening of parts.flatMap(({ openings }) => openings ?? []))
        await revertOpening(tx, opening, needsReversal);
      for (const count of parts.flatMap(({ counts }) => counts ?? []))
        await revertCount(tx, count, needsReversal);
      await deleteUnusedParties(tx, job, listAdded(parts, 'parties'));
      await archiveUnused(
        tx,
        listAdded(parts, 'accounts'),
        listAdded(parts, 'categories'),
      );

      for (const index of parts.keys())
        getUndoValue(summary.id, index).set(tx, undefined);
      importHistory.set(
        tx,
        imports.map(each =>
          each.id === summary.id ? { ...each, undoneAt: tx.nowMs } : each,
        ),
      );
    },
  );
}
