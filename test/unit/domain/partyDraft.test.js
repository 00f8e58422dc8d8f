import {
  newPartyDraft,
  openingOf,
} from '../../../src/domain/ledger/partyDraft';

const TODAY = '2027-01-07';
const FORMAT = { currency: 'INR', decimalSign: '.' };

test.each([
  ['follows the credit days', {}, '2027-01-22'],
  ['is the chosen date', { dueDate: '2027-01-01' }, '2027-01-01'],
  ['is absent if none was chosen', { dueDate: null }, undefined],
  ['is absent without credit days', { creditDays: '' }, undefined],
  ['is absent for an advance', { openingKind: 'payment' }, undefined],
])("an opening balance's due date %s", (_title, changes, expected) => {
  const draft = {
    ...newPartyDraft('customer', 'Asha'),
    opening: '500',
    creditDays: '15',
    ...changes,
  };
  expect(openingOf(draft, FORMAT, TODAY).dueDate).toBe(expected);
});

test.each(['-500', '−₹500', '− ₹500.00', '₹-500'])(
  'an opening balance of %s is an advance',
  opening => {
    const draft = {
      ...newPartyDraft('customer', 'Asha'),
      opening,
      creditDays: '15',
    };
    expect(openingOf(draft, FORMAT, TODAY)).toMatchObject({
      kind: 'payment',
      amountMinor: 50_000,
      dueDate: undefined,
    });
  },
);
