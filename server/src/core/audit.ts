import { HOUR_MS, type AuditAction, type Role } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from './access/schoolScope';
import type { Database } from './db/database';

interface AuditEvent {
  action: AuditAction;
  guardianId?: string | null;
  childId?: string | null;
  groupId?: string | null;
  membershipId?: string;
  /** For an event about a role that nobody holds yet. */
  role?: Role;
  amount?: number;
  itemCount?: number;
}

/** The actor is the transaction's user, or nobody for automatic work. A bulk action is one event. */
export async function recordAuditEvent({ db, now }: SchoolScope, event: AuditEvent): Promise<void> {
  await db
    .insertInto('auditEvents')
    .values({ ...event, createdAt: now })
    .execute();
}

/** Records a preview unless the past hour has its event, so that a client cannot preview without a trace. */
export async function ensurePreviewAudited(
  unscopedDb: Database,
  { schoolId, userId, guardianId }: Record<'schoolId' | 'userId' | 'guardianId', string>,
  now: Date,
): Promise<void> {
  await sql`
    insert into audit_events (school_id, actor_user_id, action, guardian_id, created_at)
    select ${schoolId}, ${userId}, 'guardian_previewed', ${guardianId}, ${now}
    where not exists (
      select from audit_events
      where action = 'guardian_previewed' and guardian_id = ${guardianId} and actor_user_id = ${userId}
        and created_at > ${new Date(now.getTime() - HOUR_MS)})`.execute(unscopedDb);
}
