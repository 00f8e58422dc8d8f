import { create } from 'zustand';
import type { CloudUser } from '../../api/auth';
import { type Book, deviceValue } from '../../database';
import {
  type Entitlement,
  type PlanId,
  tierAt,
} from '../../domain/plans/entitlement';
import type { Tier } from '../../domain/plans/limits';
import { advanceClock, type PlanClock } from '../../domain/plans/planClock';
import type { Services } from '../../services';
import type { LoadFirebase } from '../../services/cloudServices';

export interface CloudContext extends Pick<Services, 'billing' | 'crashes'> {
  book: Book;
  firebase: LoadFirebase;
}

/** Stored before the store is opened, and until the server has answered, so that a crash at any step loses no payment. */
export type OpenPurchase =
  | { step: 'started' | 'pending'; planId: PlanId }
  | { step: 'paid'; planId: PlanId; receipt: string };

/** One value, so that the user and the user's plan change together. */
export interface KeptAccount {
  user?: CloudUser;
  /** The account that the server signed out, as after a change of password on another phone. */
  lost?: { email: string; atMs: number };
  plan?: { entitlement: Entitlement; clock: PlanClock };
  /** By uid: a payment waits for the account that made it. */
  purchases?: Record<string, OpenPurchase | undefined>;
}

export interface CloudState {
  /** Undefined until it is read from storage, just after launch. */
  account?: KeptAccount;
  tier: Tier;
  /** The time by which `tier` was judged. */
  planTimeMs: number;
  /** By the same clock, when the phone last tried to hear from the server. */
  triedAtMs: number;
  /** Why a purchase that was left to finish in the background came to nothing. */
  lateFailure?: 'paymentFailed' | 'receiptInvalid' | 'receiptTaken';
}

const keptAccount = deviceValue<KeptAccount>('cloudAccount');

export const useCloudStore = create<CloudState>(() => ({
  tier: 'free',
  planTimeMs: 0,
  triedAtMs: 0,
}));

export function currentUser(): CloudUser | undefined {
  return useCloudStore.getState().account?.user;
}

export function openPurchaseIn({
  account,
}: CloudState): OpenPurchase | undefined {
  return account?.user && account.purchases?.[account.user.uid];
}

function upToNow(account: KeptAccount): KeptAccount {
  const { plan } = account;
  return plan
    ? {
        ...account,
        plan: { ...plan, clock: advanceClock(plan.clock, Date.now()) },
      }
    : account;
}

function show(account: KeptAccount | undefined): Tier {
  const plan = account && upToNow(account).plan;
  const planTimeMs = plan?.clock.nowMs ?? 0;
  const tier = tierAt(plan?.entitlement ?? null, planTimeMs);
  useCloudStore.setState({ account, tier, planTimeMs });
  return tier;
}

/** Judges the plan by the time now. */
export function currentTier(): Tier {
  return show(useCloudStore.getState().account);
}

function showStored(account: KeptAccount): void {
  // The same user stays the same object, so that work which depends on it does not start over.
  const user = currentUser();
  show(user?.uid === account.user?.uid ? { ...account, user } : account);
}

export async function loadAccount(book: Book): Promise<void> {
  showStored((await book.read(keptAccount.get)) ?? {});
}

export async function changeAccount(
  book: Book,
  change: (account: KeptAccount) => KeptAccount,
): Promise<void> {
  showStored(
    await book.write(async tx => {
      const account = change((await keptAccount.get(tx)) ?? {});
      keptAccount.set(tx, account);
      return account;
    }),
  );
}

/** Stores how far time has come, so that setting the clock back cannot undo it. */
export async function keepPlanTime(book: Book): Promise<void> {
  if (useCloudStore.getState().account?.plan)
    await changeAccount(book, upToNow);
}
