import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { PlanRefusal } from '../../../src/domain/plans/entitlement';

const REFUSALS: Record<PlanRefusal, [FunctionsErrorCode, string]> = {
  noVerifier: ['failed-precondition', 'This server cannot check receipts.'],
  receiptInvalid: ['invalid-argument', 'The store does not know this receipt.'],
  receiptTaken: ['permission-denied', 'Another account holds this receipt.'],
};

export function planRefusal(reason: PlanRefusal): HttpsError {
  return new HttpsError(...REFUSALS[reason], { reason });
}
