import type { Tier } from '../../domain/plans/limits';
import type {
  Account,
  Category,
  Entry,
  EntryInput,
  PartyInput,
} from '../../domain/records';
import { newId } from '../../domain/records/ids';
import { chunks } from '../../utils/chunks';
import type { Book } from '../book';
import { type JobControls, runJob } from '../job';
import { bookValue, type LocalValue } from '../localValues';
import { editRecord } from '../putRecord';
import { findLiveEntry } from '../queries/entries';
import {
  importHistory,
  type ImportSummary,
  listImports,
  type OpeningChange,
} from '../queries/imports';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { saveAccount, saveCategory } from './catalog';
import { saveEntry } from './entries';
import {
  type Applied,
  changeCount,
  changeOpening,
  type CountChange,
} from './importFigures';
import { saveParty } from './parties';

type EntryAmounts = Pick<Entry, 'id' | 'amountMinor' | 'paidNowMinor'>;

export interface ImportChanges {
  accounts: Pick<Account, 'id' | 'name' | 'kind'>[];
  categories: Pick<Category, 'id' | 'name'>[];
  parties: PartyInput[];
  entries: EntryInput[];
  /** New amounts for entries that the book has. */
  amounts: EntryAmounts[];
  openings: OpeningChange[];
  counts: CountChange[];
}

const ADDED_COLLECTIONS = [
  'accounts',
  'categories',
  'parties',
  'entries',
] as const;
export type AddedCollection = (typeof ADDED_COLLECTIONS)[number];

/** One stored piece of what undoes an import. */
export type UndoPart = Partial<
  Record<AddedCollection, string[]> & {
    amounts: EntryAmounts[];
    openings: Applied<OpeningChange>[];
    counts: Applied<CountChange>[];
  }
>;

/** Keeps each stored value far below the size that Android can read back. */
const ITEMS_PER_PART = 2000;

/** Bounds the memory of one index update, which holds several objects for each entry. */
export const ENTRIES_PER_INDEX_UPDATE = 5000;

export const getUndoValue = (
  importId: string,
  index: number,
): LocalValue<UndoPart> => bookValue<UndoPart>(`imports/${importId}/${index}`);

export function countChanges({
  parties,
  entries,
  amounts,
  openings,
}: ImportChanges): number {
  return parties.length + entries.length + amounts.length + openings.length;
}

/** A new party's opening balance is counted with its name, and not as an entry. */
export function countEntries({
  entries,
  amounts,
  openings,
}: ImportChanges): number {
  return (
    entries.filter(({ reason }) => reason !== 'opening').length +
    amounts.length +
    openings.length
  );
}

/** Clears what an earlier import of the same row may have set. */
const BLANK_ENTRY = {
  reason: undefined,
  dueDate: undefined,
  toAccountId: undefined,
  categoryId: undefined,
  paidNowMinor: undefined,
};

async function addEntry(tx: Transaction, entry: EntryInput): Promise<void> {
  const before = await getRecord(tx, 'entries', entry.id);
  if (!before) await saveEntry(tx, entry);
  // A live record came by sync since the preview, and stays as it is.
  else if (before.deleted) {
    await editRecord(tx, 'entries', {
      id: entry.id,
      deleted: false,
      deletedAt: undefined,
      importUndone: undefined,
    });
    await saveEntry(tx, { ...BLANK_ENTRY, ...entry });
  }
}

/** Writes all of `changes` or none, and keeps what `undoImport` needs. */
export function saveImport(
  book: Book,
  changes: ImportChanges,
  fileName: string,
  tier: Tier,
  controls: JobControls = {},
): Promise<ImportSummary> {
  return runJob(
    book,
    { ...controls, itemCount: countChanges(changes) },
    async (tx, job) => {
      for (const account of changes.accounts)
        await saveAccount(tx, { ...account, archived: false }, tier);
      for (const category of changes.categories)
        await saveCategory(tx, { ...category, archived: false });
      await job.forEach('parties', changes.parties, party =>
        saveParty(tx, party),
      );
      for (const entries of chunks(changes.entries, ENTRIES_PER_INDEX_UPDATE))
        await job.forEach('entries', entries, entry => addEntry(tx, entry));
      const previousAmounts: EntryAmounts[] = [];
      await job.forEach('entries', changes.amounts, async amounts => {
        const before = await findLiveEntry(tx, amounts.id);
        if (!before) return;
        previousAmounts.push({
          id: before.id,
          amountMinor: before.amountMinor,
          paidNowMinor: before.paidNowMinor,
        });
        await saveEntry(tx, amounts);
      });
      const appliedOpenings: Applied<OpeningChange>[] = [];
      for (const change of changes.openings)
        appliedOpenings.push(await changeOpening(tx, change));
      const appliedCounts: Applied<CountChange>[] = [];
      for (const change of changes.counts)
        appliedCounts.push(await changeCount(tx, change));

      const summary: ImportSummary = {
        id: newId(),
        fileName,
        importedAt: tx.nowMs,
        partyCount: changes.parties.length,
        entryCount: countEntries(changes),
        itemCount: countChanges(changes),
      };
      const parts: UndoPart[] = [
        { counts: appliedCounts },
        ...ADDED_COLLECTIONS.flatMap(collection =>
          chunks(
            changes[collection].map(({ id }) => id),
            ITEMS_PER_PART,
          ).map(ids => ({ [collection]: ids })),
        ),
        ...chunks(previousAmounts, ITEMS_PER_PART).map(amounts => ({
          amounts,
        })),
        ...chunks(appliedOpenings, ITEMS_PER_PART).map(openings => ({
          openings,
        })),
      ];
      parts.forEach((part, index) =>
        getUndoValue(summary.id, index).set(tx, part),
      );
      importHistory.set(tx, [summary, ...(await listImports(tx))]);
      return summary;
    },
  );
}
