create extension if not exists unaccent;
create extension if not exists btree_gist;

create collation polish (provider = icu, locale = 'pl-u-kn-true');

create function normalize_search_text(value text) returns text
language sql immutable parallel safe
return lower(public.unaccent('public.unaccent'::regdictionary, value) collate public.polish) collate "default";

-- A transaction-local setting reads as '' after its transaction ends.
create function current_school_id() returns uuid
language sql stable
return nullif(current_setting('app.school_id', true), '')::uuid;

create function current_user_id() returns uuid
language sql stable
return nullif(current_setting('app.user_id', true), '')::uuid;

-- Table owners and superusers bypass row-level security, so a scoped transaction changes role.
-- The built-in pg_database_owner role owns no table, and using it needs no CREATEROLE privilege.
create function enter_school_scope(school_id uuid) returns void
language plpgsql as $$
begin
  perform set_config('app.school_id', school_id::text, true),
    set_config('role', 'pg_database_owner', true);
end $$;

create procedure enable_school_isolation(table_name regclass)
language plpgsql as $$
begin
  execute format('alter table %s alter column school_id set default current_school_id()', table_name);
  -- The planner cannot see the policy's value and would expect a school of average size on each
  -- joined table. With one distinct value declared, it expects the share of the largest school.
  execute format('alter table %s alter column school_id set (n_distinct = 1)', table_name);
  execute format('alter table %s enable row level security', table_name);
  execute format('create policy school_isolation on %s using (school_id = (select current_school_id()))', table_name);
  execute format('grant select, insert, update, delete on %s to pg_database_owner', table_name);
end $$;

-- Security definer: the scoped role can add jobs but cannot read other schools' payloads.
create function enqueue_jobs(job_name text, payloads json, priority integer) returns void
language plpgsql security definer set search_path = pg_catalog as $$
begin
  perform graphile_worker.add_jobs(array(
    select json_populate_record(null::graphile_worker.job_spec,
      json_build_object('identifier', job_name, 'payload', payload, 'priority', priority))
    from json_array_elements(payloads) payload
  ));
end $$;
revoke execute on function enqueue_jobs from public;
grant execute on function enqueue_jobs to pg_database_owner;

create type language as enum ('pl', 'en');
