import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import type { Script } from '../../dev/server/scriptedModel';
import { COMPANION_INSTRUCTIONS, RISK_MARK } from '../src/chat/instructions';
import { assertError, assertReply, inParallel, newChat } from './support/api';
import { prepareServers } from './support/testServer';
import { until } from './support/until';

const JSON_TYPE = { 'Content-Type': 'application/json' };

const FAILURES: Record<string, Script> = {
  'answers 500': ({ response }) => response.writeHead(500).end(),
  'answers 429': ({ response }) => response.writeHead(429).end(),
  'answers 401': ({ response }) => response.writeHead(401).end(),
  'hangs up': ({ response }) => response.destroy(),
  'replies with spaces': ({ reply }) => reply(' \n'),
  'replies with null': ({ reply }) => reply(null),
  'sends no body': ({ response }) => response.writeHead(200, JSON_TYPE).end(),
  'sends no choices': ({ response }) => response.writeHead(200, JSON_TYPE).end('{"choices":[]}'),
  'sends broken JSON': ({ response }) => response.writeHead(200, JSON_TYPE).end('{"choices":'),
  'sends a web page': ({ response }) => response.end('<h1>Welcome</h1>'),
  'sends megabytes': ({ reply }) => reply('a'.repeat(2_000_000)),
  'hangs up in the body': ({ response }) =>
    response.writeHead(200, JSON_TYPE).write('{', () => response.destroy()),
};

const DELAYS: Record<string, Script> = {
  'never answers': () => {},
  'stalls in the body': ({ response }) => response.writeHead(200, JSON_TYPE).write('{'),
};

describe('the companion', () => {
  const serve = prepareServers();

  it("passes on the model's sign of risk, without showing its mark", async (t) => {
    const { api, world, signIn } = await serve(t);
    const token = await signIn();
    world.scriptNextModelCall(({ reply }) => reply(`${RISK_MARK} Please call someone.`));
    assert.deepEqual(assertReply(await api.chat(token, newChat())), {
      reply: 'Please call someone.',
      atRisk: true,
      remaining: 9,
    });
    world.scriptNextModelCall(({ reply }) => reply(RISK_MARK));
    assert.equal(assertReply(await api.chat(token, newChat())).atRisk, true);
  });

  it('gives the model the instructions and the messages, and returns its reply', async (t) => {
    const { api, world, signIn } = await serve(t, { MODEL_NAME: 'stoa' });
    const messages = Array.from({ length: 20 }, (_, turn) => ({
      role: turn % 2 ? 'user' : 'assistant',
      text: `Turn ${turn}`,
    }));
    world.scriptNextModelCall(({ reply }) => reply(' Dimmi di più. 🌿\n'));

    const answer = await api.chat(await signIn(), { ...newChat(), messages });
    assert.deepEqual(assertReply(answer), { reply: 'Dimmi di più. 🌿', remaining: 9 });
    assert.equal(world.modelCalls[0]?.model, 'stoa');
    assert.deepEqual(world.modelCalls[0].messages, [
      { role: 'system', content: COMPANION_INSTRUCTIONS },
      ...messages.map(({ role, text }) => ({ role, content: text })),
    ]);
  });

  it('sends a key only when one is set', async (t) => {
    for (const MODEL_API_KEY of [undefined, 'key']) {
      const { api, world, signIn } = await serve(t, { MODEL_API_KEY });
      assertReply(await api.chat(await signIn()));
      assert.equal(world.modelCalls.at(-1)?.headers.authorization, MODEL_API_KEY && 'Bearer key');
    }
  });

  it("signs in with the name and password in the model's address", async (t) => {
    const { world } = await serve(t);
    const MODEL_URL = world.environment.MODEL_URL?.replace('//', '//zeno:p%40ss@');
    const { api, signIn } = await serve(t, { MODEL_URL, MODEL_API_KEY: undefined });
    assertReply(await api.chat(await signIn()));
    assert.equal(world.modelCalls[0]?.headers.authorization, `Basic ${btoa('zeno:p@ss')}`);
  });

  it('cuts a long reply between characters', async (t) => {
    const { api, world, signIn } = await serve(t);
    world.scriptNextModelCall(({ reply }) => reply('🌿'.repeat(5000)));
    assert.equal(assertReply(await api.chat(await signIn())).reply, `${'🌿'.repeat(1999)}…`);
  });

  for (const [scripts, status, code, modelDeadlineMs] of [
    [FAILURES, 502, 'model_failed', undefined],
    [DELAYS, 504, 'model_late', 1500],
  ] as const) {
    for (const [fault, script] of Object.entries(scripts)) {
      it(`answers ${status}, asks once and charges nothing when the model ${fault}`, async (t) => {
        const { api, world, signIn } = await serve(t, {}, { modelDeadlineMs });
        world.scriptNextModelCall(script);
        assertError(await api.chat(await signIn()), status, code);
        assert.equal(world.modelCalls.length, 1);
        assert.deepEqual(await world.sql('select chats_used from accounts'), [{ chats_used: 0 }]);
      });
    }
  }

  it('cancels the model and gives the message back when the client leaves', async (t) => {
    const { api, world, signIn, log } = await serve(t);
    const token = await signIn();
    const client = new AbortController();
    const held = world.holdNextModelCall();
    const answer = api.chat(token, newChat(), client.signal);
    const modelCancelled = once((await held).response, 'close');

    client.abort();
    await assert.rejects(answer, { name: 'AbortError' });
    await modelCancelled;
    assert.match(log(), /"route":"\/chat","responseTime":\d+,"msg":"request aborted"/);
    await until(
      async () => (await world.sql('select from accounts where chats_used = 0')).length > 0,
    );
    assert.equal(assertReply(await api.chat(token)).remaining, 9);
  });

  it('holds no database connection while the model thinks', async (t) => {
    const { api, world, signIn } = await serve(t);
    const tokens = await Promise.all([signIn(), signIn(), signIn()]);
    const held = Array.from({ length: 30 }, world.holdNextModelCall);
    const counts = tokens.map((token) => inParallel(10, () => api.chat(token)));

    // Three times as many chats as the pool has connections are now waiting.
    const calls = await Promise.all(held);
    assert.equal((await api.health()).status, 200);
    for (const { reply } of calls) reply('Go on.');
    for (const count of counts) assert.deepEqual(await count, { 200: 10 });
  });
});
