import { useMemo } from 'react';
import { DEFAULT_CURRENCY } from '../domain/money/currencies';
import { formatMoney, formatSignedMoney } from '../i18n/money';
import type { AmountFormat } from '../domain/money/typedAmount';
import { useBookStore } from '../store/book';
import { useServices } from './useServices';

export interface Money {
  currency: string;
  money(amountMinor: number): string;
  signedMoney(amountMinor: number): string;
}

/** Writes amounts in the book's currency. */
export function useMoney(): Money {
  const currency = useBookStore(
    state => state.business?.currency ?? DEFAULT_CURRENCY,
  );
  return useMemo(
    () => ({
      currency,
      money: minor => formatMoney(minor, currency),
      signedMoney: minor => formatSignedMoney(minor, currency),
    }),
    [currency],
  );
}

/** How amounts are typed in this book on this phone, for `parseAmount` and `amountText`. */
export function useAmountFormat(): AmountFormat {
  const { currency } = useMoney();
  const { decimalSign } = useServices().separators;
  return useMemo(() => ({ currency, decimalSign }), [currency, decimalSign]);
}
