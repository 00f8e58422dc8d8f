import { create } from 'zustand';
import { removablePhotos } from '../api/backup';
import type { Attachment } from '../domain/records';
import { removeAbandonedPhotos } from '../sync/photoFiles';
import { removeExpiredPhotos } from '../sync/photoRemoval';
import {
  fetchPhotos,
  photoRevisions,
  uploadPhotos,
} from '../sync/photoTransfers';
import { CoalescingQueue } from '../utils/coalescingQueue';
import type { SessionContext } from './context';
import { keptDraft } from '../database';
import { reportFailure } from './sync';
import { isLinked, useSyncStatus } from './syncStatus';
import type { StopWorker } from './workers';

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** A photo that is opened before its turn is fetched there and then. */
const FETCH_EVERY_MS = 600_000;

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
  let fetchedAtMs = 0;

  async function transferPhotos(): Promise<void> {
    if (!isLinked(useSyncStatus.getState())) return;
    const { firebase, user, signal } = sync.requireConnection();
    const { uid } = user;
    const cloud = media && { book, files, media, uid, signal };
    try {
      if ((await book.read(photoRevisions)) === 0) return;
      if (cloud) {
        const failedIds = await uploadPhotos(
          cloud,
          useFailedUploads.getState(),
        );
        useFailedUploads.setState(failedIds, true);
      }
      if (cloud && Math.abs(Date.now() - fetchedAtMs) > FETCH_EVERY_MS) {
        fetchedAtMs = Date.now();
        await fetchPhotos(cloud);
      }
      await removeExpiredPhotos({ book, files, media }, () =>
        removablePhotos(firebase, undefined, { uid, signal }),
      );
    } catch (error) {
      reportFailure(context, error);
    }
  }

  removeAbandonedPhotos(
    context,
    async tx => (await keptDraft.get(tx))?.photos ?? [],
  ).catch(crashes.report);

  return useSyncStatus.subscribe((status, before) => {
    if (before.busy && !status.busy && !status.failure)
      queue.runCoalesced(transferPhotos).catch(crashes.report);
  });
}
