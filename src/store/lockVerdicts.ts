import { dayAt } from '../domain/calendar/days';
import { isCodeRight, type SaltedHash } from '../domain/lock/lockCodes';
import type { LockRepository } from './lockRepository';

export type Verdict =
  /** The owner's PIN or recovery code. */
  | 'right'
  | 'helper'
  /** The helper's PIN, while the phone's date is before a day that has begun. */
  | 'clockBehind'
  | 'wrong'
  | 'wait'
  /** The phone could not give the hash to compare with. It costs no try. */
  | 'unreadable';

type ErrorListener = (error: unknown) => void;

function compareCode(code: string, hash: SaltedHash | undefined): Verdict {
  if (!hash) return 'unreadable';
  return isCodeRight(code, hash) ? 'right' : 'wrong';
}

export async function verifyOwnerPin(
  repository: LockRepository,
  pin: string,
): Promise<Verdict> {
  return compareCode(pin, await repository.readPinHash('owner'));
}

async function verifyHelperPin(
  repository: LockRepository,
  pin: string,
): Promise<Verdict> {
  const hash = await repository.readPinHash('helper');
  if (compareCode(pin, hash) !== 'right') return 'wrong';
  const { latestDay = '' } = (await repository.read()) ?? {};
  return dayAt(Date.now()) < latestDay ? 'clockBehind' : 'helper';
}

export async function verifyEitherPin(
  repository: LockRepository,
  pin: string,
  onError: ErrorListener,
): Promise<Verdict> {
  const ownerVerdict = await verifyOwnerPin(repository, pin);
  if (ownerVerdict !== 'wrong') return ownerVerdict;
  // `pin` was compared with the owner's, so it costs a try even if the helper's hash is unreadable.
  return verifyHelperPin(repository, pin).catch(error => {
    onError(error);
    return 'wrong';
  });
}

/** Typing an unconfirmed code confirms it. */
export async function verifyRecoveryCode(
  repository: LockRepository,
  code: string,
  onError: ErrorListener,
): Promise<Verdict> {
  const lock = await repository.read();
  if (compareCode(code, lock?.newRecovery) !== 'right')
    return compareCode(code, lock?.recovery);
  await repository.confirmRecoveryCode().catch(onError);
  return 'right';
}
