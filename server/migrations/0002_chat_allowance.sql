-- Up Migration

alter table accounts
  add column chats_used integer not null default 0,
  add column chat_day_ends_at timestamptz not null default 'epoch';

-- A message's attempts that were answered or are still waiting. A failed one is taken off again.
create table chat_attempts (
  account_id uuid not null references accounts on delete cascade,
  message_hash text not null,
  attempts integer not null,
  charged_day_ends_at timestamptz not null,
  primary key (account_id, message_hash)
);

-- The second and third attempts are the two free retries. The price goes by the count, not by the
-- request: when a first attempt fails while its retry is waiting, the retry inherits the charge.
create function chat_attempt_price(attempt integer) returns integer
language sql immutable as $$ select case when attempt in (2, 3) then 0 else 1 end $$;

-- Checks the token and the plan and takes one message, in one round trip.
create function take_chat(
  given_token_hash text,
  given_message_hash text,
  next_midnight timestamptz,
  daily_limit integer,
  out outcome text,
  out account uuid,
  out remaining integer,
  out seconds_left integer
) language plpgsql as $$
declare
  holder accounts;
  attempt integer;
  price integer;
begin
  account := use_session(given_token_hash);
  if exists (select from accounts where id = account and paid_until > now()) then
    outcome := 'unlimited';
    return;
  end if;

  select * into holder from accounts where id = account for no key update;
  if not found then
    outcome := 'unauthorized';
    return;
  end if;

  -- A count lost in a crash is one free message, which is not worth waiting for the disk.
  set local synchronous_commit = off;

  if holder.chat_day_ends_at <= now() then
    holder.chats_used := 0;
    -- No real day is shorter. Without this, naming a zone where it is nearly midnight would
    -- start a new day every hour.
    holder.chat_day_ends_at := greatest(next_midnight, holder.chat_day_ends_at + interval '23 hours');
  end if;

  select attempts into attempt from chat_attempts
  where account_id = account and message_hash = given_message_hash;
  attempt := coalesce(attempt, 0) + 1;
  price := chat_attempt_price(attempt);

  if holder.chats_used + price > daily_limit then
    outcome := 'spent';
    seconds_left := ceil(extract(epoch from holder.chat_day_ends_at - now()));
    return;
  end if;

  update accounts
  set chats_used = holder.chats_used + price, chat_day_ends_at = holder.chat_day_ends_at
  where id = account
  returning daily_limit - chats_used into remaining;

  insert into chat_attempts as known
  values (account, given_message_hash, attempt, holder.chat_day_ends_at)
  on conflict (account_id, message_hash) do update
  set attempts = attempt,
      charged_day_ends_at =
        case when price > 0 then holder.chat_day_ends_at else known.charged_day_ends_at end;

  outcome := 'taken';
end
$$;

-- Undoes one take_chat. A charge made on a day that has ended is not credited to the next.
create function give_back_chat(account uuid, given_message_hash text) returns void
language plpgsql as $$
declare
  undone chat_attempts;
begin
  perform from accounts where id = account for no key update;

  update chat_attempts set attempts = attempts - 1
  where account_id = account and message_hash = given_message_hash and attempts > 0
  returning * into undone;

  update accounts set chats_used = greatest(0, chats_used - chat_attempt_price(undone.attempts + 1))
  where id = account and chat_day_ends_at = undone.charged_day_ends_at;
end
$$;
