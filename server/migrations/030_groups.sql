create table groups (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text collate polish not null,
  category text collate polish,
  capacity integer not null check (capacity between 1 and 200),
  monthly_price integer not null check (monthly_price between 0 and 1000000),
  teacher_id uuid,
  makeup_window_days integer not null default 30 check (makeup_window_days between 0 and 365),
  first_date date not null,
  last_date date check (last_date >= first_date),
  is_active boolean not null default true,
  unique (school_id, id),
  foreign key (school_id, teacher_id) references memberships (school_id, id)
);
create index on groups (teacher_id);
call enable_school_isolation('groups');
