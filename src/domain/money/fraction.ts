/** An exact rational number. `denominator` is positive. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export function createFraction(numerator: bigint, denominator = 1n): Fraction {
  return { numerator, denominator };
}

export function getPowerOfTen(exponent: number): bigint {
  return BigInt('1' + '0'.repeat(exponent));
}

export function add(a: Fraction, b: Fraction): Fraction {
  return createFraction(
    a.numerator * b.denominator + b.numerator * a.denominator,
    a.denominator * b.denominator,
  );
}

export function subtract(a: Fraction, b: Fraction): Fraction {
  return add(a, createFraction(-b.numerator, b.denominator));
}

export function multiply(a: Fraction, b: Fraction): Fraction {
  return createFraction(
    a.numerator * b.numerator,
    a.denominator * b.denominator,
  );
}

/** `divisor` must be positive. */
export function divide(dividend: Fraction, divisor: Fraction): Fraction {
  return multiply(
    dividend,
    createFraction(divisor.denominator, divisor.numerator),
  );
}

/** Returns a non-negative fraction in units of 10^-`decimals`, rounded half up. */
export function roundToUnits(
  { numerator, denominator }: Fraction,
  decimals: number,
): bigint {
  return (
    (2n * numerator * getPowerOfTen(decimals) + denominator) /
    (2n * denominator)
  );
}
