import { useLayoutEffect } from 'react';
import { create } from 'zustand';

/** How many mounted fields show each error message. */
export const useFieldErrorCounts = create<Partial<Record<string, number>>>(
  () => ({}),
);

function addToCount(message: string, change: 1 | -1): void {
  useFieldErrorCounts.setState(counts => ({
    [message]: (counts[message] ?? 0) + change,
  }));
}

/** Registers `message` as shown beside a field, so that `useAction` does not show it a second time. */
export function useRegisterFieldError(message: string | undefined): void {
  useLayoutEffect(() => {
    if (!message) return undefined;
    addToCount(message, 1);
    return () => addToCount(message, -1);
  }, [message]);
}
