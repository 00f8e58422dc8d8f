import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

interface Props {
  entryId: string;
}

export function ShareReceiptButton({ entryId }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      look="accent"
      icon="share-variant"
      label={t('receipt.open')}
      onPress={() => navigate('Receipt', { entryId })}
    />
  );
}
