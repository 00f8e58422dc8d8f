import { useNavigation } from '@react-navigation/native';
import { type LimitedUse, planAllows } from '../domain/plans/limits';
import { currentTier } from '../store/cloud/state';

/** Says whether the plan allows a use. If not, it opens the plans screen, which comes back here after a purchase. */
export function usePremiumGate(): (use: LimitedUse) => boolean {
  const { navigate } = useNavigation();
  return use => {
    const allowed = planAllows(currentTier(), use);
    if (!allowed) navigate('Plans', { reason: use.feature });
    return allowed;
  };
}
