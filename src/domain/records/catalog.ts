import { z } from 'zod';
import { ACCOUNT_KINDS, MAX_NAME } from './constants';
import { kept, name } from './fields';

export const accountSchema = z.strictObject({
  ...kept,
  name,
  kind: z.enum(ACCOUNT_KINDS),
  isDefaultCash: z.boolean(),
  archived: z.boolean(),
});

export const categorySchema = z.strictObject({
  ...kept,
  name,
  builtIn: z.boolean(),
  archived: z.boolean(),
});

export type Account = z.output<typeof accountSchema>;
export type Category = z.output<typeof categorySchema>;

/** Leaves room for a space and a number. */
const MAX_NAME_STEM = MAX_NAME - 4;

/** Returns a name such as `Bank 2`, for a record that must stay apart from its namesake. */
export function getNumberedName(baseName: string, suffix: number): string {
  return `${[...baseName].slice(0, MAX_NAME_STEM).join('').trim()} ${suffix}`;
}
