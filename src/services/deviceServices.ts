import type { Separators } from '../domain/money/separators';
import type { Archives } from './archives';
import type { Contacts } from './contacts';
import type { Documents } from './documents';
import type { Files, PdfPrinter, Snapshots } from './files';
import type { Notifications } from './notifications';
import type { AppState, Network } from './phoneState';
import type { Photos } from './photos';
import type { AppSwitcher, Biometrics, Secrets } from './privacy';
import type { Release } from './release';
import type { Links, Sharing } from './sharing';
import type { KeyValueStorage } from './storage';

/** What the app needs of the phone that it runs on. */
export interface DeviceServices {
  storage: KeyValueStorage;
  /** A BCP 47 tag, such as `en-IN`. */
  locale: string;
  /** From the phone's number format, which can differ from its language. */
  separators: Separators;
  release: Release;
  crashes: { report(error: unknown): void };
  contacts: Contacts;
  links: Links;
  sharing: Sharing;
  files: Files;
  documents: Documents;
  archives: Archives;
  pdf: PdfPrinter;
  snapshots: Snapshots;
  photos: Photos;
  secrets: Secrets;
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
  notifications: Notifications;
  network: Network;
  appState: AppState;
}
