import { fileURLToPath } from 'node:url';
import { CACHE_DIRECTORY, type Device, readFile } from '../runtime/device';

interface UserFile {
  name: string;
  content: string | Buffer;
  /** False for a provider that reports no size. */
  hasSize?: boolean;
}

interface SaveOptions {
  sourceUris: [string];
}

export default function createDocumentPicker(device: Device) {
  const pickedFiles = new Map<string, Buffer>();
  /** For tests: the files that the user chooses next. With none, the user cancels. */
  const nextFiles: UserFile[] = [];
  return {
    RNDocumentPicker: {
      nextFiles,
      async pick() {
        const file = nextFiles.shift();
        if (!file)
          throw Object.assign(new Error('user canceled the document picker'), {
            code: 'OPERATION_CANCELED',
          });
        const root =
          device.platform === 'ios'
            ? 'file:///tmp/Inbox'
            : 'content://downloads';
        const uri = `${root}/${pickedFiles.size}`;
        const content = Buffer.from(file.content);
        pickedFiles.set(uri, content);
        return [
          {
            uri,
            name: file.name,
            size: file.hasSize === false ? null : content.length,
            type: 'application/octet-stream',
          },
        ];
      },
      /** Android asks for the destination first. */
      saveDocument: async (options: SaveOptions) => options,
      async writeDocuments({ sourceUris: [uri] }: SaveOptions) {
        readFile(device, fileURLToPath(uri));
        return [{ uri: 'content://downloads/saved', name: null, error: null }];
      },
      keepLocalCopy: async ({
        files,
      }: {
        files: { uri: string; fileName: string }[];
      }) =>
        files.map(({ uri: sourceUri, fileName }) => {
          const content = pickedFiles.get(sourceUri);
          if (!content)
            return { status: 'error', sourceUri, copyError: 'not picked' };
          const directory = `${CACHE_DIRECTORY}/picked-${pickedFiles.size}`;
          device.files.set(`${directory}/${fileName}`, content);
          return {
            status: 'success',
            sourceUri,
            localUri: `file://${directory}/${encodeURIComponent(fileName)}`,
          };
        }),
    },
  };
}
