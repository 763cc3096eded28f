-- The attendance of each class in one row, so that a whole school's figures need not read every record.
create table attendance_summaries (
  school_id uuid not null,
  class_id uuid primary key,
  attended_child_ids uuid[] not null,
  -- Marked absent or excused by staff.
  absent_child_ids uuid[] not null,
  -- Reported absent, and not marked by staff since.
  reported_child_ids uuid[] not null,
  foreign key (school_id, class_id) references classes (school_id, id) on delete cascade
);
call enable_school_isolation('attendance_summaries');

create view computed_attendance_summaries with (security_invoker) as
  select c.school_id, c.id as class_id, child_ids.*
  from classes c, lateral (
    select coalesce(array_agg(child_id) filter (where is_attended), '{}') as attended_child_ids,
      coalesce(array_agg(child_id) filter (where not is_attended and source = 'teacher'), '{}') as absent_child_ids,
      coalesce(array_agg(child_id) filter (where source = 'guardian'), '{}') as reported_child_ids
    from attendance, lateral (select status in ('present', 'makeup') as is_attended) record
    where class_id = c.id
  ) child_ids;
grant select on computed_attendance_summaries to pg_database_owner;

create function refresh_attendance_summaries() returns trigger
language plpgsql as $$
declare changed_class_id uuid;
begin
  for changed_class_id in select distinct class_id from changed_records order by class_id loop
    -- With the lock, the next statement sees the records of every earlier writer.
    perform from classes where id = changed_class_id for no key update;
    continue when not found;
    insert into attendance_summaries select * from computed_attendance_summaries where class_id = changed_class_id
    on conflict (class_id) do update set attended_child_ids = excluded.attended_child_ids,
      absent_child_ids = excluded.absent_child_ids, reported_child_ids = excluded.reported_child_ids;
  end loop;
  return null;
end $$;

create trigger refresh_summaries_after_insert after insert on attendance referencing new table as changed_records
  for each statement execute function refresh_attendance_summaries();
create trigger refresh_summaries_after_update after update on attendance referencing new table as changed_records
  for each statement execute function refresh_attendance_summaries();
create trigger refresh_summaries_after_delete after delete on attendance referencing old table as changed_records
  for each statement execute function refresh_attendance_summaries();

-- counted_attendance with one row per class.
create function counted_class_attendance(request_time timestamptz)
returns table (class_id uuid, group_id uuid, date date, attended_child_ids uuid[], missed_child_ids uuid[])
language sql stable as $$
  select c.id, c.group_id, c.date, attended_child_ids,
    case when c.starts_at <= request_time then absent_child_ids || reported_child_ids else absent_child_ids end
  from classes c
  join attendance_summaries s on s.class_id = c.id
  where c.status <> 'cancelled'
$$;
