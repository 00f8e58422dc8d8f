import {
  admitEntry,
  type Book,
  checkRoomForAccount,
  closeDay,
  findNamesake,
  getRecord,
  isInUse,
  isPartyTypeFixed,
  putStored,
  readQueue,
  replaceRecord,
  requireRecord,
  type Stored,
  type Transaction,
} from '../database';
import { updateCountForEntry } from '../database/commands/differenceEdits';
import { addToEditLog, getLogLine, removeLogLine } from '../database/editLog';
import { findMergeTarget } from '../database/queries/partyRecords';
import type { Tier } from '../domain/plans/limits';
import { copyCloudFields, type Entry, type Version } from '../domain/records';
import { refuse } from '../domain/records/refusal';
import { meaningfulDifferences } from './resolve';

/** An entry of a party that was merged goes to the ledger that it was merged into. */
async function adaptEntry(tx: Transaction, entry: Entry): Promise<Entry> {
  const party = await getRecord(tx, 'parties', entry.partyId);
  const target = party?.deleted
    ? ((await findMergeTarget(tx, party.id)) ?? refuse('record', 'partyInBin'))
    : undefined;
  const adapted = target ? { ...entry, partyId: target.id } : entry;
  if (!adapted.deleted) await admitEntry(tx, adapted);
  return adapted;
}

/** An old version, held to the rules that the book has come under since. */
async function adaptVersion(
  tx: Transaction,
  { collection, record }: Version,
  tier: Tier,
): Promise<Stored['record']> {
  switch (collection) {
    case 'business': {
      const { currency } = await requireRecord(tx, collection, record.id);
      return { ...record, currency };
    }
    case 'parties': {
      const { type } = await requireRecord(tx, collection, record.id);
      const isFixed = await isPartyTypeFixed(tx, record.id);
      return isFixed ? { ...record, type } : record;
    }
    case 'accounts':
    case 'categories':
      if (record.deleted)
        return (await isInUse(tx, collection, record.id))
          ? refuse('record', 'inUse')
          : record;
      if (await findNamesake(tx, collection, record))
        refuse('record', 'namesakeInBook');
      if (collection === 'accounts' && !record.archived)
        await checkRoomForAccount(tx, record.id, tier);
      return record;
    case 'counts':
      return record.deleted
        ? record
        : closeDay(tx, record, record.countedMinor);
    case 'entries':
      return adaptEntry(tx, record);
    default:
      return record;
  }
}

/** Makes a version in the edit log the current one, as a new edit. The one that it replaces takes its place in the log. */
export async function putBack(
  tx: Transaction,
  lineId: string,
  tier: Tier,
): Promise<void> {
  const line = (await getLogLine(tx, lineId)) ?? refuse('record', 'notFound');
  const { collection } = line;
  const before = await requireRecord(tx, collection, line.record.id);
  const version = copyCloudFields(
    collection,
    await adaptVersion(tx, line, tier),
    before,
  );
  const after = await replaceRecord(
    tx,
    collection,
    version.deleted ? { ...version, deletedAt: tx.nowMs } : version,
  );
  if (collection === 'entries')
    await updateCountForEntry(tx, before as Entry, after as Entry);
  await removeLogLine(tx, line);
  if (meaningfulDifferences(collection, before, after).length > 0)
    await addToEditLog(tx, 'swapped', collection, before);
}

/** Queues every refused record again. */
export async function requeueRefused(book: Book): Promise<void> {
  const requeueSome = async (tx: Transaction): Promise<number> => {
    const refused = await readQueue(tx, 'refused', { limit: 50 });
    for (const { collection, record, marks } of refused)
      await putStored(tx, collection, { record, marks, syncState: 'local' });
    return refused.length;
  };
  while (await book.write(requeueSome));
}
