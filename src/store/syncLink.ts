import { create } from 'zustand';
import type { CloudErrorKind } from '../api/cloudError';
import { firestoreCloud } from '../api/syncCloud';
import {
  getBusiness,
  getOverview,
  getRecord,
  type Overview,
  requireRecord,
  type Transaction,
} from '../database';
import { type Business, BUSINESS_ID } from '../domain/records';
import { CloudCopy } from '../sync/cloudCopy';
import { unlink } from '../sync/link';
import {
  type Choices,
  type Doubles,
  findDoubles,
  type Pair,
  stepsFor,
} from '../sync/merge';
import { fileNameOf } from '../sync/photoFiles';
import { inSyncTurn, reportFailure, syncSession, trySync } from './sync';
import { showProgress, useSyncStatus } from './syncStatus';

export interface BookSummary extends Overview {
  business: Business;
}

export interface Comparison extends Pair<BookSummary> {
  doubles: Doubles;
}

export const useCloudBook = create<{
  comparison?: Comparison;
  failure?: CloudErrorKind;
}>(() => ({}));

let copy: CloudCopy | undefined;
let stopper = new AbortController();

const summaryOf = async (tx: Transaction): Promise<BookSummary> => ({
  business: await requireRecord(tx, 'business', BUSINESS_ID),
  ...(await getOverview(tx)),
});

function takeCopy(): CloudCopy {
  const taken = copy;
  if (!taken) throw new Error("The cloud's book has not been fetched");
  copy = undefined;
  return taken;
}

function resumeSync(): void {
  useSyncStatus.setState({ question: undefined });
  trySync();
}

/** Downloads the account's book. A phone with no book takes it; any other gets a comparison. Never rejects. */
export function fetchCloudBook(): Promise<void> {
  const own = syncSession();
  const { book, firebase, user } = own;
  const { signal } = stopper;
  useCloudBook.setState({}, true);
  return inSyncTurn(async () => {
    try {
      if (signal.aborted) return;
      const cloud = firestoreCloud(firebase, user, signal);
      copy ??= await CloudCopy.open(book, cloud);
      await copy.download(showProgress);
      const hasBook = await book.read(getBusiness);
      if (signal.aborted) return;
      if (!hasBook) return await takeCopy().replace().then(resumeSync);
      const comparison = {
        phone: await book.read(summaryOf),
        cloud: await copy.book.read(summaryOf),
        doubles: await findDoubles({ phone: book, cloud: copy.book }),
      };
      if (!signal.aborted) useCloudBook.setState({ comparison });
    } catch (error) {
      if (!signal.aborted)
        useCloudBook.setState({ failure: reportFailure(own, error) });
    } finally {
      useSyncStatus.setState({ progress: undefined });
    }
  });
}

/** Stops the download and drops what it fetched. The phone's book is as it was. */
export function dropCloudBook(): Promise<void> {
  stopper.abort();
  stopper = new AbortController();
  useCloudBook.setState({}, true);
  return inSyncTurn(async () => copy && takeCopy().discard());
}

async function answer(act: (fetched: CloudCopy) => Promise<void>) {
  try {
    await inSyncTurn(() => act(takeCopy()));
    resumeSync();
  } catch (error) {
    // The copy is spent, so another try begins by fetching again.
    useCloudBook.setState({ failure: 'failed' }, true);
    throw error;
  }
}

export function mergeBooks(doubles: Doubles, choices: Choices): Promise<void> {
  return answer(fetched => fetched.merge(stepsFor(doubles, choices)));
}

export async function replaceBook(): Promise<void> {
  const { book, files, crashes } = syncSession();
  const oldPhotoIds = (await book.recordIds()).attachments;
  await answer(fetched => fetched.replace());
  for (const id of oldPhotoIds)
    if (!(await book.read(tx => getRecord(tx, 'attachments', id))))
      await files.removePhoto(fileNameOf(id)).catch(crashes.report);
}

/** Gives the book to the signed-in account, which has none. */
export async function uploadBook(): Promise<void> {
  await inSyncTurn(() => unlink(syncSession().book));
  resumeSync();
}
