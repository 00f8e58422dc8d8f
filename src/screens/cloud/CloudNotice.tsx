import type { ReactNode } from 'react';

export function CloudNotice(): ReactNode {
  return null;
}
