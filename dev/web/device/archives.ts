import type { Archives } from '../../../src/services/archives';
import { failIfStorageIsFull } from './controls';
import { fetchBlob } from './files';

const MIME = 'application/zip';

export const archives: Archives = {
  async create(name, members, password) {
    failIfStorageIsFull();
    const { BlobReader, BlobWriter, ZipWriter } =
      await import('@zip.js/zip.js');
    const writer = new ZipWriter(new BlobWriter(MIME), {
      password,
      useWebWorkers: false,
    });
    for (const member of members) {
      const blob =
        'uri' in member
          ? await fetchBlob(member.uri)
          : new Blob([member.getText()]);
      await writer.add(member.path, new BlobReader(blob));
    }
    return { uri: URL.createObjectURL(await writer.close()), name, mime: MIME };
  },

  async extract(uri, password) {
    const zip = await import('@zip.js/zip.js');
    const reader = new zip.ZipReader(new zip.BlobReader(await fetchBlob(uri)), {
      password,
      checkCrc32: true,
      useWebWorkers: false,
    });
    const blobs = new Map<string, Blob>();
    try {
      for (const entry of await reader.getEntries()) {
        if (entry.encrypted && !password) return 'needsPassword';
        if (!entry.directory)
          blobs.set(entry.filename, await entry.getData(new zip.BlobWriter()));
      }
    } catch (error) {
      return (error as Error).message === zip.ERR_INVALID_PASSWORD
        ? 'wrongPassword'
        : 'damaged';
    }
    return {
      files: new Map(
        [...blobs].map(([path, blob]) => [
          path,
          { uri: URL.createObjectURL(blob), sizeBytes: blob.size },
        ]),
      ),
      readText: async path => (await blobs.get(path)?.text()) ?? '',
      discard: async () => blobs.clear(),
    };
  },
};
