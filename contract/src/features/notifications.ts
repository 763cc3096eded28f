export const NOTIFICATION_EVENTS = [
  'class_changed',
  'class_cancelled',
  'post_published',
  'enrolment_decided',
] as const;
export type NotificationEvent = (typeof NOTIFICATION_EVENTS)[number];

export interface NotificationPayload {
  orgId: string;
  title: string;
  targetId: string;
}

export type ChangeTopic = 'classes' | 'attendance' | 'billing' | 'enrolment' | 'posts';

export const notificationsRoutes = {};
