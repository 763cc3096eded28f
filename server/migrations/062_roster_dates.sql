-- The class columns let a filter by date use an index in both branches.
create or replace view class_rosters with (security_invoker) as
  select c.id as class_id, e.child_id, false as is_guest,
    c.date as class_date, c.starts_at as class_starts_at, c.status as class_status
  from classes c
  join enrolments e on e.group_id = c.group_id
    and e.first_date <= c.date and (e.last_date is null or e.last_date >= c.date)
  union all
  select c.id, m.child_id, true, c.date, c.starts_at, c.status
  from makeups m
  join classes c on c.id = m.target_class_id
  where not exists (
    select from enrolments e
    where e.group_id = c.group_id and e.child_id = m.child_id
      and e.first_date <= c.date and (e.last_date is null or e.last_date >= c.date)
  );
