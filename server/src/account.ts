import type { RequestHandler } from 'express';
import { findAccount, readTokenHash } from './auth/sessions';
import { ApiError } from './http/apiError';
import type { Services } from './services';

export function deleteAccount({ database, keyedHash, codeLimits }: Services): RequestHandler {
  async function hasReceipt(tokenHash: string): Promise<boolean> {
    const { rowCount } = await database.query({
      text: 'select from deletion_receipts where token_hash = $1',
      values: [tokenHash],
    });
    return rowCount === 1;
  }

  return async (request, response) => {
    const tokenHash = readTokenHash(request);
    const account = await findAccount(database, tokenHash);

    if (account) {
      // The counters go first: once the account is gone, a repeat could not find them.
      await codeLimits.forget(account.email);
      await database.query({
        text: `with account as (delete from accounts where id = $1),
                    code as (delete from sign_in_codes where email_hash = $2)
               insert into deletion_receipts values ($3) on conflict do nothing`,
        values: [account.id, keyedHash('email', account.email), tokenHash],
      });
    } else if (!(await hasReceipt(tokenHash))) {
      throw new ApiError('unauthorized');
    }
    response.status(204).end();
  };
}
