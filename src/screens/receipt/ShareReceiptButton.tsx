import type { ReactNode } from 'react';

interface Props {
  entryId: string;
}

export function ShareReceiptButton(_props: Props): ReactNode {
  return null;
}
