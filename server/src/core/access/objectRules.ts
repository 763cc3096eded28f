import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Children, Classes, Groups, Guardians } from '../db/schema.generated';
import { requireFound } from '../errors';
import type { MemberScope } from './memberScope';

type ScopeWithParam<Name extends string> = MemberScope & { params: Record<Name, string> };

/** The rule of a route that names no object. Its handler must filter by the member. */
export function allowRole(): undefined {
  return undefined;
}

/** A teacher reaches their own groups, and a guardian the current groups of their children. */
export function canAccessGroup({ member, today }: MemberScope): RawBuilder<boolean> {
  switch (member.role) {
    case 'admin':
      return sql`true`;
    case 'teacher':
      return sql`groups.teacher_id = ${member.id}`;
    case 'guardian':
      return sql`groups.id in (
        select e.group_id from active_enrolments(${today}) e
        join child_guardians cg on cg.child_id = e.child_id
        where cg.guardian_id = ${member.guardianId})`;
  }
}

/** A teacher reaches their groups' classes and those they cover; a guardian, their children's. */
export function canAccessClass({ member }: MemberScope): RawBuilder<boolean> {
  switch (member.role) {
    case 'admin':
      return sql`true`;
    case 'teacher':
      return sql`(classes.substitute_teacher_id = ${member.id}
        or classes.group_id in (select id from groups where teacher_id = ${member.id}))`;
    case 'guardian':
      return sql`exists (
        select from class_rosters r
        join child_guardians cg on cg.child_id = r.child_id
        where r.class_id = classes.id and cg.guardian_id = ${member.guardianId})`;
  }
}

/** A guardian reaches their own children. A teacher sees children only through a group or class. */
export function canAccessChild({ member }: MemberScope): RawBuilder<boolean> {
  return member.role === 'admin'
    ? sql`true`
    : sql`children.id in (select child_id from child_guardians where guardian_id = ${member.guardianId})`;
}

export async function loadGroup(scope: MemberScope, groupId: string): Promise<Selectable<Groups>> {
  const query = scope.db
    .selectFrom('groups')
    .selectAll()
    .where('id', '=', groupId)
    .where(canAccessGroup(scope));
  return requireFound(await query.executeTakeFirst(), 'Group');
}

async function loadClass(scope: MemberScope, classId: string): Promise<Selectable<Classes>> {
  const query = scope.db
    .selectFrom('classes')
    .selectAll()
    .where('id', '=', classId)
    .where(canAccessClass(scope));
  return requireFound(await query.executeTakeFirst(), 'Class');
}

export async function loadChild(scope: MemberScope, childId: string): Promise<Selectable<Children>> {
  const query = scope.db
    .selectFrom('children')
    .selectAll()
    .where('id', '=', childId)
    .where(canAccessChild(scope));
  return requireFound(await query.executeTakeFirst(), 'Child');
}

/** An admin reaches every guardian, and a guardian only their own record. */
export async function loadGuardian(
  { db, member }: MemberScope,
  guardianId: string,
): Promise<Selectable<Guardians>> {
  const isAllowed = member.role === 'admin' || member.guardianId === guardianId;
  const query = db.selectFrom('guardians').selectAll().where('id', '=', guardianId);
  return requireFound(isAllowed ? await query.executeTakeFirst() : undefined, 'Guardian');
}

export function authorizeGroup(context: ScopeWithParam<'groupId'>): Promise<Selectable<Groups>> {
  return loadGroup(context, context.params.groupId);
}

export function authorizeClass(context: ScopeWithParam<'classId'>): Promise<Selectable<Classes>> {
  return loadClass(context, context.params.classId);
}

export function authorizeChild(context: ScopeWithParam<'childId'>): Promise<Selectable<Children>> {
  return loadChild(context, context.params.childId);
}

export function authorizeGuardian(context: ScopeWithParam<'guardianId'>): Promise<Selectable<Guardians>> {
  return loadGuardian(context, context.params.guardianId);
}
