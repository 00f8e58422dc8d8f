import { create } from 'zustand';
import type { CloudUser } from '../../api/auth';
import {
  defineDeviceSetting,
  type DeviceStore,
} from '../../database/deviceStore';
import { getOfflineTier } from '../../domain/plans/entitlement';
import type { Tier } from '../../domain/plans/limits';
import { advanceClock } from '../../domain/plans/planClock';
import {
  type OpenPurchase,
  type StoredAccount,
  storedAccountSchema,
} from './storedAccount';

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
  () => storedAccountSchema,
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
