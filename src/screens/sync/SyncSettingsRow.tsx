import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/ListRow';
import { useQuestionAfterSignIn } from './useQuestionAfterSignIn';
import { useSyncState } from './useSyncState';

export function SyncSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { state, icon, needsUser } = useSyncState();
  useQuestionAfterSignIn();
  return (
    <MenuRow
      icon={icon}
      title={t('sync.title')}
      detail={t(`sync.states.${state}`)}
      detailTone={needsUser ? 'out' : undefined}
      onPress={() => navigate('Sync')}
    />
  );
}
