import { searchKey } from '../../utils/text';
import type { Posting } from '../ledger/postings';
import { currencyOf } from '../money/currencies';
import { type AmountFormat, parseAmount } from '../money/typedAmount';
import type { Entry, Party } from '../records';
import { WORD_SEPARATOR } from './partyKeys';
import { createNameMatcher } from './partySearch';
import type { PhoneticEncoder } from './phonetics';

/** One typed word, with everything that it can stand for. */
export interface SearchTerm {
  /** Matches anywhere in a word of `getSearchText`. */
  key: string;
  /** The amounts that it matches, both ends included: `500` also finds 500.50. */
  amounts?: { fromMinor: number; toMinor: number };
  partyIds: ReadonlySet<string | undefined>;
  /** Those of `RowLabels.all` that have a word that starts with it. */
  labels: ReadonlySet<string>;
  /** In one party's ledger, the bills whose number has it. It matches the payments allocated to them. */
  billIds?: ReadonlySet<string>;
}

/** The words that rows show besides their own text and party: kinds, accounts, categories and flags. */
export interface RowLabels {
  all: readonly string[];
  /** The `searchKey` of each word that a row puts around a bill number or a reference. */
  numberWordKeys: readonly string[];
  getFor(posting: Posting, tags: readonly string[]): readonly string[];
}

export interface EntrySearch {
  typedText: string;
  /** An entry is found if it matches every term of one of these. */
  alternatives: SearchTerm[][];
  labels: RowLabels;
  /** Leaves out an entry that matches by its party's name alone. */
  skipsNameOnlyMatches?: boolean;
}

interface SearchContext {
  format: AmountFormat;
  parties: readonly Pick<Party, 'id' | 'name'>[];
  labels: RowLabels;
  encode?: PhoneticEncoder;
}

/** Returns the `searchKey` of each word that the owner typed on `entry`. It is indexed, so a change needs a new INDEX_VERSION. */
export function getSearchText({
  note,
  amountExpression,
  billNumber,
  reference,
}: Entry): string {
  let text = note;
  if (amountExpression) text += ` ${amountExpression}`;
  if (billNumber) text += ` ${billNumber}`;
  if (reference) text += ` ${reference}`;
  return text && searchKey(text.replace(/\s+/g, WORD_SEPARATOR));
}

export const FLAG_TAGS = { edited: '#e', disputed: '#d' };

/** Returns the ids of the bills that `entry` is allocated to, and its FLAG_TAGS. They are indexed too. */
export function getSearchTags({
  allocations = [],
  edited,
  disputed,
}: Entry): string[] {
  const tags = allocations.map(({ billId }) => billId);
  if (edited) tags.push(FLAG_TAGS.edited);
  if (disputed) tags.push(FLAG_TAGS.disputed);
  return tags;
}

/** Returns the amounts that the row of `posting` shows. They are indexed too. */
export function getSearchAmounts({
  amountMinor,
  paidNowMinor,
  discountMinor,
}: Posting): number[] {
  const secondMinor = paidNowMinor ?? discountMinor;
  return secondMinor ? [amountMinor, secondMinor] : [amountMinor];
}

function parseAmountRange(
  text: string,
  format: AmountFormat,
): SearchTerm['amounts'] {
  const { amountMinor } = parseAmount(text, format);
  if (amountMinor === undefined) return undefined;
  const unitMinor = 10 ** currencyOf(format.currency).decimals;
  const isWhole = amountMinor % unitMinor === 0;
  return {
    fromMinor: amountMinor,
    toMinor: isWhole ? amountMinor + unitMinor - 1 : amountMinor,
  };
}

function createTerm(
  word: string,
  { format, parties, labels, encode }: SearchContext,
): SearchTerm {
  const key = searchKey(word);
  const startsWithKey = (label: string): boolean =>
    label.split(/\s+/).some(labelWord => searchKey(labelWord).startsWith(key));
  return {
    key,
    amounts: parseAmountRange(word, format),
    partyIds: new Set(
      parties.filter(createNameMatcher(word, encode)).map(party => party.id),
    ),
    labels: new Set(labels.all.filter(startsWithKey)),
  };
}

/** Returns undefined while `typed` has nothing to look for. */
export function parseEntrySearch(
  typed: string,
  context: SearchContext,
): EntrySearch | undefined {
  // A comma between digits groups an amount. Any other separates words.
  const words = typed.split(/\s+|,(?!\p{Nd})/u).filter(searchKey);
  if (words.length === 0) return undefined;
  const terms = words.map(word => createTerm(word, context));
  // `Bill 1102` finds the bill numbered 1102, whose own text lacks the word.
  const hasNumber = terms.some(({ key }) => /\d/.test(key));
  const ignoredKeys = hasNumber ? context.labels.numberWordKeys : [];
  const alternatives = [terms.filter(({ key }) => !ignoredKeys.includes(key))];
  // An amount can have spaces in it: `Rs. 500`, `125 000,50`.
  if (words.length > 1 && parseAmountRange(typed, context.format))
    alternatives.push([createTerm(typed, context)]);
  return { typedText: typed.trim(), alternatives, labels: context.labels };
}

function matchesAmount(
  { amounts }: SearchTerm,
  amountsMinor: readonly number[],
): boolean {
  return (
    amounts !== undefined &&
    amountsMinor.some(
      each => each >= amounts.fromMinor && each <= amounts.toMinor,
    )
  );
}

/** `text` is the entry's `getSearchText`, and `tags` its `getSearchTags`. */
export function matchesSearch(
  search: EntrySearch,
  posting: Posting,
  text: string,
  tags: readonly string[],
): boolean {
  const matchesEntry = (term: SearchTerm): boolean =>
    text.includes(term.key) ||
    matchesAmount(term, getSearchAmounts(posting)) ||
    tags.some(tag => term.billIds?.has(tag)) ||
    (term.labels.size > 0 &&
      search.labels
        .getFor(posting, tags)
        .some(label => term.labels.has(label)));
  return search.alternatives.some(
    terms =>
      terms.every(
        term => term.partyIds.has(posting.partyId) || matchesEntry(term),
      ) &&
      (!search.skipsNameOnlyMatches || terms.some(matchesEntry)),
  );
}
