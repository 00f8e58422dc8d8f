import type { Day } from '../../domain/calendar/days';
import type { Tier } from '../../domain/plans/limits';
import type { AccountInput, Patch } from '../../domain/records';
import { newId } from '../../domain/records/ids';
import { openingOf } from '../queries/cashFigures';
import type { Transaction } from '../transaction';
import { moveToBin } from './bin';
import { saveAccount } from './catalog';
import { saveEntry } from './entries';

export interface OpeningInput {
  /** 0 for none. */
  amountMinor: number;
  date: Day;
}

/** Merged books can hold several opening entries for one account. A change leaves just one. */
async function saveOpening(
  tx: Transaction,
  accountId: string,
  changes: Partial<OpeningInput>,
): Promise<void> {
  const { entries, amountMinor, date } = await openingOf(tx, accountId);
  const opening = { amountMinor, date, ...changes };
  if (opening.amountMinor === amountMinor && opening.date === date) return;
  const hasOpening = opening.amountMinor > 0;
  if (hasOpening)
    await saveEntry(tx, {
      ...opening,
      id: entries[0]?.id ?? newId(),
      kind: 'cash_in',
      reason: 'opening',
      accountId,
    });
  for (const { id } of entries.slice(hasOpening ? 1 : 0))
    await moveToBin(tx, 'entries', id);
}

export async function saveAccountWithOpening(
  tx: Transaction,
  patch: Patch<AccountInput>,
  openingChanges: Partial<OpeningInput>,
  tier: Tier,
): Promise<void> {
  // An opening balance is an entry, so it goes in while the account is active.
  if (patch.archived) await saveOpening(tx, patch.id, openingChanges);
  await saveAccount(tx, patch, tier);
  if (!patch.archived) await saveOpening(tx, patch.id, openingChanges);
}
