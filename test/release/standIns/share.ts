import { basename } from 'node:path';
import type { Device } from '../runtime/device';

interface Options {
  message?: string;
  /** Android receives one `url`, and iOS a list of `urls`. */
  url?: string;
  urls?: string[];
  type?: string;
}

export interface SharedItem {
  message?: string;
  fileName?: string;
  mime?: string;
  content?: Buffer;
}

export default function createShare(device: Device) {
  const sharedItems: SharedItem[] = [];
  return {
    RNShare: {
      /** For tests: what the share sheet received, oldest first. */
      sharedItems,
      getConstants: () => ({}),
      isBase64File: async () => false,
      async open({ message, url, urls, type }: Options) {
        const uri = url ?? urls?.[0];
        const path = uri && decodeURIComponent(new URL(uri).pathname);
        sharedItems.push(
          path
            ? {
                fileName: basename(path),
                mime: type,
                content: device.files.get(path),
                message,
              }
            : { message },
        );
        return { success: true, message: 'OK' };
      },
    },
  };
}
