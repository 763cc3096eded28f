create type post_type as enum ('news', 'document', 'event', 'survey');
create type post_audience as enum ('all', 'groups');

create table posts (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  sequence_number bigint generated always as identity,
  type post_type not null,
  title text not null,
  body text,
  -- With 'groups' and no row in post_groups, only admins see the post.
  audience post_audience not null,
  file_id uuid unique,
  -- In the school's time zone. An all-day event has no time.
  event_date date,
  event_time time,
  event_place text,
  survey_last_date date,
  published_at timestamptz not null,
  edited_at timestamptz,
  withdrawn_at timestamptz,
  check ((type = 'event') = (event_date is not null)),
  check (type <> 'document' or file_id is not null),
  unique (school_id, id),
  foreign key (school_id, file_id) references files (school_id, id)
);
create index on posts (school_id, sequence_number);
create index on posts (school_id, event_date) where event_date is not null;
call enable_school_isolation('posts');

create table post_groups (
  school_id uuid not null,
  post_id uuid not null,
  group_id uuid not null,
  primary key (post_id, group_id),
  foreign key (school_id, post_id) references posts (school_id, id) on delete cascade,
  foreign key (school_id, group_id) references groups (school_id, id) on delete cascade
);
create index on post_groups (group_id);
call enable_school_isolation('post_groups');

create table survey_questions (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  post_id uuid not null,
  position integer not null,
  text text not null,
  options text[] not null,
  unique (school_id, id),
  unique (post_id, position),
  foreign key (school_id, post_id) references posts (school_id, id) on delete cascade
);
call enable_school_isolation('survey_questions');

-- user_id is set for a person's own answer, and guardian_id for one that the office recorded.
create table survey_answers (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  question_id uuid not null,
  user_id uuid references users,
  guardian_id uuid,
  option_index integer not null check (option_index >= 0),
  answered_at timestamptz not null,
  check ((user_id is null) <> (guardian_id is null)),
  unique (question_id, user_id),
  unique (guardian_id, question_id),
  foreign key (school_id, question_id) references survey_questions (school_id, id),
  foreign key (school_id, guardian_id) references guardians (school_id, id) on delete cascade
);
call enable_school_isolation('survey_answers');
