import { currencyOf } from '../money/currencies';
import { searchKey } from '../../utils/text';
import { type AmountFormat, parseAmount } from '../money/typedAmount';

/** Says whether an entry's amount and words (its note, its party's name) answer a search. */
export type EntryMatcher = (
  amountMinor: number,
  texts: readonly (string | undefined)[],
) => boolean;

/** Each word typed must be part of a text, or be the amount. `500` also finds 500.50. Absent while there is nothing to look for. */
export function entryMatcher(
  typed: string,
  format: AmountFormat,
): EntryMatcher | undefined {
  const unitMinor = 10 ** currencyOf(format.currency).decimals;
  const termOf = (text: string) => ({
    key: searchKey(text),
    wantedMinor: parseAmount(text, format).amountMinor,
  });
  const terms = typed
    .split(/\s+/)
    .map(termOf)
    .filter(({ key }) => key);
  if (terms.length === 0) return undefined;
  // An amount can have spaces in it: `Rs. 500`, `125 000,50`.
  const whole = termOf(typed);
  return (amountMinor, texts) => {
    const keys = texts.map(text => (text ? searchKey(text) : ''));
    const isFound = ({ key, wantedMinor }: typeof whole): boolean =>
      wantedMinor === amountMinor ||
      wantedMinor === amountMinor - (amountMinor % unitMinor) ||
      keys.some(each => each.includes(key));
    return isFound(whole) || terms.every(isFound);
  };
}
