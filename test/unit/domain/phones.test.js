import { lookAlikes } from '../../../src/domain/ledger/partyList';
import { getRecipient } from '../../../src/domain/messages/recipient';
import { callLink, smsLink } from '../../../src/domain/messages/reminders';
import { splitPhones } from '../../../src/domain/messages/splitPhones';
import { whatsAppLink } from '../../../src/domain/messages/whatsApp';
import { phone as phoneSchema } from '../../../src/domain/records/fields';

const LANDLINE_AND_MOBILE = '0522-2345678 / 98765 43210';

test.each([
  ['030/1234567', ['0301234567']],
  ['+49 6221/12 34 56', ['+49 622112 34 56']],
  ['9876543210/9123400078', ['9876543210', '9123400078']],
  ['98765 43210, 234567', ['98765 43210', '234567']],
  ['030/1234567 / 0171/7654321', ['0301234567', '01717654321']],
  ['9876543210/11', ['9876543210']],
  ['1234', ['1234']],
  [undefined, []],
])('the phone %j holds the numbers %j', (phone, expected) => {
  expect(splitPhones(phone)).toEqual(expected);
});

test.each(['030/1234567', '9876543210/9123400078', LANDLINE_AND_MOBILE])(
  'the phone %s is accepted as typed',
  phone => {
    expect(phoneSchema.parse(phone)).toBe(phone);
  },
);

test.each(['9876543210/9123400078/9123400079', '98765432109123400078'])(
  'the phone %s is refused',
  phone => {
    expect(() => phoneSchema.parse(phone)).toThrow('phoneInvalid');
  },
);

test('a call goes to the first of two numbers', () => {
  expect(callLink(LANDLINE_AND_MOBILE)).toBe('tel:05222345678');
});

test('WhatsApp and SMS go to the mobile, even if it comes second', () => {
  expect(whatsAppLink(LANDLINE_AND_MOBILE, 'IN', 'Hi')).toBe(
    'https://wa.me/919876543210?text=Hi',
  );
  expect(smsLink(LANDLINE_AND_MOBILE, 'Hi', 'IN')).toBe(
    'sms:9876543210?body=Hi',
  );
});

test('a slash after an area code is part of the number', () => {
  expect(getRecipient('030/1234567', 'DE').international).toBe('+49301234567');
});

test('a number that is one digit short has no international form', () => {
  expect(getRecipient('98765 4321', 'IN')).toEqual({ text: '98765 4321' });
});

test("a party's second number counts as a repeated phone", () => {
  const other = { id: 'a', name: 'Asha', phone: LANDLINE_AND_MOBILE };
  const party = { id: 'b', name: 'Bilal', phone: '+91 98765 43210' };
  expect(lookAlikes([other], party).samePhone).toBe(other);
});
