import { create } from 'zustand';
import { removablePhotos } from '../api/backup';
import type { Attachment } from '../domain/records';
import { fileNameOf, removeAbandonedPhotos } from '../sync/photoFiles';
import { removeExpiredPhotos } from '../sync/photoRemoval';
import {
  fetchPhotos,
  photoRevisions,
  uploadPhotos,
} from '../sync/photoTransfers';
import { CoalescingQueue } from '../utils/coalescingQueue';
import type { SessionContext } from './context';
import { listDraftPhotos, queuedIds } from '../database';
import { reportFailure } from './sync';
import { isLinked, useSyncStatus } from './syncStatus';
import type { StopWorker } from './workers';

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** How long a failed download waits, unless the photo is opened or sync brings another. */
const FETCH_RETRY_MS = 600_000;

export const useFailedUploads = create<readonly string[]>(() => []);

export function uploadStateOf(
  { id, remoteKey }: Attachment,
  failedIds: readonly string[],
): UploadState {
  if (remoteKey) return 'uploaded';
  return failedIds.includes(id) ? 'failed' : 'pending';
}

/**
 * Removes abandoned photo files, and then transfers photos after each successful sync: so after a
 * save, on reconnecting and on return to the app, and never before the book is linked.
 */
export function startPhotoWorker(context: SessionContext): StopWorker {
  const { book, files, media, sync, crashes } = context;
  const queue = new CoalescingQueue<void>();
  const presentIds = new Set<string>();
  let lastFetch = { revisions: 0, atMs: 0 };

  async function transferPhotos(): Promise<void> {
    // Answering the link's question may replace the book, and remove its files.
    if (!isLinked(useSyncStatus.getState())) return presentIds.clear();
    const { firebase, user, signal } = sync.requireConnection();
    const { uid } = user;
    const cloud = media && { book, files, media, uid, signal };
    try {
      const revisions = await book.read(photoRevisions);
      if (revisions === 0) return;
      if (cloud) {
        const failedIds = await uploadPhotos(
          cloud,
          useFailedUploads.getState(),
        );
        useFailedUploads.setState(failedIds, true);
      }
      const isFetchDue =
        revisions !== lastFetch.revisions ||
        Math.abs(Date.now() - lastFetch.atMs) > FETCH_RETRY_MS;
      if (cloud && isFetchDue) {
        lastFetch = { revisions, atMs: Date.now() };
        await fetchPhotos(cloud, presentIds);
      }
      await removeExpiredPhotos({ book, files, media }, () =>
        removablePhotos(firebase, undefined, { uid, signal }),
      );
    } catch (error) {
      reportFailure(context, error);
    }
  }

  removeAbandonedPhotos(context, listDraftPhotos).catch(crashes.report);

  return useSyncStatus.subscribe((status, before) => {
    if (before.busy && !status.busy && !status.failure)
      queue.runCoalesced(transferPhotos).catch(crashes.report);
  });
}

/** Keeps `photosWaiting` equal to the number of photos that only this phone has. */
export function startWaitingPhotoWorker({
  book,
  files,
  media,
  crashes,
}: SessionContext): StopWorker {
  const queue = new CoalescingQueue<void>();
  const hasFileById = new Map<string, boolean>();
  let waitingIds: string[] = [];

  async function countPhotos(): Promise<void> {
    for (const id of waitingIds)
      if (!hasFileById.has(id))
        hasFileById.set(id, Boolean(await files.findPhoto(fileNameOf(id))));
    const photosWaiting = waitingIds.filter(id => hasFileById.get(id)).length;
    useSyncStatus.setState({ photosWaiting });
  }

  return book.watch(
    tx => (media ? queuedIds(tx, 'uploads') : []),
    ids => {
      waitingIds = ids;
      queue.runCoalesced(countPhotos).catch(crashes.report);
    },
    crashes.report,
  );
}
