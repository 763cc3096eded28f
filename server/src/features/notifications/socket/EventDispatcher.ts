import { SOCKET_CLOSE_CODES, type LiveNotification } from '@attendance/contract';
import type { WriteBuffer } from '../../../core/db/WriteBuffer';
import { ApiError } from '../../../core/errors';
import type { Services } from '../../../core/services';
import type { ChangeEvent, LiveEvent } from '../liveEvents';
import { createAcknowledgementBuffer } from './acknowledgementBuffer';
import { filterChangeAudience } from './changeAudience';
import { listBatchDeliveries, listMissedDeliveries, toLiveNotification, type Delivery } from './deliveries';
import { listCurrentAccessIds } from './socketAccess';
import type { Subscriber } from './Subscriber';
import { SubscriberIndex } from './SubscriberIndex';

const MAX_SOCKETS_PER_USER = 20;

/** Routes live events to this process's sockets, with at most one query per event. */
export class EventDispatcher {
  readonly acknowledgements: WriteBuffer;
  private readonly subscribers = new SubscriberIndex();

  constructor(private readonly services: Services) {
    this.acknowledgements = createAcknowledgementBuffer(services);
  }

  async addSubscriber(subscriber: Subscriber): Promise<void> {
    if (this.subscribers.listByKey(subscriber.identity.userId).length >= MAX_SOCKETS_PER_USER) {
      throw new ApiError('rate_limited', `A user can open at most ${MAX_SOCKETS_PER_USER} sockets`);
    }
    this.subscribers.add(subscriber);
    subscriber.socket.once('close', () => this.subscribers.delete(subscriber));
    await this.recoverMissedEvents([subscriber]);
  }

  async handleEvent(event: LiveEvent): Promise<void> {
    switch (event.type) {
      case 'accessEnded':
        return this.closeSockets(event.id);
      case 'change':
        return this.sendChange(event);
      case 'notifications':
        return this.sendDeliveries(await listBatchDeliveries(this.services, event.batchId));
    }
  }

  /** Applies the revocations and notifications from before `subscribers` could receive events. */
  async recoverMissedEvents(subscribers = this.subscribers.listAll()): Promise<void> {
    if (subscribers.length === 0) {
      return;
    }
    const identities = subscribers.map(({ identity }) => identity);
    const currentIds = await listCurrentAccessIds(this.services, identities);
    identities
      .flatMap(({ sessionId, membershipId }) => [sessionId, membershipId])
      .filter((id) => !currentIds.has(id))
      .forEach((id) => this.closeSockets(id));

    await this.acknowledgements.flush();
    const userIds = identities.map(({ userId }) => userId);
    this.sendDeliveries(await listMissedDeliveries(this.services, userIds));
    subscribers.forEach((subscriber) => subscriber.sendMessage({ type: 'ready' }));
  }

  private closeSockets(sessionOrMembershipId: string): void {
    for (const { socket, identity } of this.subscribers.listByKey(sessionOrMembershipId)) {
      const isSession = identity.sessionId === sessionOrMembershipId;
      socket.close(isSession ? SOCKET_CLOSE_CODES.unauthenticated : SOCKET_CLOSE_CODES.membershipEnded);
    }
  }

  private async sendChange(event: ChangeEvent): Promise<void> {
    const schoolSubscribers = this.subscribers.listByKey(event.schoolId);
    for (const subscriber of await filterChangeAudience(this.services.unscopedDb, schoolSubscribers, event)) {
      subscriber.sendMessage({ type: 'change', topic: event.topic });
    }
  }

  private sendDeliveries(deliveries: Delivery[]): void {
    const notificationsBySubscriber = new Map<Subscriber, LiveNotification[]>();
    for (const delivery of deliveries) {
      for (const recipient of delivery.recipients) {
        const [userId] = recipient;
        for (const subscriber of this.subscribers.listByKey(userId)) {
          const notifications = notificationsBySubscriber.get(subscriber) ?? [];
          notifications.push(toLiveNotification(delivery, recipient, subscriber.identity.language));
          notificationsBySubscriber.set(subscriber, notifications);
        }
      }
    }
    for (const [subscriber, notifications] of notificationsBySubscriber) {
      subscriber.sendNotifications(notifications);
    }
  }
}
