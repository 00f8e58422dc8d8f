import { z } from 'zod';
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
