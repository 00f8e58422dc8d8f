import { type Book, getManyStored } from '../database';
import {
  accountsEffectMinor,
  cashAccountIds,
  outstanding,
  partyEffectMinor,
} from '../domain/ledger/postings';
import { sumOf } from '../domain/money/amounts';
import type {
  Account,
  Collection,
  PartyType,
  Records,
} from '../domain/records';
import { chunks } from '../utils/chunks';
import {
  type Choices,
  type Doubles,
  getPartyChoice,
  type OpeningPair,
  type Pair,
  splitOpenings,
} from './mergeChoices';

const RECORDS_PER_READ = 500;

interface LedgerFigures {
  type: PartyType;
  balanceMinor: number;
  /** What its entries add to cash in hand. */
  cashMinor: number;
}

/** The figures of two books together, before any choice, and without the accounts' opening balances in question. */
export interface UnionFigures {
  /** By the id of each party that is not in the bin. */
  ledgers: Map<string, LedgerFigures>;
  /** What the entries with no party add to cash in hand. */
  otherCashMinor: number;
  cashAccountIds: ReadonlySet<string>;
}

export interface MergePreview {
  ledgers: ReadonlyMap<string, LedgerFigures>;
  toReceiveMinor: number;
  toPayMinor: number;
  cashInHandMinor: number;
}

/** Calls `visit` with each record of either book. Of one that both hold, it takes the later version. */
async function visitUnion<C extends Collection>(
  books: Pair<Book>,
  recordIds: Pair<Record<Collection, string[]>>,
  collection: C,
  visit: (record: Records[C]) => void,
): Promise<void> {
  const allIds = new Set(
    recordIds.phone[collection].concat(recordIds.cloud[collection]),
  );
  for (const ids of chunks([...allIds], RECORDS_PER_READ)) {
    const phone = await books.phone.read(tx =>
      getManyStored(tx, collection, ids),
    );
    const cloud = await books.cloud.read(tx =>
      getManyStored(tx, collection, ids),
    );
    for (const index of ids.keys()) {
      const [ours, theirs] = [phone[index], cloud[index]];
      const isOursLater =
        (ours?.record.updatedAt ?? -1) > (theirs?.record.updatedAt ?? -1);
      const latest = isOursLater ? ours : theirs;
      if (latest) visit(latest.record);
    }
  }
}

export async function readUnionFigures(
  books: Pair<Book>,
  openings: readonly OpeningPair[],
): Promise<UnionFigures> {
  const recordIds = {
    phone: await books.phone.recordIds(),
    cloud: await books.cloud.recordIds(),
  };
  const accounts: Account[] = [];
  await visitUnion(books, recordIds, 'accounts', account =>
    accounts.push(account),
  );
  const union: UnionFigures = {
    ledgers: new Map(),
    otherCashMinor: 0,
    cashAccountIds: cashAccountIds(accounts),
  };
  await visitUnion(books, recordIds, 'parties', ({ id, type, deleted }) => {
    if (!deleted)
      union.ledgers.set(id, { type, balanceMinor: 0, cashMinor: 0 });
  });

  const openingIds = new Set(
    openings
      .flatMap(({ phone, cloud }) => [...phone, ...cloud])
      .map(({ id }) => id),
  );
  await visitUnion(books, recordIds, 'entries', entry => {
    if (entry.deleted || openingIds.has(entry.id)) return;
    const cashMinor = accountsEffectMinor(entry, union.cashAccountIds);
    if (!entry.partyId) union.otherCashMinor += cashMinor;
    const ledger = entry.partyId && union.ledgers.get(entry.partyId);
    if (!ledger) return;
    ledger.balanceMinor += partyEffectMinor(entry);
    ledger.cashMinor += cashMinor;
  });
  return union;
}

/** Returns the balances and totals that merging with `choices` gives. */
export function previewMerge(
  { parties, openings, union }: Doubles,
  choices: Choices,
): MergePreview {
  const ledgers = new Map(union.ledgers);
  for (const pair of parties) {
    const choice = getPartyChoice(pair, choices);
    const source = ledgers.get(pair.phone.id);
    const target = ledgers.get(pair.cloud.id);
    if (choice === 'cloud') ledgers.delete(pair.phone.id);
    if (choice === 'phone') ledgers.delete(pair.cloud.id);
    if (choice !== 'joined' || !source || !target) continue;
    const droppedMinor = sumOf(
      splitOpenings(pair.openings, choices).dropped,
      partyEffectMinor,
    );
    ledgers.delete(pair.phone.id);
    ledgers.set(pair.cloud.id, {
      type: target.type,
      balanceMinor: source.balanceMinor + target.balanceMinor - droppedMinor,
      cashMinor: source.cashMinor + target.cashMinor,
    });
  }

  const figures = [...ledgers.values()];
  const keptOpenings = openings.flatMap(
    pair => splitOpenings(pair, choices).kept,
  );
  return {
    ledgers,
    toReceiveMinor: outstanding(figures, 'customer').owedMinor,
    toPayMinor: outstanding(figures, 'supplier').owedMinor,
    cashInHandMinor:
      union.otherCashMinor +
      sumOf(figures, ledger => ledger.cashMinor) +
      sumOf(keptOpenings, opening =>
        accountsEffectMinor(opening, union.cashAccountIds),
      ),
  };
}
