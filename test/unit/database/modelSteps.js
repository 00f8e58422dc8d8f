import fc from 'fast-check';
import { addDays } from '../../../src/domain/calendar/days';
import { TODAY } from '../support/books';

const pick = fc.constantFrom;
const partyId = pick('ram', 'ram', 'ram', 'sita', 'mill');
const id = fc.nat(300).map(number => `e${number}`);
const details = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: pick('credit'),
      partyId,
      reason: pick(undefined, undefined, 'opening', 'loan', 'refund'),
      dueIn: pick(undefined, 0, 7, 45),
      paidNowMinor: pick(undefined, undefined, 1200, 5000),
      disputed: pick(undefined, undefined, undefined, true),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: pick('payment'),
      partyId,
      reason: pick(
        undefined,
        undefined,
        undefined,
        'opening',
        'discount',
        'return',
        'write_off',
      ),
      discountMinor: pick(undefined, undefined, 300),
      billIndexes: fc.array(fc.nat(30), { maxLength: 3 }),
    }),
  },
  fc.record({
    kind: pick('cash_in'),
    reason: pick(undefined, 'opening', 'count'),
  }),
  fc.record({
    kind: pick('cash_out'),
    reason: pick(undefined, 'opening', 'count'),
  }),
  fc.record({ kind: pick('expense'), categoryId: pick('rent', 'utilities') }),
  fc.record({
    kind: pick('transfer'),
    accountId: pick('cash', 'upi'),
    toAccountId: pick('safe', 'bank'),
  }),
);
const entry = fc
  .tuple(
    fc.record({
      id,
      accountId: pick('cash', 'safe', 'bank'),
      amountMinor: fc.oneof(pick(5000), fc.integer({ min: 1, max: 90_000 })),
    }),
    fc.nat(70),
    details,
  )
  .map(([common, daysAgo, { dueIn, ...rest }]) => {
    const date = addDays(TODAY, -daysAgo);
    return {
      ...common,
      ...rest,
      ...(rest.reason && { paidNowMinor: undefined, discountMinor: undefined }),
      date,
      dueDate: dueIn === undefined ? undefined : addDays(date, dueIn),
    };
  });
const createBalance = amountMinor =>
  fc.record({
    accountId: pick('cash', 'cash', 'safe'),
    date: pick(0, 1, 2, 20, 40, 75).map(daysAgo => addDays(TODAY, -daysAgo)),
    amountMinor,
  });

export const step = fc.oneof(
  { weight: 30, arbitrary: fc.record({ op: pick('save'), entry }) },
  {
    weight: 3,
    arbitrary: fc.record({
      op: pick('count'),
      balance: createBalance(pick(0, 5000, 5000, 123_456)),
    }),
  },
  fc.record({
    op: pick('opening'),
    balance: createBalance(pick(0, 5000, -7000, 90_000)),
  }),
  { weight: 10, arbitrary: fc.record({ op: pick('delete', 'restore'), id }) },
  {
    weight: 4,
    arbitrary: fc.record({
      op: pick('deleteParty', 'restoreParty', 'restoreParty', 'restoreParty'),
      id: partyId,
    }),
  },
);
export const mishap = pick(
  ...Array(30).fill('none'),
  'full disk',
  'full disk',
  'restart',
  'check',
);
