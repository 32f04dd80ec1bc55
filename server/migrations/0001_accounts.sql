-- Up Migration

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  paid_until timestamptz,
  created_at timestamptz not null default now()
);

create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  wrong_tries integer not null default 0,
  used boolean not null default false,
  expires_at timestamptz not null
);

-- The layout is rate-limiter-flexible's; `expire` is in milliseconds since 1970.
create table code_request_counters (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create function session_lifetime() returns interval
language sql immutable as $$ select interval '180 days' $$;

create table sessions (
  token_hash text primary key,
  account_id uuid not null references accounts on delete cascade,
  expires_at timestamptz not null default now() + session_lifetime()
);
create index on sessions (account_id);

-- Lets a phone that missed the answer confirm a deletion. Nothing ties a row to a person.
create table deletion_receipts (
  token_hash text primary key
);

-- The account of a live token, or null. Use renews the token, at most once an hour, so that most
-- calls write nothing.
create function use_session(given_token_hash text) returns uuid
language plpgsql as $$
declare
  live sessions;
begin
  select * into live from sessions where token_hash = given_token_hash and expires_at > now();
  if live.expires_at < now() + session_lifetime() - interval '1 hour' then
    -- The account is locked first, as a deletion does, or the two could deadlock.
    perform from accounts where id = live.account_id for key share;
    update sessions set expires_at = default where token_hash = given_token_hash;
  end if;
  return live.account_id;
end
$$;
