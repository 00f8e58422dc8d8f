import { type ReactNode, useState } from 'react';
import type { Role } from '../../domain/lock/lock';
import { useTranslation } from '../../hooks/useTranslation';
import type { Verdict } from '../../store/lockVerdicts';
import { PinPad } from './PinPad';
import { useLock } from '../../hooks/useLock';
import { verdictWords } from './verdictWords';

interface Props {
  title: string;
  checkPin(pin: string): Promise<Verdict>;
  onRight(role: Role): void;
  onBiometric?: () => void;
  children?: ReactNode;
}

export function AskPin({ checkPin, onRight, ...pad }: Props): ReactNode {
  const { t } = useTranslation();
  const lock = useLock();
  const [verdict, setVerdict] = useState<Verdict>();

  const check = async (pin: string): Promise<void> => {
    const found = await checkPin(pin);
    setVerdict(found);
    if (found === 'right') onRight('owner');
    if (found === 'helper') onRight('helper');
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
