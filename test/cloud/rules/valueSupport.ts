import { getDefinition, isPartyKind } from '../../../src/domain/records';
import { allowed, newOwner, RECORDS, withoutUndefined } from './support';

export const ANY_TYPE = [undefined, null, 'x', -1, 0, 1.5, true, ['x']];
export const ids = ['', 'a/b', '-a', 'a'.repeat(64), 'a'.repeat(65)];

export const aroundLength = limit =>
  ['a', 'क', '😀'].flatMap(letter => [
    letter.repeat(limit),
    letter.repeat(limit + 1),
  ]);

/** The changes to a valid record on which the rules and the record's schema disagree. */
export async function disagreements(name, valid, changes) {
  const { put } = newOwner();
  const found = [];
  let rev = 1;
  for (const change of [{}, ...changes]) {
    const record = withoutUndefined({ ...valid, ...change });
    const schema = getDefinition(name).getSchema().safeParse(record);
    const rules = await allowed(
      put(name, { ...(schema.data ?? record), rev }, valid.id),
    );
    if (rules) rev++;
    if (rules !== schema.success) found.push({ change, rules });
  }
  expect(rev).toBeGreaterThan(1);
  return found;
}

export function entryOf(kind) {
  const { reason, dueDate, partyId, partyType, ...plain } = RECORDS.entries;
  return {
    ...plain,
    kind,
    ...(isPartyKind(kind) && { partyId, partyType }),
    ...(kind === 'expense' && { categoryId: 'rent' }),
    ...(kind === 'transfer' && { toAccountId: 'bank' }),
  };
}

export const createAllocations = count =>
  Array.from({ length: count }, (_, index) => ({
    billId: `bill-${index}`,
    amountMinor: 1,
  }));
