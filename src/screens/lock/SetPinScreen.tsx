import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { NewPin } from './NewPin';

export function SetPinScreen({ navigation }: ScreenProps<'SetPin'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('lock.title')}>
      <NewPin onDone={navigation.goBack} />
    </Screen>
  );
}
