create type request_status as enum ('pending', 'waitlist', 'approved', 'rejected', 'withdrawn');

create table enrolments (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  child_id uuid not null,
  group_id uuid not null,
  first_date date not null,
  -- Inclusive. It is first_date - 1 for an enrolment that ended before it began.
  last_date date check (last_date >= first_date - 1),
  discount_percent integer check (discount_percent between 1 and 100),
  discount_amount integer check (discount_amount > 0),
  created_at timestamptz not null,
  withdrawn_at timestamptz,
  -- Set when the child was moved here from another group.
  previous_enrolment_id uuid,
  check (discount_percent is null or discount_amount is null),
  check (withdrawn_at is null or last_date is not null),
  unique (school_id, id),
  exclude using gist (child_id with =, group_id with =, daterange(first_date, last_date + 1) with &&),
  foreign key (school_id, child_id) references children (school_id, id),
  foreign key (school_id, group_id) references groups (school_id, id),
  foreign key (school_id, previous_enrolment_id) references enrolments (school_id, id)
);
create index on enrolments (child_id);
create index on enrolments (group_id);
call enable_school_isolation('enrolments');

-- The enrolments that count against capacity, those that start later included.
create function active_enrolments(today date) returns setof enrolments
language sql stable as $$
  select * from enrolments where withdrawn_at is null and (last_date is null or last_date >= today)
$$;

-- One queue for members (child_id) and visitors (the applicant's details).
create table enrolment_requests (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  group_id uuid not null,
  status request_status not null,
  sequence_number bigint generated always as identity,
  child_id uuid,
  child_name text collate polish,
  birth_date date,
  guardian_name text collate polish,
  email text,
  phone text,
  language language not null default 'pl',
  consent_text text,
  consented_at timestamptz,
  created_at timestamptz not null,
  offered_at timestamptz,
  decided_at timestamptz,
  check (child_id is not null or child_name is not null),
  unique (school_id, id),
  foreign key (school_id, group_id) references groups (school_id, id),
  foreign key (school_id, child_id) references children (school_id, id)
);
create index on enrolment_requests (school_id, group_id, sequence_number) where status in ('pending', 'waitlist');
create index on enrolment_requests (child_id);
call enable_school_isolation('enrolment_requests');
