import { z } from 'zod';
import { defineDeviceSetting, type DeviceStore } from '../database/deviceStore';
import { hashCode, type SaltedHash } from '../domain/lock/lockCodes';
import { newId } from '../domain/records/ids';
import type { Secrets } from '../services/privacy';
import { withTimeout } from '../utils/timeout';

/**
 * The lock is a device setting, and only the PIN's hash is in the keychain. So a keychain that
 * outlives the app locks nothing, one that fails opens nothing, and the recovery code works without it.
 */
const storedLockSchema = z.object({
  secretName: z.string(),
  recovery: z.object({ salt: z.string(), hash: z.string() }),
  biometric: z.boolean(),
  wrongTries: z.object({ count: z.number(), lastAtMs: z.number() }).optional(),
});

export type StoredLock = z.output<typeof storedLockSchema>;

export const lockSetting = defineDeviceSetting('lock', storedLockSchema, {
  hasReplica: true,
});

const KEYCHAIN_TIMEOUT_MS = 15_000;

/** Keeps an unresponsive keychain from blocking the lock screen. */
function withKeychainTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return withTimeout(call, KEYCHAIN_TIMEOUT_MS, 'Keychain call');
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

  /** Undefined when the keychain has lost it. Rejects when the keychain cannot be read. */
  async readPinHash(): Promise<SaltedHash | undefined> {
    const lock = await this.read();
    const secret =
      lock && (await withKeychainTimeout(this.secrets.get(lock.secretName)));
    return secret ? JSON.parse(secret) : undefined;
  }

  /** Does nothing if the lock is unset or damaged. */
  async update(change: Partial<StoredLock>): Promise<void> {
    await this.deviceStore.update(
      lockSetting,
      lock => lock && { ...lock, ...change },
    );
  }

  /** The hash goes under a new name, so the old PIN stands until the one write that switches to the new. */
  async setPin(pin: string, recoveryCode: string): Promise<void> {
    const secretName = `pin-${newId()}`;
    await withKeychainTimeout(
      this.secrets.set(secretName, JSON.stringify(hashCode(pin))),
    );
    const oldLock = await this.deviceStore.get(lockSetting);
    await this.replace(oldLock, {
      secretName,
      recovery: hashCode(recoveryCode),
      biometric: oldLock?.biometric ?? false,
    });
  }

  async removePin(): Promise<void> {
    await this.replace(await this.deviceStore.get(lockSetting), undefined);
  }

  private async replace(
    oldLock: StoredLock | undefined,
    newLock: StoredLock | undefined,
  ): Promise<void> {
    await this.deviceStore.set(lockSetting, newLock);
    // Nothing references the old hash any more, so a failure to remove it is harmless.
    if (oldLock) this.secrets.remove(oldLock.secretName).catch(() => undefined);
  }
}
