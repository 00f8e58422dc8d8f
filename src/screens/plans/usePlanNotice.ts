import { useNavigation } from '@react-navigation/native';
import type { HomeNotice } from '../../components/Banner';
import { useTranslation } from '../../hooks/useTranslation';
import { useCloudStore } from '../../store/cloud/state';
import { useStanding } from './useStanding';

/** Says on Home that Premium is about to end, or has. */
export function usePlanNotice(): HomeNotice | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const standing = useStanding();
  const triedAtMs = useCloudStore(state => state.triedAtMs);
  if (!standing) return undefined;
  const { kind, expiresAtMs, sentence } = standing;
  const renewalExpected = kind === 'lapsed' && triedAtMs < expiresAtMs;
  if (kind === 'renewing' || kind === 'cancelled' || renewalExpected)
    return undefined;
  return {
    icon: 'crown-outline',
    message: sentence,
    actionLabel: t('plans.seePlans'),
    onPress: () => navigate('Plans'),
    dismissal: { topic: 'plan', version: `${kind} ${expiresAtMs}` },
  };
}
