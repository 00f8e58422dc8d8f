import { applyKey, CLEAR, ERASE } from '../../../src/domain/money/keypad';

/** `field` marks its caret with one `|`, or its selection with two. */
function pressKey(field, key) {
  const start = field.indexOf('|');
  const end = Math.max(start, field.lastIndexOf('|') - 1);
  const edit = applyKey(field.replaceAll('|', ''), { start, end }, key);
  if (!edit) return field;
  const { text, caretIndex } = edit;
  return `${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`;
}

test.each([
  ['|', [...'8×35+220'], '8 × 35 + 220|'],
  ['|', [...'+5+÷'], '5 ÷ |'],
  ['|', [...'..5.'], '0.5|'],
  ['|', [...'%1000−%10%%'], '1000 − 10%|'],
  ['12 + |', [ERASE, ERASE], '1|'],
  ['12| + 3', [CLEAR], '|'],
  ['|500|', [...'600'], '600|'],
  ['|500|', [...'+20'], '500 + 20|'],
  ['8 × |35| + 220', [...'40'], '8 × 40| + 220'],
  ['1|23|4', [ERASE], '1|4'],
  ['15|0', ['2'], '152|0'],
  ['15|0', [ERASE], '1|0'],
  ['|150', [ERASE], '|150'],
  ['8 × |35', [ERASE], '8|35'],
  ['8|35', ['×'], '8 × |35'],
  ['1|2.5', ['.'], '1|2.5'],
])('"%s" with the keys %j becomes "%s"', (field, keys, expected) => {
  expect(keys.reduce(pressKey, field)).toBe(expected);
});
