import type { Day } from '../../domain/calendar/days';
import type { CashSummary } from '../../domain/cash/cashflow';
import { countDifferenceMinor, drawerDay } from '../../domain/cash/drawer';
import { newId } from '../../domain/records/ids';
import { drawerCounts } from '../queries/cashbook';
import { cashSummary } from '../queries/cashFigures';
import type { Transaction } from '../transaction';
import { moveToBin } from './bin';
import { saveEntry } from './entries';

/** One cash account on one day. */
export interface Drawer {
  accountId: string;
  date: Day;
}

/** Makes the account close the day at what was counted, with at most one entry for the difference. Gives the day as it then stands. */
export async function closeDay(
  tx: Transaction,
  { accountId, date }: Drawer,
  countedMinor: number,
): Promise<CashSummary> {
  const readDay = () =>
    cashSummary(tx, { accountId }, { from: date, to: date });
  const [day, earlier] = await Promise.all([
    readDay(),
    drawerCounts(tx, accountId, date),
  ]);
  const differenceMinor = countDifferenceMinor(drawerDay(day), countedMinor);
  const kept =
    differenceMinor !== 0 &&
    (await saveEntry(tx, {
      id: earlier[0]?.id ?? newId(),
      kind: differenceMinor > 0 ? 'cash_in' : 'cash_out',
      reason: 'count',
      amountMinor: Math.abs(differenceMinor),
      accountId,
      date,
    }));
  for (const { id } of earlier.slice(kept ? 1 : 0))
    await moveToBin(tx, 'entries', id);
  return readDay();
}
