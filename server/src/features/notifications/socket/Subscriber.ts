import type { Language, LiveNotification, Role, ServerSocketMessage } from '@attendance/contract';
import type { WebSocket } from '@fastify/websocket';

export interface SubscriberIdentity {
  userId: string;
  sessionId: string;
  /** The membership that the app is acting in. It selects the change signals. */
  membershipId: string;
  schoolId: string;
  role: Role;
  language: Language;
}

/** An authenticated socket. */
export class Subscriber {
  private readonly sentNotificationIds = new Set<string>();

  constructor(
    readonly socket: WebSocket,
    readonly identity: SubscriberIdentity,
  ) {}

  sendMessage(message: ServerSocketMessage): void {
    if (this.socket.readyState === this.socket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }

  /** Skips those already sent, because a catch-up can overlap a live delivery. */
  sendNotifications(candidates: LiveNotification[]): void {
    const notifications = candidates.filter(({ id }) => !this.hasReceived(id));
    if (notifications.length > 0) {
      notifications.forEach(({ id }) => this.sentNotificationIds.add(id));
      this.sendMessage({ type: 'notifications', notifications });
    }
  }

  hasReceived(notificationId: string): boolean {
    return this.sentNotificationIds.has(notificationId);
  }
}
