import {
  bookValue,
  editRecord,
  getRecord,
  getRevisionSum,
  queuedIds,
  readQueue,
  type Transaction,
} from '../database';
import { bookLink } from '../database/syncValues';
import type { Attachment } from '../domain/records';
import { withTimeout } from '../utils/timeout';
import type { MediaStore } from '../services/media';
import { fileNameOf, livePhoto, type PhotoPlaces } from './photoFiles';

export interface PhotoCloud extends PhotoPlaces {
  media: MediaStore;
  /** The account that the book is linked to. */
  uid: string;
  /** Aborted on signing out. */
  signal: AbortSignal;
}

/** Enough for 2 MB on a 2G signal. */
const TRANSFER_TIMEOUT_MS = 300_000;
/** So many in one round mean that the store or the signal is down, and the rest can wait. */
const MAX_FAILED_UPLOADS = 3;

export function withMediaTimeout<Result>(
  call: Promise<Result>,
): Promise<Result> {
  return withTimeout(call, TRANSFER_TIMEOUT_MS, 'MediaStore call');
}

async function upload(
  { book, media, uid }: PhotoCloud,
  id: string,
  localUri: string,
): Promise<void> {
  const remoteKey = await withMediaTimeout(media.put(localUri));
  const recorded = await book.write(async tx => {
    // Meanwhile another phone may have uploaded it, or the book may have left the account.
    const photo = await getRecord(tx, 'attachments', id);
    if (!photo || photo.remoteKey || (await bookLink.get(tx))?.uid !== uid)
      return undefined;
    return editRecord(tx, 'attachments', { ...photo, remoteKey });
  });
  if (!recorded) await withMediaTimeout(media.remove(remoteKey));
}

/**
 * Uploads the waiting photos whose files are on this phone, and gives the ids that stand failed.
 * Those that failed before go last, each in its turn, so that they hold up no other.
 */
export async function uploadPhotos(
  cloud: PhotoCloud,
  failedBefore: readonly string[],
): Promise<string[]> {
  const waiting = (await cloud.book.read(tx => readQueue(tx, 'uploads', {})))
    .map(({ record }) => record.id)
    .sort((a, b) => failedBefore.indexOf(a) - failedBefore.indexOf(b));
  const untried = new Set(waiting);
  const failed: string[] = [];
  for (const id of waiting) {
    if (cloud.signal.aborted || failed.length === MAX_FAILED_UPLOADS) break;
    untried.delete(id);
    const localUri = await cloud.files.findPhoto(fileNameOf(id));
    if (localUri)
      await upload(cloud, id, localUri).catch(() => failed.push(id));
  }
  return [...failedBefore.filter(id => untried.has(id)), ...failed];
}

const downloads = new Map<string, Promise<void>>();

/** Where the photo is on this phone, after fetching it if need be. Undefined when there is nowhere to fetch it from. */
export async function locatePhoto(
  { files, media }: Omit<PhotoPlaces, 'book'>,
  id: string,
  remoteKey: string | undefined,
): Promise<string | undefined> {
  const name = fileNameOf(id);
  const kept = await files.findPhoto(name);
  if (kept || !media || !remoteKey) return kept;
  // A thumbnail, the viewer and `fetchPhotos` may all want it at once.
  if (!downloads.has(id))
    downloads.set(
      id,
      withMediaTimeout(media.get(remoteKey))
        .then(uri => files.keepPhoto(name, uri))
        .finally(() => downloads.delete(id)),
    );
  await downloads.get(id);
  return files.findPhoto(name);
}

/** Rises whenever sync carries a photo's record, and is 0 while it has carried none. */
export function photoRevisions(tx: Transaction): Promise<number> {
  return getRevisionSum(tx, 'attachments');
}

const fetchedRevisions = bookValue<number>('photos/fetched');

/** Brings over the photos that other phones took, so that they open with no signal too. It skips `presentIds`, and adds to them. */
export async function fetchPhotos(
  cloud: PhotoCloud,
  presentIds = new Set<string>(),
): Promise<void> {
  const { book, signal } = cloud;
  const revisions = await book.read(photoRevisions);
  if (revisions === (await book.read(fetchedRevisions.get))) return;
  let isComplete = true;
  for (const id of await book.read(tx => queuedIds(tx, 'uploaded'))) {
    if (signal.aborted) return;
    if (presentIds.has(id)) continue;
    const photo = await book.read(tx => livePhoto(tx, id));
    if (!photo) continue;
    if (await tryFetchPhoto(cloud, photo)) presentIds.add(id);
    else isComplete = false;
  }
  if (isComplete) await book.write(tx => fetchedRevisions.set(tx, revisions));
}

/** Resolves to whether the photo's file is on this phone afterwards. */
export function tryFetchPhoto(
  places: Omit<PhotoPlaces, 'book'>,
  { id, remoteKey }: Attachment,
): Promise<boolean> {
  return locatePhoto(places, id, remoteKey).then(Boolean, () => false);
}

/** Fetches every uploaded photo, since unlinking forgets the remote keys. Returns how many outside the bin could not be fetched. */
export async function fetchPhotosBeforeUnlink(
  places: PhotoPlaces,
): Promise<number> {
  const { book } = places;
  let missingCount = 0;
  for (const id of await book.read(tx => queuedIds(tx, 'uploaded'))) {
    const photo = await book.read(tx => getRecord(tx, 'attachments', id));
    if (!photo || (await tryFetchPhoto(places, photo))) continue;
    if (await book.read(tx => livePhoto(tx, id))) missingCount++;
  }
  return missingCount;
}
