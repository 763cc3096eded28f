create type makeup_status as enum ('available', 'booked', 'used', 'expired', 'cancelled');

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
  created_at timestamptz not null,
  check ((status in ('booked', 'used')) = (target_class_id is not null)),
  foreign key (school_id, child_id) references children (school_id, id),
  foreign key (school_id, missed_class_id) references classes (school_id, id),
  foreign key (school_id, target_class_id) references classes (school_id, id)
);
create unique index on makeups (missed_class_id, child_id) where status <> 'cancelled';
create unique index on makeups (target_class_id, child_id) where target_class_id is not null;
create index on makeups (child_id);
call enable_school_isolation('makeups');

-- The children enrolled on the date of each class, and its make-up guests.
create view class_rosters with (security_invoker) as
  select c.id as class_id, e.child_id, false as is_guest
  from classes c
  join enrolments e on e.group_id = c.group_id
    and e.first_date <= c.date and (e.last_date is null or e.last_date >= c.date)
  union all
  select target_class_id, child_id, true from makeups where target_class_id is not null;
grant select on class_rosters to pg_database_owner;
