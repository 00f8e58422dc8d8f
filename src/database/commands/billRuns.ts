import type { Month } from '../../domain/calendar/days';
import {
  type BillOutcome,
  type BillRun,
  getBillingMonth,
  type LastBillRun,
} from '../../domain/messages/billQueue';
import { bookValue, type LocalValue } from '../localValues';
import { entriesByMonth } from '../queries/business';
import type { Transaction } from '../transaction';

const lastRun = bookValue<LastBillRun>('lastBillRun');

const getRunValue = (month: Month): LocalValue<BillRun> =>
  bookValue(`billRun/${month}`);

async function readRun(tx: Transaction, month: Month): Promise<BillRun> {
  return (await getRunValue(month).get(tx)) ?? { month, outcomes: {} };
}

/** Returns the run to resume or start. A pay-by date that has passed is left out. */
export async function getCurrentBillRun(tx: Transaction): Promise<BillRun> {
  const { today } = tx;
  const [firstMonth] = await entriesByMonth(tx);
  const month = getBillingMonth(
    today,
    await lastRun.get(tx),
    firstMonth?.month,
  );
  const run = await readRun(tx, month);
  return run.payByDay && run.payByDay < today
    ? { ...run, payByDay: undefined }
    : run;
}

/** Applies `changes` to the run of `month`, and makes it the current one. */
export async function saveBillRun(
  tx: Transaction,
  month: Month,
  changes: Partial<Omit<BillRun, 'month'>> = {},
): Promise<void> {
  getRunValue(month).set(tx, { ...(await readRun(tx, month)), ...changes });
  lastRun.set(tx, { month, changedOn: tx.today });
}

/** Skipping a bill that was already opened leaves it opened. */
export async function saveBillOutcome(
  tx: Transaction,
  month: Month,
  partyId: string,
  outcome: BillOutcome,
): Promise<void> {
  const { outcomes } = await readRun(tx, month);
  if (outcomes[partyId] !== 'opened')
    await saveBillRun(tx, month, {
      outcomes: { ...outcomes, [partyId]: outcome },
    });
}
