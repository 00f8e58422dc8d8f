import { type Device, writeCacheFile } from '../runtime/device';

/** The file holds the HTML, so that a test can read what would be printed. */
export default function createHtmlToPdf(device: Device) {
  return {
    HtmlToPdf: {
      convert: async ({ html }: { html: string }) => ({
        filePath: writeCacheFile(device, 'pdf', html),
      }),
    },
  };
}
