import type { ReactNode } from 'react';

export function SyncSettingsRow(): ReactNode {
  return null;
}
