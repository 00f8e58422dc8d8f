import type { ReactNode } from 'react';

export function SyncButton(): ReactNode {
  return null;
}
