import { type ReactNode, useState } from 'react';
import type { Action } from '../../hooks/useAction';
import { useTranslation } from '../../hooks/useTranslation';
import { PinPad } from './PinPad';

interface Props {
  title: string;
  action: Action;
  onChosen(pin: string): Promise<void>;
  children?: ReactNode;
}

/** Takes a PIN twice, and then runs `onChosen` as `action`. */
export function ChoosePin({
  title,
  action,
  onChosen,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string>();
  const [isMismatch, setIsMismatch] = useState(false);

  const takePin = async (pin: string): Promise<void> => {
    action.clear();
    setIsMismatch(firstPin !== undefined && pin !== firstPin);
    if (firstPin === undefined) return setFirstPin(pin);
    if (pin === firstPin) await action.run(() => onChosen(pin));
    setFirstPin(undefined);
  };

  return (
    <PinPad
      title={firstPin ? t('lock.repeat') : title}
      error={
        isMismatch
          ? t('lock.mismatch')
          : (action.errorAt('pin') ?? action.error)
      }
      onPin={takePin}
    >
      {children}
    </PinPad>
  );
}
