import {
  compressToFit,
  MAX_PHOTO_SIDE_PX,
  type Photos,
} from '../../../src/services/photos';
import { chooseFiles } from './chooseFiles';
import { useDeviceSettings } from './controls';
import { fetchBlob } from './files';
import { SampleViewfinder } from './SampleViewfinder';

async function drawScaled(
  uri: string,
  maxSidePx: number,
): Promise<OffscreenCanvas> {
  const picture = await createImageBitmap(await fetchBlob(uri));
  const longSide = Math.max(picture.width, picture.height);
  const scale = Math.min(1, maxSidePx / longSide);
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(
    scaled(picture.width),
    scaled(picture.height),
  );
  canvas
    .getContext('2d')!
    .drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export const photos: Photos = {
  async pickFromGallery(limit) {
    const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    return files.map(file => URL.createObjectURL(file));
  },

  requestCamera: async () => !useDeviceSettings.getState().cameraDenied,

  Viewfinder: SampleViewfinder,

  async compress(uri) {
    const canvas = await drawScaled(uri, MAX_PHOTO_SIDE_PX);
    return compressToFit(async qualityPercent => {
      const jpeg = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: qualityPercent / 100,
      });
      return { uri: URL.createObjectURL(jpeg), sizeBytes: jpeg.size };
    });
  },

  async encodePng(uri, maxSidePx) {
    const png = await (await drawScaled(uri, maxSidePx)).convertToBlob();
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result));
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(png);
    });
  },
};
