import { AUDIT_ACTION_KINDS, AUDIT_ACTIONS } from '@attendance/contract';
import type { AuditKind, AuditLogEntry, Page } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPage } from '../../core/db/queryHelpers';
import { toLocalInstant } from '../../core/timeZone';

/** Names are read through ids, so the log shows an erased person only by their placeholder. */
export async function listAuditEvents(
  { db, school }: SchoolScope,
  { kind, offset }: { kind: AuditKind | null; offset: number },
): Promise<Page<AuditLogEntry>> {
  const actions = AUDIT_ACTIONS.filter((action) => kind === null || AUDIT_ACTION_KINDS[action] === kind);
  const query = db
    .selectFrom('auditEvents as event')
    .leftJoin('users as actor', 'actor.id', 'event.actorUserId')
    .leftJoin('guardians', 'guardians.id', 'event.guardianId')
    .leftJoin('children', 'children.id', 'event.childId')
    .leftJoin('groups', 'groups.id', 'event.groupId')
    .leftJoin('memberships', 'memberships.id', 'event.membershipId')
    .leftJoin('users as member', 'member.id', 'memberships.userId')
    .select((eb) => [
      'event.id',
      'event.action',
      'event.createdAt',
      'event.amount',
      'event.itemCount',
      'actor.displayName as actorName',
      'guardians.name as guardianName',
      'children.name as childName',
      'groups.name as groupName',
      'member.displayName as memberName',
      eb.fn.coalesce('event.role', 'memberships.role').as('role'),
    ])
    .$narrowType<Pick<AuditLogEntry, 'action'>>()
    .where('event.action', 'in', actions)
    .orderBy('event.id', 'desc');
  const { items, nextOffset } = await fetchPage(query, offset);
  return {
    items: items.map((event) => ({ ...event, createdAt: toLocalInstant(event.createdAt, school.timeZone) })),
    nextOffset,
  };
}
