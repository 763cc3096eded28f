import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';

// These expressions refer to a row of `classes`.
const CAPACITY = sql`(select g.capacity from groups g where g.id = classes.group_id)`;
const ROSTER_COUNT = sql`(select count(*) from class_rosters r where r.class_id = classes.id)`;
const FREED_SEAT_COUNT = sql`(
  select count(*) from attendance a
  where a.class_id = classes.id and a.reported_at is not null and a.status in ('excused', 'absent'))`;

export const FREE_SEAT_COUNT = sql<number>`(${CAPACITY} - ${ROSTER_COUNT}
  + case when (select are_freed_seats_bookable from schools) then ${FREED_SEAT_COUNT} else 0 end)`;

/** True when guests have filled the class, so that a child reported absent has no seat to return to. */
export async function areFreedSeatsTaken({ db }: SchoolScope, classId: string): Promise<boolean> {
  const filledClass = await db
    .selectFrom('classes')
    .select('classes.id')
    .where('classes.id', '=', classId)
    .where(sql<boolean>`${ROSTER_COUNT} - ${FREED_SEAT_COUNT} >= ${CAPACITY}`)
    .where(sql<boolean>`exists (select from makeups where target_class_id = classes.id)`)
    .executeTakeFirst();
  return filledClass !== undefined;
}
