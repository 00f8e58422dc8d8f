import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/ListRow';
import { useTranslation } from '../../hooks/useTranslation';

export function BackupFileRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <MenuRow
      icon="folder-zip-outline"
      title={t('backupFile.title')}
      detail={t('backupFile.settingsDetail')}
      onPress={() => navigate('BackupFile')}
    />
  );
}

export function OpenBackupFileRow({
  onPress,
}: {
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <MenuRow
      icon="folder-open-outline"
      title={t('backupFile.open')}
      detail={t('backupFile.openDetail')}
      onPress={() => {
        onPress?.();
        navigate('OpenBackupFile');
      }}
    />
  );
}
