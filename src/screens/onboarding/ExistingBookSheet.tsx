import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../hooks/useTranslation';
import { OpenBackupFileRow } from '../backupFile/BackupFileRows';
import { ImportRow } from '../import/ImportLinks';
import { CloudBookRow } from '../sync/CloudBookRow';

/** The places where an owner's existing book may be. */
export function ExistingBookSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const startImport = (): void => {
    onClose();
    navigate('Onboarding', { next: 'Import' });
  };
  return (
    <Sheet title={t('sync.link.open')} onClose={onClose}>
      <CloudBookRow onPress={onClose} />
      <OpenBackupFileRow onPress={onClose} />
      <ImportRow onPress={startImport} />
    </Sheet>
  );
}
