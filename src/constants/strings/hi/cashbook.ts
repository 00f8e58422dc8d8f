import type { cashbook as english } from '../en/cashbook';

export const cashbook: typeof english = {};
