-- Authenticates a request and scopes its transaction in one round trip.
-- Returns no row for an invalid token, and a null school_id for an invalid membership.
create function enter_member_scope(access_token_hash text, membership_id uuid, request_time timestamptz)
returns table (
  user_id uuid, role member_role, guardian_id uuid,
  school_id uuid, school_name text, time_zone text, is_trial_expired boolean
)
language plpgsql as $$
begin
  select t.user_id, m.role, g.id, s.id, s.name, s.time_zone, is_trial_expired(s, request_time)
  into user_id, role, guardian_id, school_id, school_name, time_zone, is_trial_expired
  from access_tokens t
  left join memberships m on m.id = membership_id and m.user_id = t.user_id and m.ended_at is null
  left join schools s on s.id = m.school_id
  left join guardians g on m.role = 'guardian' and g.user_id = t.user_id and g.school_id = m.school_id
  where t.token_hash = access_token_hash and t.expires_at > request_time;

  if found then
    perform set_config('app.user_id', user_id::text, true), enter_school_scope(school_id);
    return next;
  end if;
end $$;
