export const reservations = `
create table reservations (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  diner_id uuid not null references users,
  cook_id uuid not null references users,
  portions integer not null check (portions > 0),
  amount_minor integer not null,
  fee_minor integer not null,
  currency text not null,
  status text not null check (status in (
    'pending_payment', 'confirmed', 'picked_up', 'no_show',
    'cancelled', 'cancelled_by_diner', 'cancelled_by_cook', 'refunded')),
  end_reason text,
  price_version integer not null default 1,
  payment_intent_id text,
  pickup_code text not null,
  code_failures integer not null default 0,
  code_locked_until timestamptz,
  pickup_slot timestamptz,
  allergens_added text[] not null default '{}',
  hold_expires_at timestamptz not null,
  remind_at timestamptz,
  created_at timestamptz not null,
  confirmed_at timestamptz,
  picked_up_at timestamptz,
  ended_at timestamptz,
  problem text check (problem in ('open', 'decided')),
  release_at timestamptz,
  released_at timestamptz
);
create index reservations_by_listing on reservations (listing_id, diner_id);
create index reservations_by_diner on reservations (diner_id, created_at, id);
create unique index reservations_one_hold on reservations (diner_id)
  where status = 'pending_payment';
create index reservations_confirmed on reservations (cook_id) where status = 'confirmed';
create index reservations_to_remind on reservations (remind_at) where remind_at is not null;
create index reservations_to_release on reservations (release_at)
  where release_at is not null and released_at is null;

create table reservation_history (
  id bigint generated always as identity,
  reservation_id uuid not null references reservations,
  event text not null,
  status text not null,
  created_at timestamptz not null,
  primary key (reservation_id, id)
);

create table reserving_pauses (
  user_id uuid primary key references users,
  ends_at timestamptz not null
);
`;
