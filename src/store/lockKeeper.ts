import { type Book, deviceValue } from '../database';
import { newId } from '../domain/records/ids';
import type { WrongTries } from '../domain/lock/lock';
import { hashCode, type SaltedHash } from '../domain/lock/lockCodes';
import { withTimeout } from '../utils/timeout';
import type { Secrets } from '../services/privacy';

/**
 * Whether there is a lock is kept beside the book, and only the PIN's hash in the keychain. So a keychain
 * that outlives the app locks nothing, one that fails opens nothing, and the recovery code works without it.
 */
export interface KeptLock {
  secretName: string;
  recovery: SaltedHash;
  biometric: boolean;
  wrongTries?: WrongTries;
}

const keptLock = deviceValue<KeptLock>('lock');

const KEYCHAIN_TIMEOUT_MS = 15_000;

/** Keeps an unresponsive keychain from blocking the lock screen. */
function withKeychainTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return withTimeout(call, KEYCHAIN_TIMEOUT_MS, 'Keychain call');
}

export class LockKeeper {
  constructor(
    private readonly book: Book,
    private readonly secrets: Secrets,
  ) {}

  read(): Promise<KeptLock | undefined> {
    return this.book.read(keptLock.get);
  }

  /** Undefined when the keychain has lost it. Rejects when the keychain cannot be read. */
  async readPinHash(): Promise<SaltedHash | undefined> {
    const lock = await this.read();
    const secret =
      lock && (await withKeychainTimeout(this.secrets.get(lock.secretName)));
    return secret ? JSON.parse(secret) : undefined;
  }

  update(change: Partial<KeptLock>): Promise<void> {
    return this.book.write(async tx => {
      const lock = await keptLock.get(tx);
      if (lock) keptLock.set(tx, { ...lock, ...change });
    });
  }

  /** The hash goes under a new name, so the old PIN stands until the one write that switches to the new. */
  async setPin(pin: string, recoveryCode: string): Promise<void> {
    const secretName = `pin-${newId()}`;
    await withKeychainTimeout(
      this.secrets.set(secretName, JSON.stringify(hashCode(pin))),
    );
    await this.replace({
      secretName,
      recovery: hashCode(recoveryCode),
      biometric: (await this.read())?.biometric ?? false,
    });
  }

  removePin(): Promise<void> {
    return this.replace(undefined);
  }

  private async replace(lock: KeptLock | undefined): Promise<void> {
    const old = await this.read();
    await this.book.write(tx => keptLock.set(tx, lock));
    // Nothing names the old hash any more, so it does no harm if it stays.
    if (old) this.secrets.remove(old.secretName).catch(() => undefined);
  }
}
