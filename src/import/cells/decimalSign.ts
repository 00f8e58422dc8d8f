import type { DecimalSign } from '../../domain/money/separators';

export interface DecimalSignGuess {
  decimalSign: DecimalSign;
  /** A figure such as `1.250`, unless other cells prove what its sign means. */
  ambiguousCell?: string;
}

const FIGURE = /\d(?:[\d.,]*\d)?(?:e[+-]?\d+)?/i;
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}([.,])\d{3}$/;

export function getOtherSign(sign: DecimalSign): DecimalSign {
  return sign === '.' ? ',' : '.';
}

export function guessDecimalSign(
  cells: Iterable<string>,
  phoneSign: DecimalSign,
): DecimalSignGuess {
  const votes = { '.': 0, ',': 0 };
  let ambiguousCell: string | undefined;
  let hasWholeNumber = false;
  let hasThreeDecimals = false;
  for (const cell of cells) {
    const figure = FIGURE.exec(cell)?.[0] ?? '';
    const separators = figure.replace(/[^.,]/g, '');
    const ambiguousSign = GROUPED_OR_DECIMAL.exec(figure)?.[1];
    if (separators === '') hasWholeNumber ||= Number(figure) > 0;
    else if (ambiguousSign === phoneSign) ambiguousCell ??= figure;
    else if (!ambiguousSign) {
      const sign = /(?:^|,)\.$|,,$/.test(separators) ? '.' : ',';
      votes[sign]++;
      hasThreeDecimals ||= figure.at(-4) === sign;
    }
  }
  const otherSign = getOtherSign(phoneSign);
  if (votes[otherSign] > votes[phoneSign]) return { decimalSign: otherSign };
  if (hasThreeDecimals) return { decimalSign: phoneSign };
  // A program that prints three decimals prints them on every figure.
  const isGrouped =
    ambiguousCell && hasWholeNumber && votes[otherSign] === votes[phoneSign];
  return { decimalSign: isGrouped ? otherSign : phoneSign, ambiguousCell };
}
