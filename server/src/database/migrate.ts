import { runner } from 'node-pg-migrate';
import path from 'node:path';
import { Client } from 'pg';
import type { Logger } from 'pino';

async function connect(url: string): Promise<Client> {
  try {
    const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (cause) {
    // A name with several addresses fails with a code and no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`DATABASE_URL cannot be used: ${message || code}`, { cause });
  }
}

export async function migrate(url: string, logger: Logger): Promise<void> {
  const client = await connect(url);
  try {
    const applied = await runner({
      dbClient: client,
      dir: path.join(__dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Copies that start together take turns, and all but the first find nothing to do.
      advisoryLockMode: 'wait',
      // A failure is thrown as well as logged.
      log: (message) => logger.debug(message),
    });
    for (const { name } of applied) logger.info(`applied migration ${name}`);
  } finally {
    await client.end();
  }
}
