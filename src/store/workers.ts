import type { CloudUser } from '../api/auth';
import { currentUser, useCloudStore } from './cloud/state';
import type { AccountContext, CloudContext } from './context';

export type StopWorker = () => void;

/** Starts background work, and returns the function that stops it. */
export type Worker<Context> = (context: Context) => StopWorker;

export function combineStops(stops: readonly StopWorker[]): StopWorker {
  return () => stops.forEach(stop => stop());
}

export function startWorkers<Context>(
  workers: readonly Worker<Context>[],
  context: Context,
): StopWorker {
  return combineStops(workers.map(startWorker => startWorker(context)));
}

/** Runs `workers` while an account is signed in, and restarts them when the account changes. */
export function startAccountWorkers(
  workers: readonly Worker<AccountContext>[],
  context: CloudContext,
): StopWorker {
  let activeUser: CloudUser | undefined;
  let stopWorkers: StopWorker | undefined;
  const switchUser = (user: CloudUser | undefined): void => {
    if (user === activeUser) return;
    activeUser = user;
    stopWorkers?.();
    stopWorkers = user && startWorkers(workers, { ...context, user });
  };
  const unsubscribe = useCloudStore.subscribe(() => switchUser(currentUser()));
  switchUser(currentUser());
  return combineStops([unsubscribe, () => switchUser(undefined)]);
}
