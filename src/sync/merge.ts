import {
  type Book,
  getCatalog,
  getManyStored,
  listAccountOpenings,
  listParties,
  type Transaction,
} from '../database';
import {
  type CatalogJoin,
  type MergeStep,
  partyPostings,
} from '../database/syncValues';
import { getSignedMinor } from '../domain/cash/balanceEntries';
import {
  lookAlikes,
  type PartySummary,
  sortParties,
} from '../domain/ledger/partyList';
import type { Posting } from '../domain/ledger/postings';
import {
  type Collection,
  getDefinition,
  type Records,
} from '../domain/records';
import { searchKey } from '../utils/text';

export interface Pair<Item> {
  phone: Item;
  cloud: Item;
}

export interface PartyPair extends Pair<PartySummary> {
  /** The two opening balances that one ledger would hold if they were joined. */
  openings?: Pair<Posting>;
}

/** What two books seem to hold twice. */
export interface Doubles {
  parties: PartyPair[];
  openings: Pair<Posting>[];
  /** These need no choice: a book does not allow two accounts or categories of one name. */
  catalogJoins: CatalogJoin[];
}

/** `joined` puts two parties' entries in one ledger. What is not kept goes to the bin. */
export type Keep = 'both' | 'joined' | 'cloud' | 'phone';

/** By the id of the phone's side of each pair. */
export type Choices = Partial<Record<string, Keep>>;

/** Two people can share a name, but an account or a ledger opens only once. */
export const USUAL_CHOICE = { parties: 'both', entries: 'cloud' } as const;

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

async function openingOf(
  book: Book,
  party: PartySummary,
): Promise<Posting | undefined> {
  const postings = await book.read(tx => partyPostings(tx, party.id));
  return postings.find(({ reason }) => reason === 'opening');
}

/** Files the parties by name and by the end of their number, so that two long lists are not compared pair by pair. */
function lookAlikeFinder(
  others: readonly PartySummary[],
): (party: PartySummary) => PartySummary | undefined {
  const keysOf = ({ name, phone }: PartySummary): string[] => [
    searchKey(name),
    ...(phone ? [phone.replace(/\D/g, '').slice(-4)] : []),
  ];
  const filed = new Map<string, PartySummary[]>();
  for (const other of others)
    for (const key of keysOf(other))
      filed.set(key, [...(filed.get(key) ?? []), other]);

  return party => {
    const likeIt = (among: PartySummary[]) => {
      const { samePhone, sameName } = lookAlikes(among, party);
      return samePhone ?? sameName;
    };
    const near = keysOf(party).flatMap(key => filed.get(key) ?? []);
    return (
      likeIt(near.filter(({ type }) => type === party.type)) ?? likeIt(near)
    );
  };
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

/** Two opening balances with one id become one entry, which this step sets to the choice. */
function createOpeningStep(
  { phone, cloud }: Pair<Posting>,
  keep: Keep,
): MergeStep {
  const kept = keep === 'phone' ? phone : cloud;
  return {
    openingAccountId: kept.accountId,
    amountMinor:
      getSignedMinor(kept) + (keep === 'both' ? getSignedMinor(phone) : 0),
    date: kept.date,
  };
}

export async function findDoubles(books: Pair<Book>): Promise<Doubles> {
  const lookAlikeOf = lookAlikeFinder(await books.cloud.read(listParties));
  const ours = await onlyIn(books.phone, books.cloud, 'parties', listParties);
  const parties: PartyPair[] = [];
  for (const phone of sortParties(ours, 'name')) {
    const cloud = lookAlikeOf(phone);
    if (!cloud) continue;
    const first = await openingOf(books.phone, phone);
    const second = first && (await openingOf(books.cloud, cloud));
    const openings = second && { phone: first, cloud: second };
    parties.push({ phone, cloud, openings });
  }

  const accountJoins = await findCatalogJoins(books, 'accounts');
  const categoryJoins = await findCatalogJoins(books, 'categories');
  const theirOpenings = await books.cloud.read(listAccountOpenings);
  const openings = (await listUnsharedOpenings(books)).flatMap(phone => {
    const join = accountJoins.find(
      ({ sourceId }) => sourceId === phone.accountId,
    );
    const cloud = theirOpenings.find(
      ({ accountId }) => accountId === (join?.targetId ?? phone.accountId),
    );
    return cloud ? { phone, cloud } : [];
  });
  return {
    parties,
    openings,
    catalogJoins: [...accountJoins, ...categoryJoins],
  };
}

export function stepsFor(doubles: Doubles, choices: Choices): MergeStep[] {
  const stepsOf = (
    bin: 'parties' | 'entries',
    {
      phone,
      cloud,
      openings,
    }: Pair<{ id: string }> & Partial<Pick<PartyPair, 'openings'>>,
  ): MergeStep[] => {
    switch (choices[phone.id] ?? USUAL_CHOICE[bin]) {
      case 'both':
        return [];
      case 'cloud':
        return [{ bin, id: phone.id }];
      case 'phone':
        return [{ bin, id: cloud.id }];
      case 'joined':
        return [
          { joinPartyId: phone.id, intoPartyId: cloud.id },
          ...(openings ? stepsOf('entries', openings) : []),
        ];
    }
  };
  return [
    ...doubles.parties.flatMap(pair => stepsOf('parties', pair)),
    ...doubles.openings.flatMap(pair =>
      pair.phone.id === pair.cloud.id
        ? createOpeningStep(
            pair,
            choices[pair.phone.id] ?? USUAL_CHOICE.entries,
          )
        : stepsOf('entries', pair),
    ),
    ...doubles.catalogJoins,
  ];
}
