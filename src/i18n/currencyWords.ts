import { HINDI_CURRENCY_NAMES } from '../constants/hindiCurrencyNames';
import {
  type Currency,
  currencyOf,
  listRetailCurrencies,
} from '../domain/money/currencies';
import { searchKey } from '../utils/text';

export function getCurrencyName(code: string, language: string): string {
  const translatedName = language === 'hi' && HINDI_CURRENCY_NAMES[code];
  return translatedName || currencyOf(code).name;
}

/** True if `query` is part of the currency's code, its symbol, or its name in either language. */
export function matchesCurrency(
  { name, code, symbol }: Currency,
  query: string,
): boolean {
  const key = searchKey(query);
  return [name, code, symbol, getCurrencyName(code, 'hi')].some(text =>
    searchKey(text).includes(key),
  );
}

/** Every currency by its name in `language`, with `firstCode` at the top. */
export function listCurrencies(
  language: string,
  firstCode: string,
): Currency[] {
  const getSortKey = ({ code }: Currency): string =>
    code === firstCode ? '' : getCurrencyName(code, language).toLowerCase();
  return listRetailCurrencies().sort((left, right) =>
    getSortKey(left) < getSortKey(right) ? -1 : 1,
  );
}
