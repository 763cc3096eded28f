create type school_plan as enum ('trial', 'active', 'expired');
create type member_role as enum ('guardian', 'teacher', 'admin');

create table schools (
  id uuid primary key default gen_random_uuid(),
  name text collate polish not null,
  currency text not null default 'PLN' check (currency = 'PLN'),
  time_zone text not null default 'Europe/Warsaw',
  language language not null default 'pl',
  public_code text not null unique,
  plan school_plan not null default 'trial',
  trial_ends_at timestamptz not null,
  -- The number of completed wizard steps.
  setup_step integer not null default 1 check (setup_step between 1 and 5),
  created_at timestamptz not null
);
alter table schools enable row level security;
create policy school_isolation on schools using (id = (select current_school_id()));
grant select, update on schools to pg_database_owner;

create function is_trial_expired(school schools, request_time timestamptz) returns boolean
language sql immutable as $$
  select school.plan <> 'active' and school.trial_ends_at <= request_time
$$;

-- An ended membership keeps its row, because attendance and audit records refer to it.
create table memberships (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  user_id uuid not null references users,
  role member_role not null,
  -- Copied from users by triggers, so that a list of members needs no lookup among all schools' users.
  user_name text collate polish not null default '',
  user_search_text text not null default '',
  created_at timestamptz not null,
  ended_at timestamptz,
  unique (school_id, id),
  unique (user_id, school_id, role)
);
create index on memberships (school_id, role desc, user_name, user_id) where ended_at is null;
call enable_school_isolation('memberships');

-- Security definer: a school cannot read the user before the membership exists.
-- The lock keeps a concurrent change of the profile from missing a new membership.
create function copy_profile_to_membership() returns trigger
language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
begin
  select display_name, public.normalize_search_text(concat_ws(' ', display_name, email, phone))
  into new.user_name, new.user_search_text
  from public.users where id = new.user_id for share;
  return new;
end $$;

create trigger copy_profile_to_membership before insert or update of user_id, user_name on memberships
  for each row execute function copy_profile_to_membership();

-- Assigning user_name fires the trigger above.
create function refresh_membership_profiles() returns trigger
language plpgsql as $$
begin
  update memberships set user_name = default where user_id = new.id;
  return null;
end $$;

create trigger refresh_membership_profiles after update of display_name, email, phone on users
  for each row execute function refresh_membership_profiles();

alter table users enable row level security;
create policy school_members on users
  using (exists (select from memberships where memberships.user_id = users.id));
grant select on users to pg_database_owner;
