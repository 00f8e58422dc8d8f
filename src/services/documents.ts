import type { ShareableFile } from './files';

/** A copy of the chosen file in the app's cache. */
export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export type PickResult =
  | { status: 'picked'; document: PickedDocument }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

/** The system's dialogs for opening, saving and viewing a file. */
export interface Documents {
  /** Offers files of every type, since providers often mislabel a CSV. The caller checks the content. */
  pick(options: { maxBytes: number }): Promise<PickResult>;
  readBytes(document: PickedDocument): Promise<Uint8Array>;
  /** Deletes the copy. */
  discard(document: PickedDocument): Promise<void>;
  /** Lets the user choose where a copy of `file` goes. Returns false if they cancel. */
  save(file: ShareableFile): Promise<boolean>;
  /** Returns false if the phone has no app for the file's type. */
  view(file: Pick<ShareableFile, 'uri' | 'mime'>): Promise<boolean>;
}
