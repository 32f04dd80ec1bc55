import express from 'express';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';

const BUILDS = {
  production: { folder: 'dist', command: 'npm run build:web' },
  dev: { folder: 'dev/dist', command: 'npm run build:dev' },
};

export type Build = keyof typeof BUILDS;

export const PHONE = { width: 390, height: 844 };

/** Serves a web export on a free loopback port. `/blank` is a page on its origin without the app. */
export async function serveBuild(build: Build) {
  const { folder, command } = BUILDS[build];
  const root = resolve(__dirname, '../..', folder);
  if (!existsSync(root)) throw new Error(`${folder}/ is missing. Run "${command}" first.`);

  const server = express()
    .get('/blank', (_request, response) => void response.send('<link rel="icon" href="data:,">'))
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
