create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  display_name text collate polish not null,
  phone text,
  language language not null default 'pl',
  is_post_mail_enabled boolean not null default true,
  -- Incremented by each password change or reset, which revokes the ID codes that devices hold.
  password_revision integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz
);

create table user_passwords (
  user_id uuid primary key references users on delete cascade,
  password_hash text not null
);

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  token_hash text not null unique,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  device_name text not null,
  -- The highest refresh token generation presented so far. A lower one is a replay.
  used_generation integer not null default 0,
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table access_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on access_tokens (session_id);

create table refresh_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  generation integer not null
);
create index on refresh_tokens (session_id);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  request_hash text not null,
  response_json text,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);
alter table idempotency_keys enable row level security;
create policy user_isolation on idempotency_keys using (user_id = (select current_user_id()));
grant select, insert, update on idempotency_keys to pg_database_owner;
