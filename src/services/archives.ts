import type { ShareableFile } from './files';

/** `path` is relative to the archive's root. A member with a `uri` is copied without passing through JavaScript. */
export type ArchiveMember = { path: string } & (
  { getText(): string } | { uri: string }
);

export interface ExtractedArchive {
  /** By path. */
  files: ReadonlyMap<string, { uri: string; sizeBytes: number }>;
  readText(path: string): Promise<string>;
  /** Deletes the extracted files. */
  discard(): Promise<void>;
}

export type ExtractRefusal =
  'needsPassword' | 'wrongPassword' | 'damaged' | 'noSpace';

/** Zip files. A password encrypts with AES-256. */
export interface Archives {
  /** The result replaces the previous one in the cache. */
  create(
    name: string,
    members: readonly ArchiveMember[],
    password?: string,
  ): Promise<ShareableFile>;
  /** The result replaces the previous one in the cache. */
  extract(
    uri: string,
    password?: string,
  ): Promise<ExtractedArchive | ExtractRefusal>;
}
