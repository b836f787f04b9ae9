export const chat = `
create table messages (
  id uuid primary key default gen_random_uuid(),
  sender_id uuid not null references users,
  recipient_id uuid not null references users,
  client_id uuid not null,
  text text,
  photo_url text,
  sent_at timestamptz not null,
  unique (sender_id, recipient_id, client_id)
);
create index messages_by_pair
  on messages (least(sender_id, recipient_id), greatest(sender_id, recipient_id), sent_at, id);
create index messages_by_photo on messages (photo_url) where photo_url is not null;

create table conversations (
  user_id uuid not null references users,
  other_id uuid not null references users,
  last_message_id uuid not null,
  last_message_at timestamptz not null,
  unread_count integer not null,
  primary key (user_id, other_id)
);
create index conversations_by_time on conversations (user_id, last_message_at, other_id);

create table relayed_messages (
  id text not null,
  vendor_key text not null,
  sender_id uuid not null references users,
  recipient_id uuid not null references users,
  client_id uuid not null,
  text text,
  photo_url text,
  sent_at timestamptz not null,
  primary key (sender_id, vendor_key)
);
create index relayed_messages_by_recipient on relayed_messages (recipient_id, client_id);
create index relayed_messages_by_photo on relayed_messages (photo_url) where photo_url is not null;
create index relayed_messages_by_age on relayed_messages (sent_at);
`;
