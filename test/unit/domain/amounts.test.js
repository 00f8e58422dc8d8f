import fc from 'fast-check';
import { CURRENCIES } from '../../../src/domain/money/currencies';
import {
  formatAmount,
  maxAmountMinor,
  plainAmount,
} from '../../../src/domain/money/amounts';
import {
  amountText,
  isCalculation,
  parseAmount,
} from '../../../src/domain/money/typedAmount';
import { getLocaleSeparators } from '../../../src/domain/money/separators';
import {
  getCurrencyName,
  listCurrencies,
  matchesCurrency,
} from '../../../src/i18n/currencyWords';
import { formatMoney } from '../../../src/i18n/money';

function read(text, currency = 'INR', locale = 'en-IN') {
  const { amountMinor, problem } = parseAmount(text, {
    currency,
    decimalSign: getLocaleSeparators(locale).decimalSign,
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
  [30_000, ['900÷3', '900/3', '₹900 / 3', '900/-÷3']],
  [3333, ['100÷3']],
  [6667, ['200÷3']],
  [10_000, ['100÷3×3', '100÷3+200÷3', '50÷0.5']],
  [90_000, ['1000−10%', '600 + 400 − 10 %']],
  [118_000, ['1000+18%']],
  [106_200, ['1000−10%+18%']],
  [109_000, ['1000+18%÷2']],
  [2500, ['500×5%', '5%×500']],
  [102_500, ['1000+500×5%', '1000+2.5%']],
  ['amountDivideByZero', ['5÷0', '5/0.00', '5÷0%']],
  ['amountPercentAlone', ['10%', '10%+5']],
  ['amountEmpty', ['', '  ']],
  ['amountNotPositive', ['0', '-5', '₹ -5', '5-5', '5-6', '0.4×0.01']],
  [
    'amountNotNumber',
    ['abc', '1e3', '$5', '5%5', '5 rs 500', '.', '5²', '½', 'Infinity', '₹'],
  ],
  ['amountUnfinished', ['5+', '5××2', '×5', '5÷', '5÷-2', '5+%']],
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

test.each([
  ['de-DE', 'EUR', 125_050, '€1.250,50'],
  ['de-DE', 'INR', 12_500_050, '₹1.25.000,50'],
  ['en-US', 'INR', 12_500_050, '₹1,25,000.50'],
  ['fr-FR', 'EUR', 125_050, '€1\u00a0250,50'],
  ['de-CH', 'EUR', 125_050, '€1’250.50'],
  ['ar-EG', 'USD', 125_050, '$1,250.50'],
])(
  'a %s phone shows %s %d as %s',
  (locale, currency, amountMinor, expected) => {
    const format = { currency, ...getLocaleSeparators(locale) };
    expect(formatAmount(amountMinor, format)).toBe(expected);
  },
);

test('a displayed amount parses back to itself in every currency and locale', () => {
  const locales = ['en-IN', 'de-DE', 'fr-FR', 'de-CH', 'en-ZA', 'ar-EG'];
  const property = fc.property(
    fc.constantFrom(...CURRENCIES),
    fc.constantFrom(...locales.map(getLocaleSeparators)),
    fc.integer({ min: 1, max: 999_999 }),
    fc.integer({ min: 0, max: 5 }),
    ({ code: currency }, separators, significand, exponent) => {
      const format = { currency, ...separators };
      const amountMinor = Math.min(
        significand * 10 ** exponent,
        maxAmountMinor(currency),
      );
      for (const text of [
        amountText(amountMinor, format),
        formatAmount(amountMinor, format),
        formatAmount(amountMinor, { ...format, keepZeroDecimals: true }),
      ])
        expect(parseAmount(text, format)).toEqual({ amountMinor });
    },
  );
  fc.assert(property, { seed: 11, numRuns: 3000 });
});

test('a slash or an x in a currency unit is not an operator', () => {
  expect([
    read('S/.900/3', 'PEN'),
    read('MXN 8 x 35 MXN', 'MXN'),
    read('8 x XAF 35', 'XAF'),
  ]).toEqual([30_000, 28_000, 280]);
});

test('only text with an operator is a calculation', () => {
  const format = { currency: 'INR', decimalSign: '.' };
  const texts = ['8 × 35', '1000−10%', 'Rs. 500/-', '+48', '1,250.50'];
  expect(texts.filter(text => isCalculation(text, format))).toEqual([
    '8 × 35',
    '1000−10%',
  ]);
});

test('a currency is named in Hindi, or in English where it has no Hindi name', () => {
  expect(['INR', 'XSU'].map(code => getCurrencyName(code, 'hi'))).toEqual([
    'भारतीय रुपया',
    'Sucre',
  ]);
});

test.each(['रुपया', 'rupee', 'inr', '₹'])(
  'a search for %s finds the Indian rupee',
  text => {
    const matches = CURRENCIES.filter(currency =>
      matchesCurrency(currency, text),
    );
    expect(matches.map(({ code }) => code)).toContain('INR');
  },
);

test('the currency list has the chosen one first, and then goes by name', () => {
  const names = listCurrencies('en', 'INR').map(({ name }) => name);

  expect(names.slice(0, 3)).toEqual([
    'Indian Rupee',
    'Afghani',
    'Algerian Dinar',
  ]);
});

test('every currency in the list has a Hindi name', () => {
  const untranslated = listCurrencies('hi', 'INR').filter(
    ({ code, name }) => getCurrencyName(code, 'hi') === name,
  );

  expect(untranslated).toEqual([]);
});
