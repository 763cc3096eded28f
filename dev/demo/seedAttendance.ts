import { sql } from 'kysely';
import type { DemoSchool } from './demoSchool';

/** Marks every class before today, with about one child in eight absent. */
export async function seedAttendance({ school }: DemoSchool): Promise<void> {
  await school.runInScope(({ db, today }) =>
    sql`
      insert into attendance (class_id, child_id, status, source, marked_by, marked_at)
      select c.id, r.child_id,
        case abs(hashtext(children.name || (${today}::date - c.date))) % 16
          when 0 then 'absent' when 1 then 'excused' else 'present'
        end::attendance_status,
        'teacher', g.teacher_id, c.starts_at + interval '5 minutes'
      from classes c
      join groups g on g.id = c.group_id
      join class_rosters r on r.class_id = c.id
      join children on children.id = r.child_id
      where c.date < ${today}`.execute(db),
  );
}
