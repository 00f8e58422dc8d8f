import type { ReactNode } from 'react';

export function LockSettingsRows(): ReactNode {
  return null;
}
