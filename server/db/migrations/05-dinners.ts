// `unestimated` in the listings service says why the partial indexes are written with `coalesce`.
export const dinners = `
create table dishes (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  name text not null,
  description text not null,
  photo_urls text[] not null,
  allergens text[] not null,
  tags text[] not null,
  request_id uuid,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index dishes_by_owner on dishes (owner_id, created_at, id);
create unique index dishes_by_request on dishes (owner_id, request_id)
  where request_id is not null;

create table listings (
  id uuid primary key default gen_random_uuid(),
  dish_id uuid references dishes on delete set null,
  cook_id uuid not null references users,
  dish_snapshot jsonb not null,
  portions_total integer not null,
  portions_left integer not null check (portions_left between 0 and portions_total),
  price_per_portion_minor integer not null,
  currency text not null,
  pickup_start timestamptz not null,
  pickup_end timestamptz not null check (pickup_end > pickup_start),
  time_zone text not null,
  note text,
  audience text not null check (audience in ('everyone', 'followed')),
  status text not null check (status in ('open', 'sold_out', 'closed', 'cancelled')),
  lat double precision not null,
  lng double precision not null,
  pos cube not null,
  area_label text not null,
  address_line text,
  address_lat double precision,
  address_lng double precision,
  request_id uuid,
  followers_told_at timestamptz,
  created_at timestamptz not null
);
create index listings_open_by_pos on listings using gist (pos)
  where coalesce(status = 'open', false);
create index listings_live_by_cook on listings (cook_id)
  where coalesce(status in ('open', 'sold_out'), false);
create index listings_live_by_end on listings (pickup_end)
  where coalesce(status in ('open', 'sold_out'), false);
create index listings_by_cook on listings (cook_id, created_at, id);
create index listings_by_dish on listings (dish_id, created_at);
create unique index listings_by_request on listings (cook_id, request_id)
  where request_id is not null;
`;
