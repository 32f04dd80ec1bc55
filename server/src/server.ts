import type { Router } from 'express';
import type { Logger } from 'pino';
import { createApp } from './app';
import { createCodeLimits } from './auth/codeLimits';
import { createCodeMailer } from './auth/codeMailer';
import { createCompanion } from './chat/companion';
import { openDatabase, type Database } from './database/database';
import { migrate } from './database/migrate';
import { startSweeping } from './database/sweep';
import { createKeyedHash } from './hashes';
import { listen, type Listener } from './http/listen';
import { createPendingWork } from './pendingWork';
import type { Settings } from './settings';

export interface ServerOptions {
  logger: Logger;
  /** The address to listen on; every interface by default. */
  host?: string;
  modelDeadlineMs?: number;
  /** More routes behind the same middleware, such as a store's webhook. */
  extraRoutes?: (database: Database) => Router;
}

export async function startServer(settings: Settings, options: ServerOptions): Promise<Listener> {
  const { logger } = options;
  await migrate(settings.DATABASE_URL, logger);

  const database = openDatabase(settings.DATABASE_URL, logger);
  const keyedHash = createKeyedHash(settings.CODE_SECRET);
  const pendingWork = createPendingWork();
  const services = {
    logger,
    database,
    keyedHash,
    pendingWork,
    codeLimits: createCodeLimits(database, keyedHash),
    mailCode: createCodeMailer(settings),
    askCompanion: createCompanion(settings, options.modelDeadlineMs),
  };
  const app = createApp(settings, services, options.extraRoutes?.(database));

  const listener = await listen(app, settings.PORT, options.host);
  const stopSweeping = startSweeping(services);
  logger.info(`listening on port ${listener.port}`);

  return {
    port: listener.port,
    async stop() {
      logger.info('stopping');
      stopSweeping();
      await listener.stop();
      await pendingWork.settled();
      await database.close();
    },
  };
}
