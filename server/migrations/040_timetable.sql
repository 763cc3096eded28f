create type class_status as enum ('scheduled', 'changed', 'cancelled');

create table class_series (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  group_id uuid not null,
  room_id uuid not null,
  -- Set on a part that an edit split off: the id of the first part, which may since have been deleted.
  root_id uuid,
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

create table days_off (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  -- Null closes the whole school.
  location_id uuid,
  name text not null,
  first_date date not null,
  last_date date not null check (last_date >= first_date),
  unique (school_id, id),
  foreign key (school_id, location_id) references locations (school_id, id)
);
create index on days_off (school_id, last_date);
call enable_school_isolation('days_off');

create function find_days_off(class_room_id uuid, class_date date) returns setof days_off
language sql stable as $$
  select * from days_off
  where class_date between first_date and last_date
    and (location_id is null or location_id = (select location_id from rooms where id = class_room_id))
$$;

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
  -- Set while a day off is the cause of the cancellation.
  day_off_id uuid,
  is_cancelled_by_series_end boolean not null default false,
  -- The start before the class was moved.
  original_date date,
  original_start_time time,
  is_individually_edited boolean not null default false,
  -- The iCalendar SEQUENCE. Every update increments it.
  revision integer not null default 0,
  unique (school_id, id),
  foreign key (school_id, group_id) references groups (school_id, id),
  foreign key (school_id, room_id) references rooms (school_id, id),
  foreign key (school_id, series_id) references class_series (school_id, id),
  foreign key (school_id, day_off_id) references days_off (school_id, id),
  foreign key (school_id, substitute_teacher_id) references memberships (school_id, id)
);
create index on classes (school_id, date);
create index on classes (group_id, date);
create index on classes (series_id);
create index on classes (room_id, date);
create index on classes (substitute_teacher_id, date) where substitute_teacher_id is not null;
create index on classes (day_off_id) where day_off_id is not null;
call enable_school_isolation('classes');

create function increment_class_revision() returns trigger
language plpgsql as $$
begin
  new.revision := old.revision + 1;
  return new;
end $$;

create trigger increment_class_revision before update on classes
  for each row when (new is distinct from old) execute function increment_class_revision();
