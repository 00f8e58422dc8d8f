import {
  type Book,
  getCollectionRange,
  getExisting,
  getStored,
  listParties,
  readQueue,
  type Transaction,
} from '../database';
import type { Repair } from '../database/editLog';
import { chosenCurrency, unsentJobId } from '../database/syncValues';
import { maxAmountMinor } from '../domain/money/amounts';
import { currencyOf } from '../domain/money/currencies';
import {
  BUSINESS_ID,
  convertEntryAmounts,
  type Entry,
} from '../domain/records';
import { newId } from '../domain/records/ids';
import { chunks } from '../utils/chunks';
import { amend } from './amend';
import { getForeignLimitCurrency, setChecks } from './consistencyChecks';
import type { Run } from './run';
import { wasWrittenHere } from './stamp';

const ENTRIES_PER_READ = 500;
/** A conflict that this sample misses is found by `repairCurrency`. */
const UNSENT_SAMPLE_SIZE = 50;

/** Entries were made in more than one currency. Sync stops until the owner chooses one. */
export class CurrencyConflictError extends Error {
  constructor(readonly currencies: string[]) {
    super(`The entries are in several currencies: ${currencies.join(', ')}`);
    this.name = 'CurrencyConflictError';
  }
}

function listCurrencies(entries: readonly Entry[]): string[] {
  const liveEntries = entries.filter(({ deleted }) => !deleted);
  return [...new Set(liveEntries.map(({ currency }) => currency))].sort();
}

/** Throws if `incoming` and this phone's unsent entries differ in currency, so that neither the phone nor the cloud holds both. */
export async function assertOneCurrency(
  tx: Transaction,
  incoming: readonly Entry[],
): Promise<void> {
  if (incoming.length === 0 || (await chosenCurrency.get(tx))) return;
  const queued = await readQueue(tx, 'unsent', {
    ...getCollectionRange('entries'),
    limit: UNSENT_SAMPLE_SIZE,
  });
  const unsent = queued.flatMap(item =>
    item.collection === 'entries' &&
    !item.record.deleted &&
    wasWrittenHere(item)
      ? [item.record]
      : [],
  );
  const currencies = listCurrencies(unsent.concat(incoming));
  if (unsent.length > 0 && currencies.length > 1)
    throw new CurrencyConflictError(currencies);
}

/** Returns the number that was typed for `amountMinor`, in minor units of `to`: rounded half up, and clamped to a valid amount. */
function getFaceValueMinor(
  amountMinor: number,
  from: string,
  to: string,
): number {
  const scaled = amountMinor * 10 ** currencyOf(to).decimals;
  const divisor = 10 ** currencyOf(from).decimals;
  const rounded = Math.floor((2 * scaled + divisor) / (2 * divisor));
  return Math.min(Math.max(rounded, 1), maxAmountMinor(to));
}

/** Gives each entry and credit limit in another currency the same number in `currency`. It is harmless to repeat. */
async function convertAmounts(run: Run, currency: string): Promise<void> {
  const { book } = run;
  const recordIds = await book.recordIds();
  await book.write(tx => unsentJobId.set(tx, newId()));
  await book.writeInBatches(recordIds.entries, async (tx, ids) => {
    for (const stored of await getExisting(tx, 'entries', ids)) {
      const entry = stored.record;
      if (entry.currency === currency) continue;
      const amounts = convertEntryAmounts(entry, amountMinor =>
        getFaceValueMinor(amountMinor, entry.currency, currency),
      );
      const repair = entry.deleted ? undefined : 'otherCurrency';
      await amend(tx, run, 'entries', stored, { currency, ...amounts }, repair);
    }
  });
  await book.writeInBatches(recordIds.parties, async (tx, ids) => {
    for (const party of await getExisting(tx, 'parties', ids)) {
      const from = getForeignLimitCurrency(party.record, currency);
      const { creditLimitMinor = 0 } = party.record;
      if (from)
        await amend(tx, run, 'parties', party, {
          creditLimitMinor: getFaceValueMinor(creditLimitMinor, from, currency),
          creditLimitCurrency: currency,
        });
    }
  });
}

async function readEntryCurrencies(book: Book): Promise<string[]> {
  const currencies = new Set<string>();
  for (const ids of chunks(
    (await book.recordIds()).entries,
    ENTRIES_PER_READ,
  )) {
    const entries = await book.read(tx => getExisting(tx, 'entries', ids));
    for (const code of listCurrencies(entries.map(({ record }) => record)))
      currencies.add(code);
  }
  return [...currencies].sort();
}

/** Gives the book `currency`, if that is defined, and queues a check of every credit limit. */
async function settleCurrency(
  tx: Transaction,
  run: Run,
  currency: string | undefined,
  repair: Repair,
): Promise<void> {
  const business = await getStored(tx, 'business', BUSINESS_ID);
  if (business && currency && currency !== business.record.currency)
    await amend(tx, run, 'business', business, { currency }, repair);
  await setChecks(tx, 'business', BUSINESS_ID, undefined);
  for (const { id, creditLimitMinor } of await listParties(tx))
    if (creditLimitMinor)
      await setChecks(tx, 'parties', id, { mismatch: true });
}

/** Gives the book the currency that the owner chose, or else that of its entries. Throws if they have several. */
export async function repairCurrency(run: Run): Promise<void> {
  const { book } = run;
  const chosen = await book.read(chosenCurrency.get);
  if (chosen) {
    // First, so that an entry saved during the conversion needs none.
    await book.write(tx => settleCurrency(tx, run, chosen, 'currencyChosen'));
    return convertAmounts(run, chosen);
  }

  const business = await book.read(tx =>
    getStored(tx, 'business', BUSINESS_ID),
  );
  if (!business?.marks?.checks) return;
  const currencies = await readEntryCurrencies(book);
  if (currencies.length > 1) throw new CurrencyConflictError(currencies);
  await book.write(tx =>
    settleCurrency(tx, run, currencies[0], 'currencyKept'),
  );
}
