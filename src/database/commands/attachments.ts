import { MAX_PHOTOS, type PhotoInput } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord } from '../putRecord';
import { listAttachments } from '../queries/entries';
import type { Transaction } from '../transaction';

/** Applies what a form did to an entry's photos. One that another phone added meanwhile is in neither list, and stays. */
export async function savePhotos(
  tx: Transaction,
  entryId: string,
  shown: readonly PhotoInput[],
  wanted: readonly PhotoInput[],
): Promise<void> {
  const among = (photos: readonly PhotoInput[], { id }: PhotoInput): boolean =>
    photos.some(photo => photo.id === id);
  const saved = await listAttachments(tx, entryId);
  const removed = saved.filter(
    photo => among(shown, photo) && !among(wanted, photo),
  );
  const added = wanted.filter(
    photo => !among(shown, photo) && !among(saved, photo),
  );
  if (
    added.length > 0 &&
    saved.length - removed.length + added.length > MAX_PHOTOS
  )
    refuse('photos', 'tooManyPhotos');

  for (const photo of removed)
    await editRecord(tx, 'attachments', {
      ...photo,
      deleted: true,
      deletedAt: tx.nowMs,
    });
  for (const [position, { id, mime, sizeBytes }] of added.entries()) {
    await editRecord(tx, 'attachments', {
      id,
      mime,
      sizeBytes,
      entryId,
      createdAt: tx.nowMs + position,
      deleted: false,
    });
  }
}
