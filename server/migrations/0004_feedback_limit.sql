-- Up Migration

-- Stores feedback unless the account is at its limit for the last 24 hours. Returns the seconds to
-- wait, or null. An id that is already stored costs nothing, and is never refused.
create function store_feedback(
  account uuid,
  given_id uuid,
  given_text text,
  given_rating smallint,
  given_log jsonb,
  daily_limit integer
) returns integer language plpgsql as $$
declare
  room_at timestamptz;
begin
  -- Parallel calls take turns, and feedback that races the account's deletion goes with it.
  perform from accounts where id = account for no key update;
  if not found or exists (select from feedback where id = given_id) then
    return null;
  end if;

  select received_at + interval '24 hours' into room_at from feedback
  where account_id = account order by received_at desc offset daily_limit - 1 limit 1;
  if room_at > now() then
    return ceil(extract(epoch from room_at - now()));
  end if;

  insert into feedback (id, account_id, text, rating, log)
  values (given_id, account, given_text, given_rating, given_log)
  on conflict (id) do nothing;
  return null;
end
$$;
