import type { dues as english } from '../en/dues';

export const dues: typeof english = {};
