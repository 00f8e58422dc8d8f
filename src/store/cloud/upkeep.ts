import type { Services } from '../../services';
import { refreshPlan, retryPurchase } from './premium';
import { followSession } from './session';
import {
  type CloudContext,
  currentTier,
  keepPlanTime,
  useCloudStore,
} from './state';

/** Lets the first screen draw before the Firebase SDK is evaluated. */
const AFTER_LAUNCH_MS = 1500;
const TICK_MS = 10_000;

/** Keeps a signed-in phone's session and plan current. Gives a function that stops it. */
export function keepAccountCurrent(
  context: CloudContext,
  { network, appState }: Pick<Services, 'network' | 'appState'>,
): () => void {
  const { book, crashes } = context;
  const canAsk = () => appState.isForeground() && network.isOnline();
  let following: Promise<(() => void) | void> | undefined;
  let retrying: Promise<unknown> | undefined;

  async function catchUp() {
    currentTier();
    keepPlanTime(book).catch(crashes.report);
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
    // The moment at which a plan runs out is stored, and is when its renewal is due.
    useCloudStore.subscribe(({ tier }, before) => {
      if (tier === 'free' && before.tier !== 'free') catchUp();
    }),
  ];
  keepPlanTime(book).catch(crashes.report);

  return () => {
    clearTimeout(start);
    clearInterval(ticks);
    subscriptions.forEach(unsubscribe => unsubscribe());
    following?.then(unsubscribe => unsubscribe?.());
  };
}
