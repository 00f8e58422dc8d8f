import { type BookCopy, newCopy, putIn } from '../../domain/backup/copy';
import {
  type Manifest,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
} from '../../domain/backup/file';
import {
  BUSINESS_ID,
  COLLECTIONS,
  FORMAT_VERSION,
  parseRecord,
} from '../../domain/records';
import type {
  Archives,
  ExtractedArchive,
  ExtractRefusal,
} from '../../services/archives';
import { parseJson } from '../../utils/json';

/** Each has a sentence under `backupFile.refusals` in the strings. */
export type BackupFileRefusal = ExtractRefusal | 'notBackup' | 'newer';

export interface OpenedBackupFile {
  copy: BookCopy;
  createdAtMs: number;
  binTimeMs: number;
  /** The extracted files, by attachment id. */
  attachmentUris: ReadonlyMap<string, string>;
  discard(): Promise<void>;
}

async function readJson(
  archive: ExtractedArchive,
  path: string,
): Promise<unknown> {
  return archive.files.has(path)
    ? parseJson(await archive.readText(path))
    : undefined;
}

async function readManifest(
  archive: ExtractedArchive,
): Promise<Manifest | BackupFileRefusal> {
  if (!archive.files.has(MANIFEST_PATH)) return 'notBackup';
  const json = await readJson(archive, MANIFEST_PATH);
  if ((manifestHeaderSchema.safeParse(json).data?.format ?? 0) > FORMAT_VERSION)
    return 'newer';
  return manifestSchema.safeParse(json).data ?? 'damaged';
}

async function readRecords(
  archive: ExtractedArchive,
  { parts }: Manifest,
): Promise<BookCopy | BackupFileRefusal> {
  const copy = newCopy();
  for (const part of parts) {
    const collection = COLLECTIONS.find(name => name === part.collection);
    if (!collection) return 'newer';
    const items = await readJson(archive, part.path);
    if (!Array.isArray(items) || items.length !== part.recordCount)
      return 'damaged';
    for (const item of items) {
      const record = parseRecord(collection, item);
      if (!record) return 'damaged';
      putIn(copy, collection, record);
    }
  }
  return copy.business.has(BUSINESS_ID) ? copy : 'damaged';
}

async function readContent(
  archive: ExtractedArchive,
): Promise<OpenedBackupFile | BackupFileRefusal> {
  const manifest = await readManifest(archive);
  if (typeof manifest === 'string') return manifest;
  const copy = await readRecords(archive, manifest);
  if (typeof copy === 'string') return copy;
  const attachmentUris = new Map<string, string>();
  for (const { id, path } of manifest.attachments) {
    const file = archive.files.get(path);
    if (!file?.sizeBytes || !copy.attachments.has(id)) return 'damaged';
    attachmentUris.set(id, file.uri);
  }
  return {
    copy,
    createdAtMs: manifest.createdAtMs,
    binTimeMs: manifest.binTimeMs ?? manifest.createdAtMs,
    attachmentUris,
    discard: archive.discard,
  };
}

/** Extracts the file at `uri` and checks all of it. The book is not touched. */
export async function openBackupFile(
  archives: Archives,
  uri: string,
  password?: string,
): Promise<OpenedBackupFile | BackupFileRefusal> {
  const archive = await archives.extract(uri, password?.normalize());
  if (typeof archive === 'string') return archive;
  const content = await readContent(archive);
  if (typeof content === 'string') await archive.discard();
  return content;
}
