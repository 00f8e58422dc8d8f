import { useCallback, useRef } from 'react';

export type DoubleTapGuard = (action: () => unknown) => void;

export const DOUBLE_TAP_MS = 500;

/**
 * Returns a function that runs `action` unless it ran another within DOUBLE_TAP_MS.
 * Share one among buttons that replace each other under the finger, such as those of rows that vanish when pressed.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const lastRunAtMs = useRef(-Infinity);
  return useCallback(action => {
    const nowMs = performance.now();
    if (nowMs - lastRunAtMs.current < DOUBLE_TAP_MS) return;
    lastRunAtMs.current = nowMs;
    action();
  }, []);
}
