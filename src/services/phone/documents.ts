import { readFile, stat } from '@dr.pogodin/react-native-fs';
import type { Documents } from '../documents';
import { removeFile } from './files';
import { pathOf } from './paths';

/** Resolves to undefined if `call` rejects with `code`. */
function ignoreErrorCode<Result>(
  call: Promise<Result>,
  code: string,
): Promise<Result | undefined> {
  return call.catch(error => {
    if (error?.code === code) return undefined;
    throw error;
  });
}

export const documents: Documents = {
  async pick({ maxBytes }) {
    const { errorCodes, keepLocalCopy, pick } =
      await import('@react-native-documents/picker');
    const [picked] =
      (await ignoreErrorCode(pick(), errorCodes.OPERATION_CANCELED)) ?? [];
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

  async save({ uri, name, mime }) {
    const { errorCodes, saveDocuments } =
      await import('@react-native-documents/picker');
    // Without `copy`, iOS moves the file.
    const saving = saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType: mime,
      copy: true,
    });
    const [saved] =
      (await ignoreErrorCode(saving, errorCodes.OPERATION_CANCELED)) ?? [];
    if (saved?.error) throw new Error(`saveDocuments failed: ${saved.error}`);
    return saved !== undefined;
  },

  async view({ uri, mime }) {
    const { errorCodes, viewDocument } =
      await import('@react-native-documents/viewer');
    const viewing = viewDocument({ uri, mimeType: mime }).then(() => true);
    return (
      (await ignoreErrorCode(viewing, errorCodes.UNABLE_TO_OPEN_FILE_TYPE)) ??
      false
    );
  },
};
