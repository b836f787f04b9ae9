export const money = `
create table payments (
  intent_id text primary key,
  reservation_id uuid not null references reservations,
  status text not null check (status in ('open', 'paid', 'cancelled')),
  captured_minor integer not null default 0,
  currency text not null,
  created_at timestamptz not null,
  check_at timestamptz
);
create index payments_by_reservation on payments (reservation_id);
create index payments_to_check on payments (check_at) where check_at is not null;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  intent_id text not null unique references payments,
  reservation_id uuid not null references reservations,
  amount_minor integer not null check (amount_minor >= 0),
  currency text not null,
  status text not null check (status in ('pending', 'done', 'failed')),
  attempt integer not null default 1,
  sent_at timestamptz,
  provider_id text unique,
  created_at timestamptz not null,
  check_at timestamptz
);
create index refunds_by_reservation on refunds (reservation_id);
create index refunds_to_check on refunds (check_at) where check_at is not null;

create table disputes (
  id text primary key,
  intent_id text not null references payments,
  amount_minor integer not null,
  status text not null check (status in ('open', 'won', 'lost')),
  created_at timestamptz not null
);
create index disputes_by_intent on disputes (intent_id);

create table payout_accounts (
  user_id uuid primary key references users,
  beneficiary_id text not null,
  label text not null,
  currency text,
  is_paused boolean not null,
  next_payout_at timestamptz not null
);
create index payout_accounts_due on payout_accounts (next_payout_at) where not is_paused;

create table payouts (
  id uuid primary key default gen_random_uuid(),
  cook_id uuid not null references users,
  beneficiary_id text not null,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  status text not null check (status in ('pending', 'paid', 'failed')),
  provider_id text unique,
  created_at timestamptz not null,
  check_at timestamptz
);
create index payouts_by_cook on payouts (cook_id, created_at, id);
create index payouts_to_check on payouts (check_at) where check_at is not null;

create table ledger (
  id bigint generated always as identity primary key,
  cook_id uuid not null references users,
  reservation_id uuid references reservations,
  payout_id uuid references payouts,
  cause text not null,
  account text not null check (account in (
    'cards', 'escrow', 'refunds', 'disputes', 'fees', 'pending', 'available', 'payouts')),
  amount_minor bigint not null,
  currency text not null,
  created_at timestamptz not null
);
create index ledger_by_reservation on ledger (reservation_id);
create index ledger_of_cooks on ledger (cook_id) include (currency, account, amount_minor)
  where account in ('pending', 'available');

create function refuse_ledger_change() returns trigger language plpgsql as $$
  begin
    raise exception 'The ledger is append-only.';
  end $$;
create trigger ledger_is_append_only before update or delete on ledger
  for each statement execute function refuse_ledger_change();
`;
