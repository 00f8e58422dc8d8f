import type { ReactNode } from 'react';

interface Props {
  entryId: string;
}

export function EntryPhotos(_props: Props): ReactNode {
  return null;
}
