import { z } from 'zod';
import { tidyLine } from '../../utils/text';
import { BUSINESS_ID, MESSAGE_LANGUAGES, SETTINGS_ID } from './constants';
import {
  because,
  blankable,
  currency,
  edited,
  name,
  optionalNote,
  phone,
  reference,
  timeMs,
  type Undeletable,
} from './fields';

export const businessSchema = z.strictObject({
  id: z.literal(BUSINESS_ID),
  createdAt: timeMs,
  ...edited,
  name,
  ownerName: name,
  phone,
  address: optionalNote,
  upiId: blankable(
    text => tidyLine(text).replace(/ ?@ ?/, '@'),
    z
      .string()
      .regex(
        /^[\w.-]{2,64}@[A-Za-z][A-Za-z0-9.]{1,34}$/,
        because('upiInvalid'),
      ),
  ),
  /** How to pay, in the owner's words. */
  paymentLine: optionalNote,
  taxId: reference,
  currency,
  /** The first month of the financial year. Absent until the owner chooses one. */
  yearStartMonth: z.int().min(1).max(12).optional(),
});

/** The choices that follow the book from phone to phone. The PIN and the plan are not among them. */
export const settingsSchema = z.strictObject({
  id: z.literal(SETTINGS_ID),
  ...edited,
  /** For customers with no language of their own. If absent, the app's language applies. */
  reminderLanguage: z.enum(MESSAGE_LANGUAGES).optional(),
  reminderTone: z.enum(['gentle', 'firm']),
});

export type Business = z.output<typeof businessSchema> & Undeletable;
export type Settings = z.output<typeof settingsSchema> &
  Undeletable & { createdAt?: undefined };
