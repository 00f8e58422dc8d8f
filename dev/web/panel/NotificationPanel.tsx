import type { ReactNode } from 'react';
import { useDeviceActivity, useDeviceSettings } from '../device/controls';

function pressNotification(): void {
  useDeviceActivity.setState(({ notificationPressCount }) => ({
    foreground: true,
    notificationPressCount: notificationPressCount + 1,
  }));
}

export function NotificationPanel(): ReactNode {
  const next = useDeviceSettings(state => state.scheduledNotifications[0]);
  if (!next) return null;
  return (
    <section>
      <h2>Next notification</h2>
      <p style={{ whiteSpace: 'pre-wrap' }}>
        {`${new Date(next.atMs).toLocaleString()}\n${next.title}\n${next.body}`}
      </p>
      <button onClick={pressNotification}>Press the notification</button>
    </section>
  );
}
