create table invitations (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  role member_role not null,
  email text not null,
  -- The record that a guardian claims by accepting.
  guardian_id uuid unique,
  -- The groups that a teacher is assigned by accepting, if they have no teacher by then.
  group_ids uuid[] not null default '{}',
  -- Incremented by each resend, so that the mail job of an earlier send issues no token.
  revision integer not null default 1,
  -- Null until the mail job generates the token.
  token_hash text unique,
  expires_at timestamptz not null,
  accepted_at timestamptz,
  check ((role = 'guardian') = (guardian_id is not null)),
  foreign key (school_id, guardian_id) references guardians (school_id, id) on delete cascade
);
create unique index on invitations (school_id, email, role) where guardian_id is null;
call enable_school_isolation('invitations');

create table invitation_counters (
  school_id uuid not null references schools,
  date date not null,
  mail_count integer not null,
  primary key (school_id, date)
);
call enable_school_isolation('invitation_counters');
