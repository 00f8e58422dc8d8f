import { z } from 'zod';
import { type Call, callable } from './callable';

export const serverTime: Call<void, { nowMs: number }> = callable(
  'serverTime',
  z.object({ nowMs: z.int() }),
);
