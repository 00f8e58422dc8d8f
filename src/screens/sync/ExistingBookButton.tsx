import type { ReactNode } from 'react';

export function ExistingBookButton(): ReactNode {
  return null;
}
