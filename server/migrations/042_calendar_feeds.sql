create table calendar_feeds (
  id uuid primary key,
  school_id uuid not null,
  membership_id uuid not null unique,
  token_hash text not null unique,
  foreign key (school_id, membership_id) references memberships (school_id, id) on delete cascade
);
call enable_school_isolation('calendar_feeds');

-- A membership can be granted again under the same id, which must not revive its old address.
create function delete_calendar_feed() returns trigger
language plpgsql as $$
begin
  delete from calendar_feeds where membership_id = new.id;
  return null;
end $$;

create trigger delete_calendar_feed after update of ended_at on memberships
  for each row when (new.ended_at is not null) execute function delete_calendar_feed();
