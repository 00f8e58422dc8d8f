import type { Party, PartyInput, Patch } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord } from '../putRecord';
import { getBusiness } from '../queries/business';
import { isPartyTypeFixed } from '../queries/parties';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { skipStoppedDays } from './repeats';

/** As `editRecord`, but first skips the days for which the party's repeats have been stopped. */
export async function editParty(
  tx: Transaction,
  patch: Patch<Party>,
): Promise<Party> {
  await skipStoppedDays(tx, 'parties', patch.id);
  return editRecord(tx, 'parties', patch);
}

export async function saveParty(
  tx: Transaction,
  patch: Patch<PartyInput>,
): Promise<Party> {
  const before = await getRecord(tx, 'parties', patch.id);
  if (before?.deleted) refuse('record', 'partyInBin');
  if (
    before &&
    patch.type &&
    before.type !== patch.type &&
    (await isPartyTypeFixed(tx, patch.id))
  )
    refuse('type', 'partyTypeFixed');
  const hasNewLimit =
    'creditLimitMinor' in patch &&
    patch.creditLimitMinor !== before?.creditLimitMinor;
  return editParty(tx, {
    ...(!before && { createdAt: tx.nowMs, archived: false, deleted: false }),
    ...patch,
    ...(hasNewLimit && {
      creditLimitCurrency: patch.creditLimitMinor
        ? (await getBusiness(tx))?.currency
        : undefined,
    }),
  });
}

export async function archiveParty(
  tx: Transaction,
  id: string,
  archived: boolean,
): Promise<Party> {
  await requireRecord(tx, 'parties', id);
  return editParty(tx, { id, archived });
}
