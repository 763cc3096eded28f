import type { ChangeTopic } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { Database } from '../../core/db/database';

export const LIVE_EVENT_CHANNEL = 'live_events';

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

/** Selecting this expression in another statement saves a round trip. */
export function buildNotifyCall(payload: string): RawBuilder<void> {
  return sql`pg_notify(${LIVE_EVENT_CHANNEL}, ${payload})`;
}

/** Sends `event` to every server process when the transaction of `db` commits. */
export async function publishLiveEvent(db: Database, event: LiveEvent): Promise<void> {
  await sql`select ${buildNotifyCall(JSON.stringify(event))}`.execute(db);
}

/** The payload that `publishChange` sends. */
export function serializeChange(
  { school, today }: SchoolScope,
  topic: ChangeTopic,
  audience?: ChangeAudience,
): string {
  const idCount = Object.values(audience ?? {}).flat().length;
  return JSON.stringify({
    type: 'change',
    schoolId: school.id,
    today,
    topic,
    audience: idCount <= MAX_AUDIENCE_ID_COUNT ? audience : undefined,
  } satisfies ChangeEvent);
}

/**
 * Makes open screens refetch after the commit. The signal carries only `topic`. Without `audience`,
 * or with one too large to list, it goes to every member whose role can read that topic.
 */
export async function publishChange(
  scope: SchoolScope,
  topic: ChangeTopic,
  audience?: ChangeAudience,
): Promise<void> {
  await sql`select ${buildNotifyCall(serializeChange(scope, topic, audience))}`.execute(scope.db);
}
