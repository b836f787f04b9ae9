export const photos = `
create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  shared_with uuid references users,
  created_at timestamptz not null
);
create index photos_by_owner on photos (owner_id);
`;
