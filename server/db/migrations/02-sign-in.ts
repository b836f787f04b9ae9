export const signIn = `
create table sign_in_codes (
  email text primary key,
  code text not null,
  failures integer not null default 0,
  expires_at timestamptz not null
);

create table sign_in_nonces (
  nonce text primary key,
  apple_grant jsonb,
  expires_at timestamptz not null
);

create table identities (
  provider text not null check (provider in ('google', 'apple')),
  subject text not null,
  user_id uuid not null references users,
  apple_grant jsonb,
  created_at timestamptz not null,
  primary key (provider, subject)
);
create index identities_by_user on identities (user_id);
`;
