import type { Tier } from '../../../src/domain/limits';
import type { Callables } from '../callable';

export interface BackupDeps {
  /** Checks the account's stored receipts with the store again, and gives its tier as of now. */
  checkTier(uid: string): Promise<Tier>;
  /** Removes the account's entitlement, and frees its receipts for another account. */
  removeEntitlement(uid: string): Promise<void>;
}

export function backupFunctions(_deps: BackupDeps): Callables {
  return {};
}
