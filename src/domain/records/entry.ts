import { z } from 'zod';
import { maxAmountMinor, sumOf } from '../money/amounts';
import { allocationsSchema, fitAllocations } from './allocations';
import { PARTY_TYPES } from './constants';
import {
  ENTRY_KINDS,
  KINDS_BY_FIELD,
  REASONS,
  REASONS_BY_KIND,
  isPartyKind,
} from './entryKinds';
import {
  amountMinor,
  currency,
  day,
  idFor,
  kept,
  note,
  optionalNote,
  reference,
  timeMs,
} from './fields';
import type { ProblemCode } from './refusal';

/** The second halves: amounts that are saved, moved and deleted with their entry. */
const LINKED_AMOUNT_FIELDS = ['paidNowMinor', 'discountMinor'] as const;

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
    /** Entered under the helper's PIN. An edit keeps it. */
    byHelper: z.literal(true).optional(),
    /** On a repeat's entry: whether it was recorded as the repeat says, changed by hand, or taken back by Undo. */
    recording: z.enum(['usual', 'adjusted', 'undone']).optional(),
    /** On a deleted entry: the undo of its import deleted it, so importing its row again brings it back. */
    importUndone: z.literal(true).optional(),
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
    /** The money paid with a sale or purchase, through `accountId`. It covers its own bill first. */
    paidNowMinor: amountMinor.optional(),
    billNumber: reference,
    disputed: z.boolean().optional(),
    /** The discount given with a payment, on top of `amountMinor`. */
    discountMinor: amountMinor.optional(),
    reference,
    allocations: allocationsSchema,
    note,
  })
  .superRefine((entry, context) => {
    const demand = (holds: unknown, field: string, code: ProblemCode): void => {
      if (!holds)
        context.addIssue({ code: 'custom', path: [field], message: code });
    };
    const { kind } = entry;
    const maxMinor = maxAmountMinor(entry.currency);
    demand(entry.amountMinor <= maxMinor, 'amountMinor', 'amountTooLarge');
    for (const field of LINKED_AMOUNT_FIELDS) {
      const linkedMinor = entry[field];
      if (linkedMinor === undefined) continue;
      demand(linkedMinor <= maxMinor, field, 'amountTooLarge');
      demand(!entry.reason, field, 'invalid');
    }
    if (entry.allocations) {
      demand(entry.reason !== 'opening', 'allocations', 'invalid');
      demand(
        sumOf(entry.allocations, allocation => allocation.amountMinor) <=
          entry.amountMinor + (entry.discountMinor ?? 0),
        'allocations',
        'allocationsTooLarge',
      );
    }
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

type EntryAmounts = Pick<
  Entry,
  'amountMinor' | 'paidNowMinor' | 'discountMinor' | 'allocations'
>;

/** Returns every amount of `entry` after `convert`, with the allocations cut down if rounding makes them exceed the payment. */
export function convertEntryAmounts(
  entry: EntryAmounts,
  convert: (amountMinor: number) => number,
): EntryAmounts {
  const amounts: EntryAmounts = { amountMinor: convert(entry.amountMinor) };
  for (const field of LINKED_AMOUNT_FIELDS)
    if (entry[field]) amounts[field] = convert(entry[field]);
  if (entry.allocations)
    amounts.allocations = fitAllocations(
      entry.allocations.map(allocation => ({
        billId: allocation.billId,
        amountMinor: convert(allocation.amountMinor),
      })),
      amounts.amountMinor + (amounts.discountMinor ?? 0),
    );
  return amounts;
}
