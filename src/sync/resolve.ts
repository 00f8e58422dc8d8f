import type { Stored } from '../database';
import { isUntouchedBuiltIn } from '../domain/records/builtIns';
import { newId } from '../domain/records/ids';
import type { Attachment } from '../domain/records';
import { differingFields } from '../domain/records/versions';
import type { Revision } from './cloud';
import { marksOf, type Stamped } from './stamp';

type AnyRecord = Stored['record'];

/** Fields that nobody types. Versions that differ only in these say the same thing. */
const INCIDENTAL: readonly string[] = ['createdAt', 'deletedAt', 'remoteKey'];

export function meaningfulDifferences(a: AnyRecord, b: AnyRecord): string[] {
  return differingFields(a, b).filter(field => !INCIDENTAL.includes(field));
}

export function adopted({ record, rev }: Revision): Stamped {
  return { record, syncState: 'synced', marks: marksOf(record, rev) };
}

const isLater = (a: AnyRecord, b: AnyRecord): boolean =>
  a.updatedAt === b.updatedAt ? a.editId > b.editId : a.updatedAt > b.updatedAt;

/**
 * If one version removes a photo and the other records its upload, returns a version with both changes.
 * Either alone would undo the user's removal, or lose the `remoteKey` needed to delete the file.
 */
function combineRemovalAndUpload(
  ours: AnyRecord,
  theirs: AnyRecord,
): Attachment | undefined {
  if (!('entryId' in ours && 'entryId' in theirs)) return undefined;
  const versions = [ours, theirs];
  const removal = versions.find(photo => photo.deleted && !photo.remoteKey);
  const upload = versions.find(photo => photo.remoteKey);
  if (!removal || !upload) return undefined;
  return {
    ...removal,
    remoteKey: upload.remoteKey,
    updatedAt: Math.max(ours.updatedAt, theirs.updatedAt) + 1,
    editId: newId(),
  };
}

/** Decides between an unsent edit and a revision that this phone has not seen. */
export function resolve(
  ours: Stamped,
  theirs: Revision,
): { kept: Stamped; loser?: AnyRecord } {
  const { sending, ...marks } = ours.marks;
  const takeTheirs = adopted(theirs);
  const keepOurs: Stamped = {
    record: ours.record,
    syncState: 'local',
    marks: { ...marks, rev: theirs.rev },
  };

  // In these two cases the revision is this phone's own, and only the reply was lost.
  if (theirs.record.editId === ours.record.editId) {
    takeTheirs.marks.sentAtMs = marks.sentAtMs;
    return { kept: takeTheirs };
  }
  if (sending?.includes(theirs.record.editId)) return { kept: keepOurs };

  const agree = meaningfulDifferences(ours.record, theirs.record).length === 0;
  const isUploadedPhoto = 'remoteKey' in theirs.record;
  if (isUntouchedBuiltIn(ours.record) || (agree && isUploadedPhoto))
    return { kept: takeTheirs };

  // With rev 0, as in a merge, a missing remoteKey was cleared by unlinking and says nothing about order.
  const combined =
    marks.rev > 0 && combineRemovalAndUpload(ours.record, theirs.record);
  if (combined)
    return {
      kept: {
        record: combined,
        syncState: 'local',
        marks: marksOf(combined, theirs.rev),
      },
    };

  const [kept, loser] = isLater(ours.record, theirs.record)
    ? [keepOurs, theirs.record]
    : [takeTheirs, ours.record];
  return agree || isUntouchedBuiltIn(loser) ? { kept } : { kept, loser };
}
