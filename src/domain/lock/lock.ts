export const PIN_LENGTH = 4;
const AWAY_LIMIT_MS = 60_000;
export const FREE_TRIES = 5;
const WAIT_MS = 30_000;

/** Whose PIN opened the app on this phone. The cloud knows no roles. */
export type Role = 'owner' | 'helper';

/** Two clocks, because anyone can set the first, and the second may stand still while the phone sleeps. */
export interface Instant {
  wallMs: number;
  steadyMs: number;
}

/** The wrong PINs and recovery codes since the last right one. */
export interface WrongTries {
  count: number;
  lastAtMs: number;
}

export function locksOnReturn(left: Instant, back: Instant): boolean {
  const wallMs = back.wallMs - left.wallMs;
  const steadyMs = back.steadyMs - left.steadyMs;
  return wallMs < 0 || Math.max(wallMs, steadyMs) > AWAY_LIMIT_MS;
}

/** The fifth wrong try starts a wait, and so does each after it. A clock set back restarts the wait, and never lengthens it. */
export function waitLeftMs(
  tries: WrongTries | undefined,
  wallMs: number,
): number {
  if (!tries || tries.count < FREE_TRIES) return 0;
  return Math.max(0, WAIT_MS - Math.max(0, wallMs - tries.lastAtMs));
}
