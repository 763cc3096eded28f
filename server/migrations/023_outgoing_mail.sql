-- Mail waits here instead of in a job's payload, so that erasing a person can delete it.
create table outgoing_mail (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  recipient text not null,
  subject text not null,
  text text not null,
  created_at timestamptz not null
);
call enable_school_isolation('outgoing_mail');
