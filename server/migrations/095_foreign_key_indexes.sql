-- Deleting a row checks each table that refers to it. Without these, erasing a school would scan
-- a whole table or school once per deleted row.
create index on attendance (marked_by);
create index on charges (group_id);
create index on enrolments (previous_enrolment_id) where previous_enrolment_id is not null;
create index on guardians (merged_into_id) where merged_into_id is not null;
create index on memberships (suggested_group_id) where suggested_group_id is not null;
