import type { NotificationEvent, NotificationPayload } from '@attendance/contract';

export interface DeviceNotification {
  id: string;
  event: NotificationEvent;
  payload: NotificationPayload;
  body: string;
}

export interface Notifier {
  requestPermission(): Promise<boolean>;
  notify(notification: DeviceNotification): Promise<void>;
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
}
