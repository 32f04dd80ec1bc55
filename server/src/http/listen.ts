import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Service } from '../runService';

/** Longer than the model's deadline, so that only a stalled client is ever cut off. */
const DRAIN_LIMIT_MS = 30_000;
/** Longer than the 60 s for which load balancers commonly reuse an idle connection. */
const KEEP_ALIVE_MS = 65_000;
/** Node's default of 511 drops connections when a crowd arrives at once. */
const BACKLOG = 4096;

export interface Listener extends Service {
  port: number;
}

/** Serves HTTP. Stopping refuses new connections and finishes the requests in flight. */
export async function listen(app: RequestListener, port: number, host?: string): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  await once(server.listen({ port, host, backlog: BACKLOG }), 'listening').catch((cause: Error) => {
    throw new Error(`PORT cannot be used: ${cause.message}`, { cause });
  });

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // `close` ends only the connections that are idle now; the others would be kept alive.
      server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
      const closingIdle = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT_MS);
      await once(server.close(), 'close');
      clearInterval(closingIdle);
      clearTimeout(deadline);
    },
  };
}
