create type class_status as enum ('scheduled', 'changed', 'cancelled');

create table class_series (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  group_id uuid not null,
  room_id uuid not null,
  -- ISO numbering: 1 is Monday.
  weekday integer not null check (weekday between 1 and 7),
  start_time time not null,
  end_time time not null check (end_time > start_time),
  first_date date not null,
  last_date date not null check (last_date >= first_date),
  unique (school_id, id),
  foreign key (school_id, group_id) references groups (school_id, id),
  foreign key (school_id, room_id) references rooms (school_id, id)
);
create index on class_series (group_id);
call enable_school_isolation('class_series');

create table classes (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  group_id uuid not null,
  room_id uuid not null,
  series_id uuid,
  substitute_teacher_id uuid,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  -- The same interval in the school's time zone, so that reads need no zone arithmetic.
  date date not null,
  start_time time not null,
  end_time time not null,
  status class_status not null default 'scheduled',
  cancellation_reason text,
  original_date date,
  original_start_time time,
  is_individually_edited boolean not null default false,
  revision integer not null default 0,
  unique (school_id, id),
  foreign key (school_id, group_id) references groups (school_id, id),
  foreign key (school_id, room_id) references rooms (school_id, id),
  foreign key (school_id, series_id) references class_series (school_id, id),
  foreign key (school_id, substitute_teacher_id) references memberships (school_id, id)
);
create index on classes (school_id, date);
create index on classes (group_id, date);
create index on classes (series_id);
create index on classes (room_id, date);
create index on classes (substitute_teacher_id, date) where substitute_teacher_id is not null;
call enable_school_isolation('classes');
