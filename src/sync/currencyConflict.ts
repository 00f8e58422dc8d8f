import {
  deferIndexUpdates,
  getStored,
  listParties,
  listStored,
  type Transaction,
} from '../database';
import type { Repair } from '../database/editLog';
import { chosenCurrency, unsentJobId } from '../database/syncValues';
import { maxAmountMinor } from '../domain/money/amounts';
import { currencyOf } from '../domain/money/currencies';
import { BUSINESS_ID, convertEntryAmounts } from '../domain/records';
import { newId } from '../domain/records/ids';
import { amend } from './amend';
import { getForeignLimitCurrency, setChecks } from './consistencyChecks';
import type { Run } from './run';

/** Entries were made in more than one currency. Sync stops until the owner chooses one. */
export class CurrencyConflictError extends Error {
  constructor(readonly currencies: string[]) {
    super(`The entries are in several currencies: ${currencies.join(', ')}`);
    this.name = 'CurrencyConflictError';
  }
}

async function listEntryCurrencies(tx: Transaction): Promise<string[]> {
  const currencies = (await listStored(tx, 'entries')).flatMap(({ record }) =>
    record.deleted ? [] : record.currency,
  );
  return [...new Set(currencies)].sort();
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
async function convertAmounts(
  tx: Transaction,
  run: Run,
  currency: string,
): Promise<void> {
  for (const stored of await listStored(tx, 'entries')) {
    const entry = stored.record;
    if (entry.currency === currency) continue;
    const amounts = convertEntryAmounts(entry, amountMinor =>
      getFaceValueMinor(amountMinor, entry.currency, currency),
    );
    const repair = entry.deleted ? undefined : 'otherCurrency';
    await amend(tx, run, 'entries', stored, { currency, ...amounts }, repair);
    unsentJobId.set(tx, newId());
  }
  for (const party of await listStored(tx, 'parties')) {
    const from = getForeignLimitCurrency(party.record, currency);
    const { creditLimitMinor = 0 } = party.record;
    if (!from) continue;
    await amend(tx, run, 'parties', party, {
      creditLimitMinor: getFaceValueMinor(creditLimitMinor, from, currency),
      creditLimitCurrency: currency,
    });
    unsentJobId.set(tx, newId());
  }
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

/**
 * Gives the book the currency that the owner chose, or else that of its entries. If they have several it
 * throws, which also aborts the transaction that brought them in.
 */
export async function repairCurrency(tx: Transaction, run: Run): Promise<void> {
  const chosen = await chosenCurrency.get(tx);
  if (chosen) {
    await settleCurrency(tx, run, chosen, 'currencyChosen');
    return deferIndexUpdates(tx, () => convertAmounts(tx, run, chosen));
  }

  const business = await getStored(tx, 'business', BUSINESS_ID);
  if (!business?.marks?.checks) return;
  const currencies = await listEntryCurrencies(tx);
  if (currencies.length > 1) throw new CurrencyConflictError(currencies);
  await settleCurrency(tx, run, currencies[0], 'currencyKept');
}
