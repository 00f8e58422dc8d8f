import type { Stored } from '../database';
import { isUntouchedBuiltIn } from '../domain/records/builtIns';
import { newId } from '../domain/records/ids';
import {
  type Attachment,
  type Collection,
  getDefinition,
  getPrecedence,
} from '../domain/records';
import { differingFields } from '../domain/records/versions';
import type { Revision } from './cloud';
import { marksOf, type Stamped } from './stamp';

type AnyRecord = Stored['record'];

/** Returns the differing fields, without those that nobody types. Versions that differ only in those say the same thing. */
export function meaningfulDifferences(
  collection: Collection,
  a: AnyRecord,
  b: AnyRecord,
): string[] {
  const ignoredFields: string[] = [
    'createdAt',
    'enteredAt',
    'byHelper',
    'deletedAt',
    ...getDefinition(collection).merge.cloudFields,
  ];
  return differingFields(a, b).filter(field => !ignoredFields.includes(field));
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
  ours: Attachment,
  theirs: Attachment,
): Attachment | undefined {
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
  { isRelayed = false } = {},
): { kept: Stamped; loser?: AnyRecord } {
  const { sending, ...marks } = ours.marks;
  const takeTheirs = adopted(theirs);
  const isOursLater = isLater(ours.record, theirs.record);
  // The rules refuse an edit that is dated before the version that it replaces.
  const updatedAt = isOursLater
    ? ours.record.updatedAt
    : theirs.record.updatedAt + 1;
  const keepOurs: Stamped = {
    record: { ...ours.record, updatedAt },
    syncState: 'local',
    marks: { ...marks, rev: theirs.rev, stampMs: updatedAt },
  };

  // In these two cases the revision is this phone's own, and only the reply was lost.
  if (theirs.record.editId === ours.record.editId) {
    takeTheirs.marks.sentAtMs = marks.sentAtMs;
    return { kept: takeTheirs };
  }
  if (sending?.includes(theirs.record.editId)) return { kept: keepOurs };

  const { conflict, cloudFields } = getDefinition(theirs.collection).merge;
  const agree =
    meaningfulDifferences(theirs.collection, ours.record, theirs.record)
      .length === 0;
  const hasCloudFields = cloudFields.some(field =>
    Reflect.get(theirs.record, field),
  );
  // A relayed edit may be older than the cloud's version, which the rules would not let it follow.
  if (
    isUntouchedBuiltIn(ours.record) ||
    (agree && hasCloudFields && !isRelayed)
  )
    return { kept: takeTheirs };

  // With rev 0, as in a merge, a missing remoteKey was cleared by unlinking and says nothing about order.
  const combined =
    conflict === 'keepRemovalAndUpload' &&
    marks.rev > 0 &&
    combineRemovalAndUpload(
      ours.record as Attachment,
      theirs.record as Attachment,
    );
  if (combined)
    return {
      kept: {
        record: combined,
        syncState: 'local',
        marks: marksOf(combined, theirs.rev),
      },
    };

  const precedence =
    getPrecedence(theirs.collection, ours.record, theirs.record) -
    getPrecedence(theirs.collection, theirs.record, ours.record);
  // A later version may be its author's own edit of a relayed one, so a relayed edit wins only by time.
  if (precedence < 0 && !isRelayed)
    return { kept: takeTheirs, loser: ours.record };
  if (precedence > 0 && marks.relayedId !== ours.record.editId && !isOursLater)
    return { kept: keepOurs, loser: theirs.record };

  const [kept, loser] = isOursLater
    ? [keepOurs, theirs.record]
    : [takeTheirs, ours.record];
  return agree || isUntouchedBuiltIn(loser) ? { kept } : { kept, loser };
}
