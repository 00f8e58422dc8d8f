import {
  accountsBalanceMinor,
  type Book,
  getCatalog,
  getManyStored,
  listAccountOpenings,
  listParties,
  readPartyPostings,
  type Transaction,
} from '../database';
import type { CatalogJoin } from '../database/syncValues';
import { getSignedMinor } from '../domain/cash/balanceEntries';
import {
  lookAlikes,
  type PartySummary,
  sortParties,
} from '../domain/ledger/partyList';
import { partyEffectMinor, type Posting } from '../domain/ledger/postings';
import { sumOf } from '../domain/money/amounts';
import {
  type Collection,
  getDefinition,
  type Records,
} from '../domain/records';
import { groupBy } from '../utils/groupBy';
import { searchKey } from '../utils/text';
import type { Doubles, OpeningPair, Pair, PartyPair } from './mergeChoices';
import { readUnionFigures } from './mergePreview';

export * from './mergeChoices';

/** Those of one book's records that the other has never held. */
async function onlyIn<Item extends { id: string }>(
  book: Book,
  other: Book,
  collection: Collection,
  list: (tx: Transaction) => Promise<Item[]>,
): Promise<Item[]> {
  const items = await book.read(list);
  const ids = items.map(({ id }) => id);
  const known = await other.read(tx => getManyStored(tx, collection, ids));
  return items.filter((_, index) => !known[index]);
}

/**
 * Gives each of the phone's parties its look-alike in the cloud's book. No party is in two pairs, so no two choices
 * can contradict each other. Parties are indexed by name and by the end of their number, to avoid comparing every pair.
 */
function pairParties({
  phone,
  cloud,
}: Pair<PartySummary[]>): Pair<PartySummary>[] {
  const getNumberKey = (party: PartySummary): string | undefined =>
    party.phone?.replace(/\D/g, '').slice(-4);
  const byName = groupBy(cloud, party => searchKey(party.name));
  const byNumber = groupBy(
    cloud.filter(party => party.phone),
    getNumberKey,
  );
  const getNamesakes = (party: PartySummary): PartySummary[] =>
    byName.get(searchKey(party.name)) ?? [];
  const getSimilar = (party: PartySummary): PartySummary[] =>
    getNamesakes(party).concat(byNumber.get(getNumberKey(party)) ?? []);
  // The closest matches are paired first.
  const passes: ((party: PartySummary) => PartySummary[])[] = [
    party => getNamesakes(party).filter(({ type }) => type === party.type),
    party => getSimilar(party).filter(({ type }) => type === party.type),
    getSimilar,
  ];

  const matches = new Map<PartySummary, PartySummary>();
  const paired = new Set<PartySummary>();
  for (const getCandidates of passes)
    for (const party of phone) {
      if (matches.has(party)) continue;
      const candidates = getCandidates(party).filter(
        other => !paired.has(other),
      );
      const { samePhone, sameName } = lookAlikes(candidates, party);
      const match = samePhone ?? sameName;
      if (!match) continue;
      matches.set(party, match);
      paired.add(match);
    }
  return phone.flatMap(party => {
    const match = matches.get(party);
    return match ? { phone: party, cloud: match } : [];
  });
}

/** With an opening balance in only one book, it is left out by default if it equals the other book's balance. */
function createOpeningPair(
  openings: Pair<Posting[]>,
  balancesMinor: Pair<number>,
  getAmountMinor: (opening: Posting) => number,
): OpeningPair | undefined {
  const { phone, cloud } = openings;
  const id = (phone[0] ?? cloud[0])?.id;
  if (!id) return undefined;
  if (phone.length > 0 && cloud.length > 0)
    return { ...openings, id, defaultChoice: 'cloud' };
  const otherSide = phone.length > 0 ? 'cloud' : 'phone';
  const isRestated =
    sumOf([...phone, ...cloud], getAmountMinor) === balancesMinor[otherSide];
  return { ...openings, id, defaultChoice: isRestated ? otherSide : 'both' };
}

