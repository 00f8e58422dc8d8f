import { selectParties } from '../../../src/domain/search/partySearch';
import { upiPayLink } from '../../../src/domain/money/upi';
import {
  homeCountry,
  whatsAppLink,
} from '../../../src/domain/messages/whatsApp';
import { TODAY } from '../support/books';

describe('the party list', () => {
  const parties = [
    {
      name: 'José Müller',
      phone: '098765 43210',
      balanceMinor: 5,
      dues: { days: [30_000], amountsMinor: [5] },
    },
    {
      name: 'ज़ैद किराना',
      phone: '+91 91234-00078',
      balanceMinor: 9,
      dues: { days: [], amountsMinor: [] },
    },
    {
      name: 'عِمران علي',
      balanceMinor: 7,
      dues: { days: [20_000], amountsMinor: [7] },
    },
  ].map((party, index) => ({
    id: String(index),
    type: 'customer',
    activeAt: index,
    ...party,
  }));
  const list = choice =>
    selectParties(
      parties,
      {
        type: 'customer',
        search: '',
        filter: 'all',
        sort: 'recent',
        ...choice,
      },
      TODAY,
    )
      .ofType.map(({ id }) => id)
      .join('');

  test('sorts and filters', () => {
    expect(
      ['recent', 'amount', 'name', 'due'].map(sort => list({ sort })),
    ).toEqual(['210', '120', '021', '201']);
    expect(list({ filter: 'overdue' })).toBe('2');
  });
});

test('a number reaches the same chat however it was saved, even on a phone set to American English', () => {
  const country = homeCountry({ currency: 'INR' }, 'en-US');
  for (const phone of [
    '098765 43210',
    '+91 98765-43210',
    '9876543210',
    '919876543210',
    '0091 98765 43210',
  ]) {
    expect(whatsAppLink(phone, country, 'Sharma & Sons #1')).toBe(
      'https://wa.me/919876543210?text=Sharma%20%26%20Sons%20%231',
    );
  }
  expect(whatsAppLink('12345', country, 'Hi')).toBe('https://wa.me/?text=Hi');
  expect([
    homeCountry({ currency: 'EUR' }, 'de-DE'),
    homeCountry({ currency: 'USD', phone: '+593 99 123 4567' }, 'en-US'),
  ]).toEqual(['DE', 'EC']);
});

test('the UPI link keeps its @ and escapes the name', () => {
  expect(upiPayLink('shop@example', 'Sharma & Sons', 125_050)).toBe(
    'upi://pay?pa=shop@example&pn=Sharma%20%26%20Sons&am=1250.50&cu=INR',
  );
});

test('a UPI link with no amount leaves it to the payer', () => {
  expect(upiPayLink('shop@example', 'Asha')).toBe(
    'upi://pay?pa=shop@example&pn=Asha&cu=INR',
  );
});
