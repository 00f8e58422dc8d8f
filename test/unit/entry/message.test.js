import { composeEntryMessage } from '../../../src/i18n/entryMessage';

const composeMessage = (fields, balanceMinor, language = 'en') =>
  composeEntryMessage({
    entry: {
      kind: 'credit',
      amountMinor: 121_000,
      date: '2027-01-09',
      note: '',
      ...fields,
    },
    business: { name: 'Sample Stores', currency: 'INR', upiId: 'shop@bank' },
    balanceMinor,
    language,
    today: '2027-01-09',
  });

test('a sale names its note, the balance and the UPI id', () => {
  expect(composeMessage({ note: 'Milk, sugar' }, 833_000)).toBe(
    'Sample Stores: ₹1,210 added on 9 Jan (Milk, sugar). Your balance is ₹8,330.\nUPI: shop@bank',
  );
});

test('a sale names its bill number and what was paid with it', () => {
  expect(
    composeMessage({ billNumber: '1102', paidNowMinor: 20_000 }, 101_000),
  ).toContain('(Bill 1102). ₹200 paid. Your balance is ₹1,010.');
});

test('a payment that settles the account asks for nothing', () => {
  expect(composeMessage({ kind: 'payment' }, 0)).toBe(
    'Sample Stores: ₹1,210 received on 9 Jan. Nothing is left to pay.',
  );
});

test('a return is not called money received', () => {
  expect(composeMessage({ kind: 'payment', reason: 'return' }, -5000)).toBe(
    'Sample Stores: ₹1,210 taken off for goods returned on 9 Jan. Your advance is ₹50.',
  );
});

test('the message follows its own language, not the app’s', () => {
  expect(composeMessage({}, 833_000, 'hi')).toContain('आपकी बाकी ₹8,330 है।');
});
