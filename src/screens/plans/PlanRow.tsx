import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/ListRow';
import { usePlan } from '../../hooks/usePlan';
import { usePremiumAvailable } from '../../hooks/usePremiumAvailable';
import { useTranslation } from '../../hooks/useTranslation';
import { openPurchaseIn, useCloudStore } from '../../store/cloud/state';

export function PlanRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const tier = usePlan();
  const premiumAvailable = usePremiumAvailable();
  const step = useCloudStore(state => openPurchaseIn(state)?.step);
  if (!premiumAvailable) return null;
  const details: string[] = [t(`plans.tiers.${tier}`)];
  if (step && step !== 'started') details.push(t(`plans.openStatus.${step}`));
  return (
    <MenuRow
      icon="crown-outline"
      title={t('plans.title')}
      detail={details.join(' · ')}
      onPress={() => navigate('Plans')}
    />
  );
}
