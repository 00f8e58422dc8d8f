import { z } from 'zod';
import { create } from 'zustand';
import type { CloudUser } from '../../api/auth';
import {
  defineDeviceSetting,
  type DeviceStore,
} from '../../database/deviceStore';
import {
  entitlementSchema,
  getOfflineTier,
  PLAN_IDS,
} from '../../domain/plans/entitlement';
import type { Tier } from '../../domain/plans/limits';
import { advanceClock } from '../../domain/plans/planClock';

export const cloudUserSchema = z.object({ uid: z.string(), email: z.string() });

/** Stored before the store is opened, and until the server has answered, so that a crash at any step loses no payment. */
const openPurchaseSchema = z.union([
  z.object({ step: z.enum(['started', 'pending']), planId: z.enum(PLAN_IDS) }),
  z.object({
    step: z.literal('paid'),
    planId: z.enum(PLAN_IDS),
    receipt: z.string(),
  }),
]);

export type OpenPurchase = z.output<typeof openPurchaseSchema>;

/** Why a purchase that was left to finish in the background failed. */
const lateFailureSchema = z.object({
  problem: z.enum(['paymentFailed', 'receiptInvalid', 'receiptTaken']),
  atMs: z.number(),
});

export type LateFailure = z.output<typeof lateFailureSchema>;

const planSchema = z.object({
  entitlement: entitlementSchema,
  /** The server's time when it gave `entitlement`. */
  checkedAtMs: z.number().default(0),
  clock: z.object({
    nowMs: z.number(),
    phoneMs: z.number(),
    offsetMs: z.number(),
  }),
});

/** One value, so that the user and the user's plan change together. */
const storedAccountSchema = z.object({
  user: cloudUserSchema.optional(),
  /** The account that the server signed out, as after a change of password on another phone. */
  lost: z
    .object({
      email: z.string(),
      atMs: z.number(),
      uid: z.string().optional(),
      /** Undefined until the server has been asked. */
      isDeleted: z.boolean().optional(),
    })
    .optional(),
  plan: planSchema.optional(),
  /** By uid: a payment waits for the account that made it. */
  purchases: z.record(z.string(), openPurchaseSchema.optional()).optional(),
  lateFailure: lateFailureSchema.optional(),
});

export type StoredAccount = z.output<typeof storedAccountSchema>;

export interface CloudState {
  /** Undefined until it is read from storage, just after launch. */
  account?: StoredAccount;
  tier: Tier;
  /** The time by which `tier` was judged. */
  planTimeMs: number;
  /** By the same clock, when the phone last tried to hear from the server. */
  triedAtMs: number;
}

const accountSetting = defineDeviceSetting(
  'cloudAccount',
  storedAccountSchema,
  { hasReplica: true },
);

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

function upToNow(account: StoredAccount): StoredAccount {
  const { plan } = account;
  return plan
    ? {
        ...account,
        plan: { ...plan, clock: advanceClock(plan.clock, Date.now()) },
      }
    : account;
}

function show(account: StoredAccount | undefined): Tier {
  const plan = account && upToNow(account).plan;
  const planTimeMs = plan?.clock.nowMs ?? 0;
  const tier = plan
    ? getOfflineTier(plan.entitlement, planTimeMs, plan.checkedAtMs)
    : 'free';
  useCloudStore.setState({ account, tier, planTimeMs });
  return tier;
}

/** Judges the plan by the time now. */
export function currentTier(): Tier {
  return show(useCloudStore.getState().account);
}

function showStored(account: StoredAccount): void {
  // The same user stays the same object, so that work which depends on it does not start over.
  const user = currentUser();
  show(user?.uid === account.user?.uid ? { ...account, user } : account);
}

export async function loadAccount(deviceStore: DeviceStore): Promise<void> {
  showStored((await deviceStore.get(accountSetting)) ?? {});
}

export async function changeAccount(
  deviceStore: DeviceStore,
  change: (account: StoredAccount) => StoredAccount,
): Promise<void> {
  showStored(
    await deviceStore.update(accountSetting, (account = {}) => change(account)),
  );
}

/** Stores how far time has come, so that setting the clock back cannot undo it. */
export async function keepPlanTime(deviceStore: DeviceStore): Promise<void> {
  if (useCloudStore.getState().account?.plan)
    await changeAccount(deviceStore, upToNow);
}
