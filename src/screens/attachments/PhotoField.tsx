import type { ReactNode } from 'react';
import type { PhotoInput } from '../../database';

interface Props {
  photos: readonly PhotoInput[];
  onChange(photos: readonly PhotoInput[]): void;
}

export function PhotoField(_props: Props): ReactNode {
  return null;
}
