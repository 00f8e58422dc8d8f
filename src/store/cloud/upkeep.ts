import { i18n } from '../../i18n';
import type { CloudContext } from '../context';
import { useSyncStatus } from '../syncStatus';
import { showToast } from '../toast';
import type { StopWorker } from '../workers';
import { refreshPlan, retryPurchase } from './premium';
import { followSession } from './session';
import {
  currentTier,
  keepPlanTime,
  loadAccount,
  openPurchaseIn,
  useCloudStore,
} from './state';

/** Lets the first screen draw before the Firebase SDK is evaluated. */
const AFTER_LAUNCH_MS = 1500;
const TICK_MS = 10_000;

/** Loads the stored account, and handles the changes to it that can happen on any screen. */
export function startAccountLoader({
  deviceStore,
  crashes,
}: CloudContext): StopWorker {
  loadAccount(deviceStore).catch(crashes.report);
  return useCloudStore.subscribe(({ account, tier }, before) => {
    // The next sign-in may open the LinkBook screen.
    if (account !== before.account && !account?.user)
      useSyncStatus.setState({ mayAsk: true });
    if (before.tier === 'free' && tier !== 'free' && openPurchaseIn(before))
      showToast({ message: i18n.t('plans.outcomes.bought') });
  });
}

/** Keeps a signed-in phone's session and plan current. */
export function startPlanWorker(context: CloudContext): StopWorker {
  const { deviceStore, crashes, network, appState } = context;
  const canAsk = () => appState.isForeground() && network.isOnline();
  let following: Promise<(() => void) | void> | undefined;
  let retrying: Promise<unknown> | undefined;

  async function catchUp() {
    currentTier();
    keepPlanTime(deviceStore).catch(crashes.report);
    if (canAsk()) await refreshPlan(context);
    useCloudStore.setState(state => ({ triedAtMs: state.planTimeMs }));
  }

  const start = setTimeout(() => {
    following = followSession(context).catch(crashes.report);
    catchUp();
  }, AFTER_LAUNCH_MS);

  const ticks = setInterval(() => {
    currentTier();
    if (canAsk())
      retrying ??= retryPurchase(context).then(() => (retrying = undefined));
  }, TICK_MS);

  const subscriptions = [
    appState.onChange(catchUp),
    network.onChange(catchUp),
    // The moments at which a renewal falls due and a plan runs out are stored, and the server is asked.
    useCloudStore.subscribe(({ account, tier, planTimeMs }, before) => {
      if (before.tier === 'free') return;
      const dueMs = account?.plan?.entitlement.expiresAtMs ?? Infinity;
      if (tier === 'free' || (before.planTimeMs < dueMs && planTimeMs >= dueMs))
        catchUp();
    }),
    // Another phone bought or changed the plan.
    useSyncStatus.subscribe(({ planVersion }, before) => {
      if ((planVersion ?? 0) > (before.planVersion ?? Infinity)) catchUp();
    }),
  ];
  keepPlanTime(deviceStore).catch(crashes.report);

  return () => {
    clearTimeout(start);
    clearInterval(ticks);
    subscriptions.forEach(unsubscribe => unsubscribe());
    following?.then(unsubscribe => unsubscribe?.());
  };
}
