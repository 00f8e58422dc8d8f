import { advanceRestore, previewRestore, takeBackup } from '../api/backup';
import {
  type Backup,
  isFinished,
  type RestorePreviews,
  type RestoreRequest,
} from '../domain/backup/protocol';
import { newId } from '../domain/records/ids';
import type { LoadFirebase } from '../services/cloudServices';

/** Each has a sentence under `backup.stages` in the strings. */
export interface Stage {
  name:
    | 'sending'
    | 'copying'
    | 'securing'
    | 'restoring'
    | 'receiving'
    | 'fetchingPhotos'
    | 'deleting'
    | 'removingPhotos';
  /** From 0 to 1, where the length of the work is known. */
  fraction?: number;
}

export interface BackupSession {
  firebase: LoadFirebase;
  uid: string;
  /** Resolves once the phone's book and the cloud's are the same. */
  sync(): Promise<unknown>;
  onStage?: (stage: Stage) => void;
}

/** Each call makes a backup of its own: the book may have changed since a try whose reply was lost. */
export async function backUp({
  firebase,
  uid,
  sync,
  onStage,
}: BackupSession): Promise<Backup> {
  onStage?.({ name: 'sending' });
  await sync();
  onStage?.({ name: 'copying' });
  return takeBackup(firebase, { kind: 'manual', requestId: newId() }, { uid });
}

export async function preview(
  { firebase, uid, sync }: BackupSession,
  backupId: string,
): Promise<RestorePreviews> {
  await sync();
  return previewRestore(firebase, { backupId }, { uid });
}

/** Makes a previewed restore, or finishes one that was cut short, and brings the result to this phone. */
export async function restore(
  { firebase, uid, sync, onStage }: BackupSession,
  { restoreId, backupId, mode }: RestoreRequest,
): Promise<void> {
  onStage?.({ name: 'sending' });
  await sync();
  onStage?.({ name: 'securing' });
  const request = { restoreId, backupId, mode };
  for (;;) {
    const progress = await advanceRestore(firebase, request, { uid });
    if (isFinished(progress)) break;
    onStage?.({ name: 'restoring', fraction: progress.done / progress.total });
  }
  onStage?.({ name: 'receiving' });
  await sync();
}
