import type { ShareableFile } from './files';

export interface Links {
  /**
   * Hands an `https:…`, `mailto:…`, `sms:…?body=…` or `tel:…` link to its app.
   * False when the phone has no app for it. Links are written the same way for Android and iOS.
   */
  open(url: string): Promise<boolean>;
  /** This app's page in the phone's settings, where a permission can be given. */
  openAppSettings(): Promise<void>;
}

/** The system share sheet. Closing it without sharing is no error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: ShareableFile): Promise<void>;
}
