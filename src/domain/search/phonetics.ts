import { memoizeByText } from '../../utils/memoize';
import { searchKey } from '../../utils/text';

/** Latin keys of one word, from the strictest to the loosest. They serve search only: never merge two names by them. */
export interface PhoneticKeys {
  /** Equal for the usual spellings of a word: Laxmi and Lakshmi. */
  spelling: string;
  /** `spelling` without the "a" that Indian scripts do not write: Ramesh and रमेश. */
  crossScript: string;
  /** `crossScript` with one letter for the sounds that Tamil writes alike: Ganesh and கணேஷ். */
  tamil: string;
  /** `spelling` without vowels: Tailors and टेलर्स. Unrelated words often share it. */
  skeleton: string;
}

export type PhoneticEncoder = (word: string) => PhoneticKeys;

type Rule = readonly [pattern: RegExp, replacement: string];

const NON_ASCII = /[^ -~]/;
const INDIC_LETTER = /[\u0900-\u0dff]/;
const DOUBLED_LETTER_RULE: Rule = [/([a-z])\1+/g, '$1'];

/** Letters whose usual Latin spelling differs from their letter-by-letter transliteration. Input is in NFD. */
const SOURCE_RULES: readonly Rule[] = [
  [/ज्ञ/g, 'ग्य'],
  [/\u0902ह/g, '\u0902घ'],
  [/[डढ]\u093c/g, 'र'],
  [/\u0949|ऑ/g, 'ओ'],
  [/([^মবর]\u09cd)ব/g, '$1v'],
  [/ঞ/g, 'ন'],
  [/ৎ/g, 'ত'],
  [/ୱ/g, 'v'],
  [/ட்ச/g, 'க்ஷ'],
  [/ஞ்ச/g, 'ன்ஜ'],
  [/ற்ற/g, 'ட்ர'],
  [/ஃப/g, 'f'],
  [/ச/g, 'ஸ'],
  [/(.)و/g, '$1u'],
  // An unwritten vowel precedes an h that is a letter of its own: महेश is not "mhesh".
  [/(\p{Lo})(?=[हহਹહହஹహಹഹحهہ])/gu, '$1a'],
];

/** The library writes ऋ as R, the nasal dot as N and च as c. */
const INDIC_RULES: readonly Rule[] = [
  [/R/g, 'ri'],
  [/N(?=[pb])/g, 'm'],
  [/c/g, 'ch'],
];

/** In order. The key's "c" stands for the sound of "ch". */
const SPELLING_RULES: readonly Rule[] = [
  [/[^a-z\d]/g, ''],
  [/^sch/, 'sk'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/ph/g, 'f'],
  [/ee|\By/g, 'i'],
  [/oo/g, 'u'],
  [/au|ou|ow(?![aeiou])/g, 'o'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/([^aeiou\d])h+/g, '$1'],
  DOUBLED_LETTER_RULE,
];

const CROSS_SCRIPT_RULES: readonly Rule[] = [[/\Ba/g, ''], DOUBLED_LETTER_RULE];

const TAMIL_RULES: readonly Rule[] = [
  [/g|\Bh/g, 'k'],
  [/[bf]/g, 'p'],
  [/d/g, 't'],
  [/c/g, 's'],
  // SPELLING_RULES read the library's long "ee" and "oo" as i and u.
  [/e/g, 'i'],
  [/o/g, 'u'],
  // Tamil splits consonant clusters with a vowel: சந்திரன், லட்சுமி.
  [/([kpt])ir/g, '$1r'],
  [/ksum/g, 'ksm'],
  DOUBLED_LETTER_RULE,
];

const SKELETON_RULES: readonly Rule[] = [
  [/\B[aeiou]/g, ''],
  [/^[eiou]/, 'a'],
  DOUBLED_LETTER_RULE,
];

function applyRules(text: string, rules: readonly Rule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Loads the transliteration tables, which launch must not evaluate. */
export async function loadPhoneticEncoder(): Promise<PhoneticEncoder> {
  const { transliterate } = await import('transliteration');
  const toLatin = (word: string): string => {
    if (!NON_ASCII.test(word)) return searchKey(word);
    const source = applyRules(word.normalize('NFD'), SOURCE_RULES);
    return applyRules(
      transliterate(searchKey(source).normalize('NFC')),
      INDIC_LETTER.test(word) ? INDIC_RULES : [],
    ).toLowerCase();
  };
  // A book's names share many words.
  return memoizeByText(word => {
    const spelling = applyRules(toLatin(word), SPELLING_RULES);
    const crossScript = applyRules(spelling, CROSS_SCRIPT_RULES);
    return {
      spelling,
      crossScript,
      tamil: applyRules(crossScript, TAMIL_RULES),
      skeleton: applyRules(spelling, SKELETON_RULES),
    };
  });
}
