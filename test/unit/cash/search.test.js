import { entryMatcher } from '../../../src/domain/ledger/entrySearch';

const RUPEES = { currency: 'INR', decimalSign: '.' };
const ENTRIES = {
  milk: [50_000, ['Milk, sugar', 'Ramesh Tea Stall']],
  cafe: [50_050, ['', 'Café José']],
  rent: [12_500_000, ['दुकान का किराया', undefined]],
  bill: [5000, ['Bill 4471', 'Sharma & Sons']],
};

test.each([
  ['SUGAR', ['milk']],
  ['teastall', ['milk']],
  ['cafe jose', ['cafe']],
  ['किराया', ['rent']],
  ['sharma & sons', ['bill']],
  ['4471', ['bill']],
  ['50', ['bill']],
  ['500', ['milk', 'cafe']],
  ['५००', ['milk', 'cafe']],
  ['Rs. 500', ['milk', 'cafe']],
  ['500.50', ['cafe']],
  ['₹1,25,000', ['rent']],
  ['500 ramesh', ['milk']],
  ['ramesh milk', ['milk']],
  ['ramesh 50', []],
])('a search for %j finds %j', (typed, found) => {
  const matches = entryMatcher(typed, RUPEES);
  expect(Object.keys(ENTRIES).filter(id => matches(...ENTRIES[id]))).toEqual(
    found,
  );
});

test.each(['', '  ', '.', '\u200b'])('%j is no search yet', typed => {
  expect(entryMatcher(typed, RUPEES)).toBeUndefined();
});
