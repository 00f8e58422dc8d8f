import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { fileName } from '../../utils/fileName';

interface PictureShare {
  pictureRef: RefObject<View | null>;
  sharePicture(): Promise<void>;
}

/** Shares the view at `pictureRef` as a PNG file that is named from `nameParts`. */
export function usePictureShare(
  nameParts: (string | undefined)[],
): PictureShare {
  const { snapshots, sharing } = useServices();
  const pictureRef = useRef<View>(null);
  return {
    pictureRef,
    async sharePicture() {
      if (!pictureRef.current) return;
      const name = fileName(nameParts, 'png');
      const file = await snapshots.capture(pictureRef.current, name);
      await sharing.shareFile(file);
    },
  };
}
