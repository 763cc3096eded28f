alter table schools
  -- The smallest warning threshold, in days, that has been mailed for the current trial_ends_at.
  add column trial_warning_days integer,
  add column activation_requested_at timestamptz;
