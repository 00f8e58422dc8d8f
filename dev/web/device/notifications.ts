import type { Notifications } from '../../../src/services/notifications';
import { useDeviceActivity, useDeviceSettings } from './controls';

/** Nothing arrives in the browser. The panel shows the next scheduled notification, and can press it. */
export const notifications: Notifications = {
  async requestPermission() {},
  hasPermission: async () => !useDeviceSettings.getState().notificationsDenied,
  async replaceScheduled(scheduledNotifications) {
    useDeviceSettings.setState({ scheduledNotifications });
  },
  async clearDisplayed() {},
  onPress: listener =>
    useDeviceActivity.subscribe((state, previousState) => {
      if (state.notificationPressCount > previousState.notificationPressCount)
        listener();
    }),
};
