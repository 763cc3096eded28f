import { sql } from 'kysely';
import type { DemoSchool } from './demoSchool';

/** Marks every class before today. About one child in eight is absent, and one missed the last three classes. */
export async function seedAttendance({ school, groupIds }: DemoSchool): Promise<void> {
  await school.runInScope(async ({ db, today }) => {
    await sql`
      insert into attendance (class_id, child_id, status, source, marked_by, marked_at)
      select c.id, r.child_id,
        case abs(hashtext(children.name || (${today}::date - c.date))) % 16
          when 0 then 'absent' when 1 then 'excused' else 'present'
        end::attendance_status,
        'teacher', coalesce(c.substitute_teacher_id, g.teacher_id), c.starts_at + interval '5 minutes'
      from classes c
      join groups g on g.id = c.group_id
      join class_rosters r on r.class_id = c.id
      join children on children.id = r.child_id
      where c.date < ${today} and c.status <> 'cancelled'`.execute(db);
    await sql`
      update attendance set status = 'absent'
      where class_id in (
          select id from classes where group_id = ${groupIds.modern} and date < ${today} and status <> 'cancelled'
          order by date desc limit 3)
        and child_id = (
          select e.child_id from enrolments e join children on children.id = e.child_id
          where e.group_id = ${groupIds.modern} order by children.name offset 3 limit 1)`.execute(db);
  });
}
