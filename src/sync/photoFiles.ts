import {
  type Book,
  deviceValue,
  getManyStored,
  getRecord,
  type PhotoInput,
  type Transaction,
} from '../database';
import { entryCounts } from '../domain/records/bin';
import { newId } from '../domain/records/ids';
import type { Attachment } from '../domain/records';
import type { Files } from '../services/files';
import type { MediaStore } from '../services/media';
import type { CompressedPhoto } from '../services/photos';

export interface PhotoPlaces {
  book: Book;
  files: Files;
  media?: MediaStore;
}

export const fileNameOf = (photoId: string): string => `${photoId}.jpg`;

/** The photos that were put in a form since launch. The form may never be saved. */
const pickedIds = deviceValue<string[]>('photos/picked');

/** Keeps the file at once, so that a half-typed entry still has it after the app is killed. */
export async function keepNewPhoto(
  { book, files }: PhotoPlaces,
  { uri, sizeBytes }: CompressedPhoto,
): Promise<PhotoInput> {
  const id = newId();
  await book.write(async tx =>
    pickedIds.set(tx, [...((await pickedIds.get(tx)) ?? []), id]),
  );
  await files.keepPhoto(fileNameOf(id), uri);
  return { id, mime: 'image/jpeg', sizeBytes };
}

/** Removes the files that no entry and no draft took. For launch, when no form is open. */
export async function removeAbandonedPhotos(
  { book, files }: PhotoPlaces,
  draftPhotos: (tx: Transaction) => Promise<readonly PhotoInput[]>,
): Promise<void> {
  const { settled, saved } = await book.read(async tx => {
    const drafted = (await draftPhotos(tx)).map(({ id }) => id);
    const ids = ((await pickedIds.get(tx)) ?? []).filter(
      id => !drafted.includes(id),
    );
    return { settled: ids, saved: await getManyStored(tx, 'attachments', ids) };
  });
  if (settled.length === 0) return;
  for (const [index, id] of settled.entries())
    if (!saved[index]) await files.removePhoto(fileNameOf(id));
  await book.write(async tx =>
    pickedIds.set(
      tx,
      (await pickedIds.get(tx))?.filter(id => !settled.includes(id)),
    ),
  );
}

/** The photo's record, unless it, its entry or that entry's party is deleted. */
export async function livePhoto(
  tx: Transaction,
  id: string,
): Promise<Attachment | undefined> {
  const photo = await getRecord(tx, 'attachments', id);
  const entry = await getRecord(tx, 'entries', photo?.entryId);
  const party = await getRecord(tx, 'parties', entry?.partyId);
  return entry && entryCounts(entry, party) && !photo?.deleted
    ? photo
    : undefined;
}
