export const photos = `
create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  shared_with uuid references users,
  created_at timestamptz not null,
  checked_at timestamptz not null default '-infinity'
);
create index photos_by_owner on photos (owner_id);
create index photos_by_check on photos (greatest(created_at, checked_at));
`;
