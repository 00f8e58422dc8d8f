import { getStored, putStored, type Transaction } from '../database';
import { LOGO_ID } from '../domain/records';
import type { Revision } from './cloud';
import type { Run } from './run';

/** Whether the rules accept `revision` only from an account with Premium. */
export function needsPremium({ collection }: Revision): boolean {
  return collection === 'logos';
}

/** Queues the logo again if the account's plan has changed since the rules refused it. */
export async function requeueAfterPlanChange(
  tx: Transaction,
  { head }: Run,
): Promise<void> {
  const logo = await getStored(tx, 'logos', LOGO_ID);
  if (
    logo?.syncState === 'conflict' &&
    logo.marks?.refusedPlanVersion !== head.planVersion
  )
    await putStored(tx, 'logos', { ...logo, syncState: 'local' });
}
