import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast?: Toast;
  hideTimer?: ReturnType<typeof setTimeout>;
}

export const useToast = create<ToastState>(() => ({}));

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;

export function showToast(toast: Toast | undefined): void {
  clearTimeout(useToast.getState().hideTimer);
  const durationMs = toast?.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
  const hideTimer = toast && setTimeout(() => showToast(undefined), durationMs);
  useToast.setState({ toast, hideTimer });
}
