export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  delayMs: number;
}

/** Local notifications. The system shows a scheduled one even after the app has been killed. */
export interface Notifier {
  /** Prompts only while the system still allows a prompt. */
  requestPermission(): Promise<void>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification, and dismisses it when it is already showing. */
  cancelNotification(id: string): Promise<void>;
}
