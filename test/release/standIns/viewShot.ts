import { type Device, writeCacheFile } from '../runtime/device';

export default function createViewShot(device: Device) {
  return {
    RNViewShot: {
      async captureRef(viewTag: number) {
        const path = writeCacheFile(device, 'png', `view ${viewTag}`);
        return device.platform === 'android' ? `file://${path}` : path;
      },
    },
  };
}
