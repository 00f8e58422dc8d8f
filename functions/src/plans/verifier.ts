import type { Entitlement } from '../../../src/domain/plans/entitlement';

export interface Subscription {
  /** The same for every receipt of one subscription, through renewals and changes of plan. */
  id: string;
  entitlement: Entitlement;
}

/** Asks the store that took the money. */
export interface ReceiptVerifier {
  /** The receipt's subscription as it stands now, or null if the store does not know it. Rejects when the store cannot be asked. */
  verify(receipt: string): Promise<Subscription | null>;
}
