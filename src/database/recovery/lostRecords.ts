import type { Posting } from '../../domain/ledger/postings';
import type { RecordRef } from '../../domain/records';
import { bookValue } from '../localValues';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';

/** A record that was missing or unparsable at a rebuild. */
export interface LostRecord extends RecordRef {
  /** What the indexes knew of an entry, so that the owner can enter it again. */
  posting?: Posting;
  /** It had a change that the cloud lacks, so the cloud's version does not make up for it. */
  wasUnsent: boolean;
  /** Sync has asked the cloud for it. */
  wasRequested?: boolean;
}

export interface DamageReport {
  lostRecords: LostRecord[];
  /** More was lost than `lostRecords` lists: too many records, or part of an interrupted change's journal. */
  hasUnlistedLoss?: boolean;
}

/** Stays until sync has fetched everything again, or the owner dismisses it. */
export const damageReport = bookValue<DamageReport>('damage');

export async function hasUnresolvedDamage(tx: Transaction): Promise<boolean> {
  const report = await damageReport.get(tx);
  return Boolean(report?.hasUnlistedLoss || report?.lostRecords.length);
}

/** Whether sync has yet to ask the cloud for a lost record. */
export async function hasUnrequestedLoss(tx: Transaction): Promise<boolean> {
  const lostRecords = (await damageReport.get(tx))?.lostRecords ?? [];
  return lostRecords.some(({ wasRequested }) => !wasRequested);
}

export interface LostRecordLine extends LostRecord {
  /** The name of the party that the record is, or that it belongs to. */
  partyName?: string;
  /** The book has an earlier version from the cloud, or a placeholder. */
  hasSubstitute: boolean;
}

export async function listLostRecords(
  tx: Transaction,
): Promise<LostRecordLine[]> {
  const lostRecords = (await damageReport.get(tx))?.lostRecords ?? [];
  return Promise.all(
    lostRecords.map(async lost => {
      const partyId =
        lost.collection === 'parties' ? lost.id : lost.posting?.partyId;
      const [party, substitute] = await Promise.all([
        getRecord(tx, 'parties', partyId),
        getRecord(tx, lost.collection, lost.id),
      ]);
      return {
        ...lost,
        partyName: party?.name,
        hasSubstitute: substitute !== undefined,
      };
    }),
  );
}

/** Records the cloud's answer for `ref`. A record that came back with nothing lost leaves the report. */
export async function markRequested(
  tx: Transaction,
  ref: RecordRef,
  wasFetched: boolean,
): Promise<void> {
  const report = await damageReport.get(tx);
  if (!report) return;
  const lostRecords = report.lostRecords.flatMap(lost => {
    if (lost.collection !== ref.collection || lost.id !== ref.id) return [lost];
    return wasFetched && !lost.wasUnsent
      ? []
      : [{ ...lost, wasRequested: true }];
  });
  damageReport.set(tx, { ...report, lostRecords });
}
