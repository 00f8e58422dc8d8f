import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

const SHOWN_MS = 8000;
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast | undefined): void {
  useToast.setState({ toast });
  clearTimeout(timer);
  if (toast) timer = setTimeout(() => showToast(undefined), SHOWN_MS);
}
