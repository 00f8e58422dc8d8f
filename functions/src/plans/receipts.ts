import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  bestOf,
  type Entitlement,
} from '../../../src/domain/plans/entitlement';
import { isUserDeleted } from '../account/users';
import { closedAccountAt } from '../backup/paths';
import { announceChange } from '../sync/head';
import { planRefusal } from './refusal';

/** What the store said of a receipt. A null entitlement means that it no longer knows it. */
export interface Verdict {
  key: string;
  receipt: string;
  entitlement: Entitlement | null;
  askedAtMs: number;
}

const receipts = () => getFirestore().collection('receipts');
const entitlementOf = (uid: string) =>
  getFirestore().doc(`entitlements/${uid}`);

/** A subscription has one document, which names the one account that holds it. */
export function receiptKey(subscriptionId: string): string {
  return createHash('sha256').update(subscriptionId).digest('hex');
}

export async function storedVerdicts(
  uid: string,
  transaction?: Transaction,
): Promise<Verdict[]> {
  const held = receipts().where('uid', '==', uid);
  const { docs } = await (transaction ? transaction.get(held) : held.get());
  return docs.map(document => document.data() as Verdict);
}

export function entitlementFrom(verdicts: Verdict[]): Entitlement | null {
  return bestOf(verdicts.flatMap(({ entitlement }) => entitlement ?? []));
}

/** An answer that was slow to come must not undo a later one. */
function isNews(verdict: Verdict, stored: Verdict): boolean {
  return (
    verdict.askedAtMs >= stored.askedAtMs &&
    !isDeepStrictEqual(verdict.entitlement, stored.entitlement)
  );
}

/**
 * Stores what is new in the verdicts, with the entitlement that follows from all of the account's receipts.
 * Only the receipt under `claimedKey` may be one that the account does not hold yet.
 */
export function recordVerdicts(
  uid: string,
  verdicts: Verdict[],
  claimedKey?: string,
): Promise<Entitlement | null> {
  return getFirestore().runTransaction(async transaction => {
    if (claimedKey) {
      if ((await transaction.get(closedAccountAt(uid))).exists)
        throw new HttpsError('unauthenticated', `Account ${uid} is closed.`);
      const claimed = await transaction.get(receipts().doc(claimedKey));
      if (claimed.exists && claimed.get('uid') !== uid)
        throw planRefusal('receiptTaken');
    }
    const stored = await storedVerdicts(uid, transaction);
    const held = new Map(stored.map(verdict => [verdict.key, verdict]));
    const news = verdicts.filter(verdict => {
      const before = held.get(verdict.key);
      return before ? isNews(verdict, before) : verdict.key === claimedKey;
    });
    if (news.length === 0) return entitlementFrom(stored);

    for (const verdict of news) {
      held.set(verdict.key, verdict);
      const document = receipts().doc(verdict.key);
      if (verdict.entitlement) transaction.set(document, { ...verdict, uid });
      else transaction.delete(document);
    }
    const entitlement = entitlementFrom([...held.values()]);
    if (entitlement) transaction.set(entitlementOf(uid), entitlement);
    else transaction.delete(entitlementOf(uid));
    announceChange(transaction, uid, 'plan');
    return entitlement;
  });
}

export function removeEntitlement(uid: string): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    for (const { key } of await storedVerdicts(uid, transaction))
      transaction.delete(receipts().doc(key));
    transaction.delete(entitlementOf(uid));
  });
}

/** An account can go without freeing its receipts, as when it is deleted in the Firebase console. */
export async function freeIfHolderIsGone(
  key: string,
  claimant: string,
): Promise<void> {
  const uid: string | undefined = (await receipts().doc(key).get()).get('uid');
  if (!uid || uid === claimant) return;
  if (await isUserDeleted(uid)) await removeEntitlement(uid);
}
