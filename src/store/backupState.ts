import { create } from 'zustand';
import { asCloudError } from '../api/cloudError';
import {
  BACKUP_REFUSALS,
  type BackupList,
  type BackupRefusal,
} from '../domain/backup/protocol';
import type { Stage } from './backupJobs';
import type { CloudContext } from './context';
import { NotLinked } from './sync';
import { useSyncStatus } from './syncStatus';

/** Each has a sentence under `backup.failures` in the strings. */
export type BackupFailure =
  | BackupRefusal
  | 'notLinked'
  | 'unreachable'
  | 'signedOut'
  | 'restoreCutShort'
  | 'busy'
  | 'failed';

export type Outcome<Result> =
  | { result: Result; failure?: undefined }
  | { result?: undefined; failure: BackupFailure };

interface BackupState {
  /** By uid, as the server last gave them. */
  lists: Partial<Record<string, BackupList>>;
  /** How far the running job has come. It goes on when its screen is closed. */
  stage?: Stage;
}

export const useBackups = create<BackupState>(() => ({ lists: {} }));

export const isIdle = (): boolean => !useBackups.getState().stage;

export const showStage = (stage: Stage): void => useBackups.setState({ stage });

/** Never rejects. What neither poor signal nor a refusal explains is reported. */
export async function attempt<Result>(
  { crashes }: CloudContext,
  work: () => Promise<Result>,
): Promise<Outcome<Result>> {
  try {
    return { result: await work() };
  } catch (error) {
    if (error instanceof NotLinked) return { failure: 'notLinked' };
    const { kind, reason } = asCloudError(error);
    if (kind === 'unreachable' || kind === 'signedOut')
      return { failure: kind };
    const refusal = BACKUP_REFUSALS.find(known => known === reason);
    if (!refusal) crashes.report(error);
    return { failure: refusal ?? 'failed' };
  }
}

/** As `attempt`, for work that shows its stages. Only one such job runs at a time. */
export async function runJob<Result>(
  context: CloudContext,
  job: () => Promise<Result>,
): Promise<Outcome<Result>> {
  if (!isIdle()) return { failure: 'busy' };
  showStage({ name: 'sending' });
  const outcome = await attempt(context, job);
  useBackups.setState({ stage: undefined });
  return outcome;
}

/** Returns a function that starts `task`, unless it or a job is running already. */
export function createBackgroundTask<Context extends CloudContext>(
  context: Context,
  task: (context: Context) => Promise<void>,
): () => void {
  let running: Promise<unknown> | undefined;
  return () => {
    if (isIdle())
      running ??= attempt(context, () => task(context)).then(
        () => (running = undefined),
      );
  };
}

/** Also after one that failed or had nothing to do. Gives the function that stops it. */
export function afterEachSync(listener: () => void): () => void {
  return useSyncStatus.subscribe(({ busy }, before) => {
    if (before.busy && !busy) listener();
  });
}
