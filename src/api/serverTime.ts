import { z } from 'zod';
import { type Call, callable } from './callable';

export const serverTime: Call<void, { nowMs: number }> = callable(
  'serverTime',
  z.object({ nowMs: z.int() }),
);

/** Below the five minutes that the rules and the pull cursor allow for, so that no estimate can break either. */
const MAX_SAMPLE_AGE_MS = 240_000;
const MAX_CLOCK_DRIFT_MS = 1000;

/** Returns a source of the server's time. It reuses an answer of `fetchNowMs` while the phone's clock keeps pace with the monotonic one. */
export function createServerClock(
  fetchNowMs: () => Promise<number>,
): () => Promise<number> {
  let sample:
    { serverMs: number; phoneMs: number; monotonicMs: number } | undefined;
  return async () => {
    if (sample) {
      const elapsedMs = Date.now() - sample.phoneMs;
      const driftMs = elapsedMs - (performance.now() - sample.monotonicMs);
      if (
        elapsedMs < MAX_SAMPLE_AGE_MS &&
        Math.abs(driftMs) < MAX_CLOCK_DRIFT_MS
      )
        return sample.serverMs + elapsedMs;
    }
    const serverMs = await fetchNowMs();
    sample = { serverMs, phoneMs: Date.now(), monotonicMs: performance.now() };
    return serverMs;
  };
}
