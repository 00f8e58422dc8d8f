import { z } from 'zod';
import type { CloudUser } from '../api/auth';
import { listBackups, takeBackup } from '../api/backup';
import { defineDeviceSetting } from '../database/deviceStore';
import type {
  BackupList,
  RestorePreviews,
  RestoreRequest,
} from '../domain/backup/protocol';
import { dayAt } from '../domain/calendar/days';
import { planAllows } from '../domain/plans/limits';
import {
  backUp,
  type BackupSession,
  preview,
  restore,
  type Stage,
} from './backupJobs';
import {
  afterEachSync,
  attempt,
  createBackgroundTask,
  isIdle,
  type Outcome,
  runJob,
  showStage,
  useBackups,
} from './backupState';
import { refreshPlan } from './cloud/premium';
import { currentTier, useCloudStore } from './cloud/state';
import type { AccountContext } from './context';
import { isLinked, useSyncStatus } from './syncStatus';
import { combineStops, type StopWorker } from './workers';

/** The day of the account's last daily backup from this phone. */
const getLastDailySetting = ({ uid }: CloudUser) =>
  defineDeviceSetting(`backup/lastDaily/${uid}`, () => z.string());
/** True from the start of a restore until it is known to have ended. */
const getRestoringSetting = ({ uid }: CloudUser) =>
  defineDeviceSetting(`backup/restoring/${uid}`, () => z.boolean(), {
    hasReplica: true,
  });

const sessionOf = ({
  firebase,
  user,
  sync,
}: AccountContext): BackupSession => ({
  firebase,
  uid: user.uid,
  sync: sync.syncNow,
  onStage: showStage,
});

export function loadBackups(
  context: AccountContext,
): Promise<Outcome<BackupList>> {
  const { uid } = context.user;
  return attempt(context, async () => {
    const list = await listBackups(context.firebase, undefined, { uid });
    useBackups.setState({ lists: { [uid]: list } });
    return list;
  });
}

export async function backUpNow(
  context: AccountContext,
): Promise<Outcome<void>> {
  const outcome = await runJob(context, async () => {
    await backUp(sessionOf(context));
    await loadBackups(context);
  });
  // The phone's copy of the plan is out of date.
  if (outcome.failure === 'premiumNeeded') await refreshPlan(context);
  return outcome;
}

export function loadPreviews(
  context: AccountContext,
  backupId: string,
): Promise<Outcome<RestorePreviews>> {
  return attempt(context, () => preview(sessionOf(context), backupId));
}

export async function restoreBackup(
  context: AccountContext,
  request: RestoreRequest,
): Promise<Outcome<void>> {
  const { deviceStore, user } = context;
  let mayHaveBegun = false;
  const onStage = (stage: Stage): void => {
    mayHaveBegun = stage.name !== 'sending';
    showStage(stage);
  };
  const outcome = await runJob(context, async () => {
    await deviceStore.set(getRestoringSetting(user), true);
    await restore({ ...sessionOf(context), onStage }, request);
    await deviceStore.set(getRestoringSetting(user), undefined);
    await loadBackups(context);
  });
  return mayHaveBegun && outcome.failure === 'unreachable'
    ? { failure: 'restoreCutShort' }
    : outcome;
}

/** A half-restored book has wrong figures, so this asks nobody. It starts no restore that the server has not begun. */
async function finishRestore(context: AccountContext): Promise<void> {
  const { deviceStore, user } = context;
  if (!(await deviceStore.get(getRestoringSetting(user)))) return;
  const { result: list } = await loadBackups(context);
  if (list?.unfinished) await restoreBackup(context, list.unfinished);
  else if (list && isIdle())
    await deviceStore.set(getRestoringSetting(user), undefined);
}

async function backUpOnceToday(context: AccountContext): Promise<void> {
  const { deviceStore, firebase, user } = context;
  const today = dayAt(Date.now());
  if (!planAllows(currentTier(), { feature: 'backup' })) return;
  if ((await deviceStore.get(getLastDailySetting(user))) === today) return;

  const utcOffsetMinutes = -new Date().getTimezoneOffset();
  const { failure } = await attempt(context, () =>
    takeBackup(firebase, { kind: 'daily', utcOffsetMinutes }, user),
  );
  if (!failure) {
    await deviceStore.set(getLastDailySetting(user), today);
    await loadBackups(context);
  } else if (failure === 'restoreUnfinished') {
    // The phone that began it may be lost.
    await deviceStore.set(getRestoringSetting(user), true);
  }
}

/** Sync waits for this backup, so it holds the book as it was at the purchase. */
async function backUpOnPurchase(context: AccountContext): Promise<void> {
  const status = useSyncStatus.getState();
  if (!isLinked(status) || status.waiting > 0) await context.sync.syncNow();
  await context.sync.runExclusive(() => backUpOnceToday(context));
}

/** Takes the first and the daily backups, and finishes a restore that was cut short. After a failure, a later sync tries again. */
export function startBackupWorker(context: AccountContext): StopWorker {
  const takeFirstBackup = createBackgroundTask(context, backUpOnPurchase);
  return combineStops([
    useCloudStore.subscribe(({ tier }, before) => {
      const wasFree = before.account?.user && before.tier === 'free';
      if (wasFree && tier !== 'free') takeFirstBackup();
    }),
    context.sync.onSyncedChanges(
      createBackgroundTask(context, backUpOnceToday),
    ),
    afterEachSync(createBackgroundTask(context, finishRestore)),
  ]);
}
