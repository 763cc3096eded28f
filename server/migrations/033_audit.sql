-- Subjects are stored as ids without foreign keys: an event outlives its subject and holds no name.
create table audit_events (
  id bigint generated always as identity primary key,
  school_id uuid not null references schools,
  actor_user_id uuid references users default current_user_id(),
  action text not null,
  guardian_id uuid,
  child_id uuid,
  group_id uuid,
  membership_id uuid,
  role member_role,
  amount bigint,
  item_count integer,
  created_at timestamptz not null
);
create index on audit_events (school_id, id);
create index on audit_events (guardian_id, created_at) where action = 'guardian_previewed';
call enable_school_isolation('audit_events');
revoke update, delete on audit_events from pg_database_owner;
