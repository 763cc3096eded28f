import type { NotificationEvent, NotificationPayload } from '@attendance/contract';

export interface DeviceNotification {
  id: string;
  event: NotificationEvent;
  payload: NotificationPayload;
  body: string;
}

export interface Notifier {
  /** True while permission is missing and the system would still show its prompt. */
  canRequestPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  /** Resolves to true if the system shows it over the open app, which makes a banner redundant. */
  notify(notification: DeviceNotification): Promise<boolean>;
  /** Also reports, once, a tap that launched the app. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
}
