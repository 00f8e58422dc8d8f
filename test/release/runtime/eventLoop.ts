import type { Device } from './device';
import { drainMicrotasks, type Realm } from './realm';

type Task = () => unknown;

interface Timer {
  task: Task;
  dueMs: number;
  intervalMs?: number;
}

/** Each task moves the clock, so that consecutive timestamps differ and zero-delay timers cannot stop time. */
const TASK_DURATION_MS = 1;
const MAX_BUSY_MS = 200_000;

function getCpuMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/**
 * The JavaScript thread, on the virtual clock `device.nowMs`. It runs only inside `advanceClock`.
 * The clock stops while a native call or a request is pending, so a slow machine causes no timeout in the app.
 */
export class EventLoop {
  /** Runs after each task and its microtasks. */
  afterTask = (): void => {};

  private readonly realm: Realm;
  private readonly device: Device;
  private readonly tasks: Task[] = [];
  private readonly timers = new Map<number, Timer>();
  private readonly pendingWork = new Set<Promise<unknown>>();
  private lastTimerId = 0;
  private nativeMs = 0;

  constructor(realm: Realm, device: Device) {
    this.realm = realm;
    this.device = device;
  }

  postTask(task: Task): void {
    this.tasks.push(task);
  }

  setTimer(task: Task, delayMs: number, intervalMs?: number): number {
    const dueMs = this.device.nowMs + delayMs;
    this.timers.set(++this.lastTimerId, { task, dueMs, intervalMs });
    return this.lastTimerId;
  }

  clearTimer(timerId: number): void {
    this.timers.delete(timerId);
  }

  /** Stops the clock until `work` settles. */
  addPendingWork(work: Promise<unknown>): void {
    const tracked = work.finally(() => this.pendingWork.delete(tracked));
    this.pendingWork.add(tracked);
  }

  /** Runs `work`, which a phone does outside JavaScript, without adding its time to `counters.jsMs`. */
  runNative<Result>(work: () => Result): Result {
    const previousNativeMs = this.nativeMs;
    const startMs = getCpuMs();
    try {
      return work();
    } finally {
      this.nativeMs = previousNativeMs + getCpuMs() - startMs;
    }
  }

  /** Runs every task, and every timer that is due within `durationMs`, unless `shouldStop` returns true first. */
  async advanceClock(
    durationMs: number,
    shouldStop: () => boolean,
  ): Promise<void> {
    const endMs = this.device.nowMs + durationMs;
    while (!shouldStop()) {
      if (this.device.nowMs > endMs + MAX_BUSY_MS)
        throw new Error(`The task queue was not empty for ${MAX_BUSY_MS} ms.`);
      while (this.tasks.length === 0 && this.pendingWork.size > 0)
        await Promise.race(this.pendingWork);
      const task = this.tasks.shift() ?? this.takeDueTimer(endMs);
      if (!task) break;
      this.runTask(task);
    }
    this.device.nowMs = Math.max(this.device.nowMs, endMs);
  }

  /** Moves the clock to the earliest timer, if that is due by `endMs`. */
  private takeDueTimer(endMs: number): Task | undefined {
    const [earliest] = [...this.timers].sort(
      ([, a], [, b]) => a.dueMs - b.dueMs,
    );
    if (!earliest || earliest[1].dueMs > endMs) return undefined;
    const [timerId, timer] = earliest;
    this.device.nowMs = Math.max(this.device.nowMs, timer.dueMs);
    if (timer.intervalMs === undefined) this.timers.delete(timerId);
    else timer.dueMs = this.device.nowMs + timer.intervalMs;
    return timer.task;
  }

  private runTask(task: Task): void {
    this.nativeMs = 0;
    const startMs = getCpuMs();
    task();
    drainMicrotasks(this.realm);
    const taskMs = getCpuMs() - startMs - this.nativeMs;

    const { counters } = this.device;
    counters.jsMs += taskMs;
    counters.longestTaskMs = Math.max(counters.longestTaskMs, taskMs);
    this.device.nowMs += TASK_DURATION_MS;
    this.afterTask();
  }
}
