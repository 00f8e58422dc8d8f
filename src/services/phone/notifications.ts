import isEqual from 'fast-deep-equal';
import { Platform } from 'react-native';
import type * as NotifyKit from 'react-native-notify-kit';
import type { Notifications, ScheduledNotification } from '../notifications';

const CHANNEL_ID = 'morning';
/** Android removes a notification after this long, just before the next one arrives. */
const DISPLAY_TIMEOUT_MS = 23 * 60 * 60 * 1000;

const loadLibrary = (): Promise<typeof NotifyKit> =>
  import('react-native-notify-kit');

async function scheduleNotification({
  atMs,
  title,
  body,
}: ScheduledNotification): Promise<void> {
  const {
    default: notifee,
    AlarmType,
    AndroidStyle,
    TriggerType,
  } = await loadLibrary();
  // The library throws for a time that has passed since the schedule was made.
  if (atMs <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id: String(atMs),
      title: toPlatformText(title),
      body: toPlatformText(body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default', launchActivity: 'default' },
        timeoutAfter: DISPLAY_TIMEOUT_MS,
        style: { type: AndroidStyle.BIGTEXT, text: toPlatformText(body) },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: atMs,
      // An inexact alarm fires in Doze, and needs no SCHEDULE_EXACT_ALARM.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** On Android the library renders a notification's text as HTML. */
function toPlatformText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

/** Scheduling an id again replaces its notification, so only the others are cancelled. */
async function cancelOthers(
  notifications: readonly ScheduledNotification[],
): Promise<void> {
  const { default: notifee } = await loadLibrary();
  const keptIds = new Set(notifications.map(({ atMs }) => String(atMs)));
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const staleIds = scheduledIds.filter(id => !keptIds.has(id));
  if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);
}

export function createNotifications(
  reportError: (error: unknown) => void,
): Notifications {
  // A force-stop cancels Android's alarms but not the library's list of them, so each process schedules its own.
  let scheduledHere: readonly ScheduledNotification[] = [];
  let pressListener: (() => void) | undefined;
  let hasUnhandledPress = false;
  let subscription: Promise<void> | undefined;

  // Android can deliver a press before it mounts the app again, when nothing listens.
  function handlePress(): void {
    hasUnhandledPress = !pressListener;
    pressListener?.();
  }

  async function subscribeToPresses(): Promise<void> {
    const { default: notifee, EventType } = await loadLibrary();
    const handleEvent = async ({ type }: NotifyKit.Event): Promise<void> => {
      if (type === EventType.PRESS) handlePress();
    };
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
    // iOS holds back the press that launched the app, and sends it as an event.
    if (Platform.OS === 'android' && (await notifee.getInitialNotification()))
      handlePress();
  }

  return {
    async replaceScheduled(notifications, channelName) {
      const { default: notifee } = await loadLibrary();
      const changed = notifications.filter(
        notification =>
          !scheduledHere.some(other => isEqual(other, notification)),
      );
      scheduledHere = [];
      await cancelOthers(notifications);
      if (changed.length > 0)
        await notifee.createChannel({
          id: CHANNEL_ID,
          name: channelName,
          sound: 'default',
        });
      for (const notification of changed)
        await scheduleNotification(notification);
      scheduledHere = notifications;
    },
    async requestPermission() {
      const { default: notifee } = await loadLibrary();
      await notifee.requestPermission({ badge: false, carPlay: false });
    },
    async hasPermission() {
      const { default: notifee, AuthorizationStatus } = await loadLibrary();
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return (
        authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNEL_ID))
      );
    },
    async clearDisplayed() {
      const { default: notifee } = await loadLibrary();
      await notifee.cancelDisplayedNotifications();
    },
    onPress(listener) {
      pressListener = listener;
      subscription ??= subscribeToPresses().catch(reportError);
      if (hasUnhandledPress) handlePress();
      return () => {
        pressListener = undefined;
      };
    },
  };
}
