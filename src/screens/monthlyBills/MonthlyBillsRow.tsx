import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/ListRow';
import { useTranslation } from '../../hooks/useTranslation';

export function MonthlyBillsRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <MenuRow
      icon="receipt-text-send-outline"
      title={t('monthlyBills.title')}
      detail={t('monthlyBills.about')}
      onPress={() => navigate('MonthlyBills')}
    />
  );
}
