import { DAY_MS } from '../../../src/domain/calendar/days';
import { logoSchema, MAX_LOGO_LENGTH } from '../../../src/domain/records';
import {
  allowed,
  documentOf,
  newOwner,
  pathOf,
  RECORDS,
  seed,
} from './support';

const PREFIX = 'data:image/png;base64,';
const LOGO = { ...RECORDS.logos, dataUri: `${PREFIX}TG9nbw==` };

async function createSubscriber(state: string, daysLeft: number) {
  const owner = newOwner();
  const expiresAtMs = Date.now() + daysLeft * DAY_MS;
  await seed(`entitlements/${owner.uid}`, {
    plan: 'yearly',
    state,
    expiresAtMs,
  });
  return owner;
}

test('an account that never had Premium cannot add a logo', async () => {
  expect(await allowed(newOwner().put('logos', LOGO))).toBe(false);
});

test.each([
  ['renewing', 30, true],
  ['renewing', -2, true],
  ['renewing', -4, false],
  ['cancelled', 1, true],
  ['cancelled', -1, false],
  ['refunded', 30, false],
])(
  'a %s plan with %i days left may add a logo: %s',
  async (state, daysLeft, expected) => {
    const { put } = await createSubscriber(state, daysLeft);
    expect(await allowed(put('logos', LOGO))).toBe(expected);
  },
);

test.each([
  ['kept', true, LOGO.dataUri],
  ['removed', true, undefined],
  ['changed', false, `${PREFIX}TmV3`],
])('after Premium ends, a logo may be %s: %s', async (_, expected, dataUri) => {
  const { uid, put } = await createSubscriber('cancelled', -1);
  await seed(pathOf(uid, 'logos', LOGO.id), documentOf(LOGO));
  expect(await allowed(put('logos', { ...LOGO, dataUri, rev: 2 }))).toBe(
    expected,
  );
});

test.each([
  ['the largest image', true, PREFIX.padEnd(MAX_LOGO_LENGTH, 'A')],
  ['a larger one', false, PREFIX.padEnd(MAX_LOGO_LENGTH + 1, 'A')],
  ['another type', false, 'data:image/svg+xml;base64,AAAA'],
  ['text after the image', false, `${PREFIX}AAAA")`],
])('the rules and the schema accept %s: %s', async (_, expected, dataUri) => {
  const { put } = await createSubscriber('renewing', 30);
  const logo = { ...LOGO, dataUri };
  expect(await allowed(put('logos', logo))).toBe(expected);
  expect(logoSchema.safeParse(logo).success).toBe(expected);
});
