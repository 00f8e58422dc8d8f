import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { AskPin } from './AskPin';
import { Cover } from './Cover';
import { ForgotPin } from './ForgotPin';
import { NewPin } from './NewPin';
import { useBiometricPrompt, useLock } from '../../hooks/useLock';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const {
    biometric,
    isDamaged,
    hasHelperPin,
    waitSeconds,
    checkEitherPin,
    unlock,
  } = useLock();
  const prompt = useBiometricPrompt();
  const firstStep = isDamaged ? 'forgot' : 'pin';
  const [step, setStep] = useState<'pin' | 'forgot' | 'newPin'>(firstStep);

  const askForFinger = async (): Promise<void> => {
    if (biometric && waitSeconds === 0 && (await biometrics.confirm(prompt)))
      unlock('owner');
  };
  // On a shared phone it waits for a tap, or the owner's face would undo the handover.
  const onShown = useEffectEvent(() => !hasHelperPin && askForFinger());
  useEffect(() => void onShown(), []);

  if (step !== 'pin')
    return (
      <Cover
        title={t(isDamaged ? 'lock.title' : 'lock.forgot')}
        onBack={step === firstStep ? undefined : () => setStep(firstStep)}
      >
        {step === 'forgot' ? (
          <ForgotPin onProved={() => setStep('newPin')} />
        ) : (
          <NewPin onDone={() => unlock('owner')} />
        )}
      </Cover>
    );
  return (
    <Cover title={t('common.appName')}>
      <AskPin
        title={t('lock.enter')}
        checkPin={checkEitherPin}
        onRight={unlock}
        onBiometric={biometric ? askForFinger : undefined}
      >
        <Button
          look="link"
          label={t('lock.forgot')}
          onPress={() => setStep('forgot')}
        />
      </AskPin>
    </Cover>
  );
}
