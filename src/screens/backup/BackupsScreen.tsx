import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useCloud } from '../../hooks/useCloud';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { BackupList } from './BackupList';
import { useBackupContext } from './useBackupContext';

export function BackupsScreen({
  navigation,
}: ScreenProps<'Backups'>): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  const context = useBackupContext();
  if (context) return <BackupList context={context} />;
  const why = cloud ? 'signedOut' : 'noCloud';
  return (
    <Screen title={t('backup.title')} body="rows">
      <EmptyState
        icon={cloud ? 'backup-restore' : 'cloud-off-outline'}
        title={t(`backup.empty.${why}`)}
        help={t(`backup.empty.${why}Help`)}
        action={
          cloud && {
            label: t('backup.empty.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }
        }
      />
    </Screen>
  );
}
