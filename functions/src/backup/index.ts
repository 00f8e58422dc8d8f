import type { CallableOptions } from 'firebase-functions/https';
import {
  backupRequestSchema,
  previewRequestSchema,
  restoreRequestSchema,
} from '../../../src/domain/backup/protocol';
import { planAllows, type Tier } from '../../../src/domain/plans/limits';
import { accountFunctions } from '../account';
import { type Callables, noInput, signedInCallable } from '../callable';
import { removablePhotos } from './photos';
import { backupRefusal } from './refusal';
import { previewRestore } from './restorePlan';
import { advanceRestore } from './restoreSteps';
import { listBackups, takeBackup, thinOut } from './snapshots';

/** For a function that holds a whole book in memory. */
const WHOLE_BOOK: CallableOptions = {
  memory: '2GiB',
  concurrency: 2,
  timeoutSeconds: 300,
};

export interface BackupDeps {
  /** Checks the account's stored receipts with the store again, and gives its tier as of now. */
  checkTier(uid: string): Promise<Tier>;
  /** Removes the account's entitlement, and frees its receipts for another account. */
  removeEntitlement(uid: string): Promise<void>;
}

/** Only a new backup needs Premium, and only that thins out the old ones. */
export function backupFunctions(deps: BackupDeps): Callables {
  return {
    takeBackup: signedInCallable(
      backupRequestSchema,
      async (request, { uid }) => {
        if (!planAllows(await deps.checkTier(uid), { feature: 'backup' }))
          throw backupRefusal('premiumNeeded');
        const backup = await takeBackup(uid, request);
        await thinOut(uid);
        return backup;
      },
      WHOLE_BOOK,
    ),
    listBackups: signedInCallable(noInput, (_, { uid }) => listBackups(uid)),
    previewRestore: signedInCallable(
      previewRequestSchema,
      ({ backupId }, { uid }) => previewRestore(uid, backupId),
      WHOLE_BOOK,
    ),
    advanceRestore: signedInCallable(
      restoreRequestSchema,
      (request, { uid }) => advanceRestore(uid, request),
      WHOLE_BOOK,
    ),
    removablePhotos: signedInCallable(
      noInput,
      (_, { uid }) => removablePhotos(uid),
      WHOLE_BOOK,
    ),
    ...accountFunctions(deps.removeEntitlement),
  };
}
