import { type Device, readFile, writeCacheFile } from '../runtime/device';

export default function createImageResizer(device: Device) {
  return {
    ImageResizer: {
      async createResizedImage(sourceUri: string) {
        const content = readFile(device, sourceUri);
        const path = writeCacheFile(device, 'jpg', content);
        return { uri: `file://${path}`, size: content.length };
      },
    },
  };
}
