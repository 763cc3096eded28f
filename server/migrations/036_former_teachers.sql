-- Who led a group until ended_at. teacher_id is null for a period without a teacher.
create table former_group_teachers (
  id bigint generated always as identity primary key,
  school_id uuid not null,
  group_id uuid not null,
  teacher_id uuid,
  ended_at timestamptz not null,
  foreign key (school_id, group_id) references groups (school_id, id) on delete cascade,
  foreign key (school_id, teacher_id) references memberships (school_id, id)
);
create index on former_group_teachers (group_id, ended_at);
call enable_school_isolation('former_group_teachers');
