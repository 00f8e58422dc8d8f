import {
  CachesDirectoryPath,
  copyFile,
  getFSInfo,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { sumOf } from '../../domain/money/amounts';
import type { ArchiveMember, Archives } from '../archives';
import { removeFile, vacantPath } from './files';
import { pathOf, uriOf } from './paths';

const STAGING_DIRECTORY = `${CachesDirectoryPath}/zip-staging`;
const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/zip-output`;
const EXTRACTION_DIRECTORY = `${CachesDirectoryPath}/zip-extracted`;

async function stageMember(member: ArchiveMember): Promise<void> {
  const fullPath = `${STAGING_DIRECTORY}/${member.path}`;
  const slashIndex = fullPath.lastIndexOf('/');
  const path = await vacantPath(
    fullPath.slice(0, slashIndex),
    fullPath.slice(slashIndex + 1),
  );
  if ('uri' in member) await copyFile(pathOf(member.uri), path);
  else await writeFile(path, member.getText(), 'utf8');
}

export const archives: Archives = {
  async create(name, members, password) {
    const { EncryptionMethods, zip, zipWithPassword } =
      await import('react-native-zip-archive');
    await removeFile(STAGING_DIRECTORY);
    // On Android, zipping to an existing file appends to it.
    await removeFile(OUTPUT_DIRECTORY);
    const path = await vacantPath(OUTPUT_DIRECTORY, name);
    try {
      for (const member of members) await stageMember(member);
      if (password)
        await zipWithPassword(
          STAGING_DIRECTORY,
          path,
          password,
          EncryptionMethods.AES_256,
        );
      else await zip(STAGING_DIRECTORY, path);
    } finally {
      await removeFile(STAGING_DIRECTORY);
    }
    return { uri: uriOf(path), name, mime: 'application/zip' };
  },

  async extract(uri, password) {
    const { ErrorCodes, listContents, unzip, unzipWithPassword } =
      await import('react-native-zip-archive');
    const zipPath = pathOf(uri);
    const entries = await listContents(zipPath).catch(() => undefined);
    if (!entries) return 'damaged';
    const isEncrypted = entries.some(entry => entry.isEncrypted);
    if (isEncrypted && !password) return 'needsPassword';

    const discard = (): Promise<void> => removeFile(EXTRACTION_DIRECTORY);
    await discard();
    // Attachments are extracted, and then copied into the app's storage.
    if (2 * sumOf(entries, entry => entry.size) > (await getFSInfo()).freeSpace)
      return 'noSpace';
    try {
      if (isEncrypted && password)
        await unzipWithPassword(zipPath, EXTRACTION_DIRECTORY, password);
      else await unzip(zipPath, EXTRACTION_DIRECTORY);
    } catch (error) {
      await discard();
      return (error as { code?: string }).code === ErrorCodes.WRONG_PASSWORD
        ? 'wrongPassword'
        : 'damaged';
    }
    return {
      files: new Map(
        entries.map(({ path, size }) => [
          path,
          { uri: uriOf(`${EXTRACTION_DIRECTORY}/${path}`), sizeBytes: size },
        ]),
      ),
      readText: path => readFile(`${EXTRACTION_DIRECTORY}/${path}`, 'utf8'),
      discard,
    };
  },
};
