import isEqual from 'fast-deep-equal';
import { type Day, type Month, monthOf } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import {
  type EntrySearch,
  getSearchAmounts,
  type SearchTerm,
} from '../../domain/search/entrySearch';
import { WORD_SEPARATOR } from '../../domain/search/partyKeys';
import { groupBy } from '../../utils/groupBy';
import {
  addTokens,
  EMPTY_TOKEN_SET,
  hasToken,
  listTokens,
  type TokenSet,
} from '../../utils/tokenSet';
import type { Transaction } from '../transaction';

/**
 * The distinct words, amounts and parties of a day's or a month's entries, so that a search reads only the days that
 * may match. Nothing is removed when an entry is edited or deleted: a stale term costs only a read. A field that
 * outgrows its maximum length becomes null, and then may contain anything.
 */
export interface Digest {
  words: string | null;
  amounts: TokenSet | null;
  parties: TokenSet | null;
}

/** What some entries of one day add to each field of a digest. */
interface DayTerms extends Record<keyof Digest, string[]> {
  day: Day;
}

// In characters. They bound what a save writes. A character of a word can take three bytes.
const MAX_WORDS_LENGTH = 3000;
const MAX_TOKENS_LENGTH = 6000;

const AMOUNT_BUCKET_MINOR = 100;
const TOKEN_RADIX = 36;
/** Ids are random, so their last characters seldom collide. A collision costs only a read. */
const PARTY_TOKEN_LENGTH = 3;

const getAmountBucket = (amountMinor: number): number =>
  Math.floor(amountMinor / AMOUNT_BUCKET_MINOR);

const getPartyToken = (partyId: string): string =>
  partyId.slice(-PARTY_TOKEN_LENGTH);

const getDigestKey = (tx: Transaction, period: Day | Month): string =>
  tx.keys.derived(`digest/${period}`);

const EMPTY_DIGEST: Digest = {
  words: '',
  amounts: EMPTY_TOKEN_SET,
  parties: EMPTY_TOKEN_SET,
};

/** `searchTexts` holds each posting's `getSearchText`. */
export function collectTerms(
  day: Day,
  postings: readonly Posting[],
  searchTexts: readonly string[],
): DayTerms {
  const amounts: string[] = [];
  const parties: string[] = [];
  const addAmount = (amountMinor: number): void => {
    amounts.push(getAmountBucket(amountMinor).toString(TOKEN_RADIX));
  };
  postings.forEach(posting => {
    getSearchAmounts(posting).forEach(addAmount);
    if (posting.partyId) parties.push(getPartyToken(posting.partyId));
  });
  const words = [...new Set(searchTexts)]
    .join(WORD_SEPARATOR)
    .split(WORD_SEPARATOR);
  return { day, words, amounts, parties };
}

function addWords(text: string | null, words: string[]): string | null {
  if (text === null) return null;
  const newWords = [...new Set(words)].filter(word => !text.includes(word));
  const result = [text, ...newWords].join(WORD_SEPARATOR);
  return result.length > MAX_WORDS_LENGTH ? null : result;
}

function addBoundedTokens(
  set: TokenSet | null,
  tokens: string[],
): TokenSet | null {
  if (set === null) return null;
  const result = addTokens(set, tokens);
  return result.length > MAX_TOKENS_LENGTH ? null : result;
}

function addToDigest(digest: Digest, terms: readonly DayTerms[]): Digest {
  const collect = (field: keyof Digest): string[] =>
    ([] as string[]).concat(...terms.map(each => each[field]));
  return {
    words: addWords(digest.words, collect('words')),
    amounts: addBoundedTokens(digest.amounts, collect('amounts')),
    parties: addBoundedTokens(digest.parties, collect('parties')),
  };
}

/** Adds each day's terms to the digests of that day and of its month. */
export async function addToDigests(
  tx: Transaction,
  dayTerms: readonly DayTerms[],
): Promise<void> {
  const groups = [
    ...groupBy(dayTerms, ({ day }) => day),
    ...groupBy(dayTerms, ({ day }) => monthOf(day)),
  ];
  const digests = await getDigests(
    tx,
    groups.map(([period]) => period),
  );
  groups.forEach(([period, terms], index) => {
    const digest = addToDigest(digests[index] ?? EMPTY_DIGEST, terms);
    if (!isEqual(digest, digests[index]))
      tx.set(getDigestKey(tx, period), digest);
  });
}

/** A day or a month that never had an entry has no digest. */
function getDigests(
  tx: Transaction,
  periods: readonly (Day | Month)[],
): Promise<(Digest | undefined)[]> {
  return tx.getMany(periods.map(period => getDigestKey(tx, period)));
}

type DigestPredicate = (digest: Digest) => boolean;

function listAmountTokens({ amounts }: SearchTerm): string[] {
  if (!amounts) return [];
  const firstBucket = getAmountBucket(amounts.fromMinor);
  return Array.from(
    { length: getAmountBucket(amounts.toMinor) - firstBucket + 1 },
    (_, index) => (firstBucket + index).toString(TOKEN_RADIX),
  );
}

function createPartyPredicate(
  partyIds: Iterable<string | undefined>,
): DigestPredicate {
  const tokens = new Set([...partyIds].map(id => id && getPartyToken(id)));
  return ({ parties }) =>
    tokens.size > 0 &&
    (parties === null || listTokens(parties).some(token => tokens.has(token)));
}

function createTermPredicate(term: SearchTerm): DigestPredicate {
  if (term.labels.size > 0 || term.billIds?.size) return () => true;
  const amountTokens = listAmountTokens(term);
  const mayContainParty = createPartyPredicate(term.partyIds);
  return digest => {
    const { words, amounts } = digest;
    return (
      words === null ||
      words.includes(term.key) ||
      amountTokens.some(
        token => amounts === null || hasToken(amounts, token),
      ) ||
      mayContainParty(digest)
    );
  };
}

/** Returns a predicate that is false only if no entry of a digest's period can match `search` and belong to `partyId`. */
export function createDigestPredicate(
  search: EntrySearch,
  partyId?: string,
): DigestPredicate {
  const partyPredicates = partyId ? [createPartyPredicate([partyId])] : [];
  const alternatives = search.alternatives.map(terms =>
    terms.map(createTermPredicate).concat(partyPredicates),
  );
  return digest =>
    alternatives.some(predicates =>
      predicates.every(predicate => predicate(digest)),
    );
}

/** Returns those of `periods` whose digests pass `predicate`. */
export async function filterByDigest(
  tx: Transaction,
  periods: readonly (Day | Month)[],
  predicate: DigestPredicate,
): Promise<(Day | Month)[]> {
  const digests = await getDigests(tx, periods);
  return periods.filter((_period, index) => {
    const digest = digests[index];
    return digest && predicate(digest);
  });
}
