import fc from 'fast-check';
import { CURRENCIES } from '../../../src/domain/money/currencies';
import {
  formatMoney,
  maxAmountMinor,
  plainAmount,
} from '../../../src/domain/money/amounts';
import {
  amountText,
  decimalSignOf,
  parseAmount,
} from '../../../src/domain/money/typedAmount';

function read(text, currency = 'INR', locale = 'en-IN') {
  const { amountMinor, problem } = parseAmount(text, {
    currency,
    decimalSign: decimalSignOf(locale),
  });
  return problem ?? amountMinor;
}

test.each([
  [1999, ['19.99', '19.9900', ' 19.99\n', '１９．９９']],
  [50, ['.5', '0,5', 'Rs .5']],
  [4800, ['48', '48.', '048', '+48', '48=']],
  [
    12_500_050,
    [
      '1,25,000.50',
      '125,000.50',
      '125.000,50',
      '125 000,50',
      '125\u202f000,50',
      "125'000.50",
      '١٢٥٬٠٠٠٫٥٠',
    ],
  ],
  [1234, ['12,34']],
  [125_000, ['1,250', '१२५०', '١٢٥٠', '۱۲۵۰', '১২৫০', '௧௨௫௦', '\u200e1250']],
  [
    50_000,
    [
      '₹ 500',
      'Rs. 500',
      'rs.500',
      'Rs.500/-',
      '500/-',
      '500/=',
      '500 INR',
      'रु. ५००',
      '500 रुपये',
      '8×35+220',
      '8 x 35 + ₹220',
      '600−100',
      '100-200+600',
    ],
  ],
  [20_000, ['32.45+167.55']],
  [5000, ['1.5*33.33']],
  [10_000, ['1.250×80']],
  [1, ['0.5×0.01', '0.25×0.01+0.25×0.01']],
  [9_999_999_999, ['99,999,999.99', '9,99,99,999.99']],
  ['amountEmpty', ['', '  ']],
  ['amountNotPositive', ['0', '-5', '₹ -5', '5-5', '5-6', '0.4×0.01']],
  [
    'amountNotNumber',
    ['abc', '1e3', '$5', '10/2', '.', '5²', '½', 'Infinity', '₹'],
  ],
  ['amountUnfinished', ['5+', '5××2', '×5']],
  ['amountGrouping', ['12 34', '1.2.3', '1,2,3', '12,34.5', '1250,500']],
  ['amountDecimals', ['1.250', '0.001', '1.250+5']],
  ['amountTooLarge', ['100000000', '99999×99999']],
  ['amountTooLong', ['1+'.repeat(500)]],
])('%s from %j', (result, texts) => {
  expect(texts.map(text => read(text))).toEqual(texts.map(() => result));
});

test('the currency sets the decimals, and the locale settles a lone sign before three digits', () => {
  expect(
    ['500', '500.00', '500.5', '1.5×3'].map(text => read(text, 'JPY')),
  ).toEqual([500, 500, 'amountWholeOnly', 5]);
  expect(
    ['1.250', '99999999.99', '99999999.991'].map(text => read(text, 'JOD')),
  ).toEqual([1250, 99_999_999_990, 'amountTooLarge']);
  expect(['1.250', '1,250'].map(text => read(text, 'EUR', 'de-DE'))).toEqual([
    125_000,
    'amountDecimals',
  ]);
});

test('amounts are written for people and for files', () => {
  expect(
    [12_500_050, 9_999_999_999, 50_000, -5, 0].map(minor =>
      formatMoney(minor, 'INR'),
    ),
  ).toEqual(['₹1,25,000.50', '₹9,99,99,999.99', '₹500', '−₹0.05', '₹0']);
  expect([
    formatMoney(125_000_050, 'USD'),
    formatMoney(1250, 'JPY'),
    formatMoney(1250, 'AED'),
  ]).toEqual(['$1,250,000.50', '¥1,250', 'AED\u00a012.50']);
  expect([
    plainAmount(-20_000, 'INR'),
    plainAmount(5, 'JOD'),
    plainAmount(500, 'JPY'),
  ]).toEqual(['-200.00', '0.005', '500']);
});

test('what the app writes in any currency reads back as the same amount', () => {
  const property = fc.property(
    fc.constantFrom(...CURRENCIES),
    fc.constantFrom('.', ','),
    fc.maxSafeNat(),
    ({ code: currency }, decimalSign, number) => {
      const amountMinor = 1 + (number % maxAmountMinor(currency));
      expect(
        parseAmount(amountText(amountMinor, { currency, decimalSign }), {
          currency,
          decimalSign,
        }),
      ).toEqual({ amountMinor });
      expect(read(formatMoney(amountMinor, currency), currency)).toBe(
        amountMinor,
      );
    },
  );
  fc.assert(property, { seed: 11, numRuns: 2000 });
});
