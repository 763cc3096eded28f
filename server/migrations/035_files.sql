create table files (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text not null,
  -- Detected from the content, never taken from the upload's name or headers.
  content_type text not null,
  byte_count integer not null,
  bytes bytea not null,
  created_at timestamptz not null,
  -- An upload that nothing refers to is deleted after a day.
  is_attached boolean not null default false,
  unique (school_id, id)
);
-- PDFs and images are already compressed.
alter table files alter column bytes set storage external;
create index on files (created_at) where not is_attached;
call enable_school_isolation('files');
