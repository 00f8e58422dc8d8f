import { getBinTimeMs, readBookCopy } from '../../database';
import { businessOf, isLive, recordsOf } from '../../domain/backup/copy';
import { type Manifest, MANIFEST_PATH } from '../../domain/backup/file';
import { dayAt } from '../../domain/calendar/days';
import {
  COLLECTIONS,
  copyCloudFields,
  FORMAT_VERSION,
} from '../../domain/records';
import type { ArchiveMember, Archives } from '../../services/archives';
import type { ShareableFile } from '../../services/files';
import { chunks } from '../../utils/chunks';
import { fileName } from '../../utils/fileName';
import { fileNameOf, type PhotoPlaces } from '../photoFiles';
import { locatePhoto } from '../photoTransfers';

export interface BackupFileContext extends PhotoPlaces {
  archives: Archives;
}

export interface CreatedBackupFile {
  file: ShareableFile;
  /** Attachments that are neither on this phone nor could be downloaded. The file has their records only. */
  missingAttachmentCount: number;
}

/** Keeps each JSON text under a megabyte or so. */
const RECORDS_PER_PART = 2000;

/** Writes every record and attachment to one zip. */
export async function createBackupFile(
  { book, files, media, archives }: BackupFileContext,
  password?: string,
): Promise<CreatedBackupFile> {
  const { copy, createdAtMs, binTimeMs } = await book.read(async tx => ({
    copy: await readBookCopy(tx),
    createdAtMs: tx.nowMs,
    binTimeMs: await getBinTimeMs(tx),
  }));
  const manifest: Manifest = {
    format: FORMAT_VERSION,
    createdAtMs,
    binTimeMs,
    parts: [],
    attachments: [],
  };
  const members: ArchiveMember[] = [
    { path: MANIFEST_PATH, getText: () => JSON.stringify(manifest) },
  ];

  for (const collection of COLLECTIONS)
    chunks(recordsOf(copy, collection), RECORDS_PER_PART).forEach(
      (records, index) => {
        const path = `records/${collection}-${index + 1}.json`;
        manifest.parts.push({ path, collection, recordCount: records.length });
        members.push({
          path,
          getText: () =>
            JSON.stringify(
              records.map(record =>
                copyCloudFields(collection, record, undefined),
              ),
            ),
        });
      },
    );

  let missingAttachmentCount = 0;
  // After one failed download the rest are not tried, since each could wait for its timeout.
  let reachableMedia = media;
  for (const { id, remoteKey } of recordsOf(copy, 'attachments')) {
    const isShown = isLive(copy, 'attachments', id);
    const uri = await locatePhoto(
      { files, media: reachableMedia },
      id,
      isShown ? remoteKey : undefined,
    ).catch(() => {
      reachableMedia = undefined;
    });
    if (uri) {
      const path = `attachments/${fileNameOf(id)}`;
      manifest.attachments.push({ path, id });
      members.push({ path, uri });
    } else if (isShown) missingAttachmentCount++;
  }

  const name = fileName(
    ['Gallabahi', businessOf(copy).name, dayAt(createdAtMs)],
    'zip',
  );
  return {
    file: await archives.create(name, members, password?.normalize()),
    missingAttachmentCount,
  };
}
