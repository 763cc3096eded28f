import { addDays, ATTENDANCE_LIMITS, type RosterChild, type RosterEntry } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessClass } from '../../core/access/objectRules';
import { definePrecompiledQuery } from '../../core/db/precompiledQuery';
import { isAnyId } from '../../core/db/queryHelpers';
import { requireFound } from '../../core/errors';
import { buildLocalInstantJson } from '../makeups';
import {
  isClassInRange,
  selectClassSummaries,
  selectTeacherClasses,
  type ClassSummaryRow,
} from '../timetable';

type RosterRow = ClassSummaryRow & { entries: RosterEntry[] };

function selectEntries(scope: MemberScope): RawBuilder<RosterEntry[]> {
  return jsonArrayFrom(sql<RosterEntry>`(
    with entries as (
      select r.child_id, r.is_guest, children.name, a.status, a.reported_at, a.marked_at, a.marked_by
      from class_rosters r
      join children on children.id = r.child_id
      left join attendance a on a.class_id = classes.id and a.child_id = r.child_id
      where r.class_id = classes.id
    ), authors as materialized (
      select marked_by, (select user_name from memberships where id = marked_by) as marked_by_name
      from entries group by marked_by
    )
    select child_id, is_guest, reported_at is not null as is_reported, entries.status, marked_by_name,
      ${buildLocalInstantJson(scope, sql`marked_at`)} as marked_at
    from entries left join authors using (marked_by)
    order by is_guest, entries.name, child_id)`);
}

const queryRoster = definePrecompiledQuery((scope, classId: string) =>
  selectClassSummaries(scope)
    .select(selectEntries(scope).as('entries'))
    .where('classes.id', '=', classId)
    .where(canAccessClass(scope))
    .compile(),
);

export async function loadRoster(scope: MemberScope, classId: string): Promise<RosterRow> {
  const [roster] = await queryRoster(scope, classId);
  return requireFound(roster, 'Class');
}

const queryChildren = definePrecompiledQuery(({ db }, childIds: string[]) =>
  db
    .selectFrom('children')
    .select((eb) => [
      'id',
      'name',
      'safetyNote',
      jsonArrayFrom(
        eb
          .selectFrom('childGuardians')
          .innerJoin('guardians', 'guardians.id', 'childGuardians.guardianId')
          .select(['guardians.name', 'guardians.phone', 'guardians.email'])
          .whereRef('childGuardians.childId', '=', 'children.id')
          .orderBy(sql`guardians.id <> children.primary_guardian_id`)
          .orderBy('guardians.name'),
      ).as('guardians'),
    ])
    .where(isAnyId('id', childIds))
    .orderBy('id')
    .compile(),
);

/** Lists each child of `rosters` once, with the primary guardian first. */
function listRosterChildren(scope: MemberScope, rosters: RosterRow[]): Promise<RosterChild[]> {
  const childIds = new Set(rosters.flatMap(({ entries }) => entries.map(({ childId }) => childId)));
  return queryChildren(scope, [...childIds]);
}

/** Contacts and safety notes are current data, so a teacher gets them only through a recent or upcoming class. */
export async function getRoster(
  scope: MemberScope,
  roster: RosterRow,
): Promise<{ roster: RosterRow; children: RosterChild[] }> {
  const children = await listRosterChildren(scope, [roster]);
  const isOldClass = roster.date < addDays(scope.today, -ATTENDANCE_LIMITS.prefetchedPastDays);
  if (scope.member.role === 'teacher' && isOldClass) {
    return { roster, children: children.map((child) => ({ ...child, safetyNote: null, guardians: [] })) };
  }
  return { roster, children };
}

export async function listTeacherRosters(
  scope: MemberScope,
): Promise<{ lastDate: string; rosters: RosterRow[]; children: RosterChild[] }> {
  const firstDate = addDays(scope.today, -ATTENDANCE_LIMITS.prefetchedPastDays);
  const lastDate = addDays(scope.today, ATTENDANCE_LIMITS.prefetchedFutureDays);
  const rosters = await selectTeacherClasses(scope, scope.member.id)
    .select(selectEntries(scope).as('entries'))
    .where(isClassInRange({ firstDate, lastDate }))
    .orderBy('classes.startsAt')
    .orderBy('classes.id')
    .execute();
  return { lastDate, rosters, children: await listRosterChildren(scope, rosters) };
}
