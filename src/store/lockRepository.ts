import {
  DamagedSettingError,
  defineDeviceSetting,
  type DeviceStore,
} from '../database/deviceStore';
import { type Day, dayAt } from '../domain/calendar/days';
import type { Role } from '../domain/lock/lock';
import {
  hashCode,
  isCodeRight,
  type SaltedHash,
} from '../domain/lock/lockCodes';
import { newId } from '../domain/records/ids';
import { refuse } from '../domain/records/refusal';
import type { Secrets } from '../services/privacy';
import { parseJson } from '../utils/json';
import { withTimeout } from '../utils/timeout';
import { type StoredLock, storedLockSchema } from './storedLock';

export const lockSetting = defineDeviceSetting('lock', () => storedLockSchema, {
  hasReplica: true,
});

/** The keychain's copy of the lock, or `null` once the PIN is removed. It is read only when both stored copies are damaged. */
export const FALLBACK_SECRET_NAME = 'lock-fallback';

const KEYCHAIN_TIMEOUT_MS = 15_000;

/** Keeps an unresponsive keychain from blocking the lock screen. */
function withKeychainTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return withTimeout(call, KEYCHAIN_TIMEOUT_MS, 'Keychain call');
}

const getCodeSecretName = (pinSecretName: string): string =>
  `${pinSecretName}-code`;

function listSecretNames(lock: StoredLock | undefined): string[] {
  return [
    lock?.secretName,
    lock?.helperSecretName,
    lock?.newRecovery && getCodeSecretName(lock.secretName),
  ].filter(name => name !== undefined);
}

/** Keeps only what changes with the owner's PIN, so the copy never holds a revoked code or helper. */
function toFallbackText(lock: StoredLock | undefined): string {
  const fallback: StoredLock | undefined = lock && {
    secretName: lock.secretName,
    recovery: lock.newRecovery ?? lock.recovery,
    biometric: false,
  };
  return JSON.stringify(fallback ?? null);
}

export class LockRepository {
  constructor(
    private readonly deviceStore: DeviceStore,
    private readonly secrets: Secrets,
  ) {}

  /** Undefined when no PIN is set. Rejects with a DamagedSettingError when no copy of the lock is intact. */
  read(): Promise<StoredLock | undefined> {
    return this.deviceStore.getOrThrow(lockSetting);
  }

  /** As `read`, but restores a damaged lock from the keychain's copy, if that can be read. */
  async readOrRestore(): Promise<StoredLock | undefined> {
    try {
      return await this.read();
    } catch (error) {
      if (!(error instanceof DamagedSettingError)) throw error;
      const text = await this.readFallbackText().catch(() => undefined);
      const lock = storedLockSchema.safeParse(parseJson(text ?? null)).data;
      if (!lock && text !== toFallbackText(undefined)) throw error;
      await this.deviceStore.set(lockSetting, lock);
      return lock;
    }
  }

  /** Brings the keychain's copy up to date. A format 1 lock has none. */
  async ensureFallback(): Promise<void> {
    const text = await this.readFallbackText();
    const lock = await this.deviceStore.get(lockSetting);
    if (lock && text !== toFallbackText(lock)) await this.writeFallback(lock);
  }

  /** Undefined when it is unset or the keychain has lost it. Rejects when the keychain cannot be read. */
  async readPinHash(role: Role): Promise<SaltedHash | undefined> {
    const lock = await this.read();
    const name = role === 'owner' ? lock?.secretName : lock?.helperSecretName;
    const secret = name && (await withKeychainTimeout(this.secrets.get(name)));
    return secret ? JSON.parse(secret) : undefined;
  }

  async readUnconfirmedCode(): Promise<string | undefined> {
    const lock = await this.read();
    return (
      lock?.newRecovery &&
      withKeychainTimeout(this.secrets.get(getCodeSecretName(lock.secretName)))
    );
  }

  /** Does nothing if the lock is unset or damaged. */
  async update(change: Partial<StoredLock>): Promise<void> {
    let oldLock: StoredLock | undefined;
    const newLock = await this.deviceStore.update(lockSetting, lock => {
      oldLock = lock;
      return lock && { ...lock, ...change };
    });
    this.removeUnusedSecrets(oldLock, newLock);
  }

  async advanceLatestDay(day: Day): Promise<void> {
    await this.deviceStore.update(lockSetting, lock =>
      lock && day > (lock.latestDay ?? '') ? { ...lock, latestDay: day } : lock,
    );
  }

  /** Refuses the helper's PIN. */
  async setPin(pin: string, recoveryCode: string): Promise<void> {
    const oldLock = await this.deviceStore.get(lockSetting);
    const helperHash = oldLock && (await this.readPinHash('helper'));
    const secretName = await this.storePinHash(pin, helperHash);
    await withKeychainTimeout(
      this.secrets.set(getCodeSecretName(secretName), recoveryCode),
    );
    const newRecovery = hashCode(recoveryCode);
    const newLock = {
      recovery: newRecovery,
      biometric: false,
      ...oldLock,
      secretName,
      newRecovery,
      wrongTries: undefined,
    };
    // First, so that the copy never says that a locked book has no PIN.
    await this.writeFallback(newLock);
    await this.replace(oldLock, newLock);
  }

  async confirmRecoveryCode(): Promise<void> {
    const recovery = (await this.read())?.newRecovery;
    if (recovery) await this.update({ recovery, newRecovery: undefined });
  }

  /** Refuses the owner's PIN. Turns biometrics off, since the phone may know the helper's finger. */
  async setHelperPin(pin: string): Promise<void> {
    const ownerHash = await this.readPinHash('owner');
    if (!ownerHash) throw new Error("setHelperPin needs the owner's PIN hash");
    await this.update({
      helperSecretName: await this.storePinHash(pin, ownerHash),
      latestDay: dayAt(Date.now()),
      biometric: false,
    });
  }

  /** Removes the helper's PIN too. */
  async removePin(): Promise<void> {
    await this.replace(await this.deviceStore.get(lockSetting), undefined);
    // A failing keychain must not keep the PIN on. A stale copy can only lock.
    this.writeFallback(undefined).catch(() => undefined);
  }

  private readFallbackText(): Promise<string | undefined> {
    return withKeychainTimeout(this.secrets.get(FALLBACK_SECRET_NAME));
  }

  private writeFallback(lock: StoredLock | undefined): Promise<void> {
    return withKeychainTimeout(
      this.secrets.set(FALLBACK_SECRET_NAME, toFallbackText(lock)),
    );
  }

  /** Returns a new secret's name, so the old PIN stands until the one write that switches to it. */
  private async storePinHash(
    pin: string,
    otherRoleHash: SaltedHash | undefined,
  ): Promise<string> {
    if (otherRoleHash && isCodeRight(pin, otherRoleHash))
      refuse('pin', 'samePin');
    const secretName = `pin-${newId()}`;
    await withKeychainTimeout(
      this.secrets.set(secretName, JSON.stringify(hashCode(pin))),
    );
    return secretName;
  }

  private async replace(
    oldLock: StoredLock | undefined,
    newLock: StoredLock | undefined,
  ): Promise<void> {
    await this.deviceStore.set(lockSetting, newLock);
    this.removeUnusedSecrets(oldLock, newLock);
  }

  /** Nothing references these any more, so a failure to remove one is ignored. */
  private removeUnusedSecrets(
    oldLock: StoredLock | undefined,
    newLock: StoredLock | undefined,
  ): void {
    const usedNames = listSecretNames(newLock);
    for (const name of listSecretNames(oldLock))
      if (!usedNames.includes(name))
        this.secrets.remove(name).catch(() => undefined);
  }
}
