import type { AudienceSize, PostInput } from '@attendance/contract';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';

export type AudienceTarget = Pick<PostInput, 'audience' | 'groupIds'>;

export interface AudienceMember {
  /** A guardian's id, or a teacher's membership id. */
  id: string;
  role: 'guardian' | 'teacher';
}

interface AudienceRow extends AudienceMember {
  userId: string | null;
  name: string;
  phone: string | null;
  email: string | null;
}

// A record with neither a login nor a child, such as a removed member's, must stop getting mail.
const IS_CURRENT_GUARDIAN = sql`case
  when g.user_id is null then g.id in (
    select cg.guardian_id from child_guardians cg
    join children on children.id = cg.child_id and children.archived_at is null)
  else g.user_id in (select user_id from memberships where role = 'guardian' and ended_at is null)
end`;

/** A table expression for the guardians and teachers of `target`, without those whose access has ended. */
export function selectAudience(
  { today }: SchoolScope,
  { audience, groupIds }: AudienceTarget,
): AliasedRawBuilder<AudienceRow, 'audience'> {
  const isGroupGuardian = sql`g.id in (
    select cg.guardian_id from active_enrolments(${today}) e
    join child_guardians cg on cg.child_id = e.child_id
    where e.group_id = any(${groupIds}::uuid[]))`;
  const isGroupTeacher = sql`m.id in (select teacher_id from groups where id = any(${groupIds}::uuid[]))`;
  return sql<AudienceRow>`(
    select g.id, 'guardian' as role, g.user_id, g.name, g.phone, g.email
    from guardians g
    where g.archived_at is null and g.anonymised_at is null
      and ${IS_CURRENT_GUARDIAN}
      and ${audience === 'all' ? sql`true` : isGroupGuardian}
    union all
    select m.id, 'teacher', u.id, u.display_name, u.phone, u.email
    from memberships m
    join users u on u.id = m.user_id
    where m.role = 'teacher' and m.ended_at is null
      and ${audience === 'all' ? sql`true` : isGroupTeacher})`.as('audience');
}

export function listAudienceMembers(scope: SchoolScope, target: AudienceTarget): Promise<AudienceMember[]> {
  return scope.db.selectFrom(selectAudience(scope, target)).select(['id', 'role']).execute();
}

export function getAudienceSize(scope: SchoolScope, target: AudienceTarget): Promise<AudienceSize> {
  return scope.db
    .selectFrom(selectAudience(scope, target))
    .select([
      sql<number>`count(*) filter (where role = 'guardian')`.as('guardianCount'),
      sql<number>`count(*) filter (where role = 'teacher')`.as('teacherCount'),
      sql<number>`count(*) filter (where user_id is null and email is not null)`.as('mailOnlyCount'),
      sql<number>`count(*) filter (where user_id is null and email is null)`.as('unreachableCount'),
    ])
    .executeTakeFirstOrThrow();
}
