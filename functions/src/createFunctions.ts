import { initializeApp } from 'firebase-admin/app';
import { backupFunctions } from './backup';
import type { Callables } from './callable';
import { planFunctions } from './plans';
import { checkTier } from './plans/entitlements';
import { removeEntitlement } from './plans/receipts';
import type { ReceiptVerifier } from './plans/verifier';
import { syncFunctions } from './sync';

/** Every Cloud Function. Without a verifier, nobody is granted Premium. */
export function createFunctions(verifier?: ReceiptVerifier): Callables {
  initializeApp();
  return {
    ...planFunctions(verifier),
    ...syncFunctions(),
    ...backupFunctions({
      checkTier: uid => checkTier(verifier, uid),
      removeEntitlement,
    }),
  };
}
