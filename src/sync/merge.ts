import {
  accountOpenings,
  type Book,
  editRecord,
  getManyStored,
  getRecord,
  listParties,
  type Transaction,
} from '../database';
import {
  type MergeStep,
  mergeSteps,
  partyPostings,
} from '../database/syncValues';
import { lookAlikes, type PartySummary } from '../domain/partyList';
import type { Posting } from '../domain/postings';
import { PARTY_TYPES } from '../domain/records';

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
  collection: 'parties' | 'entries',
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

export async function findDoubles(books: Pair<Book>): Promise<Doubles> {
  const theirs = await books.cloud.read(listParties);
  const ours = await onlyIn(books.phone, books.cloud, 'parties', listParties);
  const parties: PartyPair[] = [];
  for (const type of PARTY_TYPES) {
    const ofType = theirs.filter(party => party.type === type);
    for (const phone of ours.filter(party => party.type === type)) {
      const likeIt = (among: PartySummary[]) => {
        const { samePhone, sameName } = lookAlikes(among, phone);
        return samePhone ?? sameName;
      };
      const cloud = likeIt(ofType) ?? likeIt(theirs);
      if (!cloud) continue;
      const first = await openingOf(books.phone, phone);
      const second = first && (await openingOf(books.cloud, cloud));
      const openings = second && { phone: first, cloud: second };
      parties.push({ phone, cloud, openings });
    }
  }

  const theirOpenings = await books.cloud.read(accountOpenings);
  const openings = (
    await onlyIn(books.phone, books.cloud, 'entries', accountOpenings)
  ).flatMap(phone => {
    const cloud = theirOpenings.find(
      ({ accountId }) => accountId === phone.accountId,
    );
    return cloud ? { phone, cloud } : [];
  });
  return { parties, openings };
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
    ...doubles.openings.flatMap(pair => stepsOf('entries', pair)),
  ];
}

async function bin(
  tx: Transaction,
  collection: 'parties' | 'entries',
  id: string,
): Promise<void> {
  const record = await getRecord(tx, collection, id);
  if (record && !record.deleted)
    await editRecord(tx, collection, {
      ...record,
      deleted: true,
      deletedAt: tx.nowMs,
    });
}

const ENTRIES_PER_MOVE = 40;

/** Moves some of a party's entries to another or, with none left, bins it. Gives whether there is more to do. */
async function joinSome(
  tx: Transaction,
  fromId: string,
  intoId: string,
): Promise<boolean> {
  const from = await getRecord(tx, 'parties', fromId);
  const into = await getRecord(tx, 'parties', intoId);
  if (!from || from.deleted || into?.type !== from.type || into.deleted)
    return false;
  const postings = await partyPostings(tx, fromId, ENTRIES_PER_MOVE);
  for (const { id } of postings) {
    const entry = await getRecord(tx, 'entries', id);
    if (entry) await editRecord(tx, 'entries', { ...entry, partyId: intoId });
  }
  if (postings.length > 0) return true;
  // Details that only the phone had, such as a number, are kept.
  await editRecord(tx, 'parties', {
    ...from,
    ...into,
    archived: from.archived && into.archived,
  });
  await bin(tx, 'parties', fromId);
  return false;
}

/** Does what the user chose, once both books are on the phone. Each step is harmless to repeat. */
export async function takeMergeSteps(book: Book): Promise<void> {
  const steps = await book.read(mergeSteps.get);
  if (!steps) return;
  // Binning comes first, so that no entry is moved to a party that is on its way to the bin.
  for (const step of steps)
    if ('bin' in step) await book.write(tx => bin(tx, step.bin, step.id));
  for (const step of steps) {
    if ('bin' in step) continue;
    const { joinPartyId, intoPartyId } = step;
    while (await book.write(tx => joinSome(tx, joinPartyId, intoPartyId)));
  }
  await book.write(tx => mergeSteps.set(tx, undefined));
}
