import type { KeyValueStorage } from './storage';

/** What the app needs of the phone that it runs on. */
export interface DeviceServices {
  storage: KeyValueStorage;
  /** A BCP 47 tag, such as `en-IN`. */
  locale: string;
  crashes: { report(error: unknown): void };
}
