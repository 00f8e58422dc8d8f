import type { CloudUser } from '../api/auth';
import { listBackups, takeBackup } from '../api/backup';
import { deviceValue } from '../database';
import type {
  BackupList,
  RestorePreviews,
  RestoreRequest,
} from '../domain/backup/protocol';
import { type Day, dayAt } from '../domain/calendar/days';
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
  asChore,
  attempt,
  isIdle,
  type Outcome,
  runJob,
  showStage,
  useBackups,
} from './backupState';
import { refreshPlan } from './cloud/premium';
import { type CloudContext, currentTier } from './cloud/state';
import { onSyncedChanges, syncNow } from './sync';

export interface BackupContext extends CloudContext {
  user: CloudUser;
}

const lastDailyOf = ({ uid }: CloudUser) =>
  deviceValue<Day>(`backup/lastDaily/${uid}`);
/** True from the start of a restore until it is known to have ended. */
const restoringOf = ({ uid }: CloudUser) =>
  deviceValue<boolean>(`backup/restoring/${uid}`);

const sessionOf = ({ firebase, user }: BackupContext): BackupSession => ({
  firebase,
  uid: user.uid,
  sync: syncNow,
  onStage: showStage,
});

export function loadBackups(
  context: BackupContext,
): Promise<Outcome<BackupList>> {
  const { uid } = context.user;
  return attempt(context, async () => {
    const list = await listBackups(context.firebase, undefined, { uid });
    useBackups.setState({ lists: { [uid]: list } });
    return list;
  });
}

export async function backUpNow(
  context: BackupContext,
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
  context: BackupContext,
  backupId: string,
): Promise<Outcome<RestorePreviews>> {
  return attempt(context, () => preview(sessionOf(context), backupId));
}

export async function restoreBackup(
  context: BackupContext,
  request: RestoreRequest,
): Promise<Outcome<void>> {
  const { book, user } = context;
  let mayHaveBegun = false;
  const onStage = (stage: Stage): void => {
    mayHaveBegun = stage.name !== 'sending';
    showStage(stage);
  };
  const outcome = await runJob(context, async () => {
    await book.write(tx => restoringOf(user).set(tx, true));
    await restore({ ...sessionOf(context), onStage }, request);
    await book.write(tx => restoringOf(user).set(tx, undefined));
    await loadBackups(context);
  });
  return mayHaveBegun && outcome.failure === 'unreachable'
    ? { failure: 'restoreCutShort' }
    : outcome;
}

/** A half-restored book has wrong figures, so this asks nobody. It starts no restore that the server has not begun. */
async function finishRestore(context: BackupContext): Promise<void> {
  const { book, user } = context;
  if (!(await book.read(restoringOf(user).get))) return;
  const { result: list } = await loadBackups(context);
  if (list?.unfinished) await restoreBackup(context, list.unfinished);
  else if (list && isIdle())
    await book.write(tx => restoringOf(user).set(tx, undefined));
}

async function backUpOnceToday(context: BackupContext): Promise<void> {
  const { book, firebase, user } = context;
  const today = dayAt(Date.now());
  if (!planAllows(currentTier(), { feature: 'backup' })) return;
  if ((await book.read(lastDailyOf(user).get)) === today) return;

  const utcOffsetMinutes = -new Date().getTimezoneOffset();
  const { failure } = await attempt(context, () =>
    takeBackup(firebase, { kind: 'daily', utcOffsetMinutes }, user),
  );
  if (!failure) {
    await book.write(tx => lastDailyOf(user).set(tx, today));
    await loadBackups(context);
  } else if (failure === 'restoreUnfinished') {
    // The phone that began it may be lost.
    await book.write(tx => restoringOf(user).set(tx, true));
  }
}

/** Takes the daily backup and finishes a restore that was cut short. After a failure, a later sync tries again. Gives the function that stops it. */
export function keepBackingUp(context: BackupContext): () => void {
  const stops = [
    onSyncedChanges(asChore(context, backUpOnceToday)),
    afterEachSync(asChore(context, finishRestore)),
  ];
  return () => stops.forEach(stop => stop());
}
