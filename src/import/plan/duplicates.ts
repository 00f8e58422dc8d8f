import type { Book } from '../../database';
import { findRecords, visitEntries } from '../../database/queries/imports';
import type { Period } from '../../domain/calendar/days';
import { getMovedMinor, moneyDirection } from '../../domain/ledger/postings';
import type { Entry, EntryInput } from '../../domain/records';
import { chunks } from '../../utils/chunks';
import { groupBy } from '../../utils/groupBy';
import type { Reading } from '../reading';

const ENTRIES_PER_STEP = 2000;

export interface ComparedEntries {
  added: EntryInput[];
  /** Entries of an earlier import that take the file's amounts. */
  changed: { before: Entry; after: EntryInput }[];
  /** Rows that the book has already. */
  knownCount: number;
}

function getPeriod(entries: readonly EntryInput[]): Period {
  return entries.reduce(
    ({ from, to }, { date }) => ({
      from: date < from ? date : from,
      to: date > to ? date : to,
    }),
    { from: entries[0]?.date ?? '', to: '' },
  );
}

/** The figures that a ledger or, without `isLedger`, a cashbook shows for an entry. */
function listFigureKeys(
  entry: EntryInput & Pick<Entry, 'partyType'>,
  isLedger: boolean,
): string[] {
  const { date, kind, amountMinor, paidNowMinor, discountMinor } = entry;
  if (isLedger)
    return [
      `${date} ${kind} ${amountMinor}`,
      `${date} payment ${paidNowMinor ?? discountMinor}`,
    ];
  return [`${date} ${moneyDirection(entry)} ${getMovedMinor(entry)}`];
}

/** Finds the new rows that have the date and amount of an entry with another id, such as one typed by hand. */
async function findLookalikes(
  book: Book,
  added: EntryInput[],
  knownIds: ReadonlySet<string>,
): Promise<{ lookalikes: Set<EntryInput>; isMostOfOverlap: boolean }> {
  const lookalikes = new Set<EntryInput>();
  let overlapCount = 0;
  for (const [partyId, own] of groupBy(added, entry => entry.partyId)) {
    const counts = new Map<string | undefined, number>();
    let bookCount = 0;
    await visitEntries(book, partyId, getPeriod(own), entry => {
      if (knownIds.has(entry.id) || entry.reason === 'opening') return;
      bookCount++;
      for (const key of listFigureKeys(entry, Boolean(partyId)))
        counts.set(key, (counts.get(key) ?? 0) + 1);
    });
    overlapCount += Math.min(bookCount, own.length);
    for (const entry of bookCount > 0 ? own : []) {
      const [key] = listFigureKeys(entry, Boolean(partyId));
      const count = counts.get(key) ?? 0;
      if (count === 0) continue;
      counts.set(key, count - 1);
      lookalikes.add(entry);
    }
  }
  return { lookalikes, isMostOfOverlap: lookalikes.size * 2 >= overlapCount };
}

/** Separates what is new in the file from what the book has. `newPartyIds` have no ledger to compare with. */
export async function compareWithBook(
  { questions, pause }: Reading,
  book: Book,
  entries: readonly EntryInput[],
  newPartyIds: ReadonlySet<string>,
): Promise<ComparedEntries> {
  const knownIds = new Set<string>();
  const deletedIds: string[] = [];
  let changed: ComparedEntries['changed'] = [];
  for (const batch of chunks(entries, ENTRIES_PER_STEP)) {
    const records = await findRecords(book, 'entries', batch);
    for (const entry of batch) {
      const record = records.get(entry.id);
      if (!record || (record.deleted && record.importUndone)) continue;
      knownIds.add(entry.id);
      if (record.deleted) deletedIds.push(entry.id);
      else if (
        record.partyId === entry.partyId &&
        record.kind === entry.kind &&
        (record.amountMinor !== entry.amountMinor ||
          record.paidNowMinor !== entry.paidNowMinor)
      )
        changed.push({ before: record, after: entry });
    }
    await pause();
  }

  if (deletedIds.length > 0) {
    const suggested = deletedIds.length === entries.length ? 'include' : 'skip';
    if (
      questions.ask({
        kind: 'deletedRows',
        key: '',
        count: deletedIds.length,
        options: ['include', 'skip'],
        suggested,
      }) === 'include'
    )
      for (const id of deletedIds) knownIds.delete(id);
  }
  if (
    changed.length > 0 &&
    questions.ask({
      kind: 'changedRows',
      key: '',
      count: changed.length,
      options: ['keepBook', 'useFile'],
      suggested: 'keepBook',
    }) === 'keepBook'
  )
    changed = [];

  let added = entries.filter(({ id }) => !knownIds.has(id));
  const { lookalikes, isMostOfOverlap } = await findLookalikes(
    book,
    added.filter(({ partyId = '' }) => !newPartyIds.has(partyId)),
    knownIds,
  );
  if (
    lookalikes.size > 0 &&
    questions.ask({
      kind: 'typedAlready',
      key: '',
      count: lookalikes.size,
      options: ['skip', 'include'],
      suggested: isMostOfOverlap ? 'skip' : 'include',
    }) === 'skip'
  )
    added = added.filter(entry => !lookalikes.has(entry));
  return {
    added,
    changed,
    knownCount: entries.length - added.length - changed.length,
  };
}
