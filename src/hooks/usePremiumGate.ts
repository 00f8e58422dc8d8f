import { useNavigation } from '@react-navigation/native';
import {
  FREE_ACCOUNTS,
  type LimitedUse,
  planAllows,
  type Tier,
} from '../domain/plans/limits';
import { Refusal } from '../domain/records/refusal';
import { currentTier } from '../store/cloud/state';
import { usePremiumAvailable } from './usePremiumAvailable';
import { useVisit } from './useVisit';

type PremiumGate = (
  use: LimitedUse & { accountName?: string },
  action: () => unknown,
) => Promise<void>;

type AccountGate = (
  write: (tier: Tier) => Promise<unknown>,
  accountName?: string,
) => Promise<void>;

/** Runs `action` if the plan allows `use`. Otherwise opens the plans screen, and runs `action` on return if Premium was bought. */
export function usePremiumGate(): PremiumGate {
  const { navigate } = useNavigation();
  const visit = useVisit();
  return async (use, action) => {
    const { feature: reason, accountName } = use;
    if (!planAllows(currentTier(), use))
      await visit(() => navigate('Plans', { reason, accountName }));
    if (planAllows(currentTier(), use)) await action();
  };
}

/** Runs `write`, and passes it to the Premium gate only if the account limit refuses it. So invalid input is reported first. */
export function useAccountGate(): AccountGate {
  const runWithPremium = usePremiumGate();
  const isPremiumAvailable = usePremiumAvailable();
  return async (write, accountName) => {
    try {
      await write(currentTier());
    } catch (error) {
      const isOverLimit =
        error instanceof Refusal && error.problems.record === 'accountLimit';
      if (!isOverLimit || !isPremiumAvailable) throw error;
      await runWithPremium(
        { feature: 'accounts', activeAccounts: FREE_ACCOUNTS, accountName },
        () => write(currentTier()),
      );
    }
  };
}
