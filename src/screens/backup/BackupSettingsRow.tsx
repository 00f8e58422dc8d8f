import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/ListRow';
import { planAllows } from '../../domain/plans/limits';
import { usePlan } from '../../hooks/usePlan';
import { usePremiumAvailable } from '../../hooks/usePremiumAvailable';
import { useTranslation } from '../../hooks/useTranslation';

export function BackupSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canBackUp = planAllows(usePlan(), { feature: 'backup' });
  const premiumAvailable = usePremiumAvailable();
  if (!premiumAvailable) return null;
  return (
    <MenuRow
      icon="backup-restore"
      title={t('backup.title')}
      detail={t(canBackUp ? 'backup.rowDetail' : 'backup.rowDetailFree')}
      onPress={() => navigate('Backups')}
    />
  );
}
