import { z } from 'zod';
import {
  type Backup,
  type BackupList,
  backupListSchema,
  type BackupRequest,
  backupSchema,
  previewsSchema,
  type RemovablePhoto,
  removablePhotosSchema,
  type Restore,
  type RestorePreviews,
  type RestoreRequest,
  restoreSchema,
} from '../domain/backup/protocol';
import { type Call, callable } from './callable';

/** The server may have to go through every record of a large book. */
const WHOLE_BOOK_TIMEOUT_MS = 300_000;

export const listBackups: Call<void, BackupList> = callable(
  'listBackups',
  backupListSchema,
);

export const takeBackup: Call<BackupRequest, Backup> = callable(
  'takeBackup',
  backupSchema,
  WHOLE_BOOK_TIMEOUT_MS,
);

export const previewRestore: Call<{ backupId: string }, RestorePreviews> =
  callable('previewRestore', previewsSchema, WHOLE_BOOK_TIMEOUT_MS);

/** Begins a restore or takes it further. Repeat the same request until it is finished. */
export const advanceRestore: Call<RestoreRequest, Restore> = callable(
  'advanceRestore',
  restoreSchema,
  WHOLE_BOOK_TIMEOUT_MS,
);

/**
 * The attachments whose files may go, from the phone and from the MediaStore. Those of earlier
 * answers are named again, for the account's other phones. It reads every deleted record, so ask seldom.
 */
export const removablePhotos: Call<void, RemovablePhoto[]> = callable(
  'removablePhotos',
  removablePhotosSchema,
  WHOLE_BOOK_TIMEOUT_MS,
);

const deletionStatusSchema = z.object({ deleted: z.boolean() });

/** Whether the account `uid` no longer exists. It needs no session. */
export const getDeletionStatus: Call<{ uid: string }, { deleted: boolean }> =
  callable('getDeletionStatus', deletionStatusSchema);

/** With `onlyIfBegun`, it finishes a deletion that was cut short, and starts none. */
export const deleteAccount: Call<
  { onlyIfBegun: boolean },
  { deleted: boolean }
> = callable('deleteAccount', deletionStatusSchema, WHOLE_BOOK_TIMEOUT_MS);
