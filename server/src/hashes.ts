import { createHash, createHmac, createSecretKey } from 'node:crypto';

type Purpose = 'email' | 'code' | 'client' | 'message';

/** For values that could be guessed from a bare hash. The purpose keeps equal values apart. */
export type KeyedHash = (purpose: Purpose, ...values: string[]) => string;

export function createKeyedHash(secret: string): KeyedHash {
  const key = createSecretKey(secret, 'utf8');
  return (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}

/** A token is 256 random bits, so it needs no key, and outlives a change of the secret. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
