import { getRevisionSum } from '../database';
import { cursorsMs } from '../database/syncValues';
import { type Collection, COLLECTIONS } from '../domain/records';
import type { CloudDocument } from './cloud';
import { receive } from './receive';
import { requireLink, type Run } from './run';

/** A write can become visible after one with a later `serverTime`, so the cursor stays this far behind. */
const OVERLAP_MS = 300_000;

const storedAtMs = ({ serverTime }: CloudDocument): number =>
  serverTime.seconds * 1000 + Math.floor(serverTime.nanoseconds / 1e6);

async function pullCollection(
  run: Run,
  collection: Collection,
  sinceMs: number,
  newest: CloudDocument[],
): Promise<void> {
  const { book, cloud, clock } = run;
  const unreadableIds = new Set<string>();
  let furthestMs = clock.serverMs - OVERLAP_MS;

  const take = async (documents: CloudDocument[]): Promise<void> => {
    // The cursor waits at what cannot be read, so that a newer version of the app finds it.
    for (const unreadable of await receive(run, collection, documents)) {
      unreadableIds.add(unreadable.id);
      furthestMs = Math.min(furthestMs, storedAtMs(unreadable));
    }
  };
  const moveCursor = (toMs: number): Promise<void> =>
    book.write(async tx => {
      await requireLink(tx, run);
      cursorsMs.set(tx, {
        ...(await cursorsMs.get(tx)),
        [collection]: Math.min(toMs, furthestMs),
      });
    });
  const ourSum = (): Promise<number> =>
    book.read(tx => getRevisionSum(tx, collection));
  const pageAfter = (after?: CloudDocument): Promise<CloudDocument[]> => {
    const limit = cloud.limits.page;
    const page = cloud.list(collection, { sinceMs, after, limit });
    // A page travels while the one before is stored, so its failure is met only later.
    page.catch(() => undefined);
    return page;
  };

  await take(newest);
  // After a large upload the overlap is full of known records. The sums tell so without fetching them again.
  const startSum = await ourSum();
  const total =
    newest.length < cloud.limits.newest
      ? 0
      : (await cloud.revisionSum(collection)) - startSum;

  let coming = total === 0 ? undefined : pageAfter();
  while (coming) {
    const done = (await ourSum()) - startSum;
    if (done < total) run.onProgress?.({ direction: 'receiving', done, total });
    const page: CloudDocument[] = await coming;
    const last = page[cloud.limits.page - 1];
    coming = last && pageAfter(last);
    await take(page);
    if (last) await moveCursor(storedAtMs(last));
  }
  await moveCursor(furthestMs);
  run.counts.unreadable += unreadableIds.size;
}

/** Brings in all that the cloud stored before this sync began. One that is cut short goes on from its last page. */
export async function pull(run: Run, business: CloudDocument): Promise<void> {
  const cursors = await run.book.read(cursorsMs.get);
  const looks = await Promise.all(
    COLLECTIONS.filter(name => name !== 'business').map(async collection => {
      const sinceMs = cursors?.[collection] ?? 0;
      const newest = await run.cloud.list(collection, {
        sinceMs,
        limit: run.cloud.limits.newest,
        newestFirst: true,
      });
      return { collection, sinceMs, newest };
    }),
  );
  run.counts.unreadable += (await receive(run, 'business', [business])).length;
  for (const { collection, sinceMs, newest } of looks)
    await pullCollection(run, collection, sinceMs, newest);
}