/** Returns the opening balances that may stand for entries of the other ledger. */
async function findPartyOpenings(
  books: Pair<Book>,
  parties: Pair<PartySummary>,
): Promise<OpeningPair | undefined> {
  const phone = await books.phone.read(tx =>
    readPartyPostings(tx, parties.phone.id),
  );
  const cloud = await books.cloud.read(tx =>
    readPartyPostings(tx, parties.cloud.id),
  );
  if (phone.length === 0 || cloud.length === 0) return undefined;
  const isOpening = ({ reason }: Posting): boolean => reason === 'opening';
  return createOpeningPair(
    { phone: phone.filter(isOpening), cloud: cloud.filter(isOpening) },
    { phone: parties.phone.balanceMinor, cloud: parties.cloud.balanceMinor },
    partyEffectMinor,
  );
}

async function findCatalogJoins<C extends CatalogJoin['collection']>(
  books: Pair<Book>,
  collection: C,
): Promise<CatalogJoin[]> {
  const { getMatchKey } = getDefinition(collection).merge;
  if (!getMatchKey) return [];
  const listRecords = async (tx: Transaction): Promise<Records[C][]> =>
    (await getCatalog(tx))[collection] as Records[C][];
  const sources = await onlyIn(
    books.phone,
    books.cloud,
    collection,
    listRecords,
  );
  const targets = await onlyIn(
    books.cloud,
    books.phone,
    collection,
    listRecords,
  );
  const targetIds = new Map(
    targets
      .filter(target => !target.deleted)
      .map(target => [getMatchKey(target), target.id]),
  );
  const joins: CatalogJoin[] = [];
  for (const source of sources) {
    const matchKey = getMatchKey(source);
    const targetId = targetIds.get(matchKey);
    if (!targetId) continue;
    joins.push({ collection, sourceId: source.id, targetId });
    // Two sources for one target could turn a transfer between them into one within an account.
    targetIds.delete(matchKey);
  }
  return joins;
}

/** Two books that began apart give an account's opening balance the same id, so `createdAt` tells them apart. */
async function listUnsharedOpenings(books: Pair<Book>): Promise<Posting[]> {
  const openings = await books.phone.read(listAccountOpenings);
  const ids = openings.map(({ id }) => id);
  const known = await books.cloud.read(tx => getManyStored(tx, 'entries', ids));
  return openings.filter(
    ({ createdAt }, index) => known[index]?.record.createdAt !== createdAt,
  );
}

/** Returns the phone's opening balances of the accounts that have an opening balance or money in the cloud's book. */
async function findAccountOpenings(
  books: Pair<Book>,
  joins: readonly CatalogJoin[],
): Promise<OpeningPair[]> {
  const cloudOpenings = await books.cloud.read(listAccountOpenings);
  const pairs: OpeningPair[] = [];
  for (const [sourceId, phone] of groupBy(
    await listUnsharedOpenings(books),
    entry => entry.accountId,
  )) {
    const accountId =
      joins.find(join => join.sourceId === sourceId)?.targetId ?? sourceId;
    const cloud = cloudOpenings.filter(entry => entry.accountId === accountId);
    const balancesMinor = {
      phone: await books.phone.read(tx =>
        accountsBalanceMinor(tx, { accountId: sourceId }),
      ),
      cloud: await books.cloud.read(tx =>
        accountsBalanceMinor(tx, { accountId }),
      ),
    };
    const pair = createOpeningPair(
      { phone, cloud },
      balancesMinor,
      getSignedMinor,
    );
    if (pair && (cloud.length > 0 || balancesMinor.cloud !== 0))
      pairs.push(pair);
  }
  return pairs;
}

/** `books.cloud` may be any second book. */
export async function findDoubles(books: Pair<Book>): Promise<Doubles> {
  const ours = await onlyIn(books.phone, books.cloud, 'parties', listParties);
  const parties: PartyPair[] = [];
  for (const pair of pairParties({
    phone: sortParties(ours, 'name'),
    cloud: await books.cloud.read(listParties),
  }))
    parties.push({ ...pair, openings: await findPartyOpenings(books, pair) });

  const accountJoins = await findCatalogJoins(books, 'accounts');
  const openings = await findAccountOpenings(books, accountJoins);
  return {
    parties,
    openings,
    catalogJoins: [
      ...accountJoins,
      ...(await findCatalogJoins(books, 'categories')),
    ],
    union: await readUnionFigures(books, openings),
  };
}
