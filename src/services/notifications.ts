export interface ScheduledNotification {
  /** Also identifies the notification. */
  atMs: number;
  title: string;
  body: string;
}

/** Local notifications, which the phone shows whether or not the app is running. */
export interface Notifications {
  /** Shows the system's prompt, if the phone still allows one. */
  requestPermission(): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** Makes `notifications` the only scheduled ones. `channelName` is their name in Android's settings. */
  replaceScheduled(
    notifications: readonly ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  /** Removes those that have already arrived. */
  clearDisplayed(): Promise<void>;
  /** Calls `listener` for each press, including one that launched the app. Returns the unsubscribe function. */
  onPress(listener: () => void): () => void;
}
