import { z } from 'zod';
import {
  type Book,
  findLiveEntry,
  getManyStored,
  getRecord,
  type PhotoInput,
  type Transaction,
} from '../database';
import { defineDeviceSetting, type DeviceStore } from '../database/deviceStore';
import { newId } from '../domain/records/ids';
import { type Attachment, PDF_MIME } from '../domain/records';
import type { Files } from '../services/files';
import type { MediaStore } from '../services/media';
import type { CompressedPhoto } from '../services/photos';

export interface PhotoPlaces {
  book: Book;
  files: Files;
  media?: MediaStore;
}

interface PickedPhotoContext extends PhotoPlaces {
  deviceStore: DeviceStore;
}

/** A file is found by its attachment's id alone, and iOS picks a viewer by the extension, so a PDF's id is marked. */
const PDF_ID_PREFIX = 'pdf-';

export function fileNameOf(attachmentId: string): string {
  return `${attachmentId}.${attachmentId.startsWith(PDF_ID_PREFIX) ? 'pdf' : 'jpg'}`;
}

/** The photos that were put in a form since launch. The form may never be saved. */
const pickedIdsSetting = defineDeviceSetting('photos/picked', () =>
  z.array(z.string()),
);

/** Keeps the file at once, so that a half-typed entry still has it after the app is killed. */
export async function keepNewPhoto(
  { deviceStore, files }: Omit<PickedPhotoContext, 'book'>,
  { uri, sizeBytes }: CompressedPhoto,
  mime: Attachment['mime'] = 'image/jpeg',
): Promise<PhotoInput> {
  const id = mime === PDF_MIME ? PDF_ID_PREFIX + newId() : newId();
  await deviceStore.update(pickedIdsSetting, (ids = []) => [...ids, id]);
  await files.keepPhoto(fileNameOf(id), uri);
  return { id, mime, sizeBytes };
}

/** Removes the files that no entry and no draft took. For launch, when no form is open. */
export async function removeAbandonedPhotos(
  { book, deviceStore, files }: PickedPhotoContext,
  draftPhotos: (tx: Transaction) => Promise<readonly PhotoInput[]>,
): Promise<void> {
  const pickedIds = (await deviceStore.get(pickedIdsSetting)) ?? [];
  const { settled, saved } = await book.read(async tx => {
    const drafted = (await draftPhotos(tx)).map(({ id }) => id);
    const ids = pickedIds.filter(id => !drafted.includes(id));
    return { settled: ids, saved: await getManyStored(tx, 'attachments', ids) };
  });
  if (settled.length === 0) return;
  for (const [index, id] of settled.entries())
    if (!saved[index]) await files.removePhoto(fileNameOf(id));
  await deviceStore.update(pickedIdsSetting, ids =>
    ids?.filter(id => !settled.includes(id)),
  );
}

/** The photo's record, unless it, its entry or that entry's party is deleted. */
export async function livePhoto(
  tx: Transaction,
  id: string,
): Promise<Attachment | undefined> {
  const photo = await getRecord(tx, 'attachments', id);
  const entry = await findLiveEntry(tx, photo?.entryId);
  return entry && !photo?.deleted ? photo : undefined;
}
