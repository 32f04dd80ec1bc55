import { DatabaseError, Pool, type QueryConfig, type QueryResult, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '../http/apiError';

const POOL_SIZE = 10;
const PATIENCE_MS = 5000;
/** SQLSTATE classes: connection lost, out of resources, not accepting work, shut down or late. */
const OUTAGE_STATE = /^(08|53|55|57)/;

export interface Database {
  query<Row extends QueryResultRow>(query: QueryConfig): Promise<QueryResult<Row>>;
  close(): Promise<void>;
}

/** An error that PostgreSQL did not send is the socket's or the pool's. */
function isOutage(error: unknown): boolean {
  return !(error instanceof DatabaseError) || OUTAGE_STATE.test(error.code ?? '');
}

/** Offers single statements only, so that no caller can hold a connection while it waits. */
export function openDatabase(url: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: PATIENCE_MS,
    statement_timeout: PATIENCE_MS,
    // For a database that has vanished, and so cannot report its own timeout.
    query_timeout: PATIENCE_MS + 1000,
  });
  pool.on('error', (err) => logger.warn({ err }, 'an idle database connection was lost'));

  return {
    query: (query) =>
      pool.query(query).catch((cause: unknown) => {
        throw isOutage(cause) ? new ApiError('unavailable', { cause }) : cause;
      }),
    close: () => pool.end(),
  };
}
