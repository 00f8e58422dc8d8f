import type { Tier } from '../domain/plans/limits';
import { useCloudStore } from '../store/cloud/state';

export function usePlan(): Tier {
  return useCloudStore(state => state.tier);
}
