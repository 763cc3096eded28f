-- A guardian is a record of the school. user_id is null until the person has a login.
create table guardians (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  user_id uuid references users,
  name text collate polish not null,
  email text,
  phone text,
  transfer_reference text not null,
  search_text text not null generated always as (
    normalize_search_text(name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''))
  ) stored,
  created_at timestamptz not null,
  archived_at timestamptz,
  anonymised_at timestamptz,
  -- A merged record keeps its row, so that its transfer reference still identifies the payer.
  merged_into_id uuid,
  unique (school_id, id),
  unique (user_id, school_id),
  unique (school_id, transfer_reference),
  foreign key (school_id, merged_into_id) references guardians (school_id, id)
);
create index on guardians (school_id, name);
call enable_school_isolation('guardians');

-- Copies only the changed columns, so that a phone number entered by the office survives a rename.
create function copy_profile_to_guardians() returns trigger
language plpgsql as $$
begin
  update guardians set
    name = case when new.display_name = old.display_name then name else new.display_name end,
    phone = case when new.phone is not distinct from old.phone then phone else new.phone end,
    email = new.email
  where user_id = new.id;
  return null;
end $$;

create trigger copy_profile_to_guardians after update of display_name, phone, email on users
  for each row when (new.deleted_at is null) execute function copy_profile_to_guardians();

create table children (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  primary_guardian_id uuid not null,
  name text collate polish not null,
  -- Null only for a child imported from a list without birth dates.
  birth_date date,
  safety_note text,
  search_text text not null generated always as (normalize_search_text(name)) stored,
  created_at timestamptz not null,
  archived_at timestamptz,
  unique (school_id, id),
  foreign key (school_id, primary_guardian_id) references guardians (school_id, id)
);
create index on children (primary_guardian_id);
create index on children (school_id, name);
call enable_school_isolation('children');

-- Every guardian of a child, the primary one included.
create table child_guardians (
  school_id uuid not null,
  child_id uuid not null,
  guardian_id uuid not null,
  primary key (school_id, child_id, guardian_id),
  foreign key (school_id, child_id) references children (school_id, id) on delete cascade,
  foreign key (school_id, guardian_id) references guardians (school_id, id)
);
create index on child_guardians (guardian_id);
call enable_school_isolation('child_guardians');

alter table children add foreign key (school_id, id, primary_guardian_id)
  references child_guardians (school_id, child_id, guardian_id) deferrable initially deferred;
