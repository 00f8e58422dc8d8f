import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { BiometricPrompt } from '../services/privacy';
import type { LockState } from '../store/lock';
import { useTranslation } from './useTranslation';

export const LockContext = createContext<StoreApi<LockState> | null>(null);

export function useLockStore(): StoreApi<LockState> {
  const store = useContext(LockContext);
  if (!store) throw new Error('The lock needs LockGate around it');
  return store;
}

export function useLock(): LockState {
  return useStore(useLockStore());
}

export function useBiometricPrompt(): BiometricPrompt {
  const { t } = useTranslation();
  return { title: t('lock.biometricPrompt'), cancel: t('common.cancel') };
}
