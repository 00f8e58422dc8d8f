import type {
  ReceiptVerifier,
  Subscription,
} from '../../functions/src/plans/verifier';
import { DAY_MS } from '../../src/domain/calendar/days';
import {
  type Entitlement,
  type PlanId,
  tierAt,
} from '../../src/domain/plans/entitlement';
import type { BillingStatus } from '../../src/services/billing';
import { askEmulator, PROJECT_ID } from './emulatorAddress';

/** What one store account has bought, oldest first. */
interface Purchases {
  subscriptions: Entitlement[];
  pendingPlan?: PlanId;
}

function termFrom(startMs: number, plan: PlanId): Entitlement {
  const end = new Date(startMs);
  end.setUTCMonth(end.getUTCMonth() + (plan === 'yearly' ? 12 : 1));
  return { plan, expiresAtMs: end.getTime(), state: 'renewing' };
}

function isSubscribed({ subscriptions }: Purchases): boolean {
  return tierAt(subscriptions.at(-1) ?? null, Date.now()) !== 'free';
}

function subscribe(
  purchases: Purchases,
  plan: PlanId,
  trialDays?: number,
): void {
  if (isSubscribed(purchases)) purchases.subscriptions.pop();
  const term = termFrom(Date.now(), plan);
  if (trialDays) term.expiresAtMs = Date.now() + trialDays * DAY_MS;
  purchases.subscriptions.push(term);
}

function takePending(purchases: Purchases): PlanId {
  const plan = purchases.pendingPlan;
  if (!plan) throw new Error('No payment is pending.');
  delete purchases.pendingPlan;
  return plan;
}

const changeLatest =
  (change: (latest: Entitlement) => Partial<Entitlement>) =>
  ({ subscriptions }: Purchases): void => {
    const latest = subscriptions.at(-1);
    if (!latest) throw new Error('This store account has bought nothing.');
    Object.assign(latest, change(latest));
  };

/** What can happen at a store without the app. */
const EVENTS = {
  'Approve the payment': (purchases: Purchases) =>
    subscribe(purchases, takePending(purchases)),
  'Decline the payment': takePending,
  Renew: changeLatest(({ expiresAtMs, plan }) =>
    termFrom(Math.max(expiresAtMs, Date.now()), plan),
  ),
  'Turn renewal off': changeLatest(() => ({ state: 'cancelled' })),
  'End in two days': changeLatest(() => ({
    state: 'cancelled',
    expiresAtMs: Date.now() + 2 * DAY_MS,
  })),
  Expire: changeLatest(() => ({ state: 'cancelled', expiresAtMs: Date.now() })),
  Refund: changeLatest(() => ({ state: 'refunded' })),
};

export type StoreEvent = keyof typeof EVENTS;

export const STORE_EVENTS = Object.keys(EVENTS) as StoreEvent[];

const DOCUMENTS = `projects/${PROJECT_ID}/databases/(default)/documents`;
const documentOf = (shopper: string) =>
  `${DOCUMENTS}/fakeStore/of-${shopper.replace(/\W/g, '-')}`;
const receiptOf = (shopper: string, index: number) => `${index}:${shopper}`;
const latestReceipt = (shopper: string, { subscriptions }: Purchases) =>
  receiptOf(shopper, subscriptions.length - 1);

/**
 * Stands in for an app store's servers. Its records lie in the Firestore emulator, where every
 * device and the functions find the same ones. A `shopper` is a store account, not a cloud account.
 */
export class FakeStore implements ReceiptVerifier {
  private readonly firestorePort: number;

  constructor(firestorePort: number) {
    this.firestorePort = firestorePort;
  }

  async verify(receipt: string): Promise<Subscription | null> {
    const [, index, shopper] = /^(\d+):(.+)$/.exec(receipt) ?? [];
    if (!shopper) return null;
    const entitlement = (await this.read(shopper)).subscriptions[Number(index)];
    const id = receiptOf(documentOf(shopper), Number(index));
    return entitlement ? { id, entitlement } : null;
  }

  /** Takes the payment and gives its receipt. */
  async sell(
    shopper: string,
    plan: PlanId,
    trialDays?: number,
  ): Promise<string> {
    const purchases = await this.change(shopper, all =>
      subscribe(all, plan, trialDays),
    );
    return latestReceipt(shopper, purchases);
  }

  async awaitPayment(shopper: string, plan: PlanId): Promise<void> {
    await this.change(shopper, purchases => (purchases.pendingPlan = plan));
  }

  async cause(shopper: string, event: StoreEvent): Promise<void> {
    await this.change(shopper, EVENTS[event]);
  }

  async receipts(shopper: string): Promise<string[]> {
    const { subscriptions } = await this.read(shopper);
    return subscriptions.map((_, index) => receiptOf(shopper, index));
  }

  async status(shopper: string): Promise<BillingStatus> {
    const purchases = await this.read(shopper);
    if (purchases.pendingPlan) return { status: 'pending' };
    return isSubscribed(purchases)
      ? { status: 'paid', receipt: latestReceipt(shopper, purchases) }
      : { status: 'none' };
  }

  private async read(shopper: string): Promise<Purchases> {
    const reply = await askEmulator(
      this.firestorePort,
      'POST',
      `/v1/${DOCUMENTS}:batchGet`,
      { documents: [documentOf(shopper)] },
    );
    const [{ found }] = await reply.json();
    return found
      ? JSON.parse(found.fields.json.stringValue)
      : { subscriptions: [] };
  }

  private async change(
    shopper: string,
    apply: (purchases: Purchases) => unknown,
  ): Promise<Purchases> {
    const purchases = await this.read(shopper);
    apply(purchases);
    await askEmulator(
      this.firestorePort,
      'PATCH',
      `/v1/${documentOf(shopper)}`,
      {
        fields: { json: { stringValue: JSON.stringify(purchases) } },
      },
    );
    return purchases;
  }
}
