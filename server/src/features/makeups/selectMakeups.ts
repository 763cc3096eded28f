import type { Makeup, MakeupClass, MakeupStatus } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { DB } from '../../core/db/schema.generated';
import { buildLocalInstantJson, NOTICE_DEADLINE } from './expressions';

type MakeupQuery = SelectQueryBuilder<DB, 'makeups' | 'children', Makeup>;

const TARGET_START = sql<Date | null>`(select starts_at from classes where id = makeups.target_class_id)`;

function selectClassJson<Result extends MakeupClass | null>(idColumn: string): RawBuilder<Result> {
  return sql`(
    select json_build_object('id', c.id, 'groupId', g.id, 'groupName', g.name, 'date', c.date,
      'startTime', to_char(c.start_time, 'HH24:MI'), 'endTime', to_char(c.end_time, 'HH24:MI'),
      'locationName', l.name, 'roomName', r.name)
    from classes c
    join groups g on g.id = c.group_id
    join rooms r on r.id = c.room_id
    join locations l on l.id = r.location_id
    where c.id = ${sql.ref(idColumn)})`;
}

/** The status at `now`. The stored status lags behind it until the next sweep. */
function selectCurrentStatus({ now }: SchoolScope): RawBuilder<MakeupStatus> {
  return sql`case
    when makeups.status = 'available' and makeups.expires_at <= ${now} then 'expired'
    when makeups.status = 'booked' and ${TARGET_START} <= ${now} then 'used'
    else makeups.status end`;
}

/** A query that callers narrow. It also works inside `jsonArrayFrom`. */
export function selectMakeups(scope: SchoolScope): MakeupQuery {
  return scope.db
    .selectFrom('makeups')
    .innerJoin('children', 'children.id', 'makeups.childId')
    .select((eb) => [
      'makeups.id',
      'makeups.childId',
      'children.name as childName',
      'makeups.lastDate',
      selectCurrentStatus(scope).as('status'),
      selectClassJson<MakeupClass>('makeups.missedClassId').as('missedClass'),
      selectClassJson('makeups.targetClassId').as('targetClass'),
      eb
        .selectFrom('classes')
        .select(buildLocalInstantJson(scope, NOTICE_DEADLINE).as('changeDeadline'))
        .whereRef('classes.id', '=', 'makeups.targetClassId')
        .as('changeDeadline'),
    ]);
}

/** The make-ups that are still to book or to attend, the nearest deadline first. */
export function selectOpenMakeups(scope: SchoolScope): MakeupQuery {
  return selectMakeups(scope)
    .where(sql<boolean>`${selectCurrentStatus(scope)} in ('available', 'booked')`)
    .orderBy('makeups.lastDate')
    .orderBy('makeups.id');
}

export function selectGuardianMakeups(scope: SchoolScope, guardianId: string): MakeupQuery {
  return selectOpenMakeups(scope).where('makeups.childId', 'in', (eb) =>
    eb.selectFrom('childGuardians').select('childGuardians.childId').where('guardianId', '=', guardianId),
  );
}
