import { useLockStore } from './useLock';

/** Gives a function that asks for the PIN, if one is set, and says whether to go on. */
export function useConfirmPin(): () => Promise<boolean> {
  return useLockStore().getState().confirmPin;
}
