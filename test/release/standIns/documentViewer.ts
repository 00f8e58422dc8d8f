import { fileURLToPath } from 'node:url';
import { type Device, readFile } from '../runtime/device';

export default function createDocumentViewer(device: Device) {
  /** For tests: what the viewer was given, oldest first. */
  const viewedFiles: { uri: string; mime: string; content: Buffer }[] = [];
  return {
    RNDocumentViewer: {
      viewedFiles,
      async viewDocument(uri: string, _permissions: string, mime: string) {
        viewedFiles.push({
          uri,
          mime,
          content: readFile(device, fileURLToPath(uri)),
        });
        return null;
      },
    },
  };
}
