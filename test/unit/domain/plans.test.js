import fc from 'fast-check';
import {
  credentialProblems,
  tidyEmail,
} from '../../../src/domain/cloud/credentials';
import { DAY_MS } from '../../../src/domain/calendar/days';
import {
  bestOf,
  standingAt,
  tierAt,
} from '../../../src/domain/plans/entitlement';
import { planAllows } from '../../../src/domain/plans/limits';
import {
  advanceClock,
  clockFromServer,
} from '../../../src/domain/plans/planClock';
import {
  perMonthMinor,
  yearlySavingPercent,
} from '../../../src/domain/plans/planPrices';

const NOW_MS = Date.UTC(2027, 0, 7);
const YEAR_MS = 365 * DAY_MS;
const monthly = (state, daysLeft) => ({
  plan: 'monthly',
  state,
  expiresAtMs: NOW_MS + daysLeft * DAY_MS,
});

test.each([
  [{ feature: 'accounts', activeAccounts: 1 }, true],
  [{ feature: 'accounts', activeAccounts: 2 }, false],
  [{ feature: 'accounts', activeAccounts: 4 }, false],
  [{ feature: 'xlsx' }, false],
  [{ feature: 'backup' }, false],
])('Premium allows %j, and Free: %s', (use, free) => {
  expect(
    ['free', 'monthly', 'yearly'].map(tier => planAllows(tier, use)),
  ).toEqual([free, true, true]);
});

test.each([
  ['renewing', 1, 'monthly', 'renewing'],
  ['renewing', 0, 'free', 'lapsed'],
  ['cancelled', 8, 'monthly', 'cancelled'],
  ['cancelled', 7, 'monthly', 'ending'],
  ['cancelled', 0, 'free', 'ended'],
  ['refunded', 20, 'free', 'refunded'],
])(
  'a %s plan with %d days left is %s and %s',
  (state, daysLeft, tier, standing) => {
    expect(tierAt(monthly(state, daysLeft), NOW_MS)).toBe(tier);
    expect(standingAt(monthly(state, daysLeft), NOW_MS)).toBe(standing);
  },
);

test('a paid subscription outranks older and refunded ones', () => {
  const paid = monthly('renewing', 5);
  expect(
    bestOf([monthly('refunded', 300), paid, monthly('cancelled', -9)]),
  ).toBe(paid);
  expect(bestOf([])).toBeNull();
});

test.each([
  [9900, 79900, 33, 6658],
  [10000, 60000, 50, 5000],
  [9900, 118800, 0, 9900],
  [100, 1302, 0, 109],
])(
  '%d a month against %d a year saves %d%%, at %d a month',
  (month, year, percent, perMonth) => {
    expect(yearlySavingPercent(month, year)).toBe(percent);
    expect(perMonthMinor(year)).toBe(perMonth);
  },
);

describe("the plan's clock", () => {
  const after = (...phoneTimesMs) =>
    phoneTimesMs.reduce(advanceClock, clockFromServer(NOW_MS, phoneTimesMs[0]))
      .nowMs - NOW_MS;

  test.each([0, YEAR_MS, -YEAR_MS])(
    "keeps the server's time on a phone that is %d ms off",
    offMs => {
      expect(after(NOW_MS + offMs, NOW_MS + offMs + 10 * DAY_MS)).toBe(
        10 * DAY_MS,
      );
    },
  );

  test('goes on counting days after the phone is set back', () => {
    const backMs = NOW_MS - YEAR_MS;
    expect(after(NOW_MS, backMs, backMs + DAY_MS, backMs + 2 * DAY_MS)).toBe(
      2 * DAY_MS,
    );
  });

  test('loses a day at most when a reset clock is put right', () => {
    expect(after(NOW_MS, 0, NOW_MS)).toBe(DAY_MS);
  });

  test('never runs backwards', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 0, max: 2 * NOW_MS }), { minLength: 2 }),
        times => {
          expect(after(...times)).toBeGreaterThanOrEqual(
            after(...times.slice(0, -1)),
          );
        },
      ),
      { seed: 4 },
    );
  });
});

describe('credentials', () => {
  test.each([
    ' Asha.K@Gmail.com ',
    'asha. k @gmail. com',
    'asha.k＠gmail.com\u200b',
  ])('%j is the plain address', typed => {
    expect(tidyEmail(typed)).toBe('asha.k@gmail.com');
  });

  test.each([
    ['signIn', '', '', { email: 'emailEmpty', password: 'passwordEmpty' }],
    ['signIn', 'asha k@gmail.com', 'short', { email: 'emailInvalid' }],
    [
      'create',
      'asha@gmail',
      'short',
      { email: 'emailInvalid', password: 'passwordShort' },
    ],
    ['create', 'asha+shop@gmail.com', 'long enough', {}],
    ['reset', 'asha@gmail.com', '', {}],
  ])('%s with %j and %j', (use, email, password, problems) => {
    expect(credentialProblems({ email, password }, use)).toEqual(problems);
  });
});
