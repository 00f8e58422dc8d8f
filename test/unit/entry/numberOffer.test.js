import { newDraft } from '../../../src/domain/ledger/entryDraft';
import { isNumberOffered } from '../../../src/domain/ledger/entrySuggestions';

const cashPayment = newDraft({ kind: 'payment', partyId: 'asha' });

test('a cash payment is offered no reference', () => {
  expect(isNumberOffered(cashPayment, [{ kind: 'credit' }])).toBe(false);
});

test('a cash payment is offered a reference if the party has numbered bills', () => {
  const recentEntries = [{ kind: 'credit', billNumber: '1102' }];
  expect(isNumberOffered(cashPayment, recentEntries)).toBe(true);
});

test.each([
  ['a sale', { kind: 'credit' }],
  ['a payment by UPI', { accountId: 'upi' }],
  ['a return', { reason: 'return' }],
  ['an edit', { original: { id: 'payment' } }],
])('%s is offered a number', (_, changes) => {
  expect(isNumberOffered({ ...cashPayment, ...changes }, [])).toBe(true);
});
