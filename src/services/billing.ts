import type { PlanId } from '../domain/plans/entitlement';

export interface Plan {
  id: PlanId;
  priceMinor: number;
  /** The store's currency, which need not be the book's. */
  currency: string;
  /** The free days before the first charge. Set only if this store account is eligible. */
  trialDays?: number;
}

type Paid = { status: 'paid'; receipt: string };
/** The store is waiting for the money, as with a UPI mandate that is yet to be approved. */
type Pending = { status: 'pending' };

export type PurchaseResult = Paid | Pending | { status: 'cancelled' };
export type BillingStatus = Paid | Pending | { status: 'none' };

/**
 * The store that takes the money, for the store account on this phone. It grants nothing: its
 * receipts are opaque, and only the server can turn one into Premium. A call that fails rejects.
 */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** Starts a subscription, or moves the running one to this plan. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** The receipts of past purchases. It may ask the user to sign in to the store. */
  restore(): Promise<string[]>;
  /** A pending payment if there is one, or else the running subscription. It never asks the user anything. */
  getStatus(): Promise<BillingStatus>;
}
