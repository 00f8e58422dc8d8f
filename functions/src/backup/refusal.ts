import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { BackupRefusal } from '../../../src/domain/backup/protocol';

const REFUSALS: Record<BackupRefusal, [FunctionsErrorCode, string]> = {
  premiumNeeded: ['permission-denied', 'A new backup needs Premium.'],
  noBook: ['failed-precondition', 'This account has no book. Sync first.'],
  backupGone: ['not-found', 'This account has no such backup.'],
  bookChanged: ['failed-precondition', 'The book changed. Preview again.'],
  restoreUnfinished: ['failed-precondition', 'Finish the restore first.'],
  jobUnfinished: [
    'failed-precondition',
    'A job is half published. Sync first.',
  ],
  signInAgain: ['failed-precondition', 'This needs a fresh sign-in.'],
  accountClosed: ['failed-precondition', 'This account is being deleted.'],
};

export function backupRefusal(reason: BackupRefusal): HttpsError {
  return new HttpsError(...REFUSALS[reason], { reason });
}
