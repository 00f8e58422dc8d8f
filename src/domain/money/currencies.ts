import { data } from 'currency-codes';
import symbolOf from 'currency-symbol-map';

export interface Currency {
  code: string;
  name: string;
  symbol: string;
  decimals: number;
}

export const DEFAULT_CURRENCY = 'INR';

/** Funds and units of account that have a symbol, as a currency does. */
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'COU', 'MXV', 'UYI', 'XSU', 'XUA'];

/** The ISO 4217 codes that a book may be in: those with a symbol and at most three decimals. */
export const CURRENCIES: readonly Currency[] = data.flatMap(
  ({ code, currency, digits }) => {
    const symbol = symbolOf(code);
    return symbol && digits <= 3
      ? [{ code, name: currency, symbol, decimals: digits }]
      : [];
  },
);

/** The currencies that a shop is paid in, which the owner chooses from. */
export function listRetailCurrencies(): Currency[] {
  return CURRENCIES.filter(({ code }) => !FUND_CODES.includes(code));
}

const byCode = new Map(CURRENCIES.map(currency => [currency.code, currency]));

export function isCurrency(code: string): boolean {
  return byCode.has(code);
}

export function currencyOf(code: string): Currency {
  const currency = byCode.get(code);
  if (!currency) throw new RangeError(`${code} is not an ISO 4217 currency`);
  return currency;
}
