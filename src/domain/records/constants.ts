// The records' limits, fixed ids and choices. They are apart from the schemas, which take long to build.

/** The version of the stored format: the phone's keys, and the records in every place that holds them. */
export const FORMAT_VERSION = 2;
export const MAX_NAME = 60;
export const MAX_NOTE = 200;
export const MAX_REFERENCE = 40;

/** A book holds one Business and one Settings record, under the same ids on every phone. */
export const BUSINESS_ID = 'business';
export const SETTINGS_ID = 'book';
export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];
/** The languages that a customer's messages and bills can be in. */
export const MESSAGE_LANGUAGES = [
  ...LANGUAGES,
  'bn',
  'mr',
  'te',
  'ta',
  'gu',
  'ur',
  'kn',
  'ml',
  'pa',
] as const;
export type MessageLanguage = (typeof MESSAGE_LANGUAGES)[number];

export const MAX_CREDIT_DAYS = 365;
export const PARTY_TYPES = ['customer', 'supplier'] as const;
export type PartyType = (typeof PARTY_TYPES)[number];

export const ACCOUNT_KINDS = ['cash', 'bank', 'upi', 'card', 'other'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

export const MAX_ALLOCATIONS = 50;

export const PDF_MIME = 'application/pdf';
/** Both limits cover photos and PDFs alike. */
export const MAX_PHOTOS = 5;
export const MAX_PHOTO_BYTES = 2_000_000;

export const REPEAT_KINDS = [
  'credit',
  'cash_in',
  'cash_out',
  'expense',
] as const;
export type RepeatKind = (typeof REPEAT_KINDS)[number];
/** Leaves room for the prefix and the day in the id of a repeat's entry. */
export const MAX_REPEAT_ID_LENGTH = 46;
export const MAX_EVERY_MONTHS = 120;
export const MAX_QUANTITY_MILLI = 9_999_000;
/** Every day that a book can hold. */
export const MAX_SKIPPED_DAYS = 36_525;

export const MAX_TEMPLATE_LENGTH = 1000;

export const LOGO_ID = 'logo';
/** In characters of the data URI. Any PNG of 128 × 128 pixels fits. */
export const MAX_LOGO_LENGTH = 100_000;
