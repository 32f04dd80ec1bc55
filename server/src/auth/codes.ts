import { randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, type VerifyBody } from '../../../contract/api';
import { hashToken } from '../hashes';
import type { Services } from '../services';

const WRONG_TRY_LIMIT = 5;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces any earlier code of the address. */
export async function storeCode(
  { database, keyedHash }: Services,
  { email, code }: VerifyBody,
): Promise<void> {
  await database.query({
    text: `insert into sign_in_codes (email_hash, code_hash, expires_at)
           values ($1, $2, now() + make_interval(mins => $3))
           on conflict (email_hash) do update
           set code_hash = $2, expires_at = excluded.expires_at, wrong_tries = 0, used = false`,
    values: [keyedHash('email', email), keyedHash('code', email, code), CODE_LIFETIME_MINUTES],
  });
}

/**
 * Trades a right code for a token, creating the account at the first sign-in. One statement both
 * compares and counts, so parallel tries queue on the code's row.
 */
export async function redeemCode(
  { database, keyedHash }: Services,
  { email, code }: VerifyBody,
): Promise<string | undefined> {
  const token = randomBytes(32).toString('base64url');
  const { rowCount } = await database.query({
    text: `with tried as (
             update sign_in_codes
             set used = (code_hash = $2), wrong_tries = wrong_tries + (code_hash <> $2)::integer
             where email_hash = $1 and not used and wrong_tries < $3 and expires_at > now()
             returning used
           ), account as (
             insert into accounts (email) select $4 from tried where used
             on conflict (email) do update set email = excluded.email
             returning id
           )
           insert into sessions (token_hash, account_id) select $5, id from account`,
    values: [
      keyedHash('email', email),
      keyedHash('code', email, code),
      WRONG_TRY_LIMIT,
      email,
      hashToken(token),
    ],
  });
  return rowCount === 1 ? token : undefined;
}
