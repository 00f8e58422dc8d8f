import { z } from 'zod';
import { because, day, idFor, kept } from './fields';

/** What a cash account held when its day was closed. `createdAt` is the time of the latest count. */
export const countSchema = z.strictObject({
  ...kept,
  accountId: idFor('accountNeeded'),
  date: day,
  countedMinor: z
    .int(because('amountNotNumber'))
    .min(0, because('amountNotPositive')),
  /** The signed amount of the day's difference entry. Sync makes that entry agree with it. */
  differenceMinor: z.int(),
});

export type Count = z.output<typeof countSchema>;
