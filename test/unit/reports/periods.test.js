import {
  getYearStartMonth,
  listYearPeriods,
} from '../../../src/domain/calendar/financialYear';
import { resolvePeriod } from '../../../src/domain/calendar/periods';

test.each([
  ['INR', '2026-04-01'],
  ['PKR', '2026-07-01'],
  ['BDT', '2026-07-01'],
  ['AUD', '2026-07-01'],
  ['NPR', '2026-07-01'],
  ['LKR', '2026-04-01'],
  ['GBP', '2026-04-01'],
  ['ZAR', '2027-03-01'],
  ['USD', '2027-01-01'],
])(
  'on 31 March 2027, the year of a book in %s began on %s',
  (currency, from) => {
    expect(
      resolvePeriod('thisYear', '2027-03-31', getYearStartMonth({ currency })),
    ).toEqual({ from, to: '2027-03-31' });
  },
);

test('the owner’s first month replaces the country’s', () => {
  expect(getYearStartMonth({ currency: 'INR', yearStartMonth: 11 })).toBe(11);
});

test.each([
  ['lastYear', '2027-04-01', 4, '2026-04-01', '2027-03-31'],
  ['lastYear', '2027-04-01', 1, '2026-01-01', '2026-12-31'],
  ['lastYear', '2028-03-01', 3, '2027-03-01', '2028-02-29'],
  ['lastMonth', '2028-03-31', 4, '2028-02-01', '2028-02-29'],
])(
  '%s on %s, with first month %i, is %s to %s',
  (preset, today, yearStartMonth, from, to) => {
    expect(resolvePeriod(preset, today, yearStartMonth)).toEqual({ from, to });
  },
);

test('the years on offer go back to the book’s first month', () => {
  expect(
    listYearPeriods('2027-01-07', 4, '2025-03').map(({ from }) => from),
  ).toEqual(['2026-04-01', '2025-04-01', '2024-04-01']);
});
