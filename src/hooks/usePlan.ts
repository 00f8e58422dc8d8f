import type { Tier } from '../domain/limits';
import { useCloudStore } from '../store/cloud/state';

export function usePlan(): Tier {
  return useCloudStore(state => state.tier);
}
