import { useCloudStore } from '../store/cloud/state';
import { useServices } from './useServices';

/**
 * True if this build sells Premium, or the account has bought it elsewhere.
 * Otherwise a screen shows no paid feature and does not name Premium.
 */
export function usePremiumAvailable(): boolean {
  const { firebase, billing } = useServices();
  const hasEntitlement = useCloudStore(state =>
    Boolean(state.account?.plan?.entitlement),
  );
  return Boolean(firebase && billing) || hasEntitlement;
}
