import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useLock } from '../../hooks/useLock';

export function PinSwitch(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { hasPin, confirmPin, removePin } = useLock();
  const action = useAction();

  const change = async (on: boolean): Promise<void> => {
    if (!(await confirmPin())) return;
    if (on) navigate('SetPin');
    else await action.run(removePin);
  };
  return (
    <>
      <SwitchRow
        icon="lock-outline"
        title={t('lock.title')}
        detail={t('lock.about')}
        value={hasPin}
        onChange={change}
      />
      <Notice inset kind="error" message={action.error} />
    </>
  );
}
