import type { Day } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import {
  type EntrySearch,
  getSearchAmounts,
  type SearchTerm,
} from '../../domain/search/entrySearch';
import { WORD_SEPARATOR } from '../../domain/search/partyKeys';
import { groupBy } from '../../utils/groupBy';
import type { Transaction } from '../transaction';

/**
 * The distinct words, amounts and parties of a day's entries, so that a search reads only the days that may match.
 * Nothing is removed from it when an entry is edited or deleted: a stale term costs only a read of that day.
 */
export interface DayDigest {
  words: string;
  /** This and `partyIds` have a space around each item. A string is quicker to parse and to search than an array. */
  amountBuckets: string;
  partyIds: string;
  /** Set, with the other fields emptied, once the day outgrows MAX_DIGEST_LENGTH. Such a day is always read. */
  isFull?: true;
}

interface DigestInput {
  day: Day;
  text: string;
  posting: Posting;
}

/** In characters. It bounds what a save writes, and holds about 200 ordinary entries. */
const MAX_DIGEST_LENGTH = 5000;
const AMOUNT_BUCKET_MINOR = 100;

const getAmountBucket = (amountMinor: number): number =>
  Math.floor(amountMinor / AMOUNT_BUCKET_MINOR);

const hasItem = (list: string, item: string | number): boolean =>
  list.includes(` ${item} `);

const addItem = (list: string, item: string | number): string =>
  hasItem(list, item) ? list : `${list}${item} `;

const getDigestKey = (tx: Transaction, day: Day): string =>
  tx.keys.derived(`digest/${day}`);

const createDigest = (): DayDigest => ({
  words: '',
  amountBuckets: ' ',
  partyIds: ' ',
});

function addToDigest(digest: DayDigest, { text, posting }: DigestInput): void {
  if (digest.isFull) return;
  if (!digest.words.includes(text))
    for (const word of text.split(WORD_SEPARATOR))
      if (!digest.words.includes(word)) digest.words += WORD_SEPARATOR + word;
  for (const amountMinor of getSearchAmounts(posting))
    digest.amountBuckets = addItem(
      digest.amountBuckets,
      getAmountBucket(amountMinor),
    );
  if (posting.partyId)
    digest.partyIds = addItem(digest.partyIds, posting.partyId);

  const length =
    digest.words.length + digest.partyIds.length + digest.amountBuckets.length;
  if (length > MAX_DIGEST_LENGTH)
    Object.assign(digest, createDigest(), { isFull: true });
}

export async function addToDayDigests(
  tx: Transaction,
  inputs: readonly DigestInput[],
): Promise<void> {
  await Promise.all(
    [...groupBy(inputs, input => input.day)].map(async ([day, dayInputs]) => {
      const digest = await tx.edit(getDigestKey(tx, day), createDigest());
      for (const input of dayInputs) addToDigest(digest, input);
    }),
  );
}

/** A day that never had an entry has no digest. */
export function getDayDigests(
  tx: Transaction,
  days: readonly Day[],
): Promise<(DayDigest | undefined)[]> {
  return tx.getMany(days.map(day => getDigestKey(tx, day)));
}

function mayContainAmount(
  { amountBuckets }: DayDigest,
  { amounts }: SearchTerm,
): boolean {
  if (!amounts) return false;
  const lastBucket = getAmountBucket(amounts.toMinor);
  for (
    let bucket = getAmountBucket(amounts.fromMinor);
    bucket <= lastBucket;
    bucket++
  )
    if (hasItem(amountBuckets, bucket)) return true;
  return false;
}

/** Returns false only if no entry of the day can match `search` and belong to `partyId`. */
export function mayContainMatch(
  digest: DayDigest,
  search: EntrySearch,
  partyId?: string,
): boolean {
  if (digest.isFull) return true;
  if (partyId && !hasItem(digest.partyIds, partyId)) return false;
  const mayMatchTerm = (term: SearchTerm): boolean =>
    term.labels.size > 0 ||
    digest.words.includes(term.key) ||
    mayContainAmount(digest, term) ||
    (term.partyIds.size > 0 &&
      digest.partyIds.split(' ').some(id => term.partyIds.has(id)));
  return search.alternatives.some(terms => terms.every(mayMatchTerm));
}
