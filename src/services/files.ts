import type { View } from 'react-native';

/** A file in the cache, ready for the share sheet. Its `name` includes the extension and holds no slash. */
export interface ShareableFile {
  uri: string;
  name: string;
  mime: string;
}

export interface NewFile {
  name: string;
  mime: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface Files {
  write(file: NewFile): Promise<ShareableFile>;
  /** Copies a picture into the app's own storage, whole or not at all. */
  keepPhoto(name: string, fromUri: string): Promise<void>;
  /** Where a kept photo is now. Store the name, never the URI: an app update moves the folder. */
  findPhoto(name: string): Promise<string | undefined>;
  /** Does nothing if there is no such photo. */
  removePhoto(name: string): Promise<void>;
}

/** In whole points, 72 to the inch. */
export interface PageSize {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PdfJob {
  name: string;
  /** Needs no `@page` rule: iOS ignores one, so size and margins come from `page`. */
  html: string;
  page: PageSize;
}

export interface PdfPrinter {
  print(job: PdfJob): Promise<ShareableFile>;
}

export interface Snapshots {
  /** A PNG of a mounted view, which must have `collapsable={false}`. */
  capture(view: View, name: string): Promise<ShareableFile>;
}
