import { create } from 'zustand';
import {
  addDays,
  type Day,
  dayAt,
  startOfDayMs,
} from '../domain/calendar/days';
import type { SessionContext } from './context';
import type { StopWorker } from './workers';

/** How soon a change of clock or time zone is noticed. */
const RECHECK_MS = 60_000;

export const useToday = create<Day>(() => dayAt(Date.now()));

/** Rolls today over at local midnight, and on return to the app, since timers sleep with the phone. */
export function startTodayWorker({ appState }: SessionContext): StopWorker {
  let timer: ReturnType<typeof setTimeout>;
  const check = (): void => {
    const today = dayAt(Date.now());
    useToday.setState(today);
    clearTimeout(timer);
    timer = setTimeout(
      check,
      Math.min(RECHECK_MS, startOfDayMs(addDays(today, 1)) - Date.now()),
    );
  };
  check();
  const unsubscribe = appState.onChange(check);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
