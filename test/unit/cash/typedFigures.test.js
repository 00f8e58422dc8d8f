import { COINS, sumNotes } from '../../../src/domain/cash/noteCount';
import { parseOpeningMinor } from '../../../src/domain/cash/openingDraft';
import { parseAmount } from '../../../src/domain/money/typedAmount';

const createFormat = currency => ({ currency, decimalSign: '.' });

test.each([
  [
    'INR',
    { 50000: '3', 10000: '4', [COINS]: '37.50' },
    { amountMinor: 193_750 },
  ],
  ['INR', { 50000: '10 + २' }, { amountMinor: 600_000 }],
  ['INR', { 50000: '0' }, { amountMinor: 0 }],
  ['JPY', { 5000: '2', [COINS]: '120' }, { amountMinor: 10_120 }],
  ['INR', { 50000: ' ' }, { problem: 'amountEmpty' }],
  ['INR', { 50000: '1.5' }, { problem: 'noteCountInvalid' }],
  ['INR', { 50000: '999999' }, { problem: 'amountTooLarge' }],
])('%s notes %j come to %j', (currency, texts, expected) => {
  const parseText = text => parseAmount(text, createFormat(currency), 0);
  expect(sumNotes(texts, currency, parseText)).toEqual(expected);
});

test.each([
  ['500', 'held', 50_000],
  ['500/-', 'held', 50_000],
  ['500', 'owed', -50_000],
  ['−₹2,500', 'held', -250_000],
  ['₹-500', 'owed', -50_000],
  ['', 'owed', 0],
])('the opening balance %j marked %s is %d', (amount, sign, expected) => {
  expect(parseOpeningMinor({ amount, sign }, createFormat('INR'))).toBe(
    expected,
  );
});
