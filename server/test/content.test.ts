import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, it, type TestContext } from 'node:test';

import { assertError } from './support/api';
import { prepareServers } from './support/testServer';

describe('content', () => {
  const serve = prepareServers();

  async function serveFolder(t: TestContext) {
    const parent = await mkdtemp(path.join(tmpdir(), 'hodie-'));
    t.after(() => rm(parent, { recursive: true }));
    const CONTENT_DIR = path.join(parent, 'content');
    await mkdir(path.join(CONTENT_DIR, 'scenes'), { recursive: true });

    const { api } = await serve(t, { CONTENT_DIR });
    return {
      get: (url: string, headers?: Record<string, string>) => api.call('GET', url, { headers }),
      write: (name: string, text: string) => writeFile(path.join(CONTENT_DIR, name), text),
    };
  }

  it('serves the pack without a token, and again only once it has changed', async (t) => {
    const { get, write } = await serveFolder(t);
    await write('pack.json', '{"version":1}');
    const { text, headers } = await get('/content');
    assert.equal(text, '{"version":1}');
    assert.match(headers.get('Content-Type') ?? '', /^application\/json/);

    const known = { 'If-None-Match': headers.get('ETag') ?? assert.fail('No ETag.') };
    assert.equal((await get('/content', known)).status, 304);
    await write('pack.json', '{"version":10}');
    assert.equal((await get('/content', known)).text, '{"version":10}');
  });

  it('serves its files, whole or in part', async (t) => {
    const { get, write } = await serveFolder(t);
    await write('scenes/rain.mp4', '0123456789');
    const url = '/content/scenes/rain.mp4';
    assert.equal((await get(url)).text, '0123456789');
    assert.equal((await get(url, { Range: 'bytes=7-' })).text, '789');
    assertError(await get(url, { Range: 'bytes=70-' }), 416, 'invalid_request');
  });

  it('answers 404 for a missing pack, and for whatever is not one of its files', async (t) => {
    const { get, write } = await serveFolder(t);
    await write('../outside.txt', 'private');
    await write('.env', 'private');
    for (const tail of ['', '/scenes', '/none.mp4', '/.env', '/..%2Foutside.txt', '/%00', '/%']) {
      assertError(await get(`/content${tail}`), 404, 'not_found');
    }
  });

  it('answers 404 when no folder is set', async (t) => {
    const { api } = await serve(t);
    assertError(await api.call('GET', '/content'), 404, 'not_found');
  });
});
