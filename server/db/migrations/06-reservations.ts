export const reservations = `
create table reservations (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  diner_id uuid not null references users,
  cook_id uuid not null references users,
  portions integer not null,
  amount_minor integer not null,
  fee_minor integer not null,
  currency text not null,
  status text not null,
  end_reason text,
  payment_intent_id text,
  pickup_code text not null,
  pickup_slot timestamptz,
  allergens_added text[] not null default '{}',
  hold_expires_at timestamptz not null,
  created_at timestamptz not null,
  confirmed_at timestamptz,
  picked_up_at timestamptz
);
create index reservations_by_listing on reservations (listing_id);
create index reservations_by_diner on reservations (diner_id, created_at, id);
`;
