import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

const NO_SUCH_DATABASE = '3D000';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export function devDatabaseUrl(): string {
  // The user is named because pg finds none where $USER is unset.
  const user = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@localhost/hodie_dev`;
}

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

/** Runs a statement about the database at `url`, from outside it. */
export async function administer(url: string, statement: (name: string) => string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await queryOnce(siblingUrl(url, 'postgres'), statement(escapeIdentifier(name)));
}

const createDatabase = (url: string) => administer(url, (name) => `create database ${name}`);
const dropDatabase = (url: string) =>
  administer(url, (name) => `drop database ${name} with (force)`);

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await queryOnce(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await createDatabase(url);
  }
}

/** A new database beside the development one, which it leaves alone. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `hodie_test_${randomBytes(8).toString('hex')}`;
  const url = siblingUrl(devDatabaseUrl(), name);
  await createDatabase(url);
  return { name, url, drop: () => dropDatabase(url) };
}
