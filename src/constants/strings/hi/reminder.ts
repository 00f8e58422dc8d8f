import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {};
