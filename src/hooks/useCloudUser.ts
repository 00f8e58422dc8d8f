import type { CloudUser } from '../api/auth';
import { useCloudStore } from '../store/cloud/state';

/** The signed-in account. It is known offline too, and without loading Firebase. */
export function useCloudUser(): CloudUser | undefined {
  return useCloudStore(state => state.account?.user);
}
