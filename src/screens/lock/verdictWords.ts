import type { TFunction } from 'i18next';
import { FREE_TRIES } from '../../domain/lock/lock';
import type { LockState } from '../../store/lock';
import type { Verdict } from '../../store/lockVerdicts';

/** What to say under a PIN or a recovery code. */
export function verdictWords(
  t: TFunction,
  { waitSeconds, wrongTries }: LockState,
  verdict: Verdict | undefined,
  wrongWords: string,
): string | undefined {
  if (waitSeconds > 0) return t('lock.wait', { count: waitSeconds });
  if (verdict === 'unreadable' || verdict === 'clockBehind')
    return t(`lock.${verdict}`);
  return verdict === 'wrong' && wrongTries < FREE_TRIES
    ? `${wrongWords} ${t('lock.triesLeft', { count: FREE_TRIES - wrongTries })}`
    : undefined;
}
