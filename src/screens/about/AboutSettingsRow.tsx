import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

export function AboutSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { version } = useServices().release;
  return (
    <MenuRow
      icon="information-outline"
      title={t('about.title')}
      detail={t('about.version', { version })}
      onPress={() => navigate('About')}
    />
  );
}
