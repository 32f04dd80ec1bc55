import { after, before, beforeEach, type TestContext } from 'node:test';
import { LOOPBACK } from '../../../dev/server/loopback';
import { createLogger } from '../../src/logger';
import { startServer, type ServerOptions } from '../../src/server';
import { readSettings, type Environment } from '../../src/settings';
import { apiAt } from './api';
import { startSurroundings, type Surroundings } from './surroundings';
import { emptyTables } from './tables';

/**
 * Gives a test file one database, emptied before each test. The returned function starts a server
 * in this process for the length of a test.
 */
export function prepareServers() {
  let world: Surroundings;
  before(async () => {
    world = await startSurroundings();
  });
  beforeEach(async () => {
    world.mails.length = 0;
    world.modelCalls.length = 0;
    await emptyTables(world);
  });
  after(() => world.stop());

  return async function serve(
    test: TestContext,
    environment: Environment = {},
    options: Partial<ServerOptions> = {},
  ) {
    const logLines: string[] = [];
    const server = await startServer(readSettings({ ...world.environment, ...environment }), {
      logger: createLogger('info', { write: (line) => logLines.push(line) }),
      host: LOOPBACK,
      ...options,
    });
    test.after(server.stop);

    const api = apiAt(`http://${LOOPBACK}:${server.port}`);
    return {
      api,
      world,
      log: () => logLines.join(''),
      signIn: (email?: string) => world.signIn(api, email),
      obtainCode: (email: string) => world.obtainCode(api, email),
    };
  };
}
