import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toast';
import { PinSwitch } from './PinSwitch';
import { useBiometricPrompt, useLock } from '../../hooks/useLock';

function BiometricSwitch(): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { biometric, setBiometric, away } = useLock();
  const prompt = useBiometricPrompt();
  const action = useAction();
  const [available, setAvailable] = useState(false);
  useEffect(() => {
    // The owner may be back from adding a finger in the phone's settings.
    if (!away) void biometrics.isAvailable().then(setAvailable);
  }, [biometrics, away]);

  const change = async (on: boolean): Promise<void> => {
    if (!(await setBiometric(on, prompt)))
      showToast({ message: t('lock.biometricFailed') });
  };
  return (
    (available || biometric) && (
      <>
        <SwitchRow
          icon="fingerprint"
          title={t('lock.biometric')}
          value={biometric}
          onChange={on => action.run(() => change(on))}
        />
        <Notice inset kind="error" message={action.error} />
      </>
    )
  );
}

export function LockSettingsRows(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { hasPin, confirmPin } = useLock();
  return (
    <>
      <PinSwitch />
      {hasPin && (
        <>
          <MenuRow
            icon="lock-reset"
            title={t('lock.change')}
            detail={t('lock.changeDetail')}
            onPress={async () => (await confirmPin()) && navigate('SetPin')}
          />
          <BiometricSwitch />
        </>
      )}
    </>
  );
}
