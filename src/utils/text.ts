const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGIT = /(?![0-9])\p{Nd}/gu;
const ONLY_ASCII = /^[ -~]*$/;
const SEPARATORS = /[\s.,'’()-]/g;

/** Marks that come along with pasted text and show nothing. The joiners stay: they shape Indic and Arabic letters. */
const INVISIBLE =
  /[\u200b\u200e\u200f\u061c\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Rewrites the digits of any script as 0–9. Unicode lays each script's out in a run of ten that starts at zero. */
export function asciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, char => {
    const code = char.codePointAt(0) ?? 0;
    let run = 0;
    while (DIGIT.test(String.fromCodePoint(code - run))) run++;
    return String((run - 1) % 10);
  });
}

/** One line with single spaces, and nothing invisible in it or around it. */
export function tidyLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A tidy line whose digits, dashes and full-width signs are the plain ones. */
export function plainFigures(text: string): string {
  return asciiDigits(tidyLine(text))
    .replace(/[\uff01-\uff5e]/g, sign => sign.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** What a search compares: the text without case, accents, vowel points, spacing or punctuation. */
export function searchKey(text: string): string {
  if (ONLY_ASCII.test(text)) return text.toLowerCase().replace(SEPARATORS, '');
  return asciiDigits(text.normalize('NFKD').toLowerCase())
    .replace(INVISIBLE, '')
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]|\u0640|\u093c|\u200c|\u200d/g, '')
    .replace(SEPARATORS, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/ς/g, 'σ')
    .replace(/ı/g, 'i')
    .replace(/ß/g, 'ss')
    .replace(/[يى]/g, 'ی')
    .replace(/ك/g, 'ک');
}

/** Returns the key under which two account or category names are equal. A name of only punctuation is its own key. */
export function getNameKey(name: string): string {
  return searchKey(name) || tidyLine(name);
}

/** Cuts `text` to `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
