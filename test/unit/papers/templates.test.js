import { deriveTemplate } from '../../../src/domain/messages/deriveTemplate';
import {
  fillTemplate,
  findTemplateProblem,
} from '../../../src/domain/messages/templates';
import { MESSAGE_LANGUAGES } from '../../../src/domain/records';
import { loadPhoneticEncoder } from '../../../src/domain/search/phonetics';
import {
  getMessageTranslator,
  getStandardTemplate,
} from '../../../src/i18n/messageLanguages';

const GENTLE = getStandardTemplate({ kind: 'gentle', language: 'en' });
const RAMESH = {
  name: 'Ramesh Kumar',
  shop: 'Sample Stores',
  month: 'March 2027',
  amount: '₹1,250',
  details: '₹900 is overdue: it was due on 10 Mar 2027.\n• Bill 1102: ₹900',
  payment: 'Pay by UPI: shop@bank',
};

async function deriveFromEdit(edit, values = RAMESH) {
  const message = edit(fillTemplate(GENTLE, values));
  return deriveTemplate(message, GENTLE, values, await loadPhoneticEncoder());
}

const appendLine = line => message => `${message}\n${line}`;

test('an added line is kept', async () => {
  expect(await deriveFromEdit(appendLine('Closed on Sunday.'))).toEqual({
    text: `${GENTLE}\nClosed on Sunday.`,
    isGeneral: true,
  });
});

test('the whole name and the balance become placeholders wherever they are typed', async () => {
  const { text } = await deriveFromEdit(
    appendLine('Ramesh Kumar, bring ₹1,250.'),
  );

  expect(text).toBe(`${GENTLE}\n{name}, bring {amount}.`);
});

test('lines that are empty for this customer stay for the next', async () => {
  const values = { ...RAMESH, details: '', payment: '' };

  const { text } = await deriveFromEdit(
    appendLine('Closed on Sunday.'),
    values,
  );

  expect(text).toBe(`${GENTLE}\nClosed on Sunday.`);
});

test('a name that is also a word of the template leaves that word alone', async () => {
  const { text } = await deriveFromEdit(appendLine('Bye.'), {
    ...RAMESH,
    name: 'Please',
  });

  expect(text).toBe(`${GENTLE}\nBye.`);
});

test.each([
  'Thanks, ramesh!',
  'Rameshji, come soon.',
  'रमेश भाई, आइए।',
  'Bring 1250.',
  'Bring ९००.',
  'See bill 1102.',
])('the added line "%s" is not kept', async line => {
  expect(await deriveFromEdit(appendLine(line))).toBeUndefined();
});

test.each([
  ['Ramesh Kumar', 'Bunty'],
  ['₹1,250', '₹1,200'],
  ['₹1,250', '₹1,250.50'],
  ['is overdue', 'is late'],
])('changing "%s" to "%s" is not kept', async (value, replacement) => {
  expect(
    await deriveFromEdit(message => message.replace(value, replacement)),
  ).toBeUndefined();
});

test.each([
  ['another number', appendLine('Pay at least 500.')],
  ['a changed greeting', message => message.replace('Kumar,', 'Kumar uncle,')],
])('an edit with %s is kept only on request', async (_, edit) => {
  expect(await deriveFromEdit(edit)).toMatchObject({ isGeneral: false });
});

test('a value that looks like a placeholder stays text', () => {
  expect(
    fillTemplate('{name}: { Amount }', { ...RAMESH, name: '{amount} $&' }),
  ).toBe('{amount} $&: ₹1,250');
});

test.each([
  ['templateNeedsAmount', 'Hello {name}, pay ₹500.'],
  ['placeholderUnknown', '{naam} {amount}'],
  ['placeholderUnknown', '{name {amount}'],
  ['templateTooLong', '{amount}'.padEnd(1001, 'a')],
])('a template is refused with %s', (expected, template) => {
  expect(findTemplateProblem(template)).toBe(expected);
});

test.each(MESSAGE_LANGUAGES)(
  'every message in %s has the placeholders of its English one',
  language => {
    const listTokens = strings =>
      typeof strings === 'string'
        ? (strings.match(/\{+\w+\}+/g) ?? []).sort()
        : Object.values(strings).map(listTokens);
    const getMessages = code =>
      getMessageTranslator(code)('messages', {
        returnObjects: true,
        skipInterpolation: true,
      });

    expect(listTokens(getMessages(language))).toEqual(
      listTokens(getMessages('en')),
    );
  },
);
