import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useLock } from '../../hooks/useLock';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toast';
import { ChoosePin } from './ChoosePin';

export function SetHelperPinScreen({
  navigation,
}: ScreenProps<'SetHelperPin'>): ReactNode {
  const { t } = useTranslation();
  const { biometric, setHelperPin } = useLock();
  const action = useAction(t('lock.notSet'));

  const savePin = async (pin: string): Promise<void> => {
    await setHelperPin(pin);
    navigation.goBack();
    showToast({
      message: t(biometric ? 'helper.savedBiometricOff' : 'helper.saved'),
    });
  };
  return (
    <Screen title={t('helper.title')}>
      <ChoosePin
        title={t('helper.choose')}
        action={action}
        onChosen={savePin}
      />
    </Screen>
  );
}
