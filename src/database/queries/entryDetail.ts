import { entryCounts } from '../../domain/records/bin';
import type { Entry, MessageLanguage } from '../../domain/records';
import { getRecord, getStored, type SyncState } from '../stored';
import type { Transaction } from '../transaction';
import { getSettings } from './business';
import { earlierVersions } from './entries';
import { type EntryCover, getEntryCover } from './entryCover';
import { getPartyDetail, type PartyDetail } from './parties';

export interface EntryVersion {
  entry: Entry;
  partyName?: string;
}

export interface EntryDetail {
  entry: Entry;
  syncState: SyncState;
  party?: PartyDetail;
  /** Absent for an entry with no party. */
  cover?: EntryCover;
  /** The shop's usual language for messages. */
  messageLanguage?: MessageLanguage;
  /** Oldest first. */
  versions: EntryVersion[];
}

/** Absent while the entry is in the bin, on its own or with its party. */
export async function getEntryDetail(
  tx: Transaction,
  entryId: string,
): Promise<EntryDetail | undefined> {
  const [stored, earlier, cover, settings] = await Promise.all([
    getStored(tx, 'entries', entryId),
    earlierVersions(tx, entryId),
    getEntryCover(tx, entryId),
    getSettings(tx),
  ]);
  if (!stored) return undefined;
  const { record, syncState } = stored;
  const party = await getPartyDetail(tx, record.partyId);
  if (!entryCounts(record, await getRecord(tx, 'parties', record.partyId)))
    return undefined;
  const versions = earlier.map(async entry => ({
    entry,
    partyName: (await getRecord(tx, 'parties', entry.partyId))?.name,
  }));
  return {
    entry: record,
    syncState,
    party,
    cover,
    messageLanguage: settings?.reminderLanguage,
    versions: await Promise.all(versions),
  };
}
