import type { Href } from 'expo-router';

/** Android lets the user silence each channel by itself. */
export type NotificationChannel = 'recording' | 'deadlines';

export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** A time that has passed shows the notification at once. */
  atMs: number;
  /** The screen that a tap opens. */
  route: Extract<Href, string>;
}

/** Local notifications. The system shows a scheduled one even after the app has been killed. */
export interface Notifier {
  /** Prompts only while the system still allows a prompt. */
  requestPermission(): Promise<void>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification, and dismisses it when it is already showing. */
  cancelNotification(id: string): Promise<void>;
  /**
   * Reports each tap once, including the one that launched the app. Returns a function that removes
   * `listener`.
   */
  onNotificationPress(listener: (route: Href) => void): () => void;
}
