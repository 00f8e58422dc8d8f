import { memoizeByText } from '../../utils/memoize';
import { getNameKey } from '../../utils/text';

/** Lower-case words with single spaces, without punctuation or the Devanagari nukta. Vocabularies match this form. */
export const normalizeWords = memoizeByText(text =>
  text
    .normalize('NFKC')
    .replace(/([a-z]{3})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’]|\u093c/g, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim(),
);

/** The key under which two spellings of a name are the same name. */
export const getCellKey = memoizeByText(getNameKey);

/** The same for a party. A break between digits counts, so Flat 1-12 is not Flat 11-2. */
export const getPartyKey = memoizeByText(name =>
  getNameKey(name.replace(/(?<=\p{Nd})[ .,()-]+(?=\p{Nd})/gu, '/')),
);

/** Matches normalized text that is one of the `|`-separated alternatives. */
export function matchWhole(...alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|')})$`);
}

/** Matches normalized text that contains one of the alternatives as whole words. */
export function matchWords(...alternatives: string[]): RegExp {
  return new RegExp(`(?:^| )(?:${alternatives.join('|')})(?= |$)`);
}

export type Vocabulary<Meaning> = readonly (readonly [Meaning, RegExp])[];

/** Returns a function that gives the meaning of the first rule that a text matches. */
export function createLookup<Meaning>(
  vocabulary: Vocabulary<Meaning>,
): (text: string) => Meaning | undefined {
  return memoizeByText(text => {
    const words = normalizeWords(text);
    return vocabulary.find(([, pattern]) => pattern.test(words))?.[0];
  });
}
