import { searchKey } from '../../utils/text';
import { splitPhones } from '../messages/splitPhones';
import type { Party } from '../records';
import type { PhoneticEncoder, PhoneticKeys } from './phonetics';

export type NamedParty = Pick<Party, 'name' | 'phone'>;

export interface NameKeys {
  /** The `searchKey` of the whole name. */
  name: string;
  /** The `searchKey` of each word, with WORD_SEPARATOR before and after it. */
  words: string;
}

/** `spelling`, `crossScript` and `tamil` hold the name from each word onward (" ramlal lal"), and `skeleton` its separate words. */
interface PartyPhoneticKeys extends PhoneticKeys {
  scripts: number[];
  /** If true, `tamil` holds only the name's Tamil words. */
  hasTamil: boolean;
}

/** Marks the ends of words in a key. `searchKey` keeps it. */
export const WORD_SEPARATOR = '|';

const WORD_BREAK = /[\s.,()-]+/g;
const NUMBER_WIDTH = 12;
const MIN_PHONE_DIGITS = 7;
const LATIN_SCRIPT = 0;
const TAMIL_LETTER = /[\u0b80-\u0bff]/;
const NON_LATIN_LETTER = /[\u0370-\u1dff]|[\u3040-\ud7af]/;

/** Summaries are immutable and outlive a render, so their keys are computed once. */
function cacheByParty<Keys>(
  computeKeys: (party: NamedParty) => Keys,
): (party: NamedParty) => Keys {
  const cache = new WeakMap<NamedParty, Keys>();
  return party => {
    let keys = cache.get(party);
    if (keys === undefined) {
      keys = computeKeys(party);
      cache.set(party, keys);
    }
    return keys;
  };
}

export function splitWords(text: string): string[] {
  return text.split(WORD_BREAK).filter(Boolean);
}

/** Returns a number that differs between scripts: the 128-character Unicode block of the first non-Latin letter. */
export function getScript(word: string): number {
  const letter = NON_LATIN_LETTER.exec(word)?.[0];
  return letter ? Math.floor(letter.charCodeAt(0) / 128) : LATIN_SCRIPT;
}

export function isTamil(word: string): boolean {
  return TAMIL_LETTER.test(word);
}

/** Returns a number's digits without the zeros that dial out. */
export function getPhoneKey(text: string): string {
  return searchKey(text)
    .replace(/\D/g, '')
    .replace(/^0+(?=[1-9])/, '');
}

/** Compares two phone keys, either of which may lack the country code. */
export function isSamePhone(a: string, b: string): boolean {
  return Math.min(a.length, b.length) >= MIN_PHONE_DIGITS
    ? a.endsWith(b) || b.endsWith(a)
    : a !== '' && a === b;
}

export const getNameKeys = cacheByParty((party): NameKeys => {
  const words = searchKey(
    ` ${party.name} `.replace(WORD_BREAK, WORD_SEPARATOR),
  );
  return { words, name: words.replaceAll(WORD_SEPARATOR, '') };
});

/** Returns the name's key with its numbers padded, so that they sort by value. */
export const getNameSortKey = cacheByParty(party =>
  getNameKeys(party)
    .words.replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'))
    .replaceAll(WORD_SEPARATOR, ''),
);

export const getPhoneKeys = cacheByParty(party =>
  splitPhones(party.phone).map(getPhoneKey),
);

const phoneticKeyCache = new WeakMap<NamedParty, PartyPhoneticKeys>();

export function getPartyPhoneticKeys(
  party: NamedParty,
  encode: PhoneticEncoder,
): PartyPhoneticKeys {
  let keys = phoneticKeyCache.get(party);
  if (!keys) {
    const words = splitWords(party.name);
    const encoded = words.map(encode);
    const hasTamil = isTamil(party.name);
    const joinSuffixes = (
      key: keyof PhoneticKeys,
      wordKeys = encoded,
    ): string => {
      const parts = wordKeys.map(word => word[key]);
      return parts
        .map((_, index) => ` ${parts.slice(index).join('')}`)
        .join('');
    };
    keys = {
      spelling: joinSuffixes('spelling'),
      crossScript: joinSuffixes('crossScript'),
      tamil: joinSuffixes(
        'tamil',
        hasTamil ? words.filter(isTamil).map(encode) : encoded,
      ),
      hasTamil,
      skeleton: ` ${encoded.map(word => word.skeleton).join(' ')} `,
      scripts: words.filter(word => /\D/.test(word)).map(getScript),
    };
    phoneticKeyCache.set(party, keys);
  }
  return keys;
}
