import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

/** A small icon in a row, with its screen reader label. */
export interface Mark {
  icon: IconName;
  label: string;
}

/** Returns the icons of `marks` as inline children of a Text. */
export function renderMarks(marks: readonly Mark[]): ReactNode {
  return marks.flatMap(({ icon }) => [
    '\u00a0',
    <Icon key={icon} name={icon} size={15} tone="secondary" />,
  ]);
}
