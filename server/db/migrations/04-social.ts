export const social = `
create table follows (
  follower_id uuid not null references users,
  followee_id uuid not null references users,
  created_at timestamptz not null,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index follows_by_followee on follows (followee_id, created_at, follower_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);

create table notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  actor_id uuid references users,
  kind text not null,
  title text not null,
  body text not null,
  link text not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index notices_by_user on notices (user_id, created_at, id);

create table reports (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  reporter_id uuid references users,
  subject_id uuid references users,
  target_type text not null,
  target_id text not null,
  reason text not null,
  copy jsonb not null,
  created_at timestamptz not null,
  resolved_at timestamptz
);
`;
