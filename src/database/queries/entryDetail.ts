import { entryCounts } from '../../domain/records/bin';
import type { Entry, Language } from '../../domain/records';
import { getRecord, getStored, type SyncState } from '../stored';
import type { Transaction } from '../transaction';
import { getSettings } from './business';
import { earlierVersions } from './entries';
import { getPartyDetail, type PartyDetail } from './parties';

export interface EntryVersion {
  entry: Entry;
  partyName?: string;
}

export interface EntryDetail {
  entry: Entry;
  syncState: SyncState;
  party?: PartyDetail;
  /** The payment or discount that was saved in the same transaction as `entry`. */
  pair?: Entry;
  /** The language of the last message to a customer. */
  messageLanguage?: Language;
  /** Oldest first. */
  versions: EntryVersion[];
}

/** Absent while the entry is in the bin, on its own or with its party. */
export async function getEntryDetail(
  tx: Transaction,
  entryId: string,
  pairId?: string,
): Promise<EntryDetail | undefined> {
  const [stored, earlier, pair, settings] = await Promise.all([
    getStored(tx, 'entries', entryId),
    earlierVersions(tx, entryId),
    getRecord(tx, 'entries', pairId),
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
    pair,
    messageLanguage: settings?.reminderLanguage,
    versions: await Promise.all(versions),
  };
}
