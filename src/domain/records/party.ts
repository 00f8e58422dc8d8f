import { z } from 'zod';
import { MAX_CREDIT_DAYS, MESSAGE_LANGUAGES, PARTY_TYPES } from './constants';
import {
  amountMinor,
  because,
  currency,
  id,
  kept,
  name,
  optionalNote,
  phone,
} from './fields';

export const partySchema = z.strictObject({
  ...kept,
  type: z.enum(PARTY_TYPES),
  name,
  phone,
  notes: optionalNote,
  language: z.enum(MESSAGE_LANGUAGES).optional(),
  creditLimitMinor: amountMinor.optional(),
  /** The currency in which the limit was set. Absent in format 1, where it is the book's. */
  creditLimitCurrency: currency.optional(),
  creditDays: z
    .int(because('creditDaysInvalid'))
    .min(0, because('creditDaysInvalid'))
    .max(MAX_CREDIT_DAYS, because('creditDaysInvalid'))
    .optional(),
  archived: z.boolean(),
  /** On a deleted party: the id of the party that its ledger was merged into. */
  mergedInto: id.optional(),
});

export type Party = z.output<typeof partySchema>;
