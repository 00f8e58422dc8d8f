import { getLogoUri } from '../database';
import { useBookQuery } from './useBookQuery';

/** Returns undefined while the logo loads, and if the shop has none. */
export function useLogoUri(): string | undefined {
  return useBookQuery(tx => getLogoUri(tx), []).data;
}
