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
