import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/ListRow';
import { useTranslation } from '../../hooks/useTranslation';
import { useOpenNewQuestion } from './useOpenNewQuestion';
import { useSyncState } from './useSyncState';

export function SyncSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { title, icon, needsUser } = useSyncState();
  useOpenNewQuestion();
  return (
    <MenuRow
      icon={icon}
      title={t('sync.title')}
      detail={title}
      detailTone={needsUser ? 'out' : undefined}
      onPress={() => navigate('Sync')}
    />
  );
}
