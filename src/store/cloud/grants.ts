import { asCloudError } from '../../api/cloudError';
import { planStatus, redeemReceipt } from '../../api/plans';
import { type PlanStatus, tierAt } from '../../domain/plans/entitlement';
import type { Tier } from '../../domain/plans/limits';
import { clockFromServer } from '../../domain/plans/planClock';
import type { CloudContext } from '../context';
import { getBillingStatus } from './billing';
import { changeAccount, currentTier } from './state';
import type { LateFailure, OpenPurchase } from './storedAccount';

/** Work for one account, which may sign out before it ends. */
export interface Buyer extends CloudContext {
  uid: string;
}

export type Grant = PlanStatus & { tier: Tier };

/** The only way in which a plan reaches the phone: as a copy of the server's answer. */
async function copy(
  { deviceStore, uid }: Buyer,
  status: PlanStatus,
): Promise<Grant> {
  const { entitlement, nowMs } = status;
  const clock = clockFromServer(nowMs, Date.now());
  const plan = entitlement
    ? { entitlement, clock, checkedAtMs: nowMs }
    : undefined;
  await changeAccount(deviceStore, account =>
    account.user?.uid === uid ? { ...account, plan } : account,
  );
  return { ...status, tier: tierAt(entitlement, nowMs) };
}

export async function askStatus(buyer: Buyer): Promise<Grant> {
  const { firebase, uid } = buyer;
  return copy(buyer, await planStatus(firebase, undefined, { uid }));
}

export async function redeem(buyer: Buyer, receipt: string): Promise<Grant> {
  const { firebase, uid } = buyer;
  return copy(buyer, await redeemReceipt(firebase, { receipt }, { uid }));
}

export function keepPurchase(
  { deviceStore, uid }: Buyer,
  purchase: OpenPurchase | undefined,
): Promise<void> {
  return changeAccount(deviceStore, account => ({
    ...account,
    purchases: { ...account.purchases, [uid]: purchase },
  }));
}

/** Closes the open purchase and stores why it failed, in one write. */
export function failPurchase(
  { deviceStore, uid }: Buyer,
  problem: LateFailure['problem'],
): Promise<void> {
  return changeAccount(deviceStore, account => ({
    ...account,
    purchases: { ...account.purchases, [uid]: undefined },
    ...(account.user?.uid === uid && {
      lateFailure: { problem, atMs: Date.now() },
    }),
  }));
}

/** The server's last word on a receipt, if that is what the error is. */
export function receiptRefusal(
  error: unknown,
): 'receiptInvalid' | 'receiptTaken' | undefined {
  const { reason } = asCloudError(error);
  return reason === 'receiptInvalid' || reason === 'receiptTaken'
    ? reason
    : undefined;
}

/** The receipt stays on the phone until the server has granted it or turned it down. */
export async function redeemPurchase(
  buyer: Buyer,
  purchase: OpenPurchase & { step: 'paid' },
): Promise<Grant> {
  await keepPurchase(buyer, purchase);
  try {
    const grant = await redeem(buyer, purchase.receipt);
    await keepPurchase(buyer, undefined);
    return grant;
  } catch (error) {
    if (receiptRefusal(error)) await keepPurchase(buyer, undefined);
    throw error;
  }
}

/** Carries on with a purchase that a crash, a lost network or a pending payment left open. */
export async function resumePurchase(
  buyer: Buyer,
  purchase: OpenPurchase,
): Promise<void> {
  const { step, planId } = purchase;
  const payment =
    purchase.step === 'paid'
      ? { status: purchase.step, receipt: purchase.receipt }
      : buyer.billing && (await getBillingStatus(buyer.billing));
  if (!payment) return;
  if (payment.status === 'pending') {
    if (step !== 'pending')
      await keepPurchase(buyer, { step: 'pending', planId });
    return;
  }

  const hadPlan = currentTier() === planId;
  const grant =
    payment.status === 'paid'
      ? await redeemPurchase(buyer, {
          step: 'paid',
          planId,
          receipt: payment.receipt,
        })
      : undefined;
  // Keeping a cancelled plan changes no tier, only its state.
  const isGranted =
    grant?.tier === planId &&
    (!hadPlan || grant.entitlement?.state === 'renewing');
  if (step === 'pending' && !isGranted)
    await failPurchase(buyer, 'paymentFailed');
  else if (!grant) await keepPurchase(buyer, undefined);
}
