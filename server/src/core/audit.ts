import type { AuditAction } from '@attendance/contract';
import type { SchoolScope } from './access/schoolScope';

interface AuditEvent {
  action: AuditAction;
  guardianId?: string | null;
  childId?: string | null;
  groupId?: string | null;
  membershipId?: string;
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
