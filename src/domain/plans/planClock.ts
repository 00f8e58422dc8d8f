import { DAY_MS } from '../calendar/days';

/** The time by which a plan is judged while offline. It starts from the server's, and never runs backwards. */
export interface PlanClock {
  nowMs: number;
  /** What the phone's clock showed at `nowMs`. */
  phoneMs: number;
  /** How far the server was ahead of the phone when it last answered. */
  offsetMs: number;
}

export function clockFromServer(serverMs: number, phoneMs: number): PlanClock {
  return { nowMs: serverMs, phoneMs, offsetMs: serverMs - phoneMs };
}

/**
 * Time still passes on a phone whose clock was set back, but by a day a step at most, so that
 * putting a wrong clock right again does not use the plan up.
 */
export function advanceClock(clock: PlanClock, phoneMs: number): PlanClock {
  const passedMs = Math.min(Math.max(phoneMs - clock.phoneMs, 0), DAY_MS);
  const nowMs = Math.max(phoneMs + clock.offsetMs, clock.nowMs + passedMs);
  return { ...clock, nowMs, phoneMs };
}
