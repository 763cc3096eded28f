import type { ChangeTopic, Role } from '@attendance/contract';
import { sql } from 'kysely';
import type { Database } from '../../../core/db/database';
import type { ChangeAudience, ChangeEvent } from '../liveEvents';
import type { Subscriber } from './Subscriber';

function canReadTopic(role: Role, topic: ChangeTopic): boolean {
  return role !== 'teacher' || topic !== 'billing';
}

async function resolveMembershipIds(
  unscopedDb: Database,
  { groupIds = [], classIds = [], childIds = [], guardianIds = [] }: ChangeAudience,
  today: string,
): Promise<Set<string | null>> {
  const { rows } = await sql<{ id: string | null }>`
    with audience_children as (
      select unnest(${childIds}::uuid[]) as id
      union select child_id from active_enrolments(${today}) where group_id = any(${groupIds}::uuid[])
      union select child_id from class_rosters where class_id = any(${classIds}::uuid[])
      union select r.child_id from groups
        join enrolment_requests r on r.school_id = groups.school_id and r.group_id = groups.id
        where groups.id = any(${groupIds}::uuid[]) and r.status in ('pending', 'waitlist')
    ), audience_guardians as (
      select unnest(${guardianIds}::uuid[]) as id
      union select cg.guardian_id from audience_children
        join children using (id)
        join child_guardians cg on cg.school_id = children.school_id and cg.child_id = children.id
    )
    select m.id from audience_guardians
      join guardians g using (id)
      join memberships m on m.user_id = g.user_id and m.school_id = g.school_id and m.role = 'guardian'
    union select teacher_id from groups where id = any(${groupIds}::uuid[])
    union select unnest(array[groups.teacher_id, classes.substitute_teacher_id]) from classes
      join groups on groups.id = classes.group_id
      where classes.id = any(${classIds}::uuid[])`.execute(unscopedDb);
  return new Set(rows.map(({ id }) => id));
}

/** Narrows the subscribers of the event's school to those whom the change concerns. */
export async function filterChangeAudience(
  unscopedDb: Database,
  schoolSubscribers: Subscriber[],
  { topic, audience, today }: ChangeEvent,
): Promise<Subscriber[]> {
  const candidates = schoolSubscribers.filter(({ identity }) => canReadTopic(identity.role, topic));
  if (!audience || candidates.every(({ identity }) => identity.role === 'admin')) {
    return candidates;
  }
  const membershipIds = await resolveMembershipIds(unscopedDb, audience, today);
  return candidates.filter(
    ({ identity }) => identity.role === 'admin' || membershipIds.has(identity.membershipId),
  );
}
