create table locations (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text collate polish not null,
  address text not null,
  archived_at timestamptz,
  unique (school_id, id)
);
call enable_school_isolation('locations');

create table rooms (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  location_id uuid not null,
  name text collate polish not null,
  capacity integer not null check (capacity between 1 and 200),
  archived_at timestamptz,
  unique (school_id, id),
  foreign key (school_id, location_id) references locations (school_id, id)
);
create index on rooms (location_id);
call enable_school_isolation('rooms');
