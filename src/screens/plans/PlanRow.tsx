import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/ListRow';
import { usePlan } from '../../hooks/usePlan';
import { usePremiumAvailable } from '../../hooks/usePremiumAvailable';

export function PlanRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const tier = usePlan();
  const premiumAvailable = usePremiumAvailable();
  if (!premiumAvailable) return null;
  return (
    <MenuRow
      icon="crown-outline"
      title={t('plans.title')}
      detail={t(`plans.tiers.${tier}`)}
      onPress={() => navigate('Plans')}
    />
  );
}
