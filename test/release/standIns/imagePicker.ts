import { type Device, writeCacheFile } from '../runtime/device';

/** The content of the photo that the user picks. */
export const GALLERY_PHOTO = 'a photo of a bill';

export default function createImagePicker(device: Device) {
  return {
    ImagePicker: {
      launchImageLibrary(
        _options: object,
        onResponse: (response: object) => void,
      ) {
        const path = writeCacheFile(device, 'jpg', GALLERY_PHOTO);
        onResponse({ assets: [{ uri: `file://${path}` }] });
      },
    },
  };
}
