import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/ListRow';
import { useConfirmPin } from '../../hooks/useConfirmPin';
import { useTranslation } from '../../hooks/useTranslation';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const confirmPin = useConfirmPin();
  return (
    <MenuRow
      icon="account-remove-outline"
      title={t('backup.deleteAccount.title')}
      detail={t('backup.deleteAccount.rowDetail')}
      onPress={async () => (await confirmPin()) && navigate('DeleteAccount')}
    />
  );
}
