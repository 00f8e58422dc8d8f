import type { ReactNode } from 'react';

export function CloudSettingsRows(): ReactNode {
  return null;
}
