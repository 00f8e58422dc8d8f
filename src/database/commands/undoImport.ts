import { ALL_TIME } from '../../domain/calendar/days';
import { expensesOf } from '../../domain/cash/cashflow';
import { refuse } from '../../domain/records/refusal';
import { chunks } from '../../utils/chunks';
import type { Book } from '../book';
import { runJob } from '../job';
import { cashPage } from '../queries/cashbook';
import { cashSummary } from '../queries/cashFigures';
import { getCatalog } from '../queries/catalog';
import {
  getHolderState,
  importHistory,
  type ImportSummary,
  listImports,
} from '../queries/imports';
import { listParties } from '../queries/parties';
import type { Transaction } from '../transaction';
import { moveToBin } from './bin';
import { saveAccount, saveCategory } from './catalog';
import { includeInCount } from './drawer';
import { saveEntry } from './entries';
import {
  type AddedCollection,
  type UndoPart,
  type Progress,
  getUndoValue,
  changeOpening,
  ENTRIES_PER_INDEX_UPDATE,
  findLiveEntry,
} from './imports';

async function takeUndoParts(
  tx: Transaction,
  importId: string,
): Promise<UndoPart[]> {
  const parts: UndoPart[] = [];
  for (;;) {
    const value = getUndoValue(importId, parts.length);
    const part = await value.get(tx);
    if (!part) return parts;
    parts.push(part);
    value.set(tx, undefined);
  }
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
 * A party or an account that it added stays if it has other entries.
 */
export function undoImport(
  book: Book,
  summary: ImportSummary,
  progress: Progress = {},
): Promise<void> {
  return runJob(
    book,
    { ...progress, itemCount: summary.itemCount },
    async (tx, job) => {
      const parts = await takeUndoParts(tx, summary.id);
      if (parts.length === 0) refuse('record', 'notFound');
      const listAdded = (collection: AddedCollection) =>
        parts.flatMap(part => part[collection] ?? []).map(id => ({ id }));

      for (const { holder, deltaMinor, date, previousDate } of parts.flatMap(
        ({ openings }) => openings ?? [],
      )) {
        // The opening balance is gone if the import that made it was undone first.
        const isGone =
          previousDate &&
          deltaMinor > 0 &&
          !(await getHolderState(tx, holder, date)).opening;
        if (!isGone)
          await changeOpening(tx, {
            holder,
            deltaMinor: -deltaMinor,
            date: previousDate ?? date,
          });
      }
      for (const { effectMinor, ...drawer } of parts.flatMap(
        ({ counts }) => counts ?? [],
      ))
        await includeInCount(tx, drawer, -effectMinor);
      await job.forEach(
        'entries',
        parts.flatMap(({ amounts }) => amounts ?? []),
        async amounts => {
          if (await findLiveEntry(tx, amounts.id))
            await saveEntry(tx, { paidNowMinor: undefined, ...amounts });
        },
      );
      for (const entries of chunks(
        listAdded('entries'),
        ENTRIES_PER_INDEX_UPDATE,
      ))
        await job.forEach('entries', entries, async ({ id }) => {
          if (await findLiveEntry(tx, id)) await moveToBin(tx, 'entries', id);
        });
      const emptyPartyIds = new Set(
        (await listParties(tx)).flatMap(({ id, lastEntryDate }) =>
          lastEntryDate ? [] : id,
        ),
      );
      await job.forEach(
        'parties',
        listAdded('parties').filter(({ id }) => emptyPartyIds.has(id)),
        ({ id }) => moveToBin(tx, 'parties', id),
      );
      await archiveUnused(tx, listAdded('accounts'), listAdded('categories'));
      importHistory.set(
        tx,
        (await listImports(tx)).map(each =>
          each.id === summary.id ? { ...each, undoneAt: tx.nowMs } : each,
        ),
      );
    },
  );
}
