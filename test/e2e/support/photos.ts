import type { Locator } from '@playwright/test';
import { type Device, expect } from '../fixtures';
import { button } from './book';

export const thumbnails = (app: Locator) => button(app, /^Photo \d of \d/);

/** In the Entry Form. */
export async function takePhoto(app: Locator) {
  await button(app, 'Add photo').waitFor();
  const before = await thumbnails(app).count();
  await button(app, 'Add photo').click();
  await button(app, 'Take a photo').click();
  await button(app, 'Take photo').click();
  await expect(thumbnails(app)).toHaveCount(before + 1);
}

/** In the Entry Form. */
export async function pickFromGallery(
  { app, page }: Device,
  pictures: Buffer[],
) {
  await button(app, 'Add photo').click();
  const [gallery] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(app, 'Choose from gallery').click(),
  ]);
  await gallery.setFiles(
    pictures.map((buffer, index) => ({
      name: `${index}.png`,
      mimeType: 'image/png',
      buffer,
    })),
  );
}

/** The file behind a thumbnail. */
export function fileShownIn(thumbnail: Locator) {
  return thumbnail.locator('img').evaluate(async (image: HTMLImageElement) => {
    const blob = await (await fetch(image.src)).blob();
    const { width, height } = await createImageBitmap(blob);
    return { width, height, mime: blob.type, sizeBytes: blob.size };
  });
}
