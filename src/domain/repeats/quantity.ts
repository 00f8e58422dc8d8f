import { plainFigures } from '../../utils/text';
import { maxAmountMinor } from '../money/amounts';
import { evaluateExpression } from '../money/expression';
import { roundToUnits } from '../money/fraction';
import type { DecimalSign } from '../money/separators';
import { MAX_QUANTITY_MILLI, type Repeat } from '../records';
import { refuse } from '../records/refusal';

export const UNIT_MILLI = 1000;
const HALF_UNIT_MILLI = 500;
const QUANTITY_DECIMALS = 3;
const MAX_QUANTITY_TEXT = 20;

/** Returns price × quantity, rounded half up, and at least one minor unit. */
export function multiplyPrice(
  priceMinor: number,
  quantityMilli: number,
): number {
  return Math.max(1, Math.round((priceMinor * quantityMilli) / UNIT_MILLI));
}

/** Throws a Refusal at `quantity` if no entry could hold that quantity at the repeat's price. */
export function checkQuantityFits(
  { priceMinor, currency }: Pick<Repeat, 'priceMinor' | 'currency'>,
  quantityMilli: number,
): void {
  if (multiplyPrice(priceMinor, quantityMilli) > maxAmountMinor(currency))
    refuse('quantity', 'amountTooLarge');
}

export function formatQuantity(
  quantityMilli: number,
  decimalSign: DecimalSign,
): string {
  return String(quantityMilli / UNIT_MILLI).replace('.', decimalSign);
}

/** Reads `2`, `1.5` or `1/2` as thousandths, or throws a Refusal at `quantity`. */
export function parseQuantity(typed: string, decimalSign: DecimalSign): number {
  const text = plainFigures(typed);
  if (text.length > MAX_QUANTITY_TEXT || !/^[\d.,]+(\/\d+)?$/.test(text))
    refuse('quantity', 'quantityInvalid');
  const value = evaluateExpression(text, {
    decimalSign,
    decimals: QUANTITY_DECIMALS,
  });
  const quantityMilli =
    typeof value === 'string'
      ? 0
      : Number(roundToUnits(value, QUANTITY_DECIMALS));
  if (quantityMilli < 1 || quantityMilli > MAX_QUANTITY_MILLI)
    refuse('quantity', 'quantityInvalid');
  return quantityMilli;
}

/** Returns the next quantity up or down: in halves up to 2, and in whole units above. Below a half it is 0. */
export function stepQuantity(quantityMilli: number, direction: 1 | -1): number {
  const adjacentMilli = quantityMilli + direction;
  const stepMilli =
    adjacentMilli > 2 * UNIT_MILLI ? UNIT_MILLI : HALF_UNIT_MILLI;
  const round = direction > 0 ? Math.ceil : Math.floor;
  return Math.min(
    round(adjacentMilli / stepMilli) * stepMilli,
    MAX_QUANTITY_MILLI,
  );
}
