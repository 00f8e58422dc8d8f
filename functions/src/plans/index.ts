import { z } from 'zod';
import type {
  Entitlement,
  PlanStatus,
} from '../../../src/domain/plans/entitlement';
import { type Callables, noInput, signedInCallable } from '../callable';
import { recheck, redeem } from './entitlements';
import { planRefusal } from './refusal';
import type { ReceiptVerifier } from './verifier';

const MAX_RECEIPT_LENGTH = 50_000;

export function planFunctions(verifier?: ReceiptVerifier): Callables {
  async function statusAfter(
    check: (verifier: ReceiptVerifier) => Promise<Entitlement | null>,
  ): Promise<PlanStatus> {
    if (!verifier) throw planRefusal('noVerifier');
    return { entitlement: await check(verifier), nowMs: Date.now() };
  }

  return {
    redeemReceipt: signedInCallable(
      z.strictObject({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
      ({ receipt }, { uid }) =>
        statusAfter(store => redeem(store, uid, receipt)),
    ),
    planStatus: signedInCallable(noInput, (_, { uid }) =>
      statusAfter(store => recheck(store, uid)),
    ),
  };
}
