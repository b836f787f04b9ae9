export const accounts = `
create extension if not exists cube;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

create table installation (
  mode text not null check (mode in ('demo', 'live')),
  clock_offset_ms double precision not null default 0
);
create unique index installation_one_row on installation ((true));

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  display_name text not null default 'New neighbour',
  search_name text,
  photo_url text,
  bio text,
  area_lat double precision,
  area_lng double precision,
  area_label text,
  area_pos cube,
  radius_km integer not null default 5,
  cook_declared_at timestamptz,
  avoid_allergens text[] not null default '{}',
  muted_notices text[] not null default '{}',
  is_sample boolean not null default false,
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz
);

create table addresses (
  user_id uuid primary key references users,
  line text not null,
  lat double precision not null,
  lng double precision not null,
  area_label text not null,
  time_zone text not null,
  country text not null,
  currency text not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users,
  push_token text unique,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

create unlogged table rate_limits (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);
`;
