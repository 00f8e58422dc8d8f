import { maxAmountMinor } from '../money/amounts';
import { currencyOf } from '../money/currencies';
import type { ParsedAmount } from '../money/typedAmount';

/** The notes in everyday use, in major units. */
const NOTES_BY_CURRENCY: Partial<Record<string, readonly number[]>> = {
  INR: [500, 200, 100, 50, 20, 10],
  NPR: [1000, 500, 100, 50, 20, 10, 5],
  PKR: [5000, 1000, 500, 100, 50, 20, 10],
  LKR: [5000, 1000, 500, 100, 50, 20],
  USD: [100, 50, 20, 10, 5, 1],
  EUR: [200, 100, 50, 20, 10, 5],
  GBP: [50, 20, 10, 5],
  JPY: [10_000, 5000, 1000],
  IDR: [100_000, 50_000, 20_000, 10_000, 5000, 2000, 1000],
  VND: [500_000, 200_000, 100_000, 50_000, 20_000, 10_000, 5000],
};
const DEFAULT_NOTES = [1000, 500, 200, 100, 50, 20, 10, 5];

/** The key of the amount that is typed for coins and unlisted notes. */
export const COINS = 'coins';

/** Typed texts: a number of notes under each note's value in minor units, and an amount under COINS. */
export type NoteTexts = Partial<Record<string, string>>;

/** Returns the values of a currency's notes in minor units, largest first. */
export function listNotesMinor(currency: string): number[] {
  const unitMinor = 10 ** currencyOf(currency).decimals;
  const notes = NOTES_BY_CURRENCY[currency] ?? DEFAULT_NOTES;
  return notes.map(note => note * unitMinor);
}

/** Adds up a note-by-note count. `parseText` reads each text as an amount, so a number of notes may be a sum too. */
export function sumNotes(
  texts: NoteTexts,
  currency: string,
  parseText: (text: string) => ParsedAmount,
): ParsedAmount {
  const unitMinor = 10 ** currencyOf(currency).decimals;
  const filledKeys = [...listNotesMinor(currency).map(String), COINS].filter(
    key => texts[key]?.trim(),
  );
  if (filledKeys.length === 0) return { problem: 'amountEmpty' };

  let totalMinor = 0;
  for (const key of filledKeys) {
    const { amountMinor, problem } = parseText(texts[key] ?? '');
    if (key === COINS) {
      if (problem) return { problem };
      totalMinor += amountMinor;
    } else {
      if (problem || amountMinor % unitMinor !== 0)
        return { problem: 'noteCountInvalid' };
      totalMinor += (amountMinor / unitMinor) * Number(key);
    }
  }
  return totalMinor > maxAmountMinor(currency)
    ? { problem: 'amountTooLarge' }
    : { amountMinor: totalMinor };
}
