import {
  copyFile,
  DocumentDirectoryPath,
  exists,
} from '@dr.pogodin/react-native-fs';
import { newId } from '../../src/domain/records/ids';
import type { MediaStore } from '../../src/services/media';
import { removeFile, vacantPath } from '../../src/services/phone/files';
import { pathOf, uriOf } from '../../src/services/phone/paths';

const FOLDER = `${DocumentDirectoryPath}/media-store`;

/** A media store that never leaves the phone: it copies files into a folder of the app's storage. */
export const localMedia: MediaStore = {
  async put(localUri) {
    const remoteKey = newId();
    await copyFile(pathOf(localUri), await vacantPath(FOLDER, remoteKey));
    return remoteKey;
  },
  async get(remoteKey) {
    const path = `${FOLDER}/${remoteKey}`;
    if (!(await exists(path))) throw new Error(`No photo ${remoteKey}`);
    return uriOf(path);
  },
  remove: remoteKey => removeFile(`${FOLDER}/${remoteKey}`),
};
