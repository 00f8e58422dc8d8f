import type { Attachment, Entry, Party } from '../../domain/records';
import { entryCounts } from '../../domain/records/bin';
import { attachmentIdsByEntry } from '../derived/entryAttachments';
import { getListed, getManyStored, getRecord, type SyncState } from '../stored';
import type { Transaction } from '../transaction';

/** An entry with what a list shows beside it. */
export interface EntryLine {
  entry: Entry;
  syncState: SyncState;
  party?: Party;
  photos: number;
}

export async function entryLines(
  tx: Transaction,
  ids: readonly string[],
): Promise<EntryLine[]> {
  const [stored, photos] = await Promise.all([
    getListed(
      tx,
      ids.map(id => ({ collection: 'entries', id })),
    ),
    attachmentIdsByEntry.getMany(tx, ids),
  ]);
  const partyIds = [
    ...new Set(stored.flatMap(({ record }) => record.partyId ?? [])),
  ];
  const parties = new Map(
    (await getManyStored(tx, 'parties', partyIds)).map(party => [
      party?.record.id,
      party?.record,
    ]),
  );
  return stored.map(({ record, syncState }, index) => ({
    entry: record,
    syncState,
    party: parties.get(record.partyId),
    photos: photos[index]?.length ?? 0,
  }));
}

/** Returns the entry unless it is in the bin, alone or with its party. */
export async function findLiveEntry(
  tx: Transaction,
  id: string | undefined,
): Promise<Entry | undefined> {
  const entry = await getRecord(tx, 'entries', id);
  const party = await getRecord(tx, 'parties', entry?.partyId);
  return entry && entryCounts(entry, party) ? entry : undefined;
}

/** An entry's photos, in the order in which they were added. */
export async function listAttachments(
  tx: Transaction,
  entryId: string,
): Promise<Attachment[]> {
  const [ids = []] = await attachmentIdsByEntry.getMany(tx, [entryId]);
  const stored = await getListed(
    tx,
    ids.map(id => ({ collection: 'attachments', id })),
  );
  return stored
    .map(({ record }) => record)
    .sort((a, b) => a.createdAt - b.createdAt);
}

/** The versions that this phone held before the present one, oldest first. */
export async function earlierVersions(
  tx: Transaction,
  entryId: string,
): Promise<readonly Entry[]> {
  return (await tx.get<Entry[]>(tx.keys.versions(entryId))) ?? [];
}
