import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, it, type TestContext } from 'node:test';
import { PACK_LIMITS } from '../../contract/content/pack';
import { filesOf } from '../../contract/content/scene';
import { sealPack } from '../../scripts/pack/seal';
import { draftPack, PACK_SCENE } from '../../test/samplePack';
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
    const write = (name: string, text: string) => writeFile(path.join(CONTENT_DIR, name), text);
    return {
      get: (url: string, headers?: Record<string, string>) => api.call('GET', url, { headers }),
      write,
      async publish(version: number) {
        for (const name of filesOf(PACK_SCENE)) await write(name, '0123456789');
        await write('pack.json', JSON.stringify(draftPack({ version })));
        sealPack(CONTENT_DIR);
      },
    };
  }

  it('serves the pack without a token, and again only once it has changed', async (t) => {
    const { get, publish } = await serveFolder(t);
    await publish(1);
    const { text, headers } = await get('/content');
    assert.deepEqual(JSON.parse(text).scenes, [PACK_SCENE]);
    assert.match(headers.get('Content-Type') ?? '', /^application\/json/);

    const known = { 'If-None-Match': headers.get('ETag') ?? assert.fail('No ETag.') };
    await publish(1);
    assert.equal((await get('/content', known)).status, 304);
    await publish(10);
    assert.equal(JSON.parse((await get('/content', known)).text).version, 10);
  });

  it('serves its files, whole or in part', async (t) => {
    const { get, publish } = await serveFolder(t);
    await publish(1);
    const url = '/content/scenes/lake.mp4';
    assert.equal((await get(url)).text, '0123456789');
    assert.equal((await get(url, { Range: 'bytes=7-' })).text, '789');
    assertError(await get(url, { Range: 'bytes=70-' }), 416, 'invalid_request');
  });

  it('refuses a pack that is broken, too large or half copied, until it is mended', async (t) => {
    const { get, write, publish } = await serveFolder(t);
    for (const [name, text] of [
      ['pack.json', '{"format":1,'],
      ['pack.json', '{"format":1,"version":2,"quotes":[{}]}'],
      ['pack.json', '{"format":1,"version":2}'.padEnd(PACK_LIMITS.packBytes + 1)],
      ['scenes/lake.mp4', '01234'],
    ] as const) {
      await publish(1);
      assert.equal((await get('/content')).status, 200);
      await write(name, text);
      assertError(await get('/content'), 500, 'internal');
    }
  });

  it('answers 404 for a missing pack, and for whatever is not one of its files', async (t) => {
    const { get, write, publish } = await serveFolder(t);
    assertError(await get('/content'), 404, 'not_found');
    await publish(1);
    for (const name of ['../outside.txt', '.env', 'draft.mp4']) await write(name, 'private');
    for (const tail of [
      'scenes',
      'none.mp4',
      'draft.mp4',
      '.env',
      '..%2Foutside.txt',
      '%00',
      '%',
    ]) {
      assertError(await get(`/content/${tail}`), 404, 'not_found');
    }
  });

  it('answers 404 when no folder is set', async (t) => {
    const { api } = await serve(t);
    assertError(await api.call('GET', '/content'), 404, 'not_found');
  });
});
