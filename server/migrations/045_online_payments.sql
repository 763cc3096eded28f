create type return_target as enum ('app', 'web');

-- Replacing or removing keys retires their row, because orders in flight still need it.
create table operator_accounts (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  operator payment_provider not null,
  is_sandbox boolean not null,
  merchant_id text not null,
  encrypted_keys text not null,
  is_last_order_refused boolean not null default false,
  created_at timestamptz not null,
  retired_at timestamptz,
  unique (school_id, id)
);
create unique index on operator_accounts (school_id, operator) where retired_at is null;
call enable_school_isolation('operator_accounts');

-- An order that an operator has accepted. The operator knows it by this id.
create table payment_orders (
  id text primary key,
  school_id uuid not null,
  payment_id uuid not null unique,
  -- Equal for repeats of one request.
  request_id uuid not null unique,
  operator payment_provider not null,
  -- Null for the server's shared sandbox keys.
  account_id uuid,
  operator_reference text not null,
  encrypted_redirect_url text not null,
  return_target return_target not null,
  language language not null,
  has_return_error boolean not null default false,
  -- The operator's transactions that have been counted. Autopay can have several for one order.
  paid_references text[] not null default '{}',
  -- Null once no further change is expected.
  next_check_at timestamptz,
  foreign key (school_id, payment_id) references payments (school_id, id),
  foreign key (school_id, account_id) references operator_accounts (school_id, id)
);
create index on payment_orders (next_check_at) where next_check_at is not null;
call enable_school_isolation('payment_orders');
