export type DecimalSign = '.' | ',';

/** The signs between an amount's digits. `parseAmount` reads every combination. */
export interface Separators {
  decimalSign: DecimalSign;
  groupSign: DecimalSign | '\u00a0' | '’';
}

export const DEFAULT_SEPARATORS: Separators = {
  decimalSign: '.',
  groupSign: ',',
};

/** Maps a system's separators to the nearest pair that suits the digits 0–9 and never wraps a line. */
export function normalizeSeparators(
  decimalSeparator: string,
  groupingSeparator: string,
): Separators {
  const decimalSign = decimalSeparator === ',' ? ',' : '.';
  if (/\s/.test(groupingSeparator)) return { decimalSign, groupSign: '\u00a0' };
  if (/['’]/.test(groupingSeparator)) return { decimalSign, groupSign: '’' };
  return { decimalSign, groupSign: decimalSign === ',' ? '.' : ',' };
}

/** Returns the separators of a BCP 47 `locale`, for hosts that have no number format setting. */
export function getLocaleSeparators(locale: string): Separators {
  const [groupingSeparator = '', decimalSeparator = ''] = (12345.6)
    .toLocaleString(locale, { numberingSystem: 'latn' })
    .replace(/\d/g, '');
  return normalizeSeparators(decimalSeparator, groupingSeparator);
}
