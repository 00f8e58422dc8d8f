import ImageResizer from '@bam.tech/react-native-image-resizer';
import { lazy } from 'react';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { compressToFit, MAX_PHOTO_SIDE_PX, type Photos } from '../photos';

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
      const { uri, size } = await ImageResizer.createResizedImage(
        source,
        MAX_PHOTO_SIDE_PX,
        MAX_PHOTO_SIDE_PX,
        'JPEG',
        qualityPercent,
        0, // no turn beyond the photo's own
        null, // into the cache
        false, // without EXIF, which can tell where it was taken
        { mode: 'contain', onlyScaleDown: true },
      );
      return { uri, sizeBytes: size };
    }),
};
