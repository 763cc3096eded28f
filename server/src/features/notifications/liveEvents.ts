import type { ChangeTopic } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { Database } from '../../core/db/database';
import { LIVE_EVENT_CHANNEL } from '../../core/db/signalBuffer';

// A NOTIFY payload is limited to 8,000 bytes.
const MAX_AUDIENCE_ID_COUNT = 180;

/** Who a change concerns, beside the school's admins. */
export interface ChangeAudience {
  /** Their teachers, and the guardians of enrolled children and applicants. */
  groupIds?: readonly string[];
  /** Their teachers and substitutes, and the guardians of their rosters. */
  classIds?: readonly string[];
  /** Their guardians. */
  childIds?: readonly string[];
  guardianIds?: readonly string[];
}

export interface ChangeEvent {
  type: 'change';
  schoolId: string;
  today: string;
  topic: ChangeTopic;
  audience?: ChangeAudience;
}

export type LiveEvent =
  | ChangeEvent
  | { type: 'notifications'; batchId: string }
  /** Sent by database triggers. `id` is a session id or a membership id. */
  | { type: 'accessEnded'; id: string };

/** Sends `event` to every server process as part of the commit of `db`, so that a crash cannot lose it. */
export async function publishLiveEvent(db: Database, event: LiveEvent): Promise<void> {
  await sql`select pg_notify(${LIVE_EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(db);
}

/**
 * Makes open screens refetch after the commit. The signal carries only `topic`. Without `audience`,
 * or with one too large to list, it goes to every member whose role can read that topic.
 */
export function publishChange(
  { school, today, pendingSignals }: SchoolScope,
  topic: ChangeTopic,
  audience?: ChangeAudience,
): void {
  const idCount = Object.values(audience ?? {}).reduce((count, ids) => count + (ids?.length ?? 0), 0);
  const event: ChangeEvent = {
    type: 'change',
    schoolId: school.id,
    today,
    topic,
    audience: idCount <= MAX_AUDIENCE_ID_COUNT ? audience : undefined,
  };
  pendingSignals.push(JSON.stringify(event));
}
