import fc from 'fast-check';
import {
  groupTail,
  totalOf,
  withPercents,
} from '../../../src/domain/cash/shares';

const sharesOf = amounts =>
  withPercents(amounts.map(amountMinor => ({ amountMinor })));
const sum = numbers => numbers.reduce((a, b) => a + b, 0);

test.each([
  [[], []],
  [[25_000], [100]],
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [
    [494, 253, 253],
    [50, 25, 25],
  ],
  [
    [9_999_999_999, 1],
    [100, 0],
  ],
])('the shares of %j are %j', (amounts, percents) => {
  expect(sharesOf(amounts).map(({ percent }) => percent)).toEqual(percents);
});

test('a chart’s slices add up to 100% and to the total, and no share is a whole point off', () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 9e12 }), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  const property = fc.property(amounts, given => {
    const shares = sharesOf(given);
    for (const { amountMinor, percent } of shares)
      expect(Math.abs(percent - (100 * amountMinor) / sum(given))).toBeLessThan(
        1,
      );
    const { head, tail } = groupTail(shares, 6);
    const slices = tail ? [...head, tail] : head;
    expect(slices).toHaveLength(Math.min(given.length, 6));
    expect(sum(slices.map(({ percent }) => percent))).toBe(100);
    expect(totalOf(slices)).toBe(sum(given));
  });
  fc.assert(property, { seed: 4 });
});
