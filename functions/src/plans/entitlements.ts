import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { isDeepStrictEqual } from 'node:util';
import {
  type Entitlement,
  tierAt,
} from '../../../src/domain/plans/entitlement';
import type { Tier } from '../../../src/domain/plans/limits';
import { withTimeout } from '../../../src/utils/timeout';
import {
  entitlementFrom,
  freeIfHolderIsGone,
  receiptKey,
  recordVerdicts,
  storedVerdicts,
  type Verdict,
} from './receipts';
import { planRefusal } from './refusal';
import type { ReceiptVerifier } from './verifier';

/** Shorter than the phone's 30 s request timeout, so that the phone still gets the stored entitlement. */
const VERIFY_TIMEOUT_MS = 10_000;

/** Undefined when the store cannot be asked. */
async function askStore(verifier: ReceiptVerifier, receipt: string) {
  const askedAtMs = Date.now();
  try {
    const subscription = await withTimeout(
      verifier.verify(receipt),
      VERIFY_TIMEOUT_MS,
      'ReceiptVerifier.verify',
    );
    return { askedAtMs, subscription };
  } catch (error) {
    warn('The store could not be asked about a receipt.', error);
    return undefined;
  }
}

/** While the store is down, its last word stands until that expires. */
async function changesTo(
  verifier: ReceiptVerifier,
  stored: Verdict[],
): Promise<Verdict[]> {
  const changed: Verdict[] = [];
  for (const verdict of stored) {
    const answer = await askStore(verifier, verdict.receipt);
    const entitlement = answer?.subscription?.entitlement ?? null;
    if (answer && !isDeepStrictEqual(entitlement, verdict.entitlement))
      changed.push({ ...verdict, entitlement, askedAtMs: answer.askedAtMs });
  }
  return changed;
}

export async function redeem(
  verifier: ReceiptVerifier,
  uid: string,
  receipt: string,
): Promise<Entitlement | null> {
  const answer = await askStore(verifier, receipt);
  if (!answer)
    throw new HttpsError('unavailable', 'The store cannot be reached.');
  const { subscription, askedAtMs } = answer;
  if (!subscription) throw planRefusal('receiptInvalid');
  const { id, entitlement } = subscription;
  const key = receiptKey(id);
  await freeIfHolderIsGone(key, uid);
  // An earlier subscription that has since been refunded must not outrank this one.
  const others = (await storedVerdicts(uid)).filter(held => held.key !== key);
  return recordVerdicts(
    uid,
    [
      { key, receipt, entitlement, askedAtMs },
      ...(await changesTo(verifier, others)),
    ],
    key,
  );
}

/** Picks up renewals, cancellations and refunds. */
export async function recheck(
  verifier: ReceiptVerifier,
  uid: string,
): Promise<Entitlement | null> {
  const stored = await storedVerdicts(uid);
  const changed = await changesTo(verifier, stored);
  return changed.length > 0
    ? recordVerdicts(uid, changed)
    : entitlementFrom(stored);
}

export async function checkTier(
  verifier: ReceiptVerifier | undefined,
  uid: string,
): Promise<Tier> {
  return verifier ? tierAt(await recheck(verifier, uid), Date.now()) : 'free';
}
