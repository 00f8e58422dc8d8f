import { z } from 'zod';
import { maxAmountMinor } from '../money/amounts';
import {
  MAX_EVERY_MONTHS,
  MAX_QUANTITY_MILLI,
  MAX_REPEAT_ID_LENGTH,
  MAX_SKIPPED_DAYS,
  PARTY_TYPES,
  REPEAT_KINDS,
} from './constants';
import {
  amountMinor,
  because,
  currency,
  day,
  edited,
  id,
  idFor,
  kept,
  note,
  timeMs,
  type Undeletable,
} from './fields';
import type { ProblemCode } from './refusal';

/** An entry to make on chosen weekdays, or every so many months. */
export const repeatSchema = z
  .strictObject({
    ...kept,
    id: id.max(MAX_REPEAT_ID_LENGTH),
    kind: z.enum(REPEAT_KINDS),
    /** The price of a quantity of 1. */
    priceMinor: amountMinor,
    /** The usual quantity, in thousandths. */
    quantityMilli: z
      .int(because('quantityInvalid'))
      .min(1, because('quantityInvalid'))
      .max(MAX_QUANTITY_MILLI, because('quantityInvalid')),
    currency,
    partyId: idFor('partyNeeded').optional(),
    partyType: z.enum(PARTY_TYPES).optional(),
    /** Each sale or purchase is paid in full at once, through `accountId`. */
    paidNow: z.literal(true).optional(),
    accountId: idFor('accountNeeded'),
    categoryId: idFor('categoryNeeded').optional(),
    note,
    /** The first day. */
    from: day,
    /** The last day. It is before `from` if the repeat was ended before it began. */
    until: day.optional(),
    /** 1 is Monday. */
    weekdays: z
      .array(z.int().min(1).max(7))
      .min(1, because('weekdayNeeded'))
      .max(7)
      .optional(),
    everyMonths: z.int().min(1).max(MAX_EVERY_MONTHS).optional(),
    /** Defaults to the date of `from`, whose month may be too short for it. */
    monthDay: z.int().min(1).max(31).optional(),
  })
  .superRefine((repeat, context) => {
    const addIssue = (field: string, code: ProblemCode): void =>
      context.addIssue({ code: 'custom', path: [field], message: code });
    const { kind, partyId, partyType } = repeat;
    if (repeat.priceMinor > maxAmountMinor(repeat.currency))
      addIssue('priceMinor', 'amountTooLarge');
    if (kind === 'credit' && !(partyId && partyType))
      addIssue('partyId', 'partyNeeded');
    if (kind !== 'credit' && (partyId || partyType || repeat.paidNow))
      addIssue('partyId', 'invalid');
    if ((kind === 'expense') !== Boolean(repeat.categoryId))
      addIssue('categoryId', 'categoryNeeded');
    if (Boolean(repeat.weekdays) === Boolean(repeat.everyMonths))
      addIssue('weekdays', 'weekdayNeeded');
  });

export type Repeat = z.output<typeof repeatSchema>;

/** Days on which a repeat is not offered: one skipped day, or a pause. As a record of its own, it survives any edit of the repeat. */
export const skipSchema = z.strictObject({
  id,
  createdAt: timeMs,
  ...edited,
  repeatId: id,
  from: day,
  /** 0 once the skip has been taken back. */
  dayCount: z.int().min(0).max(MAX_SKIPPED_DAYS),
});

export type Skip = z.output<typeof skipSchema> & Undeletable;
