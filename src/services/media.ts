/** Keeps photos away from the phone, so that another phone can fetch them. */
export interface MediaStore {
  /** Uploads a file and gives its remote key. */
  put(localUri: string): Promise<string>;
  /** Downloads a file and gives a local URI to copy it from. */
  get(remoteKey: string): Promise<string>;
  remove(remoteKey: string): Promise<void>;
}
