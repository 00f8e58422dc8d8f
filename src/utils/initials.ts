const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu;
const SHORT_NUMBER = /^\d{1,2}$/;

const getFirstCharacter = (word: string): string => [...word][0] ?? '';

/**
 * Returns the first letters of the first two words of `name`: "CD" for Corner Dhaba, "F10" for Flat 10.
 * A script without capitals gets one letter, because two would read as a word.
 */
export function getInitials(name: string): string {
  const [firstWord = name.trim(), secondWord = ''] = name.match(WORD) ?? [];
  const first = getFirstCharacter(firstWord).toUpperCase();
  if (first === first.toLowerCase()) return first;
  if (SHORT_NUMBER.test(secondWord)) return first + secondWord;
  const second = getFirstCharacter(secondWord).toUpperCase();
  return second === second.toLowerCase() ? first : first + second;
}
