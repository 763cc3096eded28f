-- The layout that rate-limiter-flexible expects. Keys are HMACs, never addresses.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
