export const social = `
create index users_by_name on users (search_name collate "C", id);
create index users_by_name_part on users using gin (search_name gin_trgm_ops);
create index users_by_name_character on users using gin (string_to_array(search_name, null));
create index cooks_by_area on users using gist (area_pos) where cook_declared_at is not null;

create table follows (
  follower_id uuid not null references users,
  followee_id uuid not null references users,
  created_at timestamptz not null,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index follows_by_followee on follows (followee_id, created_at, follower_id);
create index follows_by_follower on follows (follower_id, created_at, followee_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);

create table notices (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users,
  actor_id uuid references users,
  kind text not null,
  title text not null,
  body text not null,
  link text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (id, user_id)
);
create index notices_by_user on notices (user_id, created_at, id);
create index notices_unread on notices (user_id, kind) where read_at is null;
create index notices_by_actor on notices (actor_id, user_id) where actor_id is not null;
create index notices_by_age on notices (created_at);

create table reports (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  reporter_id uuid references users,
  subject_id uuid references users,
  target_type text not null,
  target_id text not null,
  reason text not null,
  copy jsonb not null,
  photo_urls text[] not null default '{}',
  created_at timestamptz not null,
  resolved_at timestamptz
);
create index reports_open on reports (created_at, id) where resolved_at is null;
create index reports_by_reporter on reports (reporter_id);
create index reports_by_subject on reports (subject_id);
create index reports_by_photo on reports using gin (photo_urls);

create table moderation_actions (
  id uuid primary key default gen_random_uuid(),
  action text not null,
  target_type text not null,
  target_id text not null,
  report_id uuid references reports,
  operator text not null,
  note text not null,
  created_at timestamptz not null
);
create index moderation_actions_by_time on moderation_actions (created_at, id);
create index moderation_actions_by_report on moderation_actions (report_id);
`;
