import type { Entry } from './entry';

export const ENTRY_KINDS = [
  'credit',
  'payment',
  'cash_in',
  'cash_out',
  'expense',
  'transfer',
] as const;
export const REASONS = [
  'opening',
  'loan',
  'refund',
  'discount',
  'return',
  'write_off',
  'count',
  'owner',
] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];
export type Reason = (typeof REASONS)[number];

/** The reasons that each kind may carry, besides none. */
export const REASONS_BY_KIND: Record<EntryKind, readonly Reason[]> = {
  credit: ['opening', 'loan', 'refund'],
  payment: ['opening', 'discount', 'return', 'write_off'],
  cash_in: ['opening', 'count', 'owner'],
  cash_out: ['opening', 'count', 'owner'],
  expense: [],
  transfer: [],
};

/** The fields that only some kinds may have. */
export const KINDS_BY_FIELD = Object.entries<readonly EntryKind[]>({
  partyId: ['credit', 'payment'],
  partyType: ['credit', 'payment'],
  dueDate: ['credit'],
  paidNowMinor: ['credit'],
  billNumber: ['credit'],
  disputed: ['credit'],
  discountMinor: ['payment'],
  reference: ['payment'],
  allocations: ['payment'],
  toAccountId: ['transfer'],
  categoryId: ['expense'],
});

/** Returns `entry` as `kind`, without the fields and the reason that `kind` cannot have. */
export function clearFieldsOfOtherKinds(entry: Entry, kind: EntryKind): Entry {
  const result = {
    ...entry,
    kind,
    reason: REASONS_BY_KIND[kind].find(reason => reason === entry.reason),
  };
  for (const [field, kinds] of KINDS_BY_FIELD)
    if (!kinds.includes(kind)) Reflect.set(result, field, undefined);
  return result;
}

export function isPartyKind(kind: EntryKind): kind is 'credit' | 'payment' {
  return kind === 'credit' || kind === 'payment';
}

/** Money that goes out under a category is an expense, whichever button it came from. */
export function resolveEntryKind(
  kind: EntryKind,
  categoryId: string | undefined,
): EntryKind {
  return kind === 'cash_out' && categoryId ? 'expense' : kind;
}
