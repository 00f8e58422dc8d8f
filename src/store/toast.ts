import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast | undefined): void {
  useToast.setState({ toast });
  clearTimeout(timer);
  if (toast)
    timer = setTimeout(
      () => showToast(undefined),
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
}
