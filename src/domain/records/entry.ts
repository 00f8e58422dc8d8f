import { z } from 'zod';
import { maxAmountMinor } from '../money/amounts';
import {
  amountMinor,
  currency,
  day,
  idFor,
  kept,
  note,
  optionalNote,
  timeMs,
} from './fields';
import { PARTY_TYPES } from './party';
import type { ProblemCode } from './refusal';

export const ENTRY_KINDS = [
  'credit',
  'payment',
  'cash_in',
  'cash_out',
  'expense',
  'transfer',
] as const;
const REASONS = [
  'opening',
  'loan',
  'refund',
  'discount',
  'return',
  'write_off',
  'count',
] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];
export type Reason = (typeof REASONS)[number];

/** The reasons that each kind may carry, besides none. */
export const REASONS_BY_KIND: Record<EntryKind, readonly Reason[]> = {
  credit: ['opening', 'loan', 'refund'],
  payment: ['opening', 'discount', 'return', 'write_off'],
  cash_in: ['opening', 'count'],
  cash_out: ['count'],
  expense: [],
  transfer: [],
};

/** The fields that only some kinds may have. */
const KINDS_BY_FIELD = Object.entries<readonly EntryKind[]>({
  partyId: ['credit', 'payment'],
  partyType: ['credit', 'payment'],
  dueDate: ['credit'],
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

export const entrySchema = z
  .strictObject({
    ...kept,
    kind: z.enum(ENTRY_KINDS),
    reason: z.enum(REASONS).optional(),
    amountMinor,
    /** The calculation that gave `amountMinor`, as typed. It is for display only. */
    amountExpression: optionalNote,
    /** Set once the owner has changed the saved entry. */
    edited: z.literal(true).optional(),
    /** The time of the first save, where `createdAt` had to be later to keep the entries in order. */
    enteredAt: timeMs.optional(),
    /** The currency and the party's type under which the entry was made, so that it means the same on any phone. */
    currency,
    partyType: z.enum(PARTY_TYPES).optional(),
    partyId: idFor('partyNeeded').optional(),
    accountId: idFor('accountNeeded'),
    toAccountId: idFor('accountNeeded').optional(),
    categoryId: idFor('categoryNeeded').optional(),
    date: day,
    dueDate: day.optional(),
    note,
  })
  .superRefine((entry, context) => {
    const demand = (holds: unknown, field: string, code: ProblemCode): void => {
      if (!holds)
        context.addIssue({ code: 'custom', path: [field], message: code });
    };
    const { kind } = entry;
    demand(
      entry.amountMinor <= maxAmountMinor(entry.currency),
      'amountMinor',
      'amountTooLarge',
    );
    demand(
      !entry.reason || REASONS_BY_KIND[kind].includes(entry.reason),
      'reason',
      'invalid',
    );
    for (const [field, kinds] of KINDS_BY_FIELD)
      demand(
        Reflect.get(entry, field) === undefined || kinds.includes(kind),
        field,
        'invalid',
      );

    if (isPartyKind(kind))
      demand(entry.partyId && entry.partyType, 'partyId', 'partyNeeded');
    if (kind === 'transfer')
      demand(entry.toAccountId, 'toAccountId', 'accountNeeded');
    demand(entry.toAccountId !== entry.accountId, 'toAccountId', 'sameAccount');

    if (kind === 'expense')
      demand(entry.categoryId, 'categoryId', 'categoryNeeded');
    if (entry.dueDate)
      demand(entry.dueDate >= entry.date, 'dueDate', 'dueBeforeDate');
  });

export type Entry = z.output<typeof entrySchema>;
