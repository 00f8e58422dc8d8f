import {
  type Book,
  hasUnrequestedLoss,
  queueLength,
  setBinTimeMs,
  type Transaction,
} from '../database';
import {
  bookLink,
  chosenCurrency,
  lastSyncAtMs,
  pullState,
  unsentJobId,
} from '../database/syncValues';
import type { Head } from '../domain/cloud/head';
import type { Cloud } from './cloud';
import { CurrencyConflictError } from './currencyConflict';
import { removeHeldJournals } from './journal';
import {
  awaitsAnswer,
  BUSINESS,
  finishUnlinking,
  link,
  type Question,
} from './link';
import { refetchLostRecords } from './lostRecords';
import { takeMergeSteps } from './mergeSteps';
import { requeueAfterPlanChange } from './planRefusals';
import { pullAtomically } from './pull';
import { push } from './push';
import { repair } from './repair';
import {
  type Counts,
  type Run,
  type RunOptions,
  startRun,
  ZERO_COUNTS,
} from './run';
import { serverNowMs } from './stamp';

export interface Outcome extends Counts {
  head: Head;
  /** The server's time at the start. Absent if there was nothing to sync. */
  serverMs?: number;
  question?: Question;
  /** The options of the `currency` question. */
  currencies?: string[];
}

export interface SyncOptions extends RunOptions {
  /** The outcome of the sync just before this one. If the head has not changed since, nothing is pulled. */
  previous?: Outcome;
}

/** False if the book was replaced or damaged since its last pull. */
async function isPullIntact(tx: Transaction, cloud: Cloud): Promise<boolean> {
  return (
    (await bookLink.get(tx))?.uid === cloud.account.uid &&
    (await pullState.get(tx)) !== undefined &&
    !(await hasUnrequestedLoss(tx))
  );
}

/** Records a complete sync and returns true, unless a change is unsent. */
async function completeSync(tx: Transaction, run?: Run): Promise<boolean> {
  if (await queueLength(tx, 'unsent')) return false;
  lastSyncAtMs.set(tx, tx.nowMs);
  if (!run) return true;
  unsentJobId.set(tx, undefined);
  chosenCurrency.set(tx, undefined);
  setBinTimeMs(tx, serverNowMs(run.clock, tx.nowMs));
  return true;
}

async function repairAndPush(run: Run): Promise<void> {
  await takeMergeSteps(run.book);
  await repair(run);
  while (!(await run.book.write(tx => completeSync(tx, run)))) {
    await push(run);
    await repair(run);
  }
  await removeHeldJournals(run);
}

/** One whole sync. It can be cut short at any step and run again. A book must have only one under way. */
export async function syncBook(
  book: Book,
  cloud: Cloud,
  { previous, ...options }: SyncOptions = {},
): Promise<Outcome> {
  await finishUnlinking(book);
  const head = await cloud.getHead();
  const isUnchanged = previous?.head.changeCount === head.changeCount;
  if (isUnchanged && awaitsAnswer(previous.question))
    return { ...previous, ...ZERO_COUNTS, head };
  const isPulled =
    isUnchanged &&
    !previous.question &&
    (await book.read(tx => isPullIntact(tx, cloud)));
  if (isPulled && (await book.write(tx => completeSync(tx))))
    return { ...ZERO_COUNTS, head };

  const run = await startRun(book, cloud, head, options);
  const getOutcome = (question?: Question): Outcome => ({
    ...run.counts,
    head: run.head,
    serverMs: run.clock.serverMs,
    question,
  });
  try {
    if (!isPulled) {
      const linked = await link(run, await cloud.get(BUSINESS));
      if (typeof linked === 'string') return getOutcome(linked);
      await pullAtomically(run, linked);
      await refetchLostRecords(run);
      await book.write(tx => requeueAfterPlanChange(tx, run));
    }
    await repairAndPush(run);
    return getOutcome();
  } catch (error) {
    if (!(error instanceof CurrencyConflictError)) throw error;
    return { ...getOutcome('currency'), currencies: error.currencies };
  }
}
