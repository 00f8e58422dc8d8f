import { readFile, stat } from '@dr.pogodin/react-native-fs';
import type { Documents } from '../documents';
import { removeFile } from './files';
import { pathOf } from './paths';

export const documents: Documents = {
  async pick({ maxBytes }) {
    const { errorCodes, isErrorWithCode, keepLocalCopy, pick } =
      await import('@react-native-documents/picker');
    const [picked] = await pick().catch((error: unknown) => {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      )
        return [];
      throw error;
    });
    if (!picked) return { status: 'cancelled' };
    if ((picked.size ?? 0) > maxBytes) return { status: 'tooLarge' };

    // Android returns a content:// URI, which may stream from a cloud provider and report no size.
    const name = (picked.name ?? 'document').replace(/\//g, '-');
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: name }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error')
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    const { size } = await stat(pathOf(copy.localUri));
    const document = { uri: copy.localUri, name, sizeBytes: size };
    if (size <= maxBytes) return { status: 'picked', document };
    await documents.discard(document);
    return { status: 'tooLarge' };
  },

  async readBytes({ uri }) {
    const { fromBase64 } = await import('@exodus/bytes/base64.js');
    return fromBase64(await readFile(pathOf(uri), 'base64'));
  },

  discard: ({ uri }) => removeFile(pathOf(uri)),
};
