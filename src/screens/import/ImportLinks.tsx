import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/ListRow';
import { useTranslation } from '../../hooks/useTranslation';

export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      look="link"
      icon="book-arrow-down-outline"
      label={t('importBook.title')}
      onPress={() => navigate('Import')}
    />
  );
}

export function ImportRow({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon="book-arrow-down-outline"
      title={t('importBook.title')}
      detail={t('importBook.about')}
      onPress={onPress}
    />
  );
}
