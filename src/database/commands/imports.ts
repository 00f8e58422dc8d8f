import type { Day } from '../../domain/calendar/days';
import { partyEffectMinor } from '../../domain/ledger/postings';
import type { Tier } from '../../domain/plans/limits';
import type {
  Account,
  Category,
  Entry,
  EntryInput,
  PartyInput,
} from '../../domain/records';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { newId } from '../../domain/records/ids';
import { chunks } from '../../utils/chunks';
import type { Book } from '../book';
import { type JobOptions, runJob } from '../job';
import { bookValue, type LocalValue } from '../localValues';
import { editRecord } from '../putRecord';
import { getAccountOpening } from '../queries/accountOpenings';
import {
  findPartyOpening,
  importHistory,
  type ImportSummary,
  listImports,
  type OpeningChange,
} from '../queries/imports';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { setAccountOpening } from './accountOpenings';
import { moveToBin } from './bin';
import { saveAccount, saveCategory } from './catalog';
import { includeInCount } from './drawer';
import { saveEntry } from './entries';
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
  /** Money that a drawer count already booked as its difference. */
  counts: { accountId: string; date: Day; effectMinor: number }[];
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
  Record<AddedCollection, string[]> &
    Pick<ImportChanges, 'amounts' | 'openings' | 'counts'>
>;

export type Progress = Omit<JobOptions, 'itemCount'>;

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

/** An id that was imported before may be in the bin, or past its 30 days. */
async function clearDeletion(
  tx: Transaction,
  collection: AddedCollection,
  id: string,
): Promise<void> {
  if ((await getRecord(tx, collection, id))?.deleted)
    await editRecord(tx, collection, {
      id,
      deleted: false,
      deletedAt: undefined,
    });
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
    await clearDeletion(tx, 'entries', entry.id);
    await saveEntry(tx, { ...BLANK_ENTRY, ...entry });
  }
}

export async function changeOpening(
  tx: Transaction,
  { holder, deltaMinor, date }: OpeningChange,
): Promise<void> {
  if ('accountId' in holder) {
    const { amountMinor } = await getAccountOpening(tx, holder.accountId);
    await setAccountOpening(tx, holder.accountId, {
      amountMinor: amountMinor + deltaMinor,
      date,
    });
    return;
  }
  if ((await getRecord(tx, 'parties', holder.partyId))?.deleted) return;
  const entry = await findPartyOpening(tx, holder.partyId);
  const signedMinor = (entry ? partyEffectMinor(entry) : 0) + deltaMinor;
  if (entry && signedMinor === 0) return moveToBin(tx, 'entries', entry.id);
  const figure = {
    kind: signedMinor > 0 ? 'credit' : 'payment',
    reason: 'opening',
    amountMinor: Math.abs(signedMinor),
    date,
  } as const;
  if (entry) await saveEntry(tx, { ...figure, id: entry.id });
  else
    await addEntry(tx, {
      ...figure,
      id: holder.newEntryId,
      partyId: holder.partyId,
      accountId: MAIN_CASH_ID,
    });
}

/** Returns the entry unless it is in the bin, alone or with its party. */
export async function findLiveEntry(
  tx: Transaction,
  id: string,
): Promise<Entry | undefined> {
  const entry = await getRecord(tx, 'entries', id);
  return entry?.deleted ||
    (await getRecord(tx, 'parties', entry?.partyId))?.deleted
    ? undefined
    : entry;
}

/** Writes all of `changes` or none, and keeps what `undoImport` needs. */
export function saveImport(
  book: Book,
  changes: ImportChanges,
  fileName: string,
  tier: Tier,
  progress: Progress = {},
): Promise<ImportSummary> {
  return runJob(
    book,
    { ...progress, itemCount: countChanges(changes) },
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
      for (const opening of changes.openings) await changeOpening(tx, opening);
      for (const { effectMinor, ...drawer } of changes.counts)
        await includeInCount(tx, drawer, effectMinor);

      const summary: ImportSummary = {
        id: newId(),
        fileName,
        importedAt: tx.nowMs,
        partyCount: changes.parties.length,
        entryCount: countEntries(changes),
        itemCount: countChanges(changes),
      };
      const parts: UndoPart[] = [
        { counts: changes.counts },
        ...ADDED_COLLECTIONS.flatMap(collection =>
          chunks(
            changes[collection].map(({ id }) => id),
            ITEMS_PER_PART,
          ).map(ids => ({ [collection]: ids })),
        ),
        ...chunks(previousAmounts, ITEMS_PER_PART).map(amounts => ({
          amounts,
        })),
        ...chunks(changes.openings, ITEMS_PER_PART).map(openings => ({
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
