import type { Day } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import {
  type EntrySearch,
  getSearchAmounts,
  matchesAmount,
  type SearchTerm,
  WORD_SEPARATOR,
} from '../../domain/search/entrySearch';
import { groupBy } from '../../utils/groupBy';
import type { Transaction } from '../transaction';

/**
 * The distinct words, amounts and parties of a day's entries, so that a search reads only the days that may match.
 * Nothing is removed from it when an entry is edited or deleted: a stale term costs only a read of that day.
 */
export interface DayDigest {
  words: string;
  amountsMinor: number[];
  /** Joined with spaces, which is quicker to parse than an array. */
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
const TYPICAL_AMOUNT_LENGTH = 7;

const getDigestKey = (tx: Transaction, day: Day): string =>
  tx.keys.derived(`digest/${day}`);

const createDigest = (): DayDigest => ({
  words: '',
  amountsMinor: [],
  partyIds: '',
});

function addToDigest(digest: DayDigest, { text, posting }: DigestInput): void {
  if (digest.isFull) return;
  if (!digest.words.includes(text))
    for (const word of text.split(WORD_SEPARATOR))
      if (!digest.words.includes(word)) digest.words += WORD_SEPARATOR + word;
  for (const amountMinor of getSearchAmounts(posting))
    if (!digest.amountsMinor.includes(amountMinor))
      digest.amountsMinor.push(amountMinor);
  if (posting.partyId && !digest.partyIds.includes(` ${posting.partyId} `))
    digest.partyIds = `${digest.partyIds || ' '}${posting.partyId} `;

  const length =
    digest.words.length +
    digest.partyIds.length +
    digest.amountsMinor.length * TYPICAL_AMOUNT_LENGTH;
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

/** Returns false only if no entry of the day can match `search` and belong to `partyId`. */
export function mayContainMatch(
  digest: DayDigest,
  search: EntrySearch,
  partyId?: string,
): boolean {
  if (digest.isFull) return true;
  if (partyId && !digest.partyIds.includes(` ${partyId} `)) return false;
  const mayMatchTerm = (term: SearchTerm): boolean =>
    term.labels.size > 0 ||
    digest.words.includes(term.key) ||
    matchesAmount(term, digest.amountsMinor) ||
    (term.partyIds.size > 0 &&
      digest.partyIds.split(' ').some(id => term.partyIds.has(id)));
  return search.alternatives.some(terms => terms.every(mayMatchTerm));
}
