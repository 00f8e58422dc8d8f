import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Verdict } from '../../store/lock';
import { PinPad } from './PinPad';
import { useLock } from '../../hooks/useLock';
import { verdictWords } from './verdictWords';

interface Props {
  title: string;
  onRight(): void;
  onBiometric?: () => void;
  children?: ReactNode;
}

export function AskPin({ onRight, ...pad }: Props): ReactNode {
  const { t } = useTranslation();
  const lock = useLock();
  const [verdict, setVerdict] = useState<Verdict>();

  const check = async (pin: string): Promise<void> => {
    const found = await lock.checkPin(pin);
    setVerdict(found);
    if (found === 'right') onRight();
  };
  return (
    <PinPad
      {...pad}
      error={verdictWords(t, lock, verdict, t('lock.wrongPin'))}
      disabled={lock.waitSeconds > 0}
      onPin={check}
    />
  );
}
