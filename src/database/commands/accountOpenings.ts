import { ALL_TIME, type Day } from '../../domain/calendar/days';
import { explainsDifference } from '../../domain/cash/balanceEntries';
import type { Tier } from '../../domain/plans/limits';
import type { AccountInput, Patch } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord } from '../putRecord';
import { getAccountOpening } from '../queries/accountOpenings';
import { findNextCount } from '../queries/drawer';
import type { Transaction } from '../transaction';
import { planBalanceEntry } from './balanceEntries';
import { saveAccount } from './catalog';
import { includeInCount } from './drawer';
import { takeEntryTimes } from './entries';

export interface OpeningInput {
  /** Negative for an overdraft or a card, and 0 for none. */
  amountMinor: number;
  date: Day;
}

/** Sets an account's opening balance and nothing else. A change leaves at most one entry. Returns the change in the amount. */
export async function setAccountOpening(
  tx: Transaction,
  accountId: string,
  changes: Partial<OpeningInput>,
): Promise<number> {
  const before = await getAccountOpening(tx, accountId);
  const { amountMinor = before.amountMinor, date = before.date } = changes;
  if (amountMinor === before.amountMinor && date === before.date) return 0;
  if (date !== before.date && date > tx.today) refuse('date', 'dateInFuture');

  const { createdAt, enteredAt } =
    before.entries[0] ?? (await takeEntryTimes(tx));
  const patches = await planBalanceEntry(
    tx,
    {
      reason: 'opening',
      accountId,
      date,
      signedMinor: amountMinor,
      createdAt,
      enteredAt,
    },
    before.entries,
  );
  for (const patch of patches) await editRecord(tx, 'entries', patch);
  return amountMinor - before.amountMinor;
}

/** Takes `changeMinor` of an opening balance out of the first count's difference, if that count already found the money. */
export async function includeOpeningInFirstCount(
  tx: Transaction,
  accountId: string,
  changeMinor: number,
): Promise<void> {
  if (changeMinor === 0) return;
  const firstCount = await findNextCount(tx, accountId, ALL_TIME.from);
  if (firstCount && explainsDifference(changeMinor, firstCount.differenceMinor))
    await includeInCount(tx, firstCount, changeMinor);
}

/** Saves the opening balance that the owner states. */
export async function saveAccountOpening(
  tx: Transaction,
  accountId: string,
  changes: Partial<OpeningInput>,
): Promise<void> {
  const changeMinor = await setAccountOpening(tx, accountId, changes);
  await includeOpeningInFirstCount(tx, accountId, changeMinor);
}

export async function saveAccountWithOpening(
  tx: Transaction,
  patch: Patch<AccountInput>,
  openingChanges: Partial<OpeningInput>,
  tier: Tier,
): Promise<void> {
  await saveAccount(tx, patch, tier);
  await saveAccountOpening(tx, patch.id, openingChanges);
}
