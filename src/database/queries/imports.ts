import { ALL_TIME, type Day, type Period } from '../../domain/calendar/days';
import { partyEffectMinor } from '../../domain/ledger/postings';
import type { Collection, Entry, Records } from '../../domain/records';
import { chunks } from '../../utils/chunks';
import type { Book } from '../book';
import { bookValue } from '../localValues';
import { getExisting } from '../stored';
import type { Transaction } from '../transaction';
import { getAccountOpening } from './accountOpenings';
import { cashPage } from './cashbook';
import { cashSummary } from './cashFigures';
import { ledgerPage, ledgerTotals } from './ledger';
import type { PageRequest } from './pages';

const RECORDS_PER_READ = 500;

/** An import made on this phone. */
export interface ImportSummary {
  id: string;
  /** Empty for pasted text. */
  fileName: string;
  importedAt: number;
  partyCount: number;
  entryCount: number;
  /** How many records an undo visits. */
  itemCount: number;
  undoneAt?: number;
}

export const importHistory = bookValue<ImportSummary[]>('imports');

/** Newest first. */
export async function listImports(tx: Transaction): Promise<ImportSummary[]> {
  return (await importHistory.get(tx)) ?? [];
}

/** Whoever has an opening balance. `newEntryId` is used if the party has no opening entry yet. */
export type Holder =
  { partyId: string; newEntryId: string } | { accountId: string };

export interface OpeningChange {
  holder: Holder;
  deltaMinor: number;
  date: Day;
  previousDate?: Day;
}

export interface HolderState {
  opening?: { amountMinor: number; date: Day };
  hasEntries: boolean;
  balanceMinor: number;
  /** At the start of the given day. */
  balanceBeforeMinor: number;
}

export async function findPartyOpening(
  tx: Transaction,
  partyId: string,
): Promise<Entry | undefined> {
  const { lines } = await ledgerPage(
    tx,
    partyId,
    { period: ALL_TIME, oldestFirst: true },
    { limit: 1 },
  );
  return lines.find(({ entry }) => entry.reason === 'opening')?.entry;
}

export async function getHolderState(
  tx: Transaction,
  holder: Holder,
  day: Day,
): Promise<HolderState> {
  const period = { from: day, to: ALL_TIME.to };
  if ('partyId' in holder) {
    const entry = await findPartyOpening(tx, holder.partyId);
    const { closingMinor, entries } = await ledgerTotals(
      tx,
      holder.partyId,
      ALL_TIME,
    );
    return {
      opening: entry && {
        amountMinor: partyEffectMinor(entry),
        date: entry.date,
      },
      hasEntries: entries > 0 || entry !== undefined,
      balanceMinor: closingMinor,
      balanceBeforeMinor: (await ledgerTotals(tx, holder.partyId, period))
        .openingMinor,
    };
  }
  const opening = await getAccountOpening(tx, holder.accountId);
  const { closingMinor, inMinor, outMinor } = await cashSummary(
    tx,
    holder,
    ALL_TIME,
  );
  return {
    opening: opening.amountMinor === 0 ? undefined : opening,
    hasEntries: opening.amountMinor !== 0 || inMinor + outMinor > 0,
    balanceMinor: closingMinor,
    balanceBeforeMinor: (await cashSummary(tx, holder, period)).openingMinor,
  };
}

/** Returns the stored records among `items`, deleted ones too, by id. It reads in short transactions. */
export async function findRecords<C extends Collection>(
  book: Book,
  collection: C,
  items: readonly { id: string }[],
): Promise<Map<string, Records[C]>> {
  const records = new Map<string, Records[C]>();
  for (const batch of chunks(items, RECORDS_PER_READ))
    for (const { record } of await book.read(tx =>
      getExisting(
        tx,
        collection,
        batch.map(({ id }) => id),
      ),
    ))
      records.set(record.id, record);
  return records;
}

/** Visits a party's entries in `period` or, with no `partyId`, every entry that moved money. */
export async function visitEntries(
  book: Book,
  partyId: string | undefined,
  period: Period,
  visit: (entry: Entry) => void,
): Promise<void> {
  let cursor: PageRequest['cursor'];
  do {
    const request: PageRequest = { cursor, limit: RECORDS_PER_READ };
    const page = await book.read<{
      lines: { entry: Entry }[];
      next?: PageRequest['cursor'];
    }>(tx =>
      partyId
        ? ledgerPage(tx, partyId, { period }, request)
        : cashPage(tx, { scope: 'all', period }, request),
    );
    for (const { entry } of page.lines) visit(entry);
    cursor = page.next;
  } while (cursor);
}
