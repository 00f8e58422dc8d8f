import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { ListRow, MenuRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { usePremiumAvailable } from '../../hooks/usePremiumAvailable';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../store/toast';
import { PinSwitch } from './PinSwitch';
import { useBiometricPrompt, useLock } from '../../hooks/useLock';

function BiometricSwitch(): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { biometric, setBiometric, away, hasHelperPin } = useLock();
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
          detail={hasHelperPin ? t('helper.biometricRisk') : undefined}
          value={biometric}
          onChange={on => action.run(() => change(on))}
        />
        <Notice inset kind="error" message={action.error} />
      </>
    )
  );
}

/** An existing helper's PIN can be managed on any plan. */
function HelperPinRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { hasHelperPin } = useLock();
  const isPremiumAvailable = usePremiumAvailable();
  const runWithPremium = usePremiumGate();
  if (!hasHelperPin && !isPremiumAvailable) return null;
  const openScreen = (): void => navigate('HelperPin');
  return (
    <MenuRow
      icon="account-key-outline"
      title={t('helper.title')}
      detail={t(hasHelperPin ? 'helper.on.row' : 'helper.off.row')}
      onPress={() =>
        hasHelperPin
          ? openScreen()
          : runWithPremium({ feature: 'helper' }, openScreen)
      }
    />
  );
}

export function LockSettingsRows(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { hasPin, confirmPin, lockNow } = useLock();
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
      <HelperPinRow />
      {hasPin && (
        <ListRow
          icon="cellphone-lock"
          title={t('lock.lockNow')}
          onPress={lockNow}
        />
      )}
    </>
  );
}
