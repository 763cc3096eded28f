-- Set between a school's closing and the erasure of its rows.
alter table schools add column deleted_at timestamptz;

-- Security definer: the scoped role reaches only the caller's own stored responses.
create function delete_stored_responses(terms text[]) returns void
language sql security definer set search_path = pg_catalog, pg_temp as $$
  delete from public.idempotency_keys
  where user_id in (select user_id from public.memberships where school_id = public.current_school_id())
    and exists (select from unnest(terms) term where strpos(response_json, to_json(term)::text) > 0)
$$;
revoke execute on function delete_stored_responses from public;
grant execute on function delete_stored_responses to pg_database_owner;
