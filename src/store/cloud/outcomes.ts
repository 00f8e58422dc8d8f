import { CloudError } from '../../api/cloudError';
import type { PlanRefusal } from '../../domain/plans/entitlement';
import type { CloudContext } from '../context';
import { receiptRefusal } from './grants';

const SUCCESSES = ['bought', 'changed', 'restored', 'alreadyPremium'] as const;

type PlanSuccess = (typeof SUCCESSES)[number];

export type PlanProblem =
  | PlanRefusal
  | 'noBilling'
  | 'storeUnreachable'
  | 'paymentFailed'
  | 'otherStore'
  | 'alreadyPaid'
  | 'unreachable'
  | 'signedOut'
  | 'failed';

/** `open`: the purchase is stored, and goes on in the background. */
export type PlanOutcome =
  PlanSuccess | PlanProblem | 'open' | 'cancelled' | 'nothingToRestore';

export function isSuccess(outcome: PlanOutcome): outcome is PlanSuccess {
  return SUCCESSES.some(success => success === outcome);
}

export function problemOf(
  error: unknown,
  { crashes }: CloudContext,
): PlanProblem {
  if (error instanceof CloudError) {
    if (error.kind === 'unreachable' || error.kind === 'signedOut')
      return error.kind;
    const refusal =
      error.reason === 'noVerifier' ? error.reason : receiptRefusal(error);
    if (refusal) return refusal;
  }
  crashes.report(error);
  return 'failed';
}
