-- The attendance of each class in one row, so that a whole school's figures need not read every record.
create table attendance_summaries (
  school_id uuid not null,
  class_id uuid primary key,
  -- These four are copied from the class.
  group_id uuid not null,
  date date not null,
  starts_at timestamptz not null,
  class_status class_status not null,
  attended_child_ids uuid[] not null,
  -- Marked absent or excused by staff.
  absent_child_ids uuid[] not null,
  -- Reported absent, and not marked by staff since.
  reported_child_ids uuid[] not null,
  foreign key (school_id, class_id) references classes (school_id, id) on delete cascade
);
create index on attendance_summaries (school_id, date);
call enable_school_isolation('attendance_summaries');

create function summarize_attendance(summarized_class_id uuid)
returns table (attended_child_ids uuid[], absent_child_ids uuid[], reported_child_ids uuid[])
language sql stable as $$
  select coalesce(array_agg(child_id) filter (where is_attended), '{}'),
    coalesce(array_agg(child_id) filter (where not is_attended and source = 'teacher'), '{}'),
    coalesce(array_agg(child_id) filter (where not is_attended and source = 'guardian'), '{}')
  from attendance, lateral (select status in ('present', 'makeup') as is_attended) record
  where class_id = summarized_class_id
$$;

create function refresh_attendance_summaries() returns trigger
language plpgsql as $$
declare class record;
begin
  -- With the lock, the statement in the loop sees the records of every earlier writer.
  for class in
    select school_id, id, group_id, date, starts_at, status from classes
    where id = any(array(select class_id from changed_records)) order by id for no key update
  loop
    insert into attendance_summaries
    select class.school_id, class.id, class.group_id, class.date, class.starts_at, class.status, *
    from summarize_attendance(class.id)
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

create function copy_class_to_summary() returns trigger
language plpgsql as $$
begin
  update attendance_summaries
  set group_id = new.group_id, date = new.date, starts_at = new.starts_at, class_status = new.status
  where class_id = new.id;
  return null;
end $$;

create trigger copy_class_to_summary after update of group_id, date, starts_at, status on classes
  for each row execute function copy_class_to_summary();

-- counted_attendance with one row per class.
create function counted_class_attendance(request_time timestamptz)
returns table (class_id uuid, group_id uuid, date date, attended_child_ids uuid[], missed_child_ids uuid[])
language sql stable as $$
  select class_id, group_id, date, attended_child_ids,
    case when starts_at <= request_time then absent_child_ids || reported_child_ids else absent_child_ids end
  from attendance_summaries
  where class_status <> 'cancelled'
$$;
