import { useMemo } from 'react';
import type { CloudContext } from '../store/cloud/state';
import { useBook } from './useBook';
import { useServices } from './useServices';

/** What the actions in src/store/cloud work with. Undefined in a build that has no cloud. */
export function useCloud(): CloudContext | undefined {
  const book = useBook();
  const { firebase, billing, crashes } = useServices();
  return useMemo(
    () => firebase && { book, firebase, billing, crashes },
    [book, firebase, billing, crashes],
  );
}
