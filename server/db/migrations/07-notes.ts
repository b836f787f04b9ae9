export const notes = `
create table warm_notes (
  id uuid primary key default gen_random_uuid(),
  reservation_id uuid not null unique references reservations,
  author_id uuid references users,
  cook_id uuid not null references users,
  text text not null,
  hearts integer check (hearts between 1 and 5),
  photo_url text,
  created_at timestamptz not null,
  removed_at timestamptz
);
create index warm_notes_by_cook on warm_notes (cook_id, created_at, id);
create index warm_notes_by_author on warm_notes (author_id);
`;
