import { z } from 'zod';
import { DAY_MS } from '../calendar/days';
import type { Tier } from './limits';

export const PLAN_IDS = ['monthly', 'yearly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

/** A subscription as the store last described it. The server keeps it at `entitlements/{uid}`; a phone only copies it. */
export const entitlementSchema = z.object({
  plan: z.enum(PLAN_IDS),
  /** When the time paid for runs out. */
  expiresAtMs: z.int(),
  /** A cancelled subscription lasts until it expires; a refunded one ends at once. */
  state: z.enum(['renewing', 'cancelled', 'refunded']),
});

export type Entitlement = z.output<typeof entitlementSchema>;

export function tierAt(entitlement: Entitlement | null, timeMs: number): Tier {
  return entitlement &&
    entitlement.state !== 'refunded' &&
    timeMs < entitlement.expiresAtMs
    ? entitlement.plan
    : 'free';
}

const RENEWAL_GRACE_MS = 3 * DAY_MS;

/** Returns the tier on a phone that last heard from the server at `checkedAtMs`. A renewal that fell due since then is assumed for RENEWAL_GRACE_MS. */
export function getOfflineTier(
  entitlement: Entitlement,
  timeMs: number,
  checkedAtMs: number,
): Tier {
  const awaitsRenewal =
    entitlement.state === 'renewing' && checkedAtMs < entitlement.expiresAtMs;
  return tierAt(
    entitlement,
    awaitsRenewal ? timeMs - RENEWAL_GRACE_MS : timeMs,
  );
}

/** Of an account's subscriptions, the one that gives the most. An old or refunded one never hides a paid one. */
export function bestOf(entitlements: Entitlement[]): Entitlement | null {
  const paidUntilMs = ({ state, expiresAtMs }: Entitlement) =>
    state === 'refunded' ? 0 : expiresAtMs;
  return (
    [...entitlements].sort((a, b) => paidUntilMs(b) - paidUntilMs(a))[0] ?? null
  );
}

/** The server's answer about an account's plan, with the server's own time to judge it by. */
export const planStatusSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  nowMs: z.int(),
});

export type PlanStatus = z.output<typeof planStatusSchema>;

/** Why the server turns down a request about plans. */
export type PlanRefusal = 'noVerifier' | 'receiptInvalid' | 'receiptTaken';

const NOTICE_MS = 7 * DAY_MS;

/** `lapsed`: its renewal was due, and the phone has not heard of one. */
export type Standing =
  'renewing' | 'cancelled' | 'ending' | 'lapsed' | 'ended' | 'refunded';

export function standingAt(entitlement: Entitlement, timeMs: number): Standing {
  const leftMs = entitlement.expiresAtMs - timeMs;
  switch (entitlement.state) {
    case 'refunded':
      return 'refunded';
    case 'renewing':
      return leftMs > 0 ? 'renewing' : 'lapsed';
    case 'cancelled':
      return leftMs > NOTICE_MS ? 'cancelled' : leftMs > 0 ? 'ending' : 'ended';
  }
}
