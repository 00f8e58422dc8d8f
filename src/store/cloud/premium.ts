import type { PlanId } from '../../domain/plans/entitlement';
import type { BillingService } from '../../services/billing';
import type { CloudContext } from '../context';
import { getBillingStatus } from './billing';
import {
  askStatus,
  type Buyer,
  failPurchase,
  keepPurchase,
  receiptRefusal,
  redeem,
  redeemPurchase,
  resumePurchase,
} from './grants';
import { type PlanOutcome, type PlanProblem, problemOf } from './outcomes';
import {
  changeAccount,
  currentUser,
  openPurchaseIn,
  useCloudStore,
} from './state';

export type PurchaseStep = 'checking' | 'paying' | 'granting';

export interface Order {
  planId: PlanId;
  /** Whether the buyer knows of a running subscription and means to change it. */
  changing: boolean;
  /** Stops the order only until the store is opened. */
  signal?: AbortSignal;
  onStep?: (step: PurchaseStep) => void;
}

const openPurchase = () => openPurchaseIn(useCloudStore.getState());

/** Runs `job` for the signed-in account. Never rejects. */
async function runAsBuyer<Result>(
  context: CloudContext,
  job: (buyer: Buyer) => Promise<Result>,
): Promise<Result | PlanProblem> {
  const user = currentUser();
  if (!user) return 'signedOut';
  try {
    return await job({ ...context, uid: user.uid });
  } catch (error) {
    return problemOf(error, context);
  }
}

function enqueuePlanJob<Result>(
  context: CloudContext,
  job: (buyer: Buyer) => Promise<Result>,
): Promise<Result | PlanProblem> {
  return context.planQueue.run(() => runAsBuyer(context, job));
}

async function atStore(
  context: CloudContext,
  job: (buyer: Buyer, billing: BillingService) => Promise<PlanOutcome>,
): Promise<PlanOutcome> {
  const { billing } = context;
  return billing
    ? enqueuePlanJob(context, buyer => job(buyer, billing))
    : 'noBilling';
}

/** Takes no money that the server could not honour, or for what the account has already. */
async function reasonNotToPay(
  buyer: Buyer,
  billing: BillingService,
  { planId, changing }: Order,
): Promise<PlanOutcome | undefined> {
  const earlier = openPurchase();
  if (earlier?.step === 'paid') await redeemPurchase(buyer, earlier);

  const running = await getBillingStatus(billing);
  if (!running) return 'storeUnreachable';
  if (running.status === 'pending') {
    await keepPurchase(buyer, {
      step: 'pending',
      planId: earlier?.planId ?? planId,
    });
    return 'open';
  }

  const { tier, entitlement } = await (running.status === 'paid'
    ? redeem(buyer, running.receipt)
    : askStatus(buyer));
  if (tier === 'free') return undefined;
  if (!changing) return 'alreadyPremium';
  const isRenewing = entitlement?.state === 'renewing';
  if (isRenewing && tier === planId) return 'alreadyPremium';
  if (running.status === 'paid') return undefined;
  // This phone's store would start a second subscription, for days that another store has charged for.
  return isRenewing ? 'otherStore' : 'alreadyPaid';
}

export function buyPlan(
  context: CloudContext,
  order: Order,
): Promise<PlanOutcome> {
  const { planId, signal, onStep } = order;
  onStep?.('checking');
  return atStore(context, async (buyer, billing) => {
    const reason = await reasonNotToPay(buyer, billing, order);
    if (reason) return reason;
    if (signal?.aborted) return 'cancelled';

    onStep?.('paying');
    await keepPurchase(buyer, { step: 'started', planId });
    const payment = await billing.purchase(planId).catch(() => undefined);
    // It stays open: a store can fail after it has taken the money, and will say so when asked later.
    if (!payment) return 'paymentFailed';
    if (payment.status === 'cancelled') {
      await keepPurchase(buyer, undefined);
      return 'cancelled';
    }
    if (payment.status === 'pending') {
      await keepPurchase(buyer, { step: 'pending', planId });
      return 'open';
    }

    onStep?.('granting');
    try {
      await redeemPurchase(buyer, {
        step: 'paid',
        planId,
        receipt: payment.receipt,
      });
      return order.changing ? 'changed' : 'bought';
    } catch (error) {
      const problem = problemOf(error, buyer);
      return openPurchase()?.step === 'paid' ? 'open' : problem;
    }
  });
}

export function restorePurchase(context: CloudContext): Promise<PlanOutcome> {
  return atStore(context, async (buyer, billing) => {
    const receipts = await billing.restore().catch(() => undefined);
    if (!receipts) return 'storeUnreachable';
    let taken = false;
    for (const receipt of receipts)
      await redeem(buyer, receipt).catch(error => {
        const refusal = receiptRefusal(error);
        if (!refusal) throw error;
        taken ||= refusal === 'receiptTaken';
      });
    if ((await askStatus(buyer)).tier !== 'free') return 'restored';
    return taken ? 'receiptTaken' : 'nothingToRestore';
  });
}

async function resumeOpenPurchase(buyer: Buyer): Promise<void> {
  const purchase = openPurchase();
  if (!purchase) return;
  await resumePurchase(buyer, purchase).catch(error => {
    const refusal = receiptRefusal(error);
    if (!refusal) throw error;
    return failPurchase(buyer, refusal);
  });
}

/** Tries the open purchase again, if there is one. Never rejects. */
export async function retryPurchase(context: CloudContext): Promise<void> {
  await enqueuePlanJob(context, resumeOpenPurchase);
}

/** Finishes an open purchase and copies the plan from the server. Never rejects: the last copy stands. */
export async function refreshPlan(context: CloudContext): Promise<void> {
  await context.planQueue.runCoalesced(() =>
    runAsBuyer(context, async buyer => {
      await resumeOpenPurchase(buyer);
      await askStatus(buyer);
    }),
  );
}

export function dismissLateFailure({
  deviceStore,
  crashes,
}: CloudContext): void {
  changeAccount(deviceStore, account => ({
    ...account,
    lateFailure: undefined,
  })).catch(crashes.report);
}
