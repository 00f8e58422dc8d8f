import {
  getBusiness,
  getCollectionRange,
  getExisting,
  getStored,
  listQueuedRefs,
  readPartyPostings,
  type Stored,
  type Transaction,
} from '../database';
import { findEntryIds } from '../database/queries/partyRecords';
import type { PartyType } from '../domain/records';
import { amend, idFrom, OUT_OF_BIN } from './amend';
import {
  getForeignLimitCurrency,
  setChecks,
  wasUnseenAt,
} from './consistencyChecks';
import { queueCountsOfParty } from './drawerCounts';
import type { Run } from './run';

/** The entries of a party that belong to its twin of the other type. */
interface Split {
  twinId: string;
  type: PartyType;
  entryIds: string[];
}

/** Whether a deleted party's ledger differs from the one that its deleter saw. */
async function hasUnseenChange(
  tx: Transaction,
  party: Stored<'parties'>,
): Promise<boolean> {
  const { id, updatedAt } = party.record;
  const { unseenChange, deletedElsewhere } = party.marks?.checks ?? {};
  if ((await readPartyPostings(tx, id, 1)).length === 0) return false;
  if (unseenChange) return true;
  if (!deletedElsewhere) return false;
  const entries = await getExisting(tx, 'entries', await findEntryIds(tx, id));
  return entries.some(entry => wasUnseenAt(entry, updatedAt));
}

async function restoreParty(
  tx: Transaction,
  run: Run,
  before: Stored<'parties'>,
): Promise<void> {
  await amend(tx, run, 'parties', before, OUT_OF_BIN, 'partyBack');
  const after = await getStored(tx, 'parties', before.record.id);
  if (after) await queueCountsOfParty(tx, run, { before, after });
}

async function repairDeletion(
  tx: Transaction,
  run: Run,
  partyId: string,
): Promise<void> {
  const party = await getStored(tx, 'parties', partyId);
  if (party?.record.deleted && (await hasUnseenChange(tx, party)))
    await restoreParty(tx, run, party);
}

async function removeForeignLimit(
  tx: Transaction,
  run: Run,
  partyId: string,
): Promise<void> {
  const party = await getStored(tx, 'parties', partyId);
  const currency = (await getBusiness(tx))?.currency;
  if (!party || !getForeignLimitCurrency(party.record, currency)) return;
  const changes = {
    creditLimitMinor: undefined,
    creditLimitCurrency: undefined,
  };
  await amend(tx, run, 'parties', party, changes, 'limitRemoved');
}

/** Gives a party the type under which its entries were made. With entries of both types it gets a twin. */
async function repairType(
  tx: Transaction,
  run: Run,
  partyId: string,
): Promise<Split | undefined> {
  const party = await getStored(tx, 'parties', partyId);
  if (!party?.marks?.checks?.mismatch) return undefined;
  const postings = await readPartyPostings(tx, partyId);
  const mismatched = postings.filter(
    ({ partyType }) => partyType !== party.record.type,
  );
  const type = mismatched[0]?.partyType;
  if (!type) return undefined;
  if (mismatched.length === postings.length) {
    await amend(tx, run, 'parties', party, { type }, 'typeKept');
    return undefined;
  }

  const twinId = idFrom(partyId, type);
  const twin = await getStored(tx, 'parties', twinId);
  const copy = { record: party.record, syncState: 'local' } as const;
  if (!twin)
    await amend(tx, run, 'parties', copy, { id: twinId, type }, 'partySplit');
  else if (twin.record.deleted && !party.record.deleted)
    await restoreParty(tx, run, twin);
  // The twin's own type may have been changed since an earlier split.
  if (twin) await setChecks(tx, 'parties', twinId, { mismatch: true });
  return { twinId, type, entryIds: mismatched.map(({ id }) => id) };
}

async function repairParty(run: Run, partyId: string): Promise<void> {
  const { book } = run;
  const split = await book.write(async tx => {
    // First, so that a twin is not created in the bin.
    await repairDeletion(tx, run, partyId);
    await removeForeignLimit(tx, run, partyId);
    const pendingSplit = await repairType(tx, run, partyId);
    if (!pendingSplit) await setChecks(tx, 'parties', partyId, undefined);
    return pendingSplit;
  });
  if (!split) return;

  await book.writeInBatches(split.entryIds, async (tx, ids) => {
    for (const entry of await getExisting(tx, 'entries', ids))
      if (
        entry.record.partyId === partyId &&
        entry.record.partyType === split.type
      )
        await amend(tx, run, 'entries', entry, { partyId: split.twinId });
  });
  await book.write(tx => setChecks(tx, 'parties', partyId, undefined));
}

/** Runs the pending consistency checks of every party. */
export async function repairParties(run: Run): Promise<void> {
  const range = getCollectionRange('parties');
  for (;;) {
    const refs = await run.book.read(tx => listQueuedRefs(tx, 'checks', range));
    if (refs.length === 0) return;
    for (const { id } of refs) await repairParty(run, id);
  }
}
