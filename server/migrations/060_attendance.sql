create type attendance_status as enum ('present', 'absent', 'excused', 'makeup');
create type attendance_source as enum ('teacher', 'guardian');

create table attendance (
  school_id uuid not null,
  class_id uuid not null,
  child_id uuid not null,
  status attendance_status not null,
  -- 'guardian' is an absence report, also one entered by the office. 'teacher' is any staff mark.
  source attendance_source not null,
  marked_by uuid not null,
  marked_at timestamptz not null,
  -- The time of the absence report. A later staff mark keeps it.
  reported_at timestamptz,
  primary key (class_id, child_id),
  foreign key (school_id, class_id) references classes (school_id, id),
  foreign key (school_id, child_id) references children (school_id, id),
  foreign key (school_id, marked_by) references memberships (school_id, id)
);
create index on attendance (child_id);
call enable_school_isolation('attendance');

-- The records that count towards attendance percentages: staff marks at once,
-- absence reports from the start of the class, and cancelled classes never.
create function counted_attendance(request_time timestamptz)
returns table (class_id uuid, group_id uuid, date date, child_id uuid, status attendance_status, is_attended boolean)
language sql stable as $$
  select c.id, c.group_id, c.date, a.child_id, a.status, a.status in ('present', 'makeup')
  from classes c
  join attendance a on a.class_id = c.id
  where c.status <> 'cancelled' and (a.source = 'teacher' or c.starts_at <= request_time)
$$;

-- The answer given to each batch of marks. A replayed batch gets it again and changes nothing.
create table attendance_batches (
  school_id uuid not null,
  marked_by uuid not null,
  batch_id uuid not null,
  outcomes text[] not null,
  received_at timestamptz not null,
  primary key (marked_by, batch_id),
  foreign key (school_id, marked_by) references memberships (school_id, id)
);
create index on attendance_batches (received_at);
call enable_school_isolation('attendance_batches');
