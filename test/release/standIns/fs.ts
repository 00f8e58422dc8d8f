import { dirname } from 'node:path';
import {
  CACHE_DIRECTORY,
  type Device,
  DOCUMENT_DIRECTORY,
  EMITTER_METHODS,
  readFile,
} from '../runtime/device';

export default function createFs(device: Device) {
  const { files, platform } = device;
  const directories = new Set([CACHE_DIRECTORY, DOCUMENT_DIRECTORY]);

  function writeFile(path: string, content: Buffer): void {
    if (!directories.has(dirname(path))) throw new Error(`ENOENT: ${path}`);
    files.set(path, content);
  }

  function copyFile(sourcePath: string, targetPath: string): void {
    if (platform === 'ios' && files.has(targetPath))
      throw new Error(`EEXIST: ${targetPath}`);
    writeFile(targetPath, readFile(device, sourcePath));
  }

  return {
    ReactNativeFs: {
      ...EMITTER_METHODS,
      /** For tests: file contents by path. */
      disk: files,
      getConstants: () => ({
        CachesDirectoryPath: CACHE_DIRECTORY,
        DocumentDirectoryPath: DOCUMENT_DIRECTORY,
      }),
      exists: async (path: string) => files.has(path) || directories.has(path),
      mkdir: async (path: string) => void directories.add(path),
      readFile: async (path: string) =>
        readFile(device, path).toString('base64'),
      stat: async (path: string) => ({ size: readFile(device, path).length }),
      writeFile: async (path: string, base64: string) =>
        writeFile(path, Buffer.from(base64, 'base64')),
      copyFile: async (sourcePath: string, targetPath: string) =>
        copyFile(sourcePath, targetPath),
      async moveFile(sourcePath: string, targetPath: string) {
        copyFile(sourcePath, targetPath);
        files.delete(sourcePath);
      },
      async unlink(path: string) {
        if (!files.delete(path)) throw new Error(`ENOENT: ${path}`);
      },
    },
  };
}
