import type { Subscriber } from './Subscriber';

function listKeys({ identity }: Subscriber): string[] {
  return [identity.userId, identity.sessionId, identity.membershipId, identity.schoolId];
}

/** This process's subscribers, indexed by their user, session, membership and school ids. */
export class SubscriberIndex {
  private readonly subscribers = new Set<Subscriber>();
  // All keys are UUIDs, so one map serves the four kinds.
  private readonly subscribersByKey = new Map<string, Set<Subscriber>>();

  add(subscriber: Subscriber): void {
    this.subscribers.add(subscriber);
    for (const key of listKeys(subscriber)) {
      this.subscribersByKey.set(
        key,
        (this.subscribersByKey.get(key) ?? new Set<Subscriber>()).add(subscriber),
      );
    }
  }

  delete(subscriber: Subscriber): void {
    this.subscribers.delete(subscriber);
    for (const key of listKeys(subscriber)) {
      const matches = this.subscribersByKey.get(key);
      matches?.delete(subscriber);
      if (matches?.size === 0) {
        this.subscribersByKey.delete(key);
      }
    }
  }

  listAll(): Subscriber[] {
    return [...this.subscribers];
  }

  listByKey(id: string): Subscriber[] {
    return [...(this.subscribersByKey.get(id) ?? [])];
  }
}
