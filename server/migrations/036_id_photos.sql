create table id_photos (
  school_id uuid not null,
  user_id uuid not null references users,
  file_id uuid not null unique,
  primary key (school_id, user_id),
  foreign key (school_id, file_id) references files (school_id, id) on delete cascade
);
call enable_school_isolation('id_photos');
