import {
  multiplyPrice,
  parseQuantity,
  stepQuantity,
} from '../../../src/domain/repeats/quantity';
import { listScheduledDays } from '../../../src/domain/repeats/schedule';
import { refusedFor } from '../support/books';

test.each([
  [
    'a short month gives its last day',
    { from: '2026-12-31', everyMonths: 1 },
    ['2027-01-31', '2027-02-28', '2027-03-31'],
  ],
  [
    'months are counted from the first day',
    { from: '2026-08-15', everyMonths: 3 },
    ['2027-02-15'],
  ],
  [
    'weekdays end on the last day',
    { from: '2027-01-02', until: '2027-01-11', weekdays: [1, 7] },
    ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'],
  ],
])('%s', (_name, schedule, expected) => {
  expect(
    listScheduledDays(schedule, { from: '2027-01-01', to: '2027-04-29' }),
  ).toEqual(expected);
});

test.each([
  ['2', '.', 2000],
  [' 1.5 ', '.', 1500],
  ['1,5', ',', 1500],
  ['१.२५', '.', 1250],
  ['1/2', '.', 500],
])('the quantity %j is read', (typed, decimalSign, expected) => {
  expect(parseQuantity(typed, decimalSign)).toBe(expected);
});

test.each(['', '0', '-1', 'two', '10000', '0.0001', '1/0'])(
  'the quantity %j is refused',
  typed => {
    expect(() => parseQuantity(typed, '.')).toThrow(
      refusedFor({ quantity: 'quantityInvalid' }),
    );
  },
);

test.each([
  [1000, 1, 1500],
  [2000, 1, 3000],
  [3000, -1, 2000],
  [2000, -1, 1500],
  [1250, 1, 1500],
  [500, -1, 0],
])('a step from %i in direction %i gives %i', (from, direction, expected) => {
  expect(stepQuantity(from, direction)).toBe(expected);
});

test('half a paisa rounds up', () => {
  expect(multiplyPrice(5555, 500)).toBe(2778);
});
