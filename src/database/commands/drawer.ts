import { addDays } from '../../domain/calendar/days';
import { type Drawer, getCountId } from '../../domain/cash/balanceEntries';
import { countDifferenceMinor } from '../../domain/cash/drawer';
import type { Count } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord } from '../putRecord';
import {
  findNextCount,
  getCount,
  getDifferenceMinor,
  getDrawerDay,
  listDifferenceEntries,
  listLaterOpenings,
} from '../queries/drawer';
import { requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { planBalanceEntry } from './balanceEntries';
import { takeEntryTimes } from './entries';

/** Sets a drawer's difference, on its entry and on its count. The entry moves to the end of its day. */
async function setDifference(
  tx: Transaction,
  { accountId, date }: Drawer,
  differenceMinor: number,
): Promise<void> {
  const drawer = { accountId, date };
  const count = await getCount(tx, drawer);
  if (count) await editRecord(tx, 'counts', { id: count.id, differenceMinor });
  const patches = await planBalanceEntry(
    tx,
    {
      ...drawer,
      ...(await takeEntryTimes(tx)),
      reason: 'count',
      signedMinor: differenceMinor,
    },
    await listDifferenceEntries(tx, drawer),
  );
  for (const patch of patches) await editRecord(tx, 'entries', patch);
}

/** Takes `effectMinor` out of a drawer's difference, so that a change before the count leaves the counted balance as it is. */
export async function includeInCount(
  tx: Transaction,
  drawer: Drawer,
  effectMinor: number,
): Promise<void> {
  const differenceMinor = await getDifferenceMinor(tx, drawer);
  await setDifference(tx, drawer, differenceMinor - effectMinor);
}

/** Stores a count, and makes the account close that day at `countedMinor`. The next count, if there is one, stays true. */
export async function closeDay(
  tx: Transaction,
  drawer: Drawer,
  countedMinor: number,
): Promise<Count> {
  const { accountId, date } = drawer;
  if (date > tx.today) refuse('date', 'dateInFuture');
  const account = await requireRecord(tx, 'accounts', accountId);
  if (account.archived || account.deleted)
    refuse('accountId', 'accountArchived');

  for (const { id } of await listLaterOpenings(tx, drawer))
    await editRecord(tx, 'entries', { id, date });
  const day = await getDrawerDay(tx, drawer);
  const differenceMinor = countDifferenceMinor(day, countedMinor);
  const count = await editRecord(tx, 'counts', {
    id: getCountId(drawer),
    accountId,
    date,
    countedMinor,
    differenceMinor,
    createdAt: tx.nowMs,
    deleted: false,
    deletedAt: undefined,
  });
  await setDifference(tx, drawer, differenceMinor);

  const changeMinor = differenceMinor - day.bookedMinor;
  const nextCount = await findNextCount(tx, accountId, addDays(date, 1));
  if (nextCount && changeMinor !== 0)
    await includeInCount(tx, nextCount, changeMinor);
  return count;
}
