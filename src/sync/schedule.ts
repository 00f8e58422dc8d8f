import type { AppState, Network } from '../services/phoneState';

/** Long enough for the screen after a save to be drawn first. */
const AFTER_CHANGE_MS = 700;
/** Another phone's entry shows within a minute, and an idle hour costs 80 reads. */
const POLL_MS = 45_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

export interface Schedule {
  /** There is something new to send. */
  changed(): void;
  /** A sync has ended, whoever started it. */
  ended(how: 'well' | 'badly'): void;
  stop(): void;
}

/** Calls `start` whenever a sync is due: at once, after a change, on reconnecting, on return to the app, and now and then while it is open. */
export function scheduleSyncs(
  { network, appState }: { network: Network; appState: AppState },
  start: () => void,
): Schedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let changeWaits = false;
  let failures = 0;

  const startIn = (delayMs: number, inBackgroundToo = false): void => {
    clearTimeout(timer);
    changeWaits = false;
    timer = setTimeout(() => {
      changeWaits = false;
      if (network.isOnline() && (inBackgroundToo || appState.isForeground()))
        start();
    }, delayMs);
  };
  const changed = (): void => {
    // More changes neither put a sync off nor cut a backoff short.
    if (changeWaits || failures > 0) return;
    startIn(AFTER_CHANGE_MS, true);
    changeWaits = true;
  };
  const startAfresh = (): void => {
    failures = 0;
    startIn(0, true);
  };

  const stopWatching = [
    network.onChange(online => online && startAfresh()),
    // Timers sleep in the background, so a change that is waiting leaves now.
    appState.onChange(foreground => {
      if (foreground) startAfresh();
      else if (changeWaits && network.isOnline()) start();
    }),
  ];
  changed();

  return {
    changed,
    ended(how) {
      failures = how === 'well' ? 0 : failures + 1;
      const retryMs = FIRST_RETRY_MS * 2 ** (failures - 1);
      startIn(failures ? Math.min(retryMs, LONGEST_RETRY_MS) : POLL_MS);
    },
    stop() {
      clearTimeout(timer);
      for (const stop of stopWatching) stop();
    },
  };
}
