import isEqual from 'fast-deep-equal';
import {
  type Book,
  type JobOptions,
  putStored,
  readBookCopy,
  replaceRecord,
  runJob,
  setBinTimeMs,
  type Transaction,
} from '../../database';
import { bookLink } from '../../database/syncValues';
import { type BookCopy, recordsOf } from '../../domain/backup/copy';
import { describeRestore } from '../../domain/backup/preview';
import type { RestoreMode, RestorePreview } from '../../domain/backup/protocol';
import {
  editsBetween,
  restored,
  type RestoreEdit,
} from '../../domain/backup/restore';
import { sumOf } from '../../domain/money/amounts';
import { COLLECTIONS } from '../../domain/records';
import { fileNameOf, type PhotoPlaces } from '../photoFiles';
import type { OpenedBackupFile } from './open';

export type FilePreview = Omit<RestorePreview, 'restoreId'>;

/** The book changed after the preview, so the restore would not do what the owner saw. */
export class BookChangedError extends Error {
  constructor() {
    super('The book changed after the restore was previewed');
    this.name = 'BookChangedError';
  }
}

/** Whether the file can simply become the book: nothing was entered here, and no cloud account holds this book. */
async function isBlankBook(tx: Transaction, copy: BookCopy): Promise<boolean> {
  return (
    copy.parties.size + copy.entries.size + copy.repeats.size === 0 &&
    !(await bookLink.get(tx))
  );
}

function planRestore(
  now: BookCopy,
  file: OpenedBackupFile,
  mode: RestoreMode,
): { edits: RestoreEdit[]; preview: FilePreview } {
  const result = restored(now, file.copy, mode);
  const edits = editsBetween(now, result);
  return { edits, preview: describeRestore(now, result, edits) };
}

/** Returns what each mode would change, or undefined if the book is blank, which needs no choice. */
export async function previewFileRestore(
  book: Book,
  file: OpenedBackupFile,
): Promise<Record<RestoreMode, FilePreview> | undefined> {
  const now = await book.read(async tx => {
    const copy = await readBookCopy(tx);
    return (await isBlankBook(tx, copy)) ? undefined : copy;
  });
  return (
    now && {
      merge: planRestore(now, file, 'merge').preview,
      replace: planRestore(now, file, 'replace').preview,
    }
  );
}

/** Files come before records, so that no record ever refers to a file that is not there yet. */
async function keepAttachments(
  { files }: PhotoPlaces,
  file: OpenedBackupFile,
): Promise<void> {
  for (const [id, uri] of file.attachmentUris)
    if (!(await files.findPhoto(fileNameOf(id))))
      await files.keepPhoto(fileNameOf(id), uri);
}

/** Makes the file's records, unchanged, the content of a blank book. */
export async function adoptBackupFile(
  context: PhotoPlaces,
  file: OpenedBackupFile,
  onProgress?: JobOptions['onProgress'],
): Promise<void> {
  const { book } = context;
  await keepAttachments(context, file);
  const itemCount = sumOf(
    COLLECTIONS,
    collection => file.copy[collection].size,
  );
  await book.replace(async replacement => {
    await runJob(replacement, { itemCount, onProgress }, async (tx, job) => {
      setBinTimeMs(tx, file.binTimeMs);
      for (const collection of COLLECTIONS)
        await job.forEach(
          collection,
          recordsOf(file.copy, collection),
          record => putStored(tx, collection, { record, syncState: 'local' }),
        );
    });
    if (!(await book.read(async tx => isBlankBook(tx, await readBookCopy(tx)))))
      throw new BookChangedError();
  });
}

/** Merges the file into the book or replaces the book with it, as one job of edits that sync then sends. */
export async function restoreBackupFile(
  context: PhotoPlaces,
  file: OpenedBackupFile,
  { mode, shownPreview }: { mode: RestoreMode; shownPreview: FilePreview },
  onProgress?: JobOptions['onProgress'],
): Promise<void> {
  await keepAttachments(context, file);
  await runJob(
    context.book,
    { itemCount: shownPreview.edits, onProgress },
    async (tx, job) => {
      const { edits, preview } = planRestore(
        await readBookCopy(tx),
        file,
        mode,
      );
      if (!isEqual(preview, shownPreview)) throw new BookChangedError();
      for (const collection of COLLECTIONS) {
        const records = edits
          .filter(edit => edit.collection === collection)
          .map(({ record }) => record);
        await job.forEach(collection, records, record =>
          replaceRecord(
            tx,
            collection,
            record.deleted
              ? { ...record, deletedAt: record.deletedAt ?? tx.nowMs }
              : record,
          ),
        );
      }
    },
  );
}
