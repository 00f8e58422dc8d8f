import type { CloudContext } from '../store/context';
import { useBookSession } from './useBook';

/** The context for cloud actions. Undefined in a build that has no cloud. */
export function useCloud(): CloudContext | undefined {
  return useBookSession().cloud;
}
