import type { ComponentType, Ref } from 'react';
import { MAX_PHOTO_BYTES } from '../domain/records';
import { refuse } from '../domain/records/refusal';

export const MAX_PHOTO_SIDE_PX = 1600;

export interface CompressedPhoto {
  uri: string;
  sizeBytes: number;
}

export interface Shutter {
  /** Gives the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  /** The camera runs only while this is true. */
  active: boolean;
  onReady(): void;
  onError(error: unknown): void;
}

export interface Photos {
  /** Temporary URIs, and none when cancelled. The system's picker needs no permission. */
  pickFromGallery(limit: number): Promise<string[]>;
  /** Asks for permission if need be, and says whether the camera may be used. */
  requestCamera(): Promise<boolean>;
  /** Fills its parent. It loads on first use, so render it inside Suspense. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** An upright JPEG within the limits on side and bytes. Rejects what is not a readable picture. */
  compress(uri: string): Promise<CompressedPhoto>;
  /** Returns a data URI of an upright PNG whose longer side is at most `maxSidePx`. It keeps transparency. */
  encodePng(uri: string, maxSidePx: number): Promise<string>;
}

/** The best JPEG that fits in MAX_PHOTO_BYTES. Only a very grainy picture needs a second try. */
export async function compressToFit(
  encode: (qualityPercent: number) => Promise<CompressedPhoto>,
): Promise<CompressedPhoto> {
  for (const qualityPercent of [80, 60, 40]) {
    const photo = await encode(qualityPercent);
    if (photo.sizeBytes <= MAX_PHOTO_BYTES) return photo;
  }
  return refuse('photos', 'photoTooLarge');
}
