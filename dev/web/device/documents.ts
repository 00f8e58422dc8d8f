import type { Documents } from '../../../src/services/documents';
import { chooseFiles } from './chooseFiles';
import { fetchBlob } from './files';

export const documents: Documents = {
  async pick({ maxBytes }) {
    const [file] = await chooseFiles();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    return {
      status: 'picked',
      document: {
        uri: URL.createObjectURL(file),
        name: file.name,
        sizeBytes: file.size,
      },
    };
  },
  readBytes: async ({ uri }) =>
    new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  discard: async ({ uri }) => URL.revokeObjectURL(uri),
  async save({ uri, name }) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click();
    return true;
  },
  async view({ uri, mime }) {
    const blob = new Blob([await fetchBlob(uri)], { type: mime });
    return window.open(URL.createObjectURL(blob)) !== null;
  },
};
