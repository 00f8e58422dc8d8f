import type { BillingService, Plan } from '../../src/services/billing';
import type { FakeStore } from './fakeStore';

const SLOW_MS = 4000;
const TRIAL_DAYS = 14;

const PLANS: Plan[] = [
  { id: 'monthly', priceMinor: 9900, currency: 'INR' },
  { id: 'yearly', priceMinor: 79900, currency: 'INR' },
];

/** Each finishes the sentence "The store…". */
export const BEHAVIOURS = {
  working: 'takes payments',
  trial: 'offers a free trial',
  slow: 'is slow',
  failing: 'fails payments',
  cancelled: 'is closed by the buyer',
  pending: 'leaves payments pending',
  down: 'cannot be reached',
};

export type Behaviour = keyof typeof BEHAVIOURS;

export interface BillingSettings {
  /** The store account on this device. Give two devices the same one to restore a purchase. */
  shopper: string;
  behaviour: Behaviour;
}

export function createFakeBilling(
  store: FakeStore,
  getSettings: () => BillingSettings,
): BillingService {
  async function reachStore(): Promise<BillingSettings> {
    const settings = getSettings();
    if (settings.behaviour === 'down')
      throw new Error('The store cannot be reached.');
    if (settings.behaviour === 'slow')
      await new Promise(resolve => setTimeout(resolve, SLOW_MS));
    return settings;
  }

  /** A store account gets one trial. */
  async function getTrialDays(): Promise<number | undefined> {
    const { shopper, behaviour } = getSettings();
    const isEligible =
      behaviour === 'trial' && (await store.receipts(shopper)).length === 0;
    return isEligible ? TRIAL_DAYS : undefined;
  }

  return {
    async getPlans() {
      await reachStore();
      const trialDays = await getTrialDays();
      return PLANS.map(plan => ({ ...plan, trialDays }));
    },
    async purchase(planId) {
      const { shopper, behaviour } = await reachStore();
      switch (behaviour) {
        case 'failing':
          throw new Error('The payment was declined.');
        case 'cancelled':
          return { status: 'cancelled' };
        case 'pending':
          await store.awaitPayment(shopper, planId);
          return { status: 'pending' };
        default:
          return {
            status: 'paid',
            receipt: await store.sell(shopper, planId, await getTrialDays()),
          };
      }
    },
    restore: async () => store.receipts((await reachStore()).shopper),
    getStatus: async () => store.status((await reachStore()).shopper),
  };
}
