import { dayAt } from '../../domain/calendar/days';
import { BUSINESS_ID, type Entry, type EntryInput } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { getTotals } from '../derived/totals';
import { editRecord } from '../putRecord';
import { getCatalog } from '../queries/catalog';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';

const NAMED = [
  {
    field: 'accountId',
    list: 'accounts',
    missing: 'accountNeeded',
    archived: 'accountArchived',
  },
  {
    field: 'toAccountId',
    list: 'accounts',
    missing: 'accountNeeded',
    archived: 'accountArchived',
  },
  {
    field: 'categoryId',
    list: 'categories',
    missing: 'categoryNeeded',
    archived: 'categoryArchived',
  },
] as const;

/** Adds the entry or, if its id is known, replaces it whole. So a second try with the same id is harmless. */
export async function saveEntry(
  tx: Transaction,
  input: EntryInput,
): Promise<Entry> {
  const [before, party, business, catalog, totals] = await Promise.all([
    getRecord(tx, 'entries', input.id),
    getRecord(tx, 'parties', input.partyId),
    requireRecord(tx, 'business', BUSINESS_ID),
    getCatalog(tx),
    getTotals(tx),
  ]);
  if (before?.deleted) refuse('record', 'entryInBin');
  if (
    party?.deleted ||
    (await getRecord(tx, 'parties', before?.partyId))?.deleted
  )
    refuse('partyId', 'partyInBin');

  const entry = await editRecord(tx, 'entries', {
    ...input,
    // Money that goes out under a category is an expense, whichever button it came from.
    kind:
      input.kind === 'cash_out' && input.categoryId ? 'expense' : input.kind,
    note: input.note ?? '',
    currency: business.currency,
    partyType: party?.type,
    // Entries keep the order in which they were made, even if the clock is set back.
    createdAt:
      before?.createdAt ?? Math.max(tx.nowMs, totals.lastCreatedAt + 1),
    deleted: false,
  });

  // An edit may keep a date, an account or a category that a new entry could not choose.
  if (entry.date !== before?.date && entry.date > dayAt(tx.nowMs))
    refuse('date', 'dateInFuture');
  for (const { field, list, missing, archived } of NAMED) {
    if (!entry[field] || entry[field] === before?.[field]) continue;
    const named =
      catalog[list].find(({ id }) => id === entry[field]) ??
      refuse(field, missing);
    if (named.archived) refuse(field, archived);
  }
  return entry;
}
