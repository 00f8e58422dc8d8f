import { type BookCopy, isLive } from './copy';
import type { Attachment, Entry } from '../records';

/** Whether restoring the backup could show the photo again: by itself, with its entry, or with that entry's party. */
export function backupNeedsPhoto(
  backup: BookCopy,
  photo: Attachment,
  entry: Entry | undefined,
): boolean {
  if (isLive(backup, 'attachments', photo.id)) return true;
  if (photo.deleted || !entry) return false;
  return (
    isLive(backup, 'entries', entry.id) ||
    (!entry.deleted && isLive(backup, 'parties', entry.partyId ?? ''))
  );
}
