alter table guardians
  -- True from the end of the guardian's login until the next invitation. No mail is sent meanwhile.
  add column is_access_ended boolean not null default false,
  -- Lets anonymising find the account that used the record.
  add column former_user_id uuid references users;

-- A trigger, so that no code path can end a login and leave the record's address receiving mail.
create function track_guardian_access() returns trigger
language plpgsql as $$
begin
  new.is_access_ended := new.user_id is null;
  new.former_user_id := old.user_id;
  if new.is_access_ended then
    delete from outgoing_mail where school_id = new.school_id and recipient = new.email;
  end if;
  return new;
end $$;

create trigger track_guardian_access before update of user_id on guardians
  for each row when (new.user_id is distinct from old.user_id) execute function track_guardian_access();
