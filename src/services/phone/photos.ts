import ImageResizer, {
  type ResizeFormat,
  type Response,
} from '@bam.tech/react-native-image-resizer';
import { readFile } from '@dr.pogodin/react-native-fs';
import { lazy } from 'react';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { compressToFit, MAX_PHOTO_SIDE_PX, type Photos } from '../photos';
import { pathOf } from './paths';

function resizeImage(
  source: string,
  maxSidePx: number,
  format: ResizeFormat,
  qualityPercent: number,
): Promise<Response> {
  return ImageResizer.createResizedImage(
    source,
    maxSidePx,
    maxSidePx,
    format,
    qualityPercent,
    0, // no turn beyond the photo's own
    null, // into the cache
    false, // without EXIF, which can tell where it was taken
    { mode: 'contain', onlyScaleDown: true },
  );
}

export const photos: Photos = {
  async pickFromGallery(limit) {
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
    });
    if (errorCode) throw new Error(`The gallery failed: ${errorCode}`);
    return assets?.flatMap(({ uri }) => uri ?? []) ?? [];
  },

  async requestCamera() {
    const { CAMERA } =
      Platform.OS === 'ios' ? PERMISSIONS.IOS : PERMISSIONS.ANDROID;
    return (await request(CAMERA)) === 'granted';
  },

  Viewfinder: lazy(() => import('./CameraViewfinder')),

  compress: source =>
    compressToFit(async qualityPercent => {
      const { uri, size } = await resizeImage(
        source,
        MAX_PHOTO_SIDE_PX,
        'JPEG',
        qualityPercent,
      );
      return { uri, sizeBytes: size };
    }),

  async encodePng(source, maxSidePx) {
    const { uri } = await resizeImage(source, maxSidePx, 'PNG', 100);
    return `data:image/png;base64,${await readFile(pathOf(uri), 'base64')}`;
  },
};
