import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';
import type { Files, ShareableFile, Snapshots } from '../files';
import { pathOf, uriOf } from './paths';

/** On Android, react-native-share can expose only what is in the cache directory. */
const SHARED = `${CachesDirectoryPath}/shared`;
const PHOTOS = `${DocumentDirectoryPath}/photos`;

export async function removeFile(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Makes room for a file, since iOS neither copies nor moves one over another. */
export async function vacantPath(
  directory: string,
  name: string,
): Promise<string> {
  const path = `${directory}/${name}`;
  // AsyncStorage excludes the book from iOS backups, and its files are of no use without it.
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  await removeFile(path);
  return path;
}

export async function shareable(
  name: string,
  mime: string,
  fill: (path: string) => Promise<void>,
): Promise<ShareableFile> {
  const path = await vacantPath(SHARED, name);
  await fill(path);
  return { uri: uriOf(path), name, mime };
}

export const files: Files = {
  write: ({ name, mime, content, encoding }) =>
    shareable(name, mime, path => writeFile(path, content, encoding)),

  async keepPhoto(name, fromUri) {
    const unfinished = await vacantPath(PHOTOS, `${name}.part`);
    await copyFile(pathOf(fromUri), unfinished);
    await moveFile(unfinished, await vacantPath(PHOTOS, name));
  },

  async findPhoto(name) {
    const path = `${PHOTOS}/${name}`;
    return (await exists(path)) ? uriOf(path) : undefined;
  },

  removePhoto: name => removeFile(`${PHOTOS}/${name}`),
};

export const snapshots: Snapshots = {
  async capture(view, name) {
    const captured = pathOf(await captureRef(view, { format: 'png' }));
    return shareable(name, 'image/png', path => moveFile(captured, path));
  },
};
