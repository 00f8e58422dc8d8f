import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DamagedSettingError, type DeviceStore } from '../database/deviceStore';
import {
  type Instant,
  locksOnReturn,
  waitLeftMs,
  type WrongTries,
} from '../domain/lock/lock';
import {
  isCodeRight,
  newRecoveryCode,
  type SaltedHash,
} from '../domain/lock/lockCodes';
import type { DeviceServices } from '../services/deviceServices';
import type { BiometricPrompt } from '../services/privacy';
import { LockRepository } from './lockRepository';

/** `unreadable`: the phone could not give the hash to compare with. It costs no try. */
export type Verdict = 'right' | 'wrong' | 'wait' | 'unreadable';

export interface LockState {
  status: 'loading' | 'failed' | 'locked' | 'open';
  hasPin: boolean;
  /** No copy of the stored lock is intact, so only the book's cloud account can unlock. */
  isDamaged: boolean;
  biometric: boolean;
  wrongTries: number;
  waitSeconds: number;
  away: boolean;
  /** Counts each locking, so that a half-done recovery does not outlast one. */
  lockings: number;
  /** Set while `confirmPin` is asking. */
  answer?: (confirmed: boolean) => void;

  load(): Promise<void>;
  /** Follows the app into the background and back. Gives the function that stops it. */
  watch(): () => void;
  checkPin(pin: string): Promise<Verdict>;
  checkRecoveryCode(code: string): Promise<Verdict>;
  /** Asks for the PIN, if one is set, and says whether to go on. */
  confirmPin(): Promise<boolean>;
  /** For when the owner has proved who they are, by any means. */
  unlock(): void;
  /** Gives the new recovery code, which cannot be read again. */
  setPin(pin: string): Promise<string>;
  removePin(): Promise<void>;
  /** False when the finger or face was not confirmed. */
  setBiometric(on: boolean, prompt: BiometricPrompt): Promise<boolean>;
}

export type LockServices = Pick<
  DeviceServices,
  'secrets' | 'biometrics' | 'appState' | 'appSwitcher' | 'crashes'
>;

/** True while the app is unlocked and in the foreground. */
export function isAppVisible({ status, away }: LockState): boolean {
  return status === 'open' && !away;
}

const now = (): Instant => ({
  wallMs: Date.now(),
  steadyMs: Math.round(performance.now()),
});

export function createLockStore(
  deviceStore: DeviceStore,
  { secrets, biometrics, appState, appSwitcher, crashes }: LockServices,
): StoreApi<LockState> {
  const repository = new LockRepository(deviceStore, secrets);
  const enqueueCheck = pLimit(1);
  let countdown: ReturnType<typeof setTimeout> | undefined;

  return createStore<LockState>((set, get) => {
    /** The wait runs on the steady clock, so setting the date forward does not end it. */
    function showTries(tries: WrongTries | undefined): void {
      const endMs = now().steadyMs + waitLeftMs(tries, now().wallMs);
      const tick = (): void => {
        const leftMs = Math.max(0, endMs - now().steadyMs);
        set({ waitSeconds: Math.ceil(leftMs / 1000) });
        if (leftMs > 0) countdown = setTimeout(tick, leftMs % 1000 || 1000);
      };
      clearTimeout(countdown);
      set({ wrongTries: tries?.count ?? 0 });
      tick();
    }

    /**
     * Stored before it is shown, or closing the app at once would give the try back. A full
     * phone must still open for the right PIN, so then the count goes on in memory alone.
     */
    async function keepTries(
      wrongTries: WrongTries | undefined,
    ): Promise<void> {
      await repository.update({ wrongTries }).catch(crashes.report);
      showTries(wrongTries);
    }

    async function forgetTries(): Promise<void> {
      if (get().wrongTries > 0) await keepTries(undefined);
    }

    function check(
      code: string,
      read: () => Promise<SaltedHash | undefined>,
    ): Promise<Verdict> {
      return enqueueCheck(async (): Promise<Verdict> => {
        if (get().waitSeconds > 0) return 'wait';
        const kept = await read().catch(error => void crashes.report(error));
        if (!kept) return 'unreadable';
        if (isCodeRight(code, kept)) {
          await forgetTries();
          return 'right';
        }
        await keepTries({
          count: get().wrongTries + 1,
          lastAtMs: now().wallMs,
        });
        return 'wrong';
      });
    }

    function showPin(hasPin: boolean, biometric: boolean): void {
      appSwitcher.setHidden(hasPin);
      set({ hasPin, biometric, isDamaged: false });
    }

    return {
      status: 'loading',
      hasPin: false,
      isDamaged: false,
      biometric: false,
      wrongTries: 0,
      waitSeconds: 0,
      away: false,
      lockings: 0,

      async load() {
        try {
          const lock = await repository.read();
          showPin(Boolean(lock), lock?.biometric ?? false);
          showTries(lock?.wrongTries);
          set({ status: lock ? 'locked' : 'open' });
        } catch (error) {
          crashes.report(error);
          if (error instanceof DamagedSettingError) {
            showPin(true, false);
            set({ status: 'locked', isDamaged: true });
          } else set({ status: 'failed' });
        }
      },

      watch() {
        let left = now();
        return appState.onChange(foreground => {
          if (!foreground) left = now();
          else if (get().hasPin && locksOnReturn(left, now())) {
            get().answer?.(false);
            set({ status: 'locked', lockings: get().lockings + 1 });
          }
          set({ away: !foreground });
        });
      },

      checkPin: pin => check(pin, () => repository.readPinHash()),
      checkRecoveryCode: code =>
        check(code, async () => (await repository.read())?.recovery),

      async confirmPin() {
        if (!get().hasPin) return true;
        if (get().answer || get().status !== 'open') return false;
        return new Promise<boolean>(answer => set({ answer })).finally(() =>
          set({ answer: undefined }),
        );
      },

      unlock() {
        forgetTries();
        set({ status: 'open' });
      },

      async setPin(pin) {
        const recoveryCode = newRecoveryCode();
        await repository.setPin(pin, recoveryCode);
        showPin(true, get().biometric);
        showTries(undefined);
        return recoveryCode;
      },

      async removePin() {
        await repository.removePin();
        showPin(false, false);
        showTries(undefined);
      },

      async setBiometric(biometric, prompt) {
        if (biometric && !(await biometrics.enrol(prompt))) return false;
        await repository.update({ biometric });
        set({ biometric });
        return true;
      },
    };
  });
}
