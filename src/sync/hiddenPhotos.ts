import {
  getExisting,
  getStored,
  listAttachments,
  type Stored,
  type Transaction,
} from '../database';
import { addToEditLog } from '../database/editLog';
import type { Attachment, Entry, Version } from '../domain/records';
import type { Revision } from './cloud';
import { wasUnseenAt } from './consistencyChecks';
import { wasDeletedHere } from './stamp';

/** Logs an entry that this phone deleted, by itself or with its party, before `photo` arrived. */
async function logArrivedPhoto(
  tx: Transaction,
  photo: Attachment,
): Promise<void> {
  const entry = await getStored(tx, 'entries', photo.entryId);
  if (!entry) return;
  const { partyId } = entry.record;
  const party = partyId ? await getStored(tx, 'parties', partyId) : undefined;
  if ([entry, party].some(wasDeletedHere))
    await addToEditLog(tx, 'photoInBin', 'entries', entry.record);
}

/** Logs `entry` if it was deleted by a phone that had not seen one of this phone's photos. */
async function logArrivedDeletion(
  tx: Transaction,
  entry: Entry,
): Promise<void> {
  const ids = (await listAttachments(tx, entry.id)).map(({ id }) => id);
  const photos = await getExisting(tx, 'attachments', ids);
  if (photos.some(photo => wasUnseenAt(photo, entry.updatedAt)))
    await addToEditLog(tx, 'photoInBin', 'entries', entry);
}

/** Adds a line to the edit log if `theirs` leaves a new photo on an entry that is in the bin. */
export async function logHiddenPhotos(
  tx: Transaction,
  ours: Stored | undefined,
  theirs: Revision,
): Promise<void> {
  const { collection, record } = theirs as Version;
  if (collection === 'attachments' && !ours && !record.deleted)
    await logArrivedPhoto(tx, record);
  if (
    collection === 'entries' &&
    ours?.record.deleted === false &&
    record.deleted
  )
    await logArrivedDeletion(tx, record);
}
