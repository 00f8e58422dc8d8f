import { data } from 'currency-codes';
import symbolOf from 'currency-symbol-map';

export interface Currency {
  code: string;
  name: string;
  symbol: string;
  decimals: number;
}

export const DEFAULT_CURRENCY = 'INR';

/** ISO 4217's currencies, without the funds, metals and units of account that no shop is paid in. */
export const CURRENCIES: readonly Currency[] = data.flatMap(
  ({ code, currency, digits }) => {
    const symbol = symbolOf(code);
    return symbol && digits <= 3
      ? [{ code, name: currency, symbol, decimals: digits }]
      : [];
  },
);

const byCode = new Map(CURRENCIES.map(currency => [currency.code, currency]));

export function isCurrency(code: string): boolean {
  return byCode.has(code);
}

export function currencyOf(code: string): Currency {
  const currency = byCode.get(code);
  if (!currency) throw new RangeError(`${code} is not an ISO 4217 currency`);
  return currency;
}
