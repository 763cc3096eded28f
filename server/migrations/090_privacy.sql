-- Set between a school's closing and the erasure of its rows.
alter table schools add column deleted_at timestamptz;

-- Empties the JSON strings that equal one of the terms. The rows stay, so that a retry still runs once.
-- An object's key is matched together with its colon, so it never equals a term.
-- Security definer: the scoped role reaches only the caller's own stored responses.
create function erase_from_stored_responses(terms text[]) returns void
language sql security definer set search_path = pg_catalog, pg_temp as $$
  with json_terms as (select to_json(term)::text as term from unnest(terms) term)
  update public.idempotency_keys set response_json = (
    select string_agg(case when token[1] in (select term from json_terms) then '""' else token[1] end, '' order by index)
    from regexp_matches(response_json, '"(?:[^"\\]|\\.)*":?|[^"]+', 'g') with ordinality as tokens (token, index))
  where user_id in (select user_id from public.memberships where school_id = public.current_school_id())
    and exists (select from json_terms where strpos(response_json, term) > 0)
$$;
revoke execute on function erase_from_stored_responses from public;
grant execute on function erase_from_stored_responses to pg_database_owner;
