import { z } from 'zod';
import { plainFigures, tidyLine } from '../../utils/text';
import { ALL_TIME } from '../calendar/days';
import { isCurrency } from '../money/currencies';
import { FORMAT_VERSION, MAX_NAME, MAX_NOTE, MAX_REFERENCE } from './constants';
import type { ProblemCode } from './refusal';

export const because = (code: ProblemCode): string => code;

/** A field left blank is a field left out. */
export const blankable = (
  clean: (text: string) => string,
  schema: z.ZodString,
): z.ZodOptional<z.ZodType<string | undefined, string>> =>
  z
    .string()
    .transform(text => clean(text) || undefined)
    .pipe(schema.optional())
    .optional();

export const idFor = (code: ProblemCode): z.ZodString =>
  z.string(code).regex(/^[A-Za-z0-9][\w-]{0,63}$/, code);
export const id = idFor('invalid');
export const timeMs = z.int().min(0);
export const name = z
  .string(because('nameEmpty'))
  .overwrite(tidyLine)
  .min(1, because('nameEmpty'))
  .max(MAX_NAME, because('nameTooLong'));
export const note = z.string().trim().max(MAX_NOTE, because('noteTooLong'));
export const optionalNote = blankable(text => text.trim(), note);
/** A bill number, or a cheque or UPI number. */
export const reference = blankable(
  tidyLine,
  z.string().max(MAX_REFERENCE, because('referenceTooLong')),
);
/** One number, which may have a slash after its area code, or two with a slash or a comma between them. */
export const phone = blankable(
  plainFigures,
  z
    .string()
    .max(50, { error: because('phoneInvalid'), abort: true })
    .regex(
      /^\(?\+?([ ()./-]*\d){4,15}( ?[/,] ?\(?\+?([ ()./-]*\d){4,15})?$/,
      because('phoneInvalid'),
    ),
);
export const currency = z
  .string()
  .refine(isCurrency, { error: because('currencyUnknown'), abort: true });
export const day = z.iso
  .date(because('dateInvalid'))
  .refine(
    text => text >= ALL_TIME.from && text <= ALL_TIME.to,
    because('dateInvalid'),
  );
export const amountMinor = z
  .int(because('amountNotNumber'))
  .positive(because('amountNotPositive'));

export const edited = {
  updatedAt: timeMs,
  /** Random for each edit. It breaks a tie in `updatedAt`. */
  editId: id,
  /** Set by a version whose new fields change a figure, so that older versions reject the record instead of miscounting it. */
  minFormat: z.int().min(1).max(FORMAT_VERSION).optional(),
};
export const kept = {
  id,
  createdAt: timeMs,
  ...edited,
  deleted: z.boolean(),
  deletedAt: timeMs.optional(),
};

/** Lets code read `deleted` on a record of any collection, including those that cannot be deleted. */
export interface Undeletable {
  deleted?: undefined;
  deletedAt?: undefined;
}
