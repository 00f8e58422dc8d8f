import type { ReactNode } from 'react';

export function BusinessCardRow(): ReactNode {
  return null;
}
