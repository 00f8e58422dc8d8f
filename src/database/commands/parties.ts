import type { Party, PartyInput } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord } from '../putRecord';
import { isPartyTypeFixed } from '../queries/parties';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';

export async function saveParty(
  tx: Transaction,
  input: PartyInput,
): Promise<Party> {
  const before = await getRecord(tx, 'parties', input.id);
  if (before?.deleted) refuse('record', 'partyInBin');
  if (
    before &&
    before.type !== input.type &&
    (await isPartyTypeFixed(tx, input.id))
  )
    refuse('type', 'partyTypeFixed');
  return editRecord(tx, 'parties', {
    ...input,
    createdAt: before?.createdAt ?? tx.nowMs,
    archived: before?.archived ?? false,
    deleted: false,
  });
}

export async function archiveParty(
  tx: Transaction,
  id: string,
  archived: boolean,
): Promise<Party> {
  return editRecord(tx, 'parties', {
    ...(await requireRecord(tx, 'parties', id)),
    archived,
  });
}
