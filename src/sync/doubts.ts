import {
  getBusiness,
  getStored,
  isCurrencyFixed,
  isPartyTypeFixed,
  type Transaction,
} from '../database';
import { addPartyDoubt, currencyInDoubt } from '../database/syncValues';
import {
  type Business,
  type Collection,
  type Entry,
  getOwner,
  type Party,
  type Records,
} from '../domain/records';

async function doubtBusiness(
  tx: Transaction,
  before: Business | undefined,
  after: Business,
): Promise<void> {
  if (before?.currency !== after.currency && (await isCurrencyFixed(tx)))
    currencyInDoubt.set(tx, true);
}

async function doubtParty(
  tx: Transaction,
  before: Party | undefined,
  { id, type, deleted, editId }: Party,
): Promise<void> {
  if (before?.type !== type && (await isPartyTypeFixed(tx, id)))
    await addPartyDoubt(tx, [id, 'type', editId]);
  if (deleted && before?.deleted === false)
    await addPartyDoubt(tx, [id, 'deletedElsewhere', editId]);
}

async function doubtEntry(
  tx: Transaction,
  before: Entry | undefined,
  after: Entry,
): Promise<void> {
  if (after.deleted) return;
  if (after.currency !== (await getBusiness(tx))?.currency)
    currencyInDoubt.set(tx, true);

  const party =
    after.partyId && (await getStored(tx, 'parties', after.partyId));
  if (!party) return;
  const { id, type, deleted, editId } = party.record;
  if (type !== after.partyType) await addPartyDoubt(tx, [id, 'type', editId]);
  // Only the phone that deleted a party knows which entries it had seen. So a restore's deletions stand.
  const editedHere = party.syncState !== 'synced' || party.marks?.sentAtMs;
  if (deleted && editedHere && before?.partyId !== id)
    await addPartyDoubt(tx, [id, 'unseenEntry', editId]);
}

const DOUBTERS: {
  [C in Collection]?: (
    tx: Transaction,
    before: Records[C] | undefined,
    after: Records[C],
  ) => Promise<void>;
} = { business: doubtBusiness, parties: doubtParty, entries: doubtEntry };

/** Notes, in the same write as a record, that it may not fit the rest of the book. */
export async function noteDoubts<C extends Collection>(
  tx: Transaction,
  collection: C,
  before: Records[C] | undefined,
  after: Records[C],
): Promise<void> {
  await DOUBTERS[collection]?.(tx, before, after);
}

/** Reads in one call the owners, such as entries' parties, that would otherwise be read one by one. */
export async function prefetchOwners(
  tx: Transaction,
  versions: readonly { collection: Collection; record: Records[Collection] }[],
): Promise<void> {
  const owners = versions.flatMap(
    ({ collection, record }) => getOwner(collection, record) ?? [],
  );
  await Promise.all(
    owners.map(({ collection, id }) => getStored(tx, collection, id)),
  );
}
