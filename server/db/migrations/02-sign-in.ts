export const signIn = `
create table sign_in_codes (
  email text primary key,
  code text not null,
  failures integer not null default 0,
  expires_at timestamptz not null
);
`;
