import { createLogger } from '../../server/src/logger';
import type { Service } from '../../server/src/runService';
import { startServer } from '../../server/src/server';
import { readSettings, withoutBlanks, type Environment } from '../../server/src/settings';
import { LOOPBACK } from './loopback';
import { devRoutes } from './routes';
import { startStandIns, type StandInOptions } from './standIns';

export interface Stack extends Service {
  url: string;
  port: number;
}

/** The real server with the dev routes, and stand-ins for whatever `environment` leaves unset. */
export async function startStack(
  environment: Environment,
  options?: StandInOptions,
): Promise<Stack> {
  const standIns = await startStandIns(options);
  try {
    const settings = readSettings({
      ...standIns.environment,
      WEB_ORIGINS: 'http://localhost:8081',
      // A real model must be named.
      ...(environment.MODEL_URL && { MODEL_NAME: undefined }),
      ...withoutBlanks(environment),
    });
    const server = await startServer(settings, {
      logger: createLogger('warn'),
      host: LOOPBACK,
      extraRoutes: (database) => devRoutes(database, standIns.sink),
    });
    return {
      url: `http://${LOOPBACK}:${server.port}`,
      port: server.port,
      stop: () => server.stop().finally(standIns.stop),
    };
  } catch (error) {
    await standIns.stop();
    throw error;
  }
}
