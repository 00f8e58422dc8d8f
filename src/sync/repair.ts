import { getListed, getStored, type Transaction } from '../database';
import {
  currencyInDoubt,
  type PartyDoubt,
  partyDoubts,
  partyPostings,
} from '../database/syncValues';
import { chunks } from '../utils/chunks';
import { currencyOf } from '../domain/money/currencies';
import { maxAmountMinor } from '../domain/money/amounts';
import {
  BUSINESS_ID,
  convertEntryAmounts,
  type Entry,
  type Party,
} from '../domain/records';
import { amend, idFrom } from './amend';
import { reconcileCounts } from './drawerCounts';
import type { Run } from './run';

const OUT_OF_BIN = { deleted: false, deletedAt: undefined };

/** Whether this phone wrote an entry that was not yet in the cloud when the party was deleted. */
async function hasLaterEntry(tx: Transaction, party: Party): Promise<boolean> {
  const postings = await partyPostings(tx, party.id);
  const entries = await getListed(
    tx,
    postings.map(({ id }) => ({ collection: 'entries', id })),
  );
  return entries.some(
    ({ syncState, marks }) =>
      syncState !== 'synced' || (marks?.sentAtMs ?? 0) > party.updatedAt,
  );
}

async function repairDeletion(
  tx: Transaction,
  run: Run,
  [partyId, why, editId]: PartyDoubt,
): Promise<void> {
  const party = await getStored(tx, 'parties', partyId);
  if (!party?.record.deleted) return;
  const isSameDeletion = party.record.editId === editId;
  const deletedHere = party.syncState !== 'synced';
  const comesBack =
    why === 'unseenEntry'
      ? isSameDeletion
      : !deletedHere && (await hasLaterEntry(tx, party.record));
  if (comesBack)
    await amend(tx, run, 'parties', party, OUT_OF_BIN, 'partyBack');
}

/** A party takes the type under which its entries were made. With entries of both types it becomes two parties. */
async function repairType(run: Run, partyId: string): Promise<void> {
  const split = await run.book.write(async tx => {
    const party = await getStored(tx, 'parties', partyId);
    const postings = await partyPostings(tx, partyId);
    const strays = postings.filter(
      ({ partyType }) => partyType !== party?.record.type,
    );
    const type = strays[0]?.partyType;
    if (!party || !type) return;
    if (strays.length === postings.length) {
      await amend(tx, run, 'parties', party, { type }, 'typeKept');
      return;
    }
    const id = idFrom(partyId, type);
    const twin = await getStored(tx, 'parties', id);
    const copy = { record: party.record, syncState: 'local' } as const;
    if (!twin)
      await amend(tx, run, 'parties', copy, { id, type }, 'partySplit');
    else if (twin.record.deleted && !party.record.deleted)
      await amend(tx, run, 'parties', twin, OUT_OF_BIN, 'partyBack');
    return { twinId: id, type, strays };
  });
  if (!split) return;

  await run.book.writeInBatches(split.strays, async (tx, batch) => {
    for (const { id } of batch) {
      const entry = await getStored(tx, 'entries', id);
      if (
        entry?.record.partyId === partyId &&
        entry.record.partyType === split.type
      )
        await amend(tx, run, 'entries', entry, { partyId: split.twinId });
    }
  });
}

/** The number that was typed for `amountMinor` of `entry`, in minor units of `currency`: rounded half up, and clamped to a valid amount. */
function getFaceValueMinor(
  amountMinor: number,
  entry: Entry,
  currency: string,
): number {
  const scaled = amountMinor * 10 ** currencyOf(currency).decimals;
  const divisor = 10 ** currencyOf(entry.currency).decimals;
  const rounded = Math.floor((2 * scaled + divisor) / (2 * divisor));
  return Math.min(Math.max(rounded, 1), maxAmountMinor(currency));
}

/** The book takes the currency of most of its entries. The others change to it at face value, since a shop trades in one currency. */
async function repairCurrency(run: Run): Promise<void> {
  const { book } = run;
  const placesOf = (ids: string[]) =>
    ids.map(id => ({ collection: 'entries' as const, id }));
  const idsByCurrency: Record<string, string[]> = {};
  for (const ids of chunks((await book.recordIds()).entries, 500)) {
    const entries = await book.read(tx => getListed(tx, placesOf(ids)));
    for (const { record } of entries)
      if (!record.deleted)
        (idsByCurrency[record.currency] ??= []).push(record.id);
  }

  const countOf = (code: string): number => idsByCurrency[code]?.length ?? 0;
  const kept = await book.write(async tx => {
    const business = await getStored(tx, 'business', BUSINESS_ID);
    if (!business) return;
    const currency = Object.keys(idsByCurrency).reduce(
      (most, code) => (countOf(code) > countOf(most) ? code : most),
      business.record.currency,
    );
    if (currency !== business.record.currency)
      await amend(tx, run, 'business', business, { currency }, 'currencyKept');
    return currency;
  });
  if (!kept) return;

  const otherIds = Object.entries(idsByCurrency).flatMap(([code, ids]) =>
    code === kept ? [] : ids,
  );
  await book.writeInBatches(otherIds, async (tx, ids) => {
    for (const entry of await getListed(tx, placesOf(ids))) {
      // The user may have edited or deleted it since it was counted.
      if (entry.record.deleted || entry.record.currency === kept) continue;
      const changes = {
        currency: kept,
        ...convertEntryAmounts(entry.record, amountMinor =>
          getFaceValueMinor(amountMinor, entry.record, kept),
        ),
      };
      await amend(tx, run, 'entries', entry, changes, 'otherCurrency');
    }
  });
  await book.write(tx => currencyInDoubt.set(tx, undefined));
}

/** Mends what two phones' edits, each right by itself, have made wrong together. */
export async function repair(run: Run): Promise<void> {
  const { book } = run;
  const doubts = await book.read(tx => partyDoubts(tx).range());
  // Deletions come first: mending a type makes a new version, which is no longer the deletion in doubt.
  for (const doubt of doubts.filter(([, why]) => why !== 'type'))
    await book.write(async tx => {
      await repairDeletion(tx, run, doubt);
      await partyDoubts(tx).remove(doubt);
    });
  for (const doubt of doubts.filter(([, why]) => why === 'type')) {
    await repairType(run, doubt[0]);
    await book.write(tx => partyDoubts(tx).remove(doubt));
  }
  if (await book.read(currencyInDoubt.get)) await repairCurrency(run);
  await reconcileCounts(run);
}
