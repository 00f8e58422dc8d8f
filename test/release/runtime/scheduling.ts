import type { Host } from './host';
import { type Callback, createMicrotaskScheduler } from './realm';

export const FRAME_MS = 16;

const NORMAL_PRIORITY = 3;
const IDLE_PERIOD_MS = 50;

interface SchedulerTask {
  callback: unknown;
}

const parseDelay = (delayMs: unknown) =>
  Math.max(0, Math.ceil(Number(delayMs)) || 0);

/** React's scheduler as React Native implements it in C++, but in order of arrival instead of priority. */
function createRuntimeScheduler({ device, loop }: Host) {
  function runTask(task: SchedulerTask): void {
    if (typeof task.callback !== 'function') return;
    // A callback returns its continuation, if it has one.
    task.callback = task.callback(false);
    if (task.callback) loop.postTask(() => runTask(task));
  }
  return {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: NORMAL_PRIORITY,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_scheduleCallback(_priority: number, callback: Callback) {
      const task = { callback };
      loop.postTask(() => runTask(task));
      return task;
    },
    unstable_cancelCallback(task: SchedulerTask) {
      task.callback = undefined;
    },
    unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
    unstable_shouldYield: () => false,
    unstable_requestPaint() {},
    unstable_now: () => device.nowMs,
  };
}

export function createSchedulingGlobals(host: Host) {
  const { device, loop } = host;
  const launchedAtMs = device.nowMs;
  const getUptimeMs = () => device.nowMs - launchedAtMs;
  const clearTimer = (timerId: number) => loop.clearTimer(timerId);
  return {
    nativePerformanceNow: getUptimeMs,
    nativeRuntimeScheduler: createRuntimeScheduler(host),
    setTimeout: (callback: Callback, delayMs: unknown, ...args: unknown[]) =>
      loop.setTimer(() => callback(...args), parseDelay(delayMs)),
    setInterval(callback: Callback, delayMs: unknown, ...args: unknown[]) {
      const intervalMs = parseDelay(delayMs);
      return loop.setTimer(() => callback(...args), intervalMs, intervalMs);
    },
    requestAnimationFrame: (callback: Callback) =>
      loop.setTimer(() => callback(getUptimeMs()), FRAME_MS),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
    cancelAnimationFrame: clearTimer,
  };
}

export function createSchedulingModules({ realm, loop }: Host) {
  const deadline = { didTimeout: false, timeRemaining: () => IDLE_PERIOD_MS };
  return {
    NativeMicrotasksCxx: { queueMicrotask: createMicrotaskScheduler(realm) },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (callback: Callback) =>
        loop.setTimer(() => callback(deadline), 0),
      cancelIdleCallback: (timerId: number) => loop.clearTimer(timerId),
    },
  };
}
