import { type Collection, COLLECTIONS } from '../domain/records';
import type { CloudDocument } from './cloud';
import { repairCurrency } from './currencyConflict';
import {
  closeDownload,
  countNewRevisions,
  type Download,
  openDownload,
} from './download';
import { downloadJournals } from './journal';
import { BUSINESS } from './link';
import { getStoredAtMs } from './receive';
import { type Run, writeWithCounts } from './run';
import { rewindToUnreadable } from './unreadable';

/** A write can become visible after one with a later `serverTime`, so the cursor stays this far behind. */
const OVERLAP_MS = 300_000;
/** Another phone's long upload must not hold up this phone's push. */
const MAX_REPEATS = 2;

interface Pull {
  run: Run;
  download: Download;
  /** Called after each full page. */
  onPage?: () => Promise<void>;
}

/** Moves the cursor of `collection` to `toMs`, but never into the overlap. */
function moveCursor(
  { run, download }: Pull,
  collection: Collection,
  toMs: number,
): void {
  download.cursors[collection] = Math.min(
    toMs,
    run.clock.serverMs - OVERLAP_MS,
  );
}

async function fetchPages(pull: Pull, collection: Collection): Promise<void> {
  const { run, download, onPage } = pull;
  const { book, cloud } = run;
  const sinceMs = download.cursors[collection] ?? 0;
  const requestPage = (after?: CloudDocument): Promise<CloudDocument[]> => {
    const limit = cloud.limits.page;
    const page = cloud.list(collection, { sinceMs, after, limit });
    // A page is requested while the one before is handled, so its failure is met only later.
    page.catch(() => undefined);
    return page;
  };

  // After a large upload the overlap is full of known records. The sums tell so without fetching them again.
  const knownSum = await book.read(tx =>
    download.getRevisionSum(tx, collection),
  );
  const total = (await cloud.revisionSum(collection)) - knownSum;
  let done = 0;
  let nextPage = total === 0 ? undefined : requestPage();
  while (nextPage) {
    if (done < total) run.onProgress?.({ direction: 'receiving', done, total });
    const page: CloudDocument[] = await nextPage;
    const last = page[cloud.limits.page - 1];
    nextPage = last && requestPage(last);
    done += await book.read(tx => countNewRevisions(tx, collection, page));
    download.add(collection, page);
    if (!last) return;
    moveCursor(pull, collection, getStoredAtMs(last));
    await onPage?.();
  }
}

async function fetchOnce(
  pull: Pull,
  business: CloudDocument | undefined,
): Promise<void> {
  const { run, download } = pull;
  const limit = run.cloud.limits.newest;
  download.journals = await downloadJournals(run, download.journals);
  const firstPages = await Promise.all(
    COLLECTIONS.filter(name => name !== 'business').map(async collection => {
      const sinceMs = download.cursors[collection] ?? 0;
      const request = { sinceMs, limit, newestFirst: true };
      return { collection, newest: await run.cloud.list(collection, request) };
    }),
  );
  if (business) download.add('business', [business]);
  for (const { collection, newest } of firstPages) {
    download.add(collection, newest);
    if (newest.length === limit) await fetchPages(pull, collection);
  }
  for (const collection of COLLECTIONS) moveCursor(pull, collection, Infinity);
}

/** Fetches all that `run.head` counts. Collections are read at different instants, so it reads again if the head changed meanwhile. */
async function fetchAll(pull: Pull, business: CloudDocument): Promise<void> {
  const { run } = pull;
  await fetchOnce(pull, business);
  for (let repeatCount = 0; repeatCount < MAX_REPEATS; repeatCount++) {
    const head = await run.cloud.getHead();
    if (head.changeCount === run.head.changeCount) return;
    run.head = { ...head };
    await fetchOnce(pull, await run.cloud.get(BUSINESS));
  }
}

/** Stores the cloud's changes in one transaction, so the book never shows part of a job, or two currencies added up. */
export async function pullAtomically(
  run: Run,
  business: CloudDocument,
): Promise<void> {
  await run.book.write(tx => rewindToUnreadable(tx, run));
  const download = await openDownload(run);
  await fetchAll({ run, download }, business);
  await writeWithCounts(run, async tx => {
    await download.store(tx, run);
    await repairCurrency(tx, run);
  });
  closeDownload(run);
}

/** Stores each page as it arrives, which bounds the memory. Only for a book that no screen shows yet. */
export async function pullInPages(
  run: Run,
  business: CloudDocument,
): Promise<void> {
  const download = await openDownload(run);
  const storeDownload = async (): Promise<void> => {
    await run.book.write(tx => download.store(tx, run));
    download.clear();
  };
  await fetchAll({ run, download, onPage: storeDownload }, business);
  await storeDownload();
  closeDownload(run);
}
