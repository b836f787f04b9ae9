export const simulator = `
create table simulated_intents (
  id text primary key,
  client_secret text not null,
  amount_minor integer not null,
  currency text not null,
  status text not null,
  refund_id text
);
`;
