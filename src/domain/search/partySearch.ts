import { searchKey } from '../../utils/text';
import type { Day } from '../calendar/days';
import {
  filterParties,
  getSortedParties,
  type PartyFilter,
  type PartySort,
  type PartySummary,
  sortParties,
} from '../ledger/partyList';
import type { PartyType } from '../records';
import {
  getNameKeys,
  getPartyPhoneticKeys,
  getPhoneKey,
  getPhoneKeys,
  getScript,
  isSamePhone,
  isTamil,
  type NamedParty,
  type NameKeys,
  splitWords,
  WORD_SEPARATOR,
} from './partyKeys';
import type { PhoneticEncoder } from './phonetics';

export interface ListChoice {
  type: PartyType;
  search: string;
  filter: PartyFilter;
  sort: PartySort;
}

export interface PartyLists {
  ofType: PartySummary[];
  /** What a search finds among the parties of the other type. */
  ofOtherType: PartySummary[];
  /** True if nothing matched, and the lists hold names with the same consonants. */
  isApproximate: boolean;
}

export const DEFAULT_LIST_CHOICE: ListChoice = {
  type: 'customer',
  search: '',
  filter: 'all',
  sort: 'recent',
};

/** How closely a party matches. Lower is closer. */
const RANK = {
  wholeName: 0,
  wholeWord: 1,
  wordStart: 2,
  substring: 3,
  spelling: 4,
  looseAcrossScripts: 5,
  approximate: 6,
  none: 7,
};

/** A word whose spelling key is shorter matches only as typed. */
const MIN_PHONETIC_LENGTH = 2;

/** A shorter skeleton, or within one script a shorter spelling key, starts too many words. */
const MIN_PREFIX_LENGTH = 3;

type Ranker = (party: NamedParty, nameKeys: NameKeys) => number;

function createPhoneticRanker(
  word: string,
  encode: PhoneticEncoder,
): ((party: NamedParty) => number) | undefined {
  const keys = encode(word);
  if (keys.spelling.length < MIN_PHONETIC_LENGTH) return undefined;
  const script = getScript(word);
  const spelling = ` ${keys.spelling}`;
  const crossScript = ` ${keys.crossScript}`;
  const tamil = ` ${keys.tamil}`;
  const isTamilWord = isTamil(word);
  const isLong = keys.skeleton.length >= MIN_PREFIX_LENGTH;
  const skeleton = isLong ? ` ${keys.skeleton}` : ` ${keys.skeleton} `;
  return party => {
    const name = getPartyPhoneticKeys(party, encode);
    const isAcrossScripts = name.scripts.some(each => each !== script);
    if (!isAcrossScripts && keys.spelling.length < MIN_PREFIX_LENGTH)
      return RANK.none;
    if (name.spelling.includes(spelling)) return RANK.spelling;
    if (isAcrossScripts && name.crossScript.includes(crossScript))
      return RANK.spelling;
    if (name.hasTamil !== isTamilWord && name.tamil.includes(tamil))
      return RANK.looseAcrossScripts;
    if (!name.skeleton.includes(skeleton)) return RANK.none;
    return isAcrossScripts && isLong
      ? RANK.looseAcrossScripts
      : RANK.approximate;
  };
}

function createWordRanker(word: string, encode?: PhoneticEncoder): Ranker {
  const key = searchKey(word);
  const wordStart = WORD_SEPARATOR + key;
  const wholeWord = wordStart + WORD_SEPARATOR;
  const rankPhonetically = encode && createPhoneticRanker(word, encode);
  return (party, { name, words }) => {
    if (!name.includes(key)) return rankPhonetically?.(party) ?? RANK.none;
    if (words.includes(wholeWord)) return RANK.wholeWord;
    return words.includes(wordStart) ? RANK.wordStart : RANK.substring;
  };
}

/** Returns a predicate for the parties that have `word` in their name, in any script or spelling. */
export function createNameMatcher(
  word: string,
  encode?: PhoneticEncoder,
): (party: NamedParty) => boolean {
  const getRank = createWordRanker(word, encode);
  return party => getRank(party, getNameKeys(party)) < RANK.approximate;
}

/** Every word of `text` must match, in any order, and the loosest match sets the rank. */
function createRanker(text: string, encode?: PhoneticEncoder): Ranker {
  const key = searchKey(text);
  const digits = /^\+?[\d/]+$/.test(key) ? getPhoneKey(text) : '';
  const [rankFirstWord = () => RANK.wholeWord, ...otherRankers] = splitWords(
    text,
  ).map(word => createWordRanker(word, encode));
  const matchesPhone = (phone: string): boolean =>
    phone.includes(digits) || isSamePhone(phone, digits);
  return (party, nameKeys) => {
    if (nameKeys.name === key) return RANK.wholeName;
    let rank = rankFirstWord(party, nameKeys);
    if (rank !== RANK.none)
      for (const rankWord of otherRankers)
        rank = Math.max(rank, rankWord(party, nameKeys));
    return digits && getPhoneKeys(party).some(matchesPhone)
      ? Math.min(rank, RANK.substring)
      : rank;
  };
}

/** Returns the matches of `text` in one group for each rank. Approximate matches are kept only if there is no other. */
function groupMatches<Party extends NamedParty>(
  parties: readonly Party[],
  text: string,
  encode?: PhoneticEncoder,
): { groups: Party[][]; isApproximate: boolean } {
  const getRank = createRanker(text, encode);
  const groups = Array.from({ length: RANK.none }, (): Party[] => []);
  parties.forEach(party =>
    groups[getRank(party, getNameKeys(party))]?.push(party),
  );
  const closeGroups = groups.slice(0, RANK.approximate);
  const isApproximate =
    groups.findIndex(group => group.length > 0) === RANK.approximate;
  return { groups: isApproximate ? groups : closeGroups, isApproximate };
}

/** Returns the parties whose name or phone matches `text`, closest first. Other scripts and spellings need `encode`. */
export function searchParties<Party extends NamedParty>(
  parties: readonly Party[],
  text: string,
  encode?: PhoneticEncoder,
): readonly Party[] {
  if (!searchKey(text)) return parties;
  return groupMatches(parties, text, encode).groups.flat();
}

/**
 * Returns Home's lists. With the default sort, the closest matches come first.
 * A search with no filter includes archived parties, so that nobody is added twice.
 */
export function selectParties(
  parties: readonly PartySummary[],
  { type, search, filter, sort }: ListChoice,
  today: Day,
  encode?: PhoneticEncoder,
): PartyLists {
  const isOfType = (party: PartySummary): boolean => party.type === type;
  const sorted = getSortedParties(parties, sort);
  if (!searchKey(search)) {
    const ofType = filterParties(sorted.filter(isOfType), filter, today);
    return { ofType, ofOtherType: [], isApproximate: false };
  }
  const { groups, isApproximate } = groupMatches(
    filter === 'all' ? sorted : filterParties(sorted, filter, today),
    search,
    encode,
  );
  const matches =
    sort === DEFAULT_LIST_CHOICE.sort
      ? groups.flat()
      : sortParties(groups.flat(), sort);
  return {
    ofType: matches.filter(isOfType),
    ofOtherType: matches.filter(party => !isOfType(party)),
    isApproximate,
  };
}
