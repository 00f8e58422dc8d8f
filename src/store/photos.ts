import { create } from 'zustand';
import { removablePhotos } from '../api/backup';
import type { Attachment } from '../domain/records';
import type { Services } from '../services';
import { removeExpiredPhotos } from '../sync/photoRemoval';
import {
  fetchPhotos,
  photoRevisions,
  uploadPhotos,
} from '../sync/photoTransfers';
import { reportFailure, syncSession } from './sync';
import { isLinked, useSyncStatus } from './syncStatus';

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
 * Photos move after each sync that ends well: so after a save, on reconnecting and on return to
 * the app, and never before the book is linked. Gives the function that stops it.
 */
export function syncPhotos({
  files,
  media,
}: Pick<Services, 'files' | 'media'>): () => void {
  let running = false;
  let dueAgain = false;
  let fetchedAtMs = 0;

  async function round(): Promise<void> {
    const session = syncSession();
    const { book, firebase, signal } = session;
    const { uid } = session.user;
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
      reportFailure(session, error);
    }
  }

  return useSyncStatus.subscribe(async (status, before) => {
    if (status.busy || !before.busy || status.failure) return;
    dueAgain = true;
    if (running) return;
    running = true;
    while (dueAgain && isLinked(useSyncStatus.getState())) {
      dueAgain = false;
      await round();
    }
    running = false;
  });
}
