create type notification_event as enum ('class_changed', 'class_cancelled', 'post_published', 'enrolment_decided');

-- The content that all recipients of one event share.
create table notification_messages (
  id uuid primary key,
  school_id uuid not null references schools,
  -- Shared by the messages of one sendNotifications call. Delivery and mail look them up by it.
  batch_id uuid not null,
  sequence_number bigint generated always as identity,
  event notification_event not null,
  target_id uuid not null,
  -- target_id and every other class that the message covers.
  subject_ids uuid[] not null,
  -- { [language]: { title, body } }
  text jsonb not null,
  created_at timestamptz not null,
  unique (school_id, id)
);
create index on notification_messages (batch_id);
create index on notification_messages (target_id);
create index on notification_messages (created_at);
call enable_school_isolation('notification_messages');

-- A guardian's notifications belong to the record, so they exist before it has a login.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  message_id uuid not null,
  guardian_id uuid,
  membership_id uuid,
  -- A device acknowledged it.
  delivered_at timestamptz,
  seen_at timestamptz,
  -- The office passed it on in person or by phone.
  informed_at timestamptz,
  check ((guardian_id is null) <> (membership_id is null)),
  foreign key (school_id, message_id) references notification_messages (school_id, id) on delete cascade,
  foreign key (school_id, guardian_id) references guardians (school_id, id) on delete cascade,
  foreign key (school_id, membership_id) references memberships (school_id, id) on delete cascade
);
create index on notifications (message_id);
create index on notifications (guardian_id) where guardian_id is not null;
create index on notifications (membership_id) where membership_id is not null;
call enable_school_isolation('notifications');

-- Who each notification reaches now: a current member, the address of a guardian without a login,
-- or, after a membership has ended, nobody.
create view notification_recipients with (security_invoker) as
  select n.id as notification_id, n.message_id,
    coalesce(staff.id, guardian_member.id) as membership_id,
    coalesce(staff.user_id, guardian_member.user_id) as user_id,
    case when g.user_id is null and g.archived_at is null and not g.is_access_ended then g.email end as record_email
  from notifications n
  left join memberships staff on staff.id = n.membership_id and staff.ended_at is null
  left join guardians g on g.id = n.guardian_id
  left join memberships guardian_member on guardian_member.user_id = g.user_id
    and guardian_member.school_id = g.school_id
    and guardian_member.role = 'guardian' and guardian_member.ended_at is null;

-- Triggers, so that no code path can end a session or a membership and leave its sockets open.
create function publish_access_ended() returns trigger
language plpgsql as $$
begin
  perform pg_notify('live_events', json_build_object('type', 'accessEnded', 'id', old.id)::text);
  return null;
end $$;

create trigger publish_access_ended after delete on sessions
  for each row execute function publish_access_ended();
create trigger publish_access_ended after update of ended_at, role on memberships
  for each row when (new.ended_at is not null or new.role <> old.role)
  execute function publish_access_ended();
