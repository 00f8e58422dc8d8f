import { withTimeout } from '../../utils/timeout';
import type {
  BillingService,
  BillingStatus,
  Plan,
} from '../../services/billing';

/** `purchase` and `restore` wait for the user, so they have no timeout. */
const BILLING_TIMEOUT_MS = 30_000;

/** Resolves to undefined if the store fails or times out. */
export function getBillingStatus(
  billing: BillingService,
): Promise<BillingStatus | undefined> {
  return withTimeout(
    billing.getStatus(),
    BILLING_TIMEOUT_MS,
    'BillingService.getStatus',
  ).catch(() => undefined);
}

/** Resolves to an empty list if the store fails or times out. */
export function getBillingPlans(billing: BillingService): Promise<Plan[]> {
  return withTimeout(
    billing.getPlans(),
    BILLING_TIMEOUT_MS,
    'BillingService.getPlans',
  ).catch(() => []);
}
