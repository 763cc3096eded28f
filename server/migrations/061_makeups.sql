create type makeup_status as enum ('available', 'booked', 'used', 'expired', 'cancelled');

alter table schools add column are_freed_seats_bookable boolean not null default false;

create table makeups (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  child_id uuid not null,
  missed_class_id uuid not null,
  target_class_id uuid,
  status makeup_status not null default 'available',
  last_date date not null,
  -- The end of last_date in the school's time zone.
  expires_at timestamptz not null,
  -- True when an admin granted it, and false when an absence report earned it.
  is_granted boolean not null default false,
  -- Correcting the 'present' mark that cancelled a make-up restores it.
  is_cancelled_by_presence boolean not null default false,
  created_at timestamptz not null,
  check ((status in ('booked', 'used')) = (target_class_id is not null)),
  unique (missed_class_id, child_id),
  foreign key (school_id, child_id) references children (school_id, id),
  foreign key (school_id, missed_class_id) references classes (school_id, id),
  foreign key (school_id, target_class_id) references classes (school_id, id)
);
create unique index on makeups (target_class_id, child_id) where target_class_id is not null;
create index on makeups (child_id);
create index on makeups (expires_at) where status = 'available';
create index on makeups (target_class_id) where status = 'booked';
call enable_school_isolation('makeups');

-- The children enrolled on the date of each class, and its make-up guests. A child appears once.
-- The class columns let a filter by date use an index.
create view class_rosters with (security_invoker) as
  select c.id as class_id, e.child_id, false as is_guest,
    c.date as class_date, c.starts_at as class_starts_at, c.status as class_status
  from classes c
  join enrolments e on e.group_id = c.group_id
    and e.first_date <= c.date and (e.last_date is null or e.last_date >= c.date)
  union all
  select c.id, m.child_id, true, c.date, c.starts_at, c.status
  from makeups m
  join classes c on c.id = m.target_class_id
  where not exists (
    select from enrolments e
    where e.group_id = c.group_id and e.child_id = m.child_id
      and e.first_date <= c.date and (e.last_date is null or e.last_date >= c.date)
  );
grant select on class_rosters to pg_database_owner;

-- A guest's mark or absence report is deleted with the booking, however the booking ends.
create function delete_guest_attendance() returns trigger language plpgsql as $$
begin
  delete from attendance
  where class_id = old.target_class_id and child_id = old.child_id
    and not exists (select from class_rosters where class_id = old.target_class_id and child_id = old.child_id);
  return null;
end $$;
create trigger delete_guest_attendance after update of target_class_id on makeups
for each row when (old.target_class_id is not null and old.target_class_id is distinct from new.target_class_id)
execute function delete_guest_attendance();
