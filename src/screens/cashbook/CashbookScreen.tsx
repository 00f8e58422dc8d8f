import type { ReactNode } from 'react';

export function CashbookScreen(): ReactNode {
  return null;
}
