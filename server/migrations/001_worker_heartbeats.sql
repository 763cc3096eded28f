-- One row per running job worker. The id is the worker's locked_by value in graphile_worker.jobs.
create table worker_heartbeats (
  id text primary key,
  updated_at timestamptz not null
);
