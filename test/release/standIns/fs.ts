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

  /** Returns `root` and every file and directory below it. */
  function listTree(root: string): string[] {
    return [...files.keys(), ...directories].filter(
      path => path === root || path.startsWith(`${root}/`),
    );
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
      exists: async (path: string) => listTree(path).length > 0,
      getFSInfo: async () => ({ freeSpace: 1e9 }),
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
        const paths = listTree(path);
        if (paths.length === 0) throw new Error(`ENOENT: ${path}`);
        for (const each of paths) {
          files.delete(each);
          directories.delete(each);
        }
      },
    },
  };
}
