-- Up Migration

create table feedback (
  id uuid primary key,
  account_id uuid not null references accounts on delete cascade,
  text text not null,
  rating smallint check (rating between 1 and 5),
  log jsonb,
  received_at timestamptz not null default now()
);
create index on feedback (account_id);
