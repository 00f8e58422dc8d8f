import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/ListRow';
import { useTranslation } from '../../hooks/useTranslation';
import { useSyncState } from './useSyncState';

export function CloudBookRow({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { state } = useSyncState();
  const open = (): void => {
    onPress();
    navigate('LinkBook');
    if (state === 'signedOut') navigate('SignIn', { forBook: true });
  };
  return (
    <MenuRow
      icon="cloud-download-outline"
      title={t('onboarding.fromCloud')}
      detail={t('onboarding.fromCloudDetail')}
      onPress={open}
    />
  );
}
