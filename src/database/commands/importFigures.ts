import type { Day } from '../../domain/calendar/days';
import type { Drawer } from '../../domain/cash/balanceEntries';
import { partyEffectMinor } from '../../domain/ledger/postings';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { newId } from '../../domain/records/ids';
import { editRecord } from '../putRecord';
import { getAccountOpening } from '../queries/accountOpenings';
import { getDifferenceMinor } from '../queries/drawer';
import {
  findPartyOpening,
  type Holder,
  type OpeningChange,
} from '../queries/imports';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { setAccountOpening } from './accountOpenings';
import { moveToBin } from './bin';
import { findNamesake } from './catalog';
import { includeInCount } from './drawer';
import { saveEntry } from './entries';

// An import's changes to the book's opening balances and drawer differences, and their reversal.

/** Money that a drawer count already booked as its difference. */
export interface CountChange extends Drawer {
  effectMinor: number;
}

/** A change with the figure that it started from. A party's `newEntryId` is that of the entry that was changed. */
export type Applied<Change> = Change & { previousMinor: number };

/** Decides whether a figure still holds an import's `changeMinor`, given its whole change since before the import. */
export type ReversalTest = (
  changeMinor: number,
  totalChangeMinor: number,
) => boolean;

async function getOpeningMinor(
  tx: Transaction,
  holder: Holder,
): Promise<number> {
  if ('accountId' in holder)
    return (await getAccountOpening(tx, holder.accountId)).amountMinor;
  const entry = await getRecord(tx, 'entries', holder.newEntryId);
  return entry && !entry.deleted ? partyEffectMinor(entry) : 0;
}

/** A party's entry comes back from the bin under its own id, with its due date and the allocations to it. */
async function setOpening(
  tx: Transaction,
  holder: Holder,
  amountMinor: number,
  date: Day,
): Promise<unknown> {
  if ('accountId' in holder)
    return setAccountOpening(tx, holder.accountId, { amountMinor, date });
  const { partyId, newEntryId: id } = holder;
  if ((await getRecord(tx, 'parties', partyId))?.deleted) return undefined;
  if (amountMinor === 0) return moveToBin(tx, 'entries', id);
  const before = await getRecord(tx, 'entries', id);
  if (before?.deleted)
    await editRecord(tx, 'entries', {
      id,
      deleted: false,
      deletedAt: undefined,
    });
  return saveEntry(tx, {
    id,
    partyId,
    kind: amountMinor > 0 ? 'credit' : 'payment',
    reason: 'opening',
    amountMinor: Math.abs(amountMinor),
    accountId: before?.accountId ?? MAIN_CASH_ID,
    date: before?.dueDate && before.dueDate < date ? before.dueDate : date,
  });
}

/** Returns a party's holder with the id of its opening balance or, if it has none, with an id that no other entry has. */
async function chooseEntry(tx: Transaction, holder: Holder): Promise<Holder> {
  if ('accountId' in holder) return holder;
  const { partyId } = holder;
  const opening = await findPartyOpening(tx, partyId);
  if (opening) return { partyId, newEntryId: opening.id };
  const other = await getRecord(tx, 'entries', holder.newEntryId);
  const isTaken = other && (!other.deleted || other.partyId !== partyId);
  return isTaken ? { partyId, newEntryId: newId() } : holder;
}

/** Returns `id`, or the id of the older account of the same name that sync replaced it with. */
async function resolveAccountId(tx: Transaction, id: string): Promise<string> {
  const account = await getRecord(tx, 'accounts', id);
  if (!account?.deleted) return id;
  return (await findNamesake(tx, 'accounts', account))?.id ?? id;
}

/** Returns whoever has the opening balance now, after any merge of ledgers or accounts. */
async function resolveHolder(tx: Transaction, holder: Holder): Promise<Holder> {
  if ('accountId' in holder)
    return { accountId: await resolveAccountId(tx, holder.accountId) };
  const entry = await getRecord(tx, 'entries', holder.newEntryId);
  return { ...holder, partyId: entry?.partyId ?? holder.partyId };
}

export async function changeOpening(
  tx: Transaction,
  change: OpeningChange,
): Promise<Applied<OpeningChange>> {
  const holder = await chooseEntry(tx, change.holder);
  const previousMinor = await getOpeningMinor(tx, holder);
  await setOpening(tx, holder, previousMinor + change.deltaMinor, change.date);
  return { ...change, holder, previousMinor };
}

export async function revertOpening(
  tx: Transaction,
  applied: Applied<OpeningChange>,
  needsReversal: ReversalTest,
): Promise<void> {
  const { deltaMinor, previousMinor, previousDate = applied.date } = applied;
  const holder = await resolveHolder(tx, applied.holder);
  const currentMinor = await getOpeningMinor(tx, holder);
  // What the import added to an opening balance was deleted with it.
  const isGone = currentMinor === 0 && previousMinor * deltaMinor >= 0;
  if (!isGone && needsReversal(deltaMinor, currentMinor - previousMinor))
    await setOpening(tx, holder, currentMinor - deltaMinor, previousDate);
}

export async function changeCount(
  tx: Transaction,
  change: CountChange,
): Promise<Applied<CountChange>> {
  const previousMinor = await getDifferenceMinor(tx, change);
  await includeInCount(tx, change, change.effectMinor);
  return { ...change, previousMinor };
}

export async function revertCount(
  tx: Transaction,
  { accountId, date, effectMinor, previousMinor }: Applied<CountChange>,
  needsReversal: ReversalTest,
): Promise<void> {
  const drawer = { accountId: await resolveAccountId(tx, accountId), date };
  const currentMinor = await getDifferenceMinor(tx, drawer);
  if (needsReversal(-effectMinor, currentMinor - previousMinor))
    await includeInCount(tx, drawer, -effectMinor);
}
