import { useNavigation } from '@react-navigation/native';
import type { HomeNotice } from '../../components/Banner';
import { useTranslation } from '../../hooks/useTranslation';
import { useCloudStore } from '../../store/cloud/state';

/** Says on Home that a payment failed after the owner had left the plans screen. */
export function usePaymentNotice(): HomeNotice | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const failedAtMs = useCloudStore(state => state.account?.lateFailure?.atMs);
  if (failedAtMs === undefined) return undefined;
  return {
    icon: 'credit-card-off-outline',
    message: t('plans.lateFailure'),
    actionLabel: t('plans.seePlans'),
    onPress: () => navigate('Plans'),
    dismissal: { topic: 'payment', version: String(failedAtMs) },
  };
}
