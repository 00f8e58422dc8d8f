import { z } from 'zod';
import { kept, name } from './fields';

export const ACCOUNT_KINDS = ['cash', 'bank', 'upi', 'card', 'other'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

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
