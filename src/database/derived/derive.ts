import { addToSum } from '../../domain/cash/cashflow';
import { moneyDirection } from '../../domain/ledger/postings';
import type {
  Account,
  Attachment,
  Category,
  Collection,
  Entry,
  Party,
  Records,
} from '../../domain/records';
import type { Stored } from '../stored';
import type { Transaction } from '../transaction';
import { cashbookOf } from './cashbook';
import { ledgerOf, postToLedger } from './ledgers';
import { editPartyRow, ENTRY_RECORDS, PROFILE, profileOf } from './partyRows';
import { postingOf, rowOf } from './postingRows';
import { requeue } from './queues';
import { countPostings, editTotals } from './totals';

export interface StoredCatalog {
  accounts: Account[];
  categories: Category[];
}

const withId = (ids: string[], id: string, present: boolean): string[] => [
  ...ids.filter(other => other !== id),
  ...(present ? [id] : []),
];

async function applyEntry(
  tx: Transaction,
  entry: Entry,
  sign: 1 | -1,
): Promise<void> {
  const { partyId, categoryId, toAccountId } = entry;
  const totals = await editTotals(tx);
  totals.lastCreatedAt = Math.max(totals.lastCreatedAt, entry.createdAt);
  addToSum(totals.uses.accounts, entry.accountId, sign);
  if (toAccountId) addToSum(totals.uses.accounts, toAccountId, sign);
  if (categoryId) addToSum(totals.uses.categories, categoryId, sign);
  if (partyId) (await editPartyRow(tx, partyId))[ENTRY_RECORDS] += sign;
  if (entry.deleted) return;

  if (entry.kind === 'cash_in' && entry.reason === 'opening')
    totals.openingIds = withId(totals.openingIds, entry.id, sign > 0);
  await Promise.all([
    partyId && postToLedger(tx, partyId, entry, sign),
    moneyDirection(entry) !== 0 &&
      cashbookOf(tx)[sign > 0 ? 'insert' : 'remove'](rowOf(entry)),
    !(partyId && totals.binnedPartyIds.includes(partyId)) &&
      countPostings(tx, [entry], sign),
  ]);
}

async function deriveEntry(
  tx: Transaction,
  before: Entry | undefined,
  after: Entry,
): Promise<void> {
  if (
    before?.deleted === after.deleted &&
    String(rowOf(before)) === String(rowOf(after))
  )
    return;
  if (before) await applyEntry(tx, before, -1);
  await applyEntry(tx, after, 1);
}

async function deriveParty(
  tx: Transaction,
  before: Party | undefined,
  after: Party,
): Promise<void> {
  (await editPartyRow(tx, after.id))[PROFILE] = profileOf(after);
  if (Boolean(before?.deleted) === after.deleted) return;
  const totals = await editTotals(tx);
  totals.binnedPartyIds = withId(
    totals.binnedPartyIds,
    after.id,
    after.deleted,
  );
  const rows = await ledgerOf(tx, after.id).range();
  await countPostings(tx, rows.map(postingOf), after.deleted ? -1 : 1);
}

async function deriveAttachment(
  tx: Transaction,
  before: Attachment | undefined,
  after: Attachment,
): Promise<void> {
  for (const { entryId } of before ? [before, after] : [after]) {
    const key = tx.keys.photos(entryId);
    tx.set(
      key,
      withId(
        (await tx.get<string[]>(key)) ?? [],
        after.id,
        entryId === after.entryId && !after.deleted,
      ),
    );
  }
}

const deriveCatalog =
  (list: keyof StoredCatalog) =>
  async (
    tx: Transaction,
    _before: unknown,
    after: Account | Category,
  ): Promise<void> => {
    const catalog = await tx.edit<Record<typeof list, (Account | Category)[]>>(
      tx.keys.catalog(),
      { accounts: [], categories: [] },
    );
    catalog[list] = [
      ...catalog[list].filter(({ id }) => id !== after.id),
      after,
    ].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  };

const DERIVERS: {
  [C in Collection]?: (
    tx: Transaction,
    before: Records[C] | undefined,
    after: Records[C],
  ) => Promise<unknown>;
} = {
  // A book always has totals, so that their absence shows that the derived keys are gone.
  business: editTotals,
  accounts: deriveCatalog('accounts'),
  categories: deriveCatalog('categories'),
  parties: deriveParty,
  entries: deriveEntry,
  attachments: deriveAttachment,
};

/** Brings every derived key up to date with one record's change. Records may arrive in any order. */
export async function derive<C extends Collection>(
  tx: Transaction,
  collection: C,
  before: Stored<C> | undefined,
  after: Stored<C>,
): Promise<void> {
  await Promise.all([
    requeue(tx, collection, before, after),
    DERIVERS[collection]?.(tx, before?.record, after.record),
  ]);
}
