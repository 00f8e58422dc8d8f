import type { cloud as english } from '../en/cloud';

export const cloud: typeof english = {};
