import { plainFigures } from '../../utils/text';
import {
  type AmountFormat,
  amountText,
  optionalAmount,
} from '../money/typedAmount';

export const OPENING_SIGNS = ['held', 'owed'] as const;

/** An account's opening balance, as typed. */
export interface OpeningDraft {
  amount: string;
  sign: (typeof OPENING_SIGNS)[number];
}

export function toOpeningDraft(
  amountMinor: number,
  format: AmountFormat,
): OpeningDraft {
  return {
    amount: amountMinor === 0 ? '' : amountText(Math.abs(amountMinor), format),
    sign: amountMinor < 0 ? 'owed' : 'held',
  };
}

/** Moves a minus that was typed before the first digit, as in `−₹500` or `₹-500`, from `amount` to `sign`. */
export function normalizeSign({ amount, sign }: OpeningDraft): OpeningDraft {
  const text = plainFigures(amount);
  return /^\D*-/.test(text)
    ? { amount: text.replace('-', ''), sign: 'owed' }
    : { amount, sign };
}

/** Returns the signed amount, which is 0 for a blank. Refuses the field `amount` if it cannot be read. */
export function parseOpeningMinor(
  draft: OpeningDraft,
  format: AmountFormat,
): number {
  const { amount, sign } = normalizeSign(draft);
  const amountMinor = optionalAmount('amount', amount, format);
  if (!amountMinor) return 0;
  return sign === 'owed' ? -amountMinor : amountMinor;
}
