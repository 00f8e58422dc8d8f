import type { bin as english } from '../en/bin';

export const bin: typeof english = {};
