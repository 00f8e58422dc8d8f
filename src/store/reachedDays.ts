import { type Day, dayAt } from '../domain/calendar/days';
import type { Instant } from '../domain/lock/lock';
import type { DeviceServices } from '../services/deviceServices';
import { useSyncStatus } from './syncStatus';
import { useToday } from './today';
import { combineStops, type StopWorker } from './workers';

export function getInstant(): Instant {
  return { wallMs: Date.now(), steadyMs: Math.round(performance.now()) };
}

/** Reports each day that is known to have begun: by the phone's clock, the steady clock or the server's. */
export function watchReachedDays(
  appState: DeviceServices['appState'],
  onDay: (day: Day) => void,
): StopWorker {
  let previous = getInstant();
  const readClocks = (): void => {
    const current = getInstant();
    const expectedMs = previous.wallMs + current.steadyMs - previous.steadyMs;
    previous = current;
    onDay(dayAt(Math.max(current.wallMs, expectedMs)));
  };
  return combineStops([
    appState.onChange(readClocks),
    useToday.subscribe(readClocks),
    useSyncStatus.subscribe(({ serverMs }, before) => {
      if (serverMs && serverMs !== before.serverMs) onDay(dayAt(serverMs));
    }),
  ]);
}
