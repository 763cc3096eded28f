create type transfer_status as enum ('unassigned', 'booked', 'linked', 'ignored');
create type transfer_match_kind as enum ('reference', 'account', 'similarReference', 'name');
create type transfer_warning as enum (
  'possibleDuplicate', 'severalFamilies', 'operatorPayout', 'beforeFamilyAdded', 'deferred', 'voided'
);

-- Every incoming transfer of the imported statements.
create table bank_transfers (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  sequence_number bigint generated always as identity,
  date date not null,
  amount integer not null check (amount > 0),
  sender_name text not null,
  sender_account text,
  title text not null,
  -- Keyed hashes, set when the sender and title are erased, by which an import recognizes the transfer.
  erased_text_hash text,
  erased_account_hash text,
  -- These two tell identical transfers apart, where the bank provides them.
  transaction_id text,
  balance bigint,
  -- The statement's column assignment. Another layout words the same transfer differently.
  layout text not null,
  -- 'booked' created a payment. 'linked' is a payment that the office had recorded itself.
  status transfer_status not null default 'unassigned',
  suggested_guardian_id uuid,
  match_kind transfer_match_kind,
  warning transfer_warning,
  search_text text not null generated always as (normalize_search_text(sender_name || ' ' || title)) stored,
  check ((suggested_guardian_id is null) = (match_kind is null)),
  unique (school_id, id),
  foreign key (school_id, suggested_guardian_id) references guardians (school_id, id)
);
create index on bank_transfers (school_id, date);
create index on bank_transfers (school_id, date) where status = 'unassigned';
create index on bank_transfers (school_id, sender_account);
call enable_school_isolation('bank_transfers');

-- A linked transfer has several payments when the office recorded it in parts.
create table transfer_payments (
  school_id uuid not null,
  payment_id uuid primary key,
  transfer_id uuid not null,
  foreign key (school_id, payment_id) references payments (school_id, id),
  foreign key (school_id, transfer_id) references bank_transfers (school_id, id)
);
create index on transfer_payments (school_id, transfer_id);
call enable_school_isolation('transfer_payments');

-- The last column assignment that an admin made for a statement.
alter table schools add column statement_columns text;

create function release_voided_transfer() returns trigger
language plpgsql as $$
declare
  released_id uuid;
begin
  delete from transfer_payments where payment_id = new.id returning transfer_id into released_id;
  update bank_transfers set status = 'unassigned', warning = 'voided'
  where id = released_id and not exists (select from transfer_payments where transfer_id = released_id);
  return null;
end $$;

create trigger release_voided_transfer after update of status on payments
  for each row when (new.status = 'voided') execute function release_voided_transfer();

-- Follows merges to the record that now stands for the guardian.
create function resolve_guardian_id(guardian_id uuid) returns uuid
language sql stable strict as $$
  with recursive chain as (
    select id, merged_into_id from guardians where id = guardian_id
    union
    select g.id, g.merged_into_id from guardians g join chain on g.id = chain.merged_into_id
  )
  select id from chain where merged_into_id is null
$$;
