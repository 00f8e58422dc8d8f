import { z } from 'zod';
import { isCurrency } from '../money/currencies';
import { ALL_TIME } from '../calendar/days';
import { maxAmountMinor } from '../money/amounts';
import type { ProblemCode } from './refusal';
import { plainFigures, tidyLine } from '../../utils/text';

export const MAX_NAME = 60;
export const MAX_NOTE = 200;
export const MAX_CREDIT_DAYS = 365;
export const MAX_PHOTOS = 5;
export const MAX_PHOTO_BYTES = 2_000_000;

/** A book holds one Business and one Settings record, under the same ids on every phone. */
export const BUSINESS_ID = 'business';
export const SETTINGS_ID = 'book';

export const LANGUAGES = ['en', 'hi'] as const;
export const PARTY_TYPES = ['customer', 'supplier'] as const;
export const ACCOUNT_KINDS = ['cash', 'bank', 'upi', 'card', 'other'] as const;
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

export type Language = (typeof LANGUAGES)[number];
export type PartyType = (typeof PARTY_TYPES)[number];
export type AccountKind = (typeof ACCOUNT_KINDS)[number];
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

export function isPartyKind(kind: EntryKind): kind is 'credit' | 'payment' {
  return kind === 'credit' || kind === 'payment';
}

const because = (code: ProblemCode): string => code;

/** A field left blank is a field left out. */
const blankable = (clean: (text: string) => string, schema: z.ZodString) =>
  z
    .string()
    .transform(text => clean(text) || undefined)
    .pipe(schema.optional())
    .optional();

const idFor = (code: ProblemCode) =>
  z.string(code).regex(/^[A-Za-z0-9][\w-]{0,63}$/, code);
const id = idFor('invalid');
const timeMs = z.int().min(0);
const name = z
  .string(because('nameEmpty'))
  .overwrite(tidyLine)
  .min(1, because('nameEmpty'))
  .max(MAX_NAME, because('nameTooLong'));
const note = z.string().trim().max(MAX_NOTE, because('noteTooLong'));
const optionalNote = blankable(text => text.trim(), note);
const phone = blankable(
  plainFigures,
  z
    .string()
    .max(30, because('phoneInvalid'))
    .regex(/^\(?\+?([ ().-]*\d){4,15}$/, because('phoneInvalid')),
);
const currency = z
  .string()
  .refine(isCurrency, { error: because('currencyUnknown'), abort: true });
const day = z.iso
  .date(because('dateInvalid'))
  .refine(
    text => text >= ALL_TIME.from && text <= ALL_TIME.to,
    because('dateInvalid'),
  );
const amountMinor = z
  .int(because('amountNotNumber'))
  .positive(because('amountNotPositive'));

/** `editId` is random for each edit, and breaks a tie in `updatedAt`. */
const edited = { updatedAt: timeMs, editId: id };
const kept = {
  id,
  createdAt: timeMs,
  ...edited,
  deleted: z.boolean(),
  deletedAt: timeMs.optional(),
};

const businessSchema = z.strictObject({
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
  currency,
});

/** The choices that follow the book from phone to phone. The PIN and the plan are not among them. */
const settingsSchema = z.strictObject({
  id: z.literal(SETTINGS_ID),
  ...edited,
  reminderLanguage: z.enum(LANGUAGES),
  reminderTone: z.enum(['gentle', 'firm']),
});

const accountSchema = z.strictObject({
  ...kept,
  name,
  kind: z.enum(ACCOUNT_KINDS),
  isDefaultCash: z.boolean(),
  archived: z.boolean(),
});

const categorySchema = z.strictObject({
  ...kept,
  name,
  builtIn: z.boolean(),
  archived: z.boolean(),
});

const partySchema = z.strictObject({
  ...kept,
  type: z.enum(PARTY_TYPES),
  name,
  phone,
  notes: optionalNote,
  creditLimitMinor: amountMinor.optional(),
  creditDays: z
    .int(because('creditDaysInvalid'))
    .min(0, because('creditDaysInvalid'))
    .max(MAX_CREDIT_DAYS, because('creditDaysInvalid'))
    .optional(),
  archived: z.boolean(),
});

const entrySchema = z
  .strictObject({
    ...kept,
    kind: z.enum(ENTRY_KINDS),
    reason: z.enum(REASONS).optional(),
    amountMinor,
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

    if (isPartyKind(kind))
      demand(entry.partyId && entry.partyType, 'partyId', 'partyNeeded');
    else demand(!entry.partyId && !entry.partyType, 'partyId', 'invalid');

    if (kind === 'transfer')
      demand(entry.toAccountId, 'toAccountId', 'accountNeeded');
    else demand(!entry.toAccountId, 'toAccountId', 'invalid');
    demand(entry.toAccountId !== entry.accountId, 'toAccountId', 'sameAccount');

    if (kind === 'expense')
      demand(entry.categoryId, 'categoryId', 'categoryNeeded');
    else demand(!entry.categoryId, 'categoryId', 'invalid');

    if (entry.dueDate) {
      demand(kind === 'credit', 'dueDate', 'invalid');
      demand(entry.dueDate >= entry.date, 'dueDate', 'dueBeforeDate');
    }
  });

/** A photo's file is named after its id, so no local path is stored. It is uploaded once it has a `remoteKey`. */
const attachmentSchema = z.strictObject({
  ...kept,
  entryId: id,
  mime: z.literal('image/jpeg'),
  sizeBytes: z.int().positive().max(MAX_PHOTO_BYTES, because('photoTooLarge')),
  remoteKey: z.string().min(1).max(500).optional(),
});

export type Business = z.output<typeof businessSchema>;
export type Settings = z.output<typeof settingsSchema>;
export type Account = z.output<typeof accountSchema>;
export type Category = z.output<typeof categorySchema>;
export type Party = z.output<typeof partySchema>;
export type Entry = z.output<typeof entrySchema>;
export type Attachment = z.output<typeof attachmentSchema>;

/** What a person decides about an entry. The book adds the rest. */
export type EntryInput = Pick<
  Entry,
  | 'id'
  | 'kind'
  | 'reason'
  | 'amountMinor'
  | 'date'
  | 'dueDate'
  | 'partyId'
  | 'accountId'
  | 'toAccountId'
  | 'categoryId'
> & { note?: string };

export type PartyInput = Pick<
  Party,
  'id' | 'type' | 'name' | 'phone' | 'notes' | 'creditLimitMinor' | 'creditDays'
>;

/** A photo whose file is already in the app's storage. */
export type PhotoInput = Pick<Attachment, 'id' | 'mime' | 'sizeBytes'>;

export interface Records {
  business: Business;
  settings: Settings;
  accounts: Account;
  categories: Category;
  parties: Party;
  entries: Entry;
  attachments: Attachment;
}

export type Collection = keyof Records;

/** A record refers only to collections before its own. */
export const COLLECTIONS: readonly Collection[] = [
  'business',
  'settings',
  'accounts',
  'categories',
  'parties',
  'entries',
  'attachments',
];

export const SCHEMAS: { [C in Collection]: z.ZodType<Records[C]> } = {
  business: businessSchema,
  settings: settingsSchema,
  accounts: accountSchema,
  categories: categorySchema,
  parties: partySchema,
  entries: entrySchema,
  attachments: attachmentSchema,
};
