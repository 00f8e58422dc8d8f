import { z } from 'zod';
import { create } from 'zustand';
import { getBusiness } from '../database';
import { defineDeviceSetting } from '../database/deviceStore';
import { DEFAULT_CURRENCY } from '../domain/money/currencies';
import { i18n } from '../i18n';
import type { ScheduledNotification } from '../services/notifications';
import { CoalescingQueue } from '../utils/coalescingQueue';
import type { SessionContext } from './context';
import { lockSetting } from './lockRepository';
import { createMorningSchedule, readDueSources } from './morningSchedule';
import { combineStops, type StopWorker } from './workers';

/** The hour of the morning notification. Unset while it is off. */
export const morningHourSetting = defineDeviceSetting('morningHour', () =>
  z.int().min(0).max(23),
);

/** True from a press on the notification until Coming up opens. */
export const useNotificationPressed = create(() => false);

/** Keeps rescheduling out of the way of a launch, and of a run of saves. */
const RESCHEDULE_DELAY_MS = 3000;

/** A lock that cannot be read counts as set. */
function hasPin({ deviceStore }: SessionContext): Promise<boolean> {
  return deviceStore.getOrThrow(lockSetting).then(Boolean, () => true);
}

async function readSchedule(
  { book, deviceStore, notifications }: SessionContext,
  isPrivate: boolean,
): Promise<ScheduledNotification[]> {
  const hour = await deviceStore.get(morningHourSetting);
  if (hour === undefined || !(await notifications.hasPermission())) return [];
  const [sources, business] = await book.read(tx =>
    Promise.all([readDueSources(tx), getBusiness(tx)]),
  );
  return createMorningSchedule(sources, {
    t: i18n.t,
    currency: business?.currency ?? DEFAULT_CURRENCY,
    nowMs: Date.now(),
    hour,
    isPrivate,
  });
}

async function updateNotifications(context: SessionContext): Promise<void> {
  const { notifications } = context;
  const isPrivate = await hasPin(context);
  // One that arrived before the PIN was set has names and amounts.
  if (isPrivate) await notifications.clearDisplayed();
  await notifications.replaceScheduled(
    await readSchedule(context, isPrivate),
    i18n.t('comingUp.morning.title'),
  );
}

/** Calls `reschedule` after each change that the schedule depends on, and follows presses. */
function watchChanges(
  { book, deviceStore, appState, notifications, crashes }: SessionContext,
  reschedule: () => void,
): StopWorker {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const rescheduleLater = (): void => {
    clearTimeout(timer);
    // Timers do not run in the background, where a sync or a long round can still end.
    if (appState.isForeground())
      timer = setTimeout(reschedule, RESCHEDULE_DELAY_MS);
    else reschedule();
  };
  i18n.on('languageChanged', rescheduleLater);
  return combineStops([
    book.watch(readDueSources, rescheduleLater, crashes.report),
    appState.onChange(reschedule),
    deviceStore.subscribe(lockSetting, reschedule),
    notifications.onPress(() => useNotificationPressed.setState(true)),
    () => i18n.off('languageChanged', rescheduleLater),
    () => clearTimeout(timer),
  ]);
}

/** Keeps the scheduled notifications equal to what the book says is due. While they are off, it reads only their setting. */
export function startMorningWorker(context: SessionContext): StopWorker {
  const { deviceStore, crashes } = context;
  const queue = new CoalescingQueue<void>();
  let stopWatching: StopWorker | undefined;
  let isStopped = false;

  const reschedule = (): void =>
    void queue
      .runCoalesced(() => updateNotifications(context))
      .catch(crashes.report);
  const followSetting = (): void =>
    void deviceStore.get(morningHourSetting).then(hour => {
      if (isStopped) return;
      stopWatching?.();
      stopWatching =
        hour === undefined ? undefined : watchChanges(context, reschedule);
    }, crashes.report);

  followSetting();
  const unsubscribe = deviceStore.subscribe(morningHourSetting, () => {
    followSetting();
    reschedule();
  });
  return () => {
    isStopped = true;
    unsubscribe();
    stopWatching?.();
  };
}
