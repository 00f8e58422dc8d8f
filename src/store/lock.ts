import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DamagedSettingError, type DeviceStore } from '../database/deviceStore';
import { type Day, dayAt } from '../domain/calendar/days';
import {
  locksOnReturn,
  type Role,
  waitLeftMs,
  type WrongTries,
} from '../domain/lock/lock';
import { newRecoveryCode } from '../domain/lock/lockCodes';
import type { DeviceServices } from '../services/deviceServices';
import type { BiometricPrompt } from '../services/privacy';
import { LockRepository } from './lockRepository';
import {
  type Verdict,
  verifyEitherPin,
  verifyOwnerPin,
  verifyRecoveryCode,
} from './lockVerdicts';
import { getInstant, watchReachedDays } from './reachedDays';
import { showToast } from './toast';
import { combineStops } from './workers';

export interface LockState {
  status: 'loading' | 'failed' | 'locked' | 'open';
  /** Who unlocked last. Undefined until the first unlock. */
  role?: Role;
  hasPin: boolean;
  hasHelperPin: boolean;
  /** A new recovery code, until the owner confirms having written it down. */
  unconfirmedCode?: string;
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
  /** Accepts only the owner's PIN. */
  checkPin(pin: string): Promise<Verdict>;
  checkEitherPin(pin: string): Promise<Verdict>;
  checkRecoveryCode(code: string): Promise<Verdict>;
  /** Asks for the owner's PIN, if one is set, and says whether to go on. */
  confirmPin(): Promise<boolean>;
  /** Call only once `role` has been proved. */
  unlock(role: Role): void;
  lockNow(): void;
  /** Sets `unconfirmedCode`. */
  setPin(pin: string): Promise<void>;
  confirmRecoveryCode(): Promise<void>;
  removePin(): Promise<void>;
  setHelperPin(pin: string): Promise<void>;
  removeHelperPin(): Promise<void>;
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
      const endMs =
        getInstant().steadyMs + waitLeftMs(tries, getInstant().wallMs);
      const tick = (): void => {
        const leftMs = Math.max(0, endMs - getInstant().steadyMs);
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

    /** Only the owner resets the count, or the helper could guess the owner's PIN without a wait. */
    function check(verify: () => Promise<Verdict>): Promise<Verdict> {
      return enqueueCheck(async (): Promise<Verdict> => {
        if (get().waitSeconds > 0) return 'wait';
        const verdict = await verify().catch(
          error => void crashes.report(error),
        );
        if (verdict === 'right') await forgetTries();
        if (verdict === 'wrong')
          await keepTries({
            count: get().wrongTries + 1,
            lastAtMs: getInstant().wallMs,
          });
        return verdict ?? 'unreadable';
      });
    }

    /** Keeps the helper out while the phone's date is before a day that has begun. */
    function recordReachedDay(day: Day): void {
      if (!get().hasHelperPin) return;
      if (get().role === 'helper' && dayAt(Date.now()) < day) get().lockNow();
      repository.advanceLatestDay(day).catch(crashes.report);
    }

    function showPin(hasPin: boolean, biometric: boolean): void {
      appSwitcher.setHidden(hasPin);
      set({ hasPin, biometric, isDamaged: false });
    }

    return {
      status: 'loading',
      hasPin: false,
      hasHelperPin: false,
      isDamaged: false,
      biometric: false,
      wrongTries: 0,
      waitSeconds: 0,
      away: false,
      lockings: 0,

      async load() {
        try {
          const lock = await repository.readOrRestore();
          showPin(Boolean(lock), lock?.biometric ?? false);
          showTries(lock?.wrongTries);
          set({ hasHelperPin: Boolean(lock?.helperSecretName) });
          set(lock ? { status: 'locked' } : { status: 'open', role: 'owner' });
          recordReachedDay(dayAt(Date.now()));
        } catch (error) {
          crashes.report(error);
          if (error instanceof DamagedSettingError) {
            showPin(true, false);
            set({ status: 'locked', isDamaged: true });
          } else set({ status: 'failed' });
        }
      },

      watch() {
        let left = getInstant();
        const stopLocking = appState.onChange(foreground => {
          if (!foreground) left = getInstant();
          else if (locksOnReturn(left, getInstant())) get().lockNow();
          set({ away: !foreground });
        });
        return combineStops([
          stopLocking,
          watchReachedDays(appState, recordReachedDay),
        ]);
      },

      checkPin: pin => check(() => verifyOwnerPin(repository, pin)),
      checkEitherPin: pin =>
        check(() => verifyEitherPin(repository, pin, crashes.report)),
      checkRecoveryCode: code =>
        check(() => verifyRecoveryCode(repository, code, crashes.report)),

      async confirmPin() {
        if (!get().hasPin) return true;
        if (get().answer || get().status !== 'open') return false;
        return new Promise<boolean>(answer => set({ answer })).finally(() =>
          set({ answer: undefined }),
        );
      },

      unlock(role) {
        // The other role's toast may name a figure or offer an Undo.
        if (get().role && get().role !== role) showToast(undefined);
        set({ status: 'open', role });
        if (role === 'helper') return recordReachedDay(dayAt(Date.now()));
        // The owner vouches for the date, which may have been corrected backwards.
        if (get().hasHelperPin)
          repository
            .update({ latestDay: dayAt(Date.now()) })
            .catch(crashes.report);
        forgetTries();
        repository.ensureFallback().catch(crashes.report);
        if (!get().unconfirmedCode)
          repository
            .readUnconfirmedCode()
            .then(
              code => code && set({ unconfirmedCode: code }),
              crashes.report,
            );
      },

      lockNow() {
        if (!get().hasPin) return;
        get().answer?.(false);
        set({ status: 'locked', lockings: get().lockings + 1 });
      },

      async setPin(pin) {
        const recoveryCode = newRecoveryCode();
        await repository.setPin(pin, recoveryCode);
        showPin(true, get().biometric);
        showTries(undefined);
        set({ unconfirmedCode: recoveryCode });
      },

      async confirmRecoveryCode() {
        // A full phone must not trap the owner. Both codes then work, and the next unlock asks again.
        await repository.confirmRecoveryCode().catch(crashes.report);
        set({ unconfirmedCode: undefined });
      },

      async removePin() {
        await repository.removePin();
        showPin(false, false);
        showTries(undefined);
        set({ hasHelperPin: false, unconfirmedCode: undefined });
      },

      async setHelperPin(pin) {
        await repository.setHelperPin(pin);
        set({ hasHelperPin: true, biometric: false });
      },

      async removeHelperPin() {
        await repository.update({ helperSecretName: undefined });
        set({ hasHelperPin: false });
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
