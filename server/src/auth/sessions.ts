import type { Request } from 'express';
import type { Database } from '../database/database';
import { hashToken } from '../hashes';
import { ApiError } from '../http/apiError';

export interface Account {
  id: string;
  email: string;
}

export function readTokenHash(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized');
  return hashToken(token);
}

export async function findAccount(
  database: Database,
  tokenHash: string,
): Promise<Account | undefined> {
  const { rows } = await database.query<Account>({
    text: 'select id, email from accounts where id = (select use_session($1))',
    values: [tokenHash],
  });
  return rows[0];
}

export async function requireAccount(database: Database, request: Request): Promise<Account> {
  const account = await findAccount(database, readTokenHash(request));
  if (!account) throw new ApiError('unauthorized');
  return account;
}

/** False when the token was not live. */
export async function endSession(database: Database, tokenHash: string): Promise<boolean> {
  const { rowCount } = await database.query({
    text: 'delete from sessions where token_hash = $1 and expires_at > now()',
    values: [tokenHash],
  });
  return rowCount === 1;
}
