import { type Device, EMITTER_METHODS } from '../runtime/device';

interface TriggerNotification {
  notification: { id: string; title: string; body: string };
  trigger: { timestamp: number; alarmManager: { type: number } };
}

const AUTHORIZATION_STATUS = { denied: 0, authorized: 1 };

export default function createNotifyKit(device: Device) {
  const state = {
    isDenied: false,
    /** The notification whose press launches the app next, on Android. */
    initialNotification: null as object | null,
    triggersById: new Map<string, TriggerNotification>(),
  };
  const getSettings = async () => ({
    authorizationStatus:
      AUTHORIZATION_STATUS[state.isDenied ? 'denied' : 'authorized'],
  });
  const cancelTriggers = async (ids: string[]) => {
    for (const id of ids) state.triggersById.delete(id);
  };
  return {
    NotifeeApiModule: {
      ...EMITTER_METHODS,
      /** For tests. */
      state,
      getConstants: () => ({
        ANDROID_API_LEVEL: device.platform === 'android' ? 34 : 0,
      }),
      getNotificationSettings: getSettings,
      requestPermission: getSettings,
      async createChannel(_channel: object) {},
      isChannelBlocked: async (_channelId: string) => false,
      async createTriggerNotification(
        notification: TriggerNotification['notification'],
        trigger: TriggerNotification['trigger'],
      ) {
        state.triggersById.set(notification.id, { notification, trigger });
      },
      getTriggerNotificationIds: async () => [...state.triggersById.keys()],
      getTriggerNotifications: async () =>
        [...state.triggersById.values()]
          .filter(({ trigger }) => trigger.timestamp > device.nowMs)
          .sort((a, b) => a.trigger.timestamp - b.trigger.timestamp),
      // Android's name, and iOS's.
      cancelAllNotificationsWithIds: cancelTriggers,
      cancelTriggerNotificationsWithIds: cancelTriggers,
      async cancelDisplayedNotifications() {},
      async getInitialNotification() {
        const notification = state.initialNotification;
        state.initialNotification = null;
        return notification && { notification };
      },
    },
  };
}
