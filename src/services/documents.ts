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

/** The system's file picker. */
export interface Documents {
  /** Offers files of every type, since providers often mislabel a CSV. The caller checks the content. */
  pick(options: { maxBytes: number }): Promise<PickResult>;
  readBytes(document: PickedDocument): Promise<Uint8Array>;
  /** Deletes the copy. */
  discard(document: PickedDocument): Promise<void>;
}
