export interface NotificationPress {
  /** Showing or scheduling an id again replaces the earlier notification. */
  id: string;
  /** The `peaberry://` deep link that a press opens. */
  link: string;
}

export interface LocalNotification extends NotificationPress {
  /** The Android channel, created on first use. The system settings show its translated `name`. */
  channel: { id: string; name: string };
  title: string;
  body: string;
}

export interface LocalNotificationService {
  show(notification: LocalNotification): Promise<void>;
  /** `showAt` is in epoch milliseconds. */
  schedule(notification: LocalNotification, showAt: number): Promise<void>;
  /** Removes both scheduled and displayed notifications. */
  cancel(ids: readonly string[]): Promise<void>;
  /**
   * A press that happens without a listener, such as the one that launches the app, goes to the
   * next listener. Returns the unsubscribe function.
   */
  onPress(listener: (press: NotificationPress) => void): () => void;
}
