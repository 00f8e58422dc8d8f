import { en } from '../../src/constants/strings/en';
import { hi } from '../../src/constants/strings/hi';

const blanksIn = strings =>
  typeof strings === 'string'
    ? [...new Set(strings.match(/{{(?!count}})\w+}}/g))].sort()
    : Object.fromEntries(
        Object.entries(strings).map(([key, value]) => [key, blanksIn(value)]),
      );

test('every Hindi string fills in the same blanks as its English one', () => {
  expect(blanksIn(hi)).toEqual(blanksIn(en));
});
