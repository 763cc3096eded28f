-- All amounts are integer grosze.
create type charge_kind as enum ('single', 'monthly', 'opening_balance');
create type charge_status as enum ('open', 'paid', 'cancelled');
create type payment_method as enum ('online', 'cash', 'transfer', 'opening_balance');
create type payment_status as enum ('pending', 'succeeded', 'failed', 'voided');
create type payment_provider as enum ('payu', 'autopay');
create type payment_flag as enum ('duplicate', 'long_pending', 'unknown_status');

alter table schools
  add column account_number text check (account_number ~ '^\d{26}$'),
  add column transfer_recipient text,
  add column tax_id text check (tax_id ~ '^\d{10}$'),
  add column due_day integer not null default 10 check (due_day between 1 and 28);

-- Orders the charges and payments that share a date.
create sequence ledger_entry_numbers;
grant usage on sequence ledger_entry_numbers to pg_database_owner;

create table charges (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  entry_number bigint not null default nextval('ledger_entry_numbers'),
  child_id uuid not null,
  group_id uuid,
  kind charge_kind not null,
  -- The first day of the billed month.
  month date,
  description text not null,
  -- A monthly charge of 0 records a waived month, so that a billing run skips it.
  amount integer not null check (amount > 0 or (amount = 0 and kind = 'monthly')),
  -- The sum of this charge's allocations.
  paid_amount integer not null default 0 check (paid_amount between 0 and amount),
  due_date date not null,
  -- The month under which the charge is listed.
  listed_month date not null generated always as (coalesce(month, date_trunc('month', due_date::timestamp)::date)) stored,
  created_at timestamptz not null,
  cancelled_at timestamptz,
  is_cancelled_by_withdrawal boolean not null default false,
  status charge_status not null generated always as (
    case
      when cancelled_at is not null then 'cancelled'::charge_status
      when paid_amount = amount then 'paid'::charge_status
      else 'open'::charge_status
    end
  ) stored,
  check ((kind = 'monthly') = (month is not null and group_id is not null)),
  unique (school_id, id),
  foreign key (school_id, child_id) references children (school_id, id),
  foreign key (school_id, group_id) references groups (school_id, id)
);
create unique index charges_monthly_key on charges (school_id, month, child_id, group_id)
  where kind = 'monthly' and not is_cancelled_by_withdrawal;
create index on charges (school_id, child_id, listed_month);
create index on charges (school_id, listed_month);
create index on charges (school_id, child_id) include (due_date, amount, paid_amount) where status = 'open';
call enable_school_isolation('charges');

-- A refund is a succeeded payment with a negative amount.
create table payments (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  entry_number bigint not null default nextval('ledger_entry_numbers'),
  guardian_id uuid not null,
  amount integer not null check (amount <> 0),
  -- The sum of this payment's allocations.
  allocated_amount integer not null default 0 check (allocated_amount >= 0),
  -- The sum of this payment's refund_sources.
  refunded_amount integer not null default 0 check (refunded_amount >= 0),
  credit_amount integer not null generated always as (
    case when status = 'succeeded' and amount > 0 then amount - allocated_amount - refunded_amount else 0 end
  ) stored check (credit_amount >= 0),
  method payment_method not null,
  status payment_status not null,
  -- The charges that the payer selected. They are covered first.
  charge_ids uuid[] not null default '{}',
  provider payment_provider,
  provider_reference text,
  is_sandbox boolean not null default false,
  flag payment_flag,
  -- The last flag that an admin resolved. It is not raised again.
  resolved_flag payment_flag,
  note text,
  created_at timestamptz not null,
  paid_at timestamptz,
  -- The time under which the payment is listed.
  listed_at timestamptz not null generated always as (coalesce(paid_at, created_at)) stored,
  voided_at timestamptz,
  void_reason text,
  check ((method = 'online') = (provider is not null)),
  check (status <> 'succeeded' or paid_at is not null),
  unique (school_id, id),
  foreign key (school_id, guardian_id) references guardians (school_id, id)
);
create index on payments (school_id, guardian_id);
create index on payments (school_id, listed_at) include (amount, status, method);
create index on payments (school_id, guardian_id) where credit_amount > 0;
create index on payments (school_id) where flag is not null;
call enable_school_isolation('payments');

create table allocations (
  school_id uuid not null,
  payment_id uuid not null,
  charge_id uuid not null,
  amount integer not null check (amount > 0),
  primary key (payment_id, charge_id),
  foreign key (school_id, payment_id) references payments (school_id, id),
  foreign key (school_id, charge_id) references charges (school_id, id)
);
create index on allocations (charge_id);
call enable_school_isolation('allocations');

-- The payments whose credit a refund paid back.
create table refund_sources (
  school_id uuid not null,
  refund_id uuid not null,
  payment_id uuid not null,
  amount integer not null check (amount > 0),
  primary key (refund_id, payment_id),
  foreign key (school_id, refund_id) references payments (school_id, id),
  foreign key (school_id, payment_id) references payments (school_id, id)
);
create index on refund_sources (payment_id);
call enable_school_isolation('refund_sources');

create view guardian_credits with (security_invoker) as
  select guardian_id, sum(credit_amount) as amount from payments where credit_amount > 0 group by guardian_id;
grant select on guardian_credits to pg_database_owner;

-- The latest reminder sent to each family.
create table payment_reminders (
  school_id uuid not null,
  guardian_id uuid primary key,
  sent_date date not null,
  foreign key (school_id, guardian_id) references guardians (school_id, id) on delete cascade
);
call enable_school_isolation('payment_reminders');
