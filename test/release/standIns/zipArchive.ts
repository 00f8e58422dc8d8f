import { unzipSync, zipSync } from 'fflate';
import { type Device, EMITTER_METHODS, readFile } from '../runtime/device';

/** The stand-in does not encrypt. This member records the method and the password instead. */
export const ENCRYPTION_MEMBER = '.encryption';

const createError = (code: string) => Object.assign(new Error(code), { code });

export default function createZipArchive(device: Device) {
  function zipDirectory(
    directory: string,
    zipPath: string,
    encryption?: string,
  ): string {
    const members: Record<string, Buffer> = {};
    for (const [path, content] of device.files)
      if (path.startsWith(`${directory}/`))
        members[path.slice(directory.length + 1)] = content;
    if (encryption) members[ENCRYPTION_MEMBER] = Buffer.from(encryption);
    device.files.set(zipPath, Buffer.from(zipSync(members)));
    return zipPath;
  }

  function readArchive(zipPath: string) {
    try {
      const { [ENCRYPTION_MEMBER]: encryption, ...members } = unzipSync(
        readFile(device, zipPath),
      );
      return {
        members: Object.entries(members),
        encryption: encryption && Buffer.from(encryption).toString(),
      };
    } catch {
      throw createError('ERR_CORRUPT_ARCHIVE');
    }
  }

  function extractArchive(
    zipPath: string,
    directory: string,
    password?: string,
  ): string {
    const { members, encryption } = readArchive(zipPath);
    if (password && !encryption)
      throw createError('ERR_NOT_PASSWORD_PROTECTED');
    if (encryption && !encryption.endsWith(`:${password}`))
      throw createError('ERR_WRONG_PASSWORD');
    for (const [path, content] of members)
      device.files.set(`${directory}/${path}`, Buffer.from(content));
    return directory;
  }

  return {
    RNZipArchive: {
      ...EMITTER_METHODS,
      zipFolder: async (directory: string, zipPath: string) =>
        zipDirectory(directory, zipPath),
      zipFolderWithPassword: async (
        directory: string,
        zipPath: string,
        password: string,
        method: string,
      ) => zipDirectory(directory, zipPath, `${method}:${password}`),
      async listContents(zipPath: string) {
        const { members, encryption } = readArchive(zipPath);
        return members.map(([path, content]) => ({
          path,
          size: content.length,
          isDirectory: false,
          isEncrypted: Boolean(encryption),
        }));
      },
      unzip: async (zipPath: string, directory: string) =>
        extractArchive(zipPath, directory),
      unzipWithPassword: async (
        zipPath: string,
        directory: string,
        password: string,
      ) => extractArchive(zipPath, directory, password),
    },
  };
}
