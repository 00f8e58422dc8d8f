import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../hooks/useTranslation';
import { useOpenNewQuestion } from './useOpenNewQuestion';
import { useSyncState } from './useSyncState';

export function SyncButton(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { state, title, icon } = useSyncState();
  useOpenNewQuestion();
  if (state === 'noCloud') return null;
  return (
    <IconButton
      icon={icon}
      label={t('sync.buttonLabel', { state: title })}
      onPress={() => navigate('Sync')}
    />
  );
}
