import { type Book, queueLength } from '../database';
import { lastSyncAtMs } from '../database/syncValues';
import type { Cloud } from './cloud';
import { BUSINESS, finishUnlinking, link, type Question } from './link';
import { refetchLostRecords } from './lostRecords';
import { takeMergeSteps } from './mergeSteps';
import { pull } from './pull';
import { push } from './push';
import { repair } from './repair';
import { type OnProgress, type Run, startRun } from './run';

export type Outcome = Run['counts'] & { question?: Question };

/** One whole sync. It can be cut short at any step and run again. A book must have only one under way. */
export async function syncBook(
  book: Book,
  cloud: Cloud,
  onProgress?: OnProgress,
): Promise<Outcome> {
  await finishUnlinking(book);
  const [run, found] = await Promise.all([
    startRun(book, cloud, onProgress),
    cloud.get(BUSINESS),
  ]);
  const linked = await link(run, found);
  if (typeof linked === 'string') return { ...run.counts, question: linked };

  await pull(run, linked);
  await refetchLostRecords(run);
  await takeMergeSteps(book);
  await repair(run);
  while (await book.read(tx => queueLength(tx, 'unsent'))) {
    await push(run);
    await repair(run);
  }
  await book.write(tx => lastSyncAtMs.set(tx, tx.nowMs));
  return run.counts;
}
