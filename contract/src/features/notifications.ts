import { object } from 'yup';
import { field } from '../core/field';
import { LANGUAGES } from '../core/language';
import { defineRoute, ROLES } from '../core/route';
import { shape, type Infer } from '../core/shape';

const NOTIFICATION_EVENTS = [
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

export interface LiveNotification {
  id: string;
  /** The membership that can open the subject. A socket gets those of all its user's memberships. */
  membershipId: string;
  event: NotificationEvent;
  payload: NotificationPayload;
  body: string;
}

export type ChangeTopic = 'classes' | 'attendance' | 'billing' | 'enrolment' | 'posts';

export const SOCKET_PATH = '/api/socket';
export const SOCKET_HEARTBEAT_INTERVAL_MS = 25_000;
export const SOCKET_CLOSE_CODES = {
  malformedMessage: 4400,
  unauthenticated: 4401,
  membershipEnded: 4403,
  tooManySockets: 4429,
} as const;

export const socketAuthenticationInput = object({
  type: field.enum(['authenticate']),
  accessToken: field.token,
  membershipId: field.id,
  language: field.enum(LANGUAGES),
});
export type SocketAuthentication = Infer<typeof socketAuthenticationInput>;

export const socketAcknowledgementInput = object({
  type: field.enum(['acknowledge']),
  notificationId: field.id,
});

/** The first message authenticates; every later one acknowledges a notification. */
export type ClientSocketMessage = SocketAuthentication | Infer<typeof socketAcknowledgementInput>;

export type ServerSocketMessage =
  /** Follows each catch-up. The server repeats it when changes may have been missed. */
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'change'; topic: ChangeTopic }
  | { type: 'notifications'; notifications: LiveNotification[] };

const eventShape = shape.enum(NOTIFICATION_EVENTS);

const inboxItemShape = shape.object({
  id: shape.id,
  event: eventShape,
  targetId: shape.id,
  title: shape.string,
  body: shape.string,
  date: shape.date,
  time: shape.time,
  isSeen: shape.boolean,
});
export type InboxItem = Infer<typeof inboxItemShape>;

const cancellationRecipientShape = shape.object({
  notificationId: shape.id,
  guardianId: shape.id,
  name: shape.string,
  phone: shape.nullable(shape.string),
  email: shape.nullable(shape.string),
  hasLogin: shape.boolean,
  childNames: shape.array(shape.string),
  /** 'informed' means that the office has passed the cancellation on. */
  status: shape.enum(['unseen', 'informed', 'seen']),
});
export type CancellationRecipient = Infer<typeof cancellationRecipientShape>;

export const notificationsRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/api/notifications',
    summary: "List the member's notifications, newest first",
    access: ROLES,
    input: object({ language: field.enum(LANGUAGES), offset: field.offset }),
    output: shape.page(inboxItemShape),
  }),
  getUnreadNotifications: defineRoute({
    method: 'GET',
    path: '/api/notifications/unread',
    summary: 'Count unread notifications and list the unread changes to upcoming classes',
    access: ROLES,
    input: object({ language: field.enum(LANGUAGES) }),
    output: shape.object({ count: shape.integer, classChanges: shape.array(inboxItemShape) }),
  }),
  getNotificationTarget: defineRoute({
    method: 'GET',
    path: '/api/notifications/:notificationId/target',
    summary: 'Resolve the subject of a notification and the membership that can open it',
    access: 'user',
    output: shape.object({ membershipId: shape.id, event: eventShape, targetId: shape.id }),
  }),
  markNotificationSeen: defineRoute({
    method: 'PUT',
    path: '/api/notifications/:notificationId/seen',
    summary: 'Mark a notification as seen',
    access: ROLES,
    isAllowedAfterTrial: true,
  }),
  markNotificationsSeen: defineRoute({
    method: 'PUT',
    path: '/api/notifications/seen',
    summary: 'Mark all notifications as seen, or those that concern only targetId',
    access: ROLES,
    input: object({ targetId: field.optional(field.id) }),
    output: shape.object({ markedCount: shape.integer }),
    isAllowedAfterTrial: true,
  }),
  listCancellationRecipients: defineRoute({
    method: 'GET',
    path: '/api/classes/:classId/cancellation-recipients',
    summary: 'List the guardians who were notified of a cancellation, and whether they have seen it',
    access: ['admin'],
    output: shape.array(cancellationRecipientShape),
  }),
  setGuardianInformed: defineRoute({
    method: 'PUT',
    path: '/api/notifications/:notificationId/informed',
    summary: 'Record whether the office has passed a notification on to its guardian',
    access: ['admin'],
    input: object({ isInformed: field.boolean }),
  }),
};
