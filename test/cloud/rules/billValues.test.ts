import { maxAmountMinor } from '../../../src/domain/money/amounts';
import {
  MAX_ALLOCATIONS,
  MAX_REFERENCE,
  REASONS_BY_KIND,
} from '../../../src/domain/records';
import {
  ANY_TYPE,
  aroundLength,
  createAllocations,
  disagreements,
  entryOf,
  ids,
} from './valueSupport';

const references = ['', 'INV/7 A', ...aroundLength(MAX_REFERENCE)];

describe('the rules accept just what the schema does', () => {
  test.each([
    ['paidNowMinor', 'credit'],
    ['discountMinor', 'payment'],
  ])('in the %s of a %s', async (field, kind) => {
    const maxMinor = maxAmountMinor('INR');
    const changes = [
      ...[...ANY_TYPE, maxMinor, maxMinor + 1].map(value => ({
        [field]: value,
      })),
      ...REASONS_BY_KIND[kind].map(reason => ({ [field]: 1, reason })),
    ];
    expect(await disagreements('entries', entryOf(kind), changes)).toEqual([]);
  });

  test.each([
    ['billNumber', 'credit'],
    ['reference', 'payment'],
  ])('in the %s of a %s', async (field, kind) => {
    const changes = [...ANY_TYPE, ...references].map(value => ({
      [field]: value,
    }));
    expect(await disagreements('entries', entryOf(kind), changes)).toEqual([]);
  });

  test('in the allocations of a payment', async () => {
    const payment = {
      ...entryOf('payment'),
      amountMinor: 90,
      discountMinor: 10,
    };
    const [allocation] = createAllocations(1);
    const lists = [
      ...ANY_TYPE,
      ...[0, MAX_ALLOCATIONS, MAX_ALLOCATIONS + 1].map(createAllocations),
      ...[7, ...ids].map(billId => [{ ...allocation, billId }]),
      ...[0, 1.5, 100, 101].map(amountMinor => [
        { ...allocation, amountMinor },
      ]),
      [{ ...allocation, extra: 1 }],
      [allocation, { billId: 'last' }],
    ];
    const changes = [
      ...lists.map(allocations => ({ allocations })),
      ...REASONS_BY_KIND.payment.map(reason => ({
        reason,
        discountMinor: undefined,
        allocations: [allocation],
      })),
    ];
    expect(await disagreements('entries', payment, changes)).toEqual([]);
  });
});
