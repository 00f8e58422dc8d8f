import { bookValue } from '../database';
import type { RemovablePhoto } from '../domain/backup/protocol';
import { DAY_MS } from '../domain/calendar/days';
import { fileNameOf, livePhoto, type PhotoPlaces } from './photoFiles';
import { withMediaTimeout } from './photoTransfers';

const ASK_EVERY_MS = 7 * DAY_MS;

const askedAtMs = bookValue<number>('photos/removalAskedAt');
/** The server names these again each time. */
const removedIds = bookValue<string[]>('photos/removed');

/** Removes the files that the server says may go. The phone's clock decides only how often to ask. */
export async function removeExpiredPhotos(
  { book, files, media }: PhotoPlaces,
  askServer: () => Promise<RemovablePhoto[]>,
): Promise<void> {
  const isDue = await book.write(async tx => {
    const sinceMs = tx.nowMs - ((await askedAtMs.get(tx)) ?? 0);
    if (Math.abs(sinceMs) < ASK_EVERY_MS) return false;
    askedAtMs.set(tx, tx.nowMs);
    return true;
  });
  if (!isDue) return;

  const removed = new Set(await book.read(removedIds.get));
  for (const { id, remoteKey } of await askServer()) {
    // This phone may have brought it back, and not told the server yet.
    if (removed.has(id) || (await book.read(tx => livePhoto(tx, id)))) continue;
    await files.removePhoto(fileNameOf(id));
    const [{ status }] = await Promise.allSettled([
      media && remoteKey && withMediaTimeout(media.remove(remoteKey)),
    ]);
    if (status === 'fulfilled') removed.add(id);
  }
  await book.write(tx => removedIds.set(tx, [...removed]));
}
