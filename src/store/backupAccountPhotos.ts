import { z } from 'zod';
import type { CloudUser } from '../api/auth';
import { removablePhotos } from '../api/backup';
import { firestoreCloud } from '../api/syncCloud';
import { type Book, getListed } from '../database';
import { defineDeviceSetting, type DeviceStore } from '../database/deviceStore';
import { chunks } from '../utils/chunks';
import { type Attachment, parseRecord } from '../domain/records';
import type { CloudDocument } from '../sync/cloud';
import { tryFetchPhoto, withMediaTimeout } from '../sync/photoTransfers';
import type { CloudContext } from './context';

type OnFraction = (fraction: number) => void;

const KEYS_PER_PAGE = 200;

/** The remote keys still to be removed. They are kept apart from the book, which forgets them when it is unlinked. */
const getKeyPageSetting = (uid: string, page: number) =>
  defineDeviceSetting(
    `deletion/photos/${uid}/${page}`,
    () => z.array(z.string()),
    {
      hasReplica: true,
    },
  );

export async function photosInBook(book: Book): Promise<Attachment[]> {
  const places = (await book.recordIds()).attachments.map(
    id => ({ collection: 'attachments', id }) as const,
  );
  const stored = await book.read(tx => getListed(tx, places));
  return stored.map(({ record }) => record);
}

/** For an account whose book this phone does not hold. */
export async function photosInCloud(
  { firebase }: CloudContext,
  user: CloudUser,
): Promise<Attachment[]> {
  const cloud = firestoreCloud(firebase, user);
  const limit = cloud.limits.page;
  const found: CloudDocument[] = [];
  let after: CloudDocument | undefined;
  do {
    const page = await cloud.list('attachments', { sinceMs: 0, limit, after });
    found.push(...page);
    after = page[limit - 1];
  } while (after);
  return found.flatMap(
    ({ fields }) => parseRecord('attachments', fields) ?? [],
  );
}

/** Downloads each photo that the phone lacks, and gives how many could not be had. */
export async function fetchAllPhotos(
  context: CloudContext,
  onFraction: OnFraction,
): Promise<number> {
  const photos = await photosInBook(context.book);
  if (!photos.some(({ remoteKey }) => remoteKey)) return 0;
  const pastTheBin = new Set(
    (await removablePhotos(context.firebase, undefined)).map(({ id }) => id),
  );
  let missing = 0;
  for (const [done, photo] of photos.entries()) {
    if (!photo.remoteKey || pastTheBin.has(photo.id)) continue;
    onFraction(done / photos.length);
    if (!(await tryFetchPhoto(context, photo))) missing += 1;
  }
  return missing;
}

/** Gives the number of pages, for `removeNotedPhotos`. */
export async function notePhotos(
  deviceStore: DeviceStore,
  uid: string,
  photos: readonly Attachment[],
): Promise<number> {
  const keys = photos.flatMap(({ remoteKey }) => remoteKey ?? []);
  const pages = chunks(keys, KEYS_PER_PAGE);
  for (const [page, some] of pages.entries())
    await deviceStore.set(getKeyPageSetting(uid, page), some);
  return pages.length;
}

/** Says whether all are gone from the MediaStore. Those that are not stay noted for another try. */
export async function removeNotedPhotos(
  { deviceStore, media }: CloudContext,
  uid: string,
  pages: number,
  onFraction?: OnFraction,
): Promise<boolean> {
  let allGone = true;
  for (let page = 0; media && page < pages; page += 1) {
    const keys = (await deviceStore.get(getKeyPageSetting(uid, page))) ?? [];
    let left: string[] = [];
    for (const [done, key] of keys.entries()) {
      onFraction?.((page + done / keys.length) / pages);
      try {
        await withMediaTimeout(media.remove(key));
      } catch {
        // The store may be down, so the rest wait. This one goes last, to hold up no other.
        left = [...keys.slice(done + 1), key];
        break;
      }
    }
    await deviceStore.set(getKeyPageSetting(uid, page), left);
    allGone &&= left.length === 0;
  }
  return allGone;
}
