import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/database';
import type { KeyedHash } from '../hashes';
import { ApiError } from '../http/apiError';
import { clientNetwork } from './clientNetwork';

const HOUR_SECONDS = 3600;

export interface CodeLimits {
  /** Counts one request for a code, or throws a 429. */
  take(email: string, clientAddress: string): Promise<void>;
  /** For a mail that was not sent, so that an outage locks nobody out. The client still pays. */
  giveBack(email: string): Promise<void>;
  forget(email: string): Promise<void>;
}

export function createCodeLimits(database: Database, keyedHash: KeyedHash): CodeLimits {
  const limiter = (keyPrefix: string, points: number, duration: number) =>
    new RateLimiterPostgres({
      keyPrefix,
      points,
      duration,
      storeClient: database,
      storeType: 'pool',
      tableName: 'code_request_counters',
      tableCreated: true,
      // Our own sweep does this, and reports its failures.
      clearExpiredByTimeout: false,
    });

  const perClient = limiter('client-hour', 60, HOUR_SECONDS);
  const perEmail = [
    limiter('email-hour', 5, HOUR_SECONDS),
    limiter('email-day', 20, 24 * HOUR_SECONDS),
  ];

  return {
    async take(email, clientAddress) {
      try {
        // In turn, so that requests refused for an hour do not use up the day.
        await perClient.consume(keyedHash('client', clientNetwork(clientAddress)));
        for (const limit of perEmail) await limit.consume(keyedHash('email', email));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const retryAfterSeconds = Math.ceil(refusal.msBeforeNext / 1000);
        throw new ApiError('too_many_codes', { retryAfterSeconds });
      }
    },
    async giveBack(email) {
      for (const limit of perEmail) await limit.reward(keyedHash('email', email));
    },
    async forget(email) {
      for (const limit of perEmail) await limit.delete(keyedHash('email', email));
    },
  };
}
