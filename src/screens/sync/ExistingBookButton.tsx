import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSyncState } from './useSyncState';

export function ExistingBookButton(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { state } = useSyncState();
  const open = (): void => {
    navigate('LinkBook');
    if (state === 'signedOut') navigate('SignIn');
  };
  return <Button look="outline" label={t('sync.link.open')} onPress={open} />;
}
