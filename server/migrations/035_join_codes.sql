create table join_codes (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  code text not null unique check (length(code) = 8),
  role member_role not null,
  group_id uuid,
  use_count integer not null default 0,
  -- Null means unlimited, which only a guardian code can be.
  max_uses integer check (max_uses > 0),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  check (role = 'guardian' or max_uses is not null),
  foreign key (school_id, group_id) references groups (school_id, id) on delete set null (group_id)
);
create index on join_codes (school_id, created_at);
call enable_school_isolation('join_codes');

-- The group of the code that a guardian joined with. The enrolment form preselects it.
alter table memberships
  add column suggested_group_id uuid,
  add foreign key (school_id, suggested_group_id) references groups (school_id, id)
    on delete set null (suggested_group_id);

-- A former admin knows every code and could enter one from a new account. An admin can renew the codes.
create function expire_staff_codes() returns trigger
language plpgsql as $$
begin
  update join_codes set expires_at = new.ended_at
  where school_id = new.school_id and role <> 'guardian' and expires_at > new.ended_at;
  return null;
end $$;

create trigger expire_staff_codes after update of ended_at on memberships
  for each row when (new.role = 'admin' and old.ended_at is null and new.ended_at is not null)
  execute function expire_staff_codes();
