-- The date of the next automatic billing run. Null when automatic billing is off.
alter table schools add column next_billing_date date;
