import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertError, assertReply, newChat, newFeedback } from './support/api';
import { prepareServers } from './support/testServer';

const email = 'reader@hodie.test';
const turn = { role: 'user', text: 'Hello.' };
const event = { kind: 'event', at: '2026-01-10T12:00:00Z', name: 'app_opened' };

const BAD_FIELDS: Record<string, [field: string, json: unknown][]> = {
  '/auth/request-code': [
    ['body', []],
    ['email', {}],
    ['email', { email: [email] }],
    ['email', { email: 'zeno' }],
    ['email', { email: `${email}, other@hodie.test` }],
    ['email', { email: `${email}\r\nBcc: other@hodie.test` }],
    ['email', { email: `\0${email}` }],
    ['email', { email: `\ud800${email}` }],
    ['email', { email: 'z'.repeat(250) + email }],
  ],
  '/auth/verify': [
    ['code', { email, code: 123456 }],
    ['code', { email, code: '12345' }],
    ['code', { email, code: '12345\0' }],
  ],
  '/chat': [
    ['id', { ...newChat(), id: '1' }],
    ['messages', { ...newChat(), messages: [] }],
    ['messages', { ...newChat(), messages: Array(21).fill(turn) }],
    ['messages', { ...newChat(), messages: Array(300_000).fill({}) }],
    ['messages.0.role', { ...newChat(), messages: [{ ...turn, role: 'system' }] }],
    ['messages.0.text', newChat(' ')],
    ['messages.0.text', newChat('a'.repeat(4001))],
    ['timeZone', { ...newChat(), timeZone: null }],
  ],
  '/feedback': [
    ['id', { ...newFeedback(), id: '\0' }],
    ['text', newFeedback('')],
    ['text', newFeedback('a'.repeat(2001))],
    ['rating', { ...newFeedback(), rating: 6 }],
    ['rating', { ...newFeedback(), rating: 1.5 }],
    ['log', { ...newFeedback(), log: Array(201).fill(event) }],
    ['log.0', { ...newFeedback(), log: [{ ...event, note: 'Dear diary' }] }],
    ['log.0.name', { ...newFeedback(), log: [{ ...event, name: 'Dear diary' }] }],
  ],
};

describe('requests', () => {
  const serve = prepareServers();

  for (const [path, cases] of Object.entries(BAD_FIELDS)) {
    it(`to ${path} are refused with the name of the bad field`, async (t) => {
      const { api, signIn } = await serve(t);
      const token = await signIn();
      for (const [field, json] of cases) {
        const answer = await api.call('POST', path, { token, json });
        assert.equal(assertError(answer, 400, 'invalid_request').split(':')[0], field);
      }
    });
  }

  it('are refused with the cause when the body cannot be read', async (t) => {
    const { api } = await serve(t);
    for (const [status, cause, body, headers] of [
      [400, /JSON/, '{"email":', {}],
      [400, /JSON/, 'null', {}],
      [400, /application\/json/, '{}', { 'Content-Type': 'text/plain' }],
      [400, /header/, '{}', { 'Content-Encoding': 'gzip' }],
      [415, /charset/, '{}', { 'Content-Type': 'application/json; charset=koi8-r' }],
    ] as const) {
      const answer = await api.call('POST', '/auth/verify', { body, headers });
      assert.match(assertError(answer, status, 'invalid_request'), cause);
    }
  });

  it('are refused for an unknown time zone', async (t) => {
    const { api, signIn } = await serve(t);
    const token = await signIn();
    for (const timeZone of ['Mars/Olympus', 'UTC\0', '\ud800']) {
      assertError(await api.chat(token, { ...newChat(), timeZone }), 400, 'unknown_time_zone');
    }
  });

  it('may hold the longest chat in its longest spelling, and get 413 beyond 1 MB', async (t) => {
    const { api, signIn } = await serve(t);
    const token = await signIn();
    const messages = Array(20).fill({ ...turn, text: '🌿'.repeat(4000) });
    const body = JSON.stringify({ ...newChat(), messages }).replaceAll('🌿', '\\ud83c\\udf3f');
    assertReply(await api.call('POST', '/chat', { token, body }));
    assertError(await api.chat(token, newChat('a'.repeat(1_100_000))), 413, 'too_large');
  });

  it('may hold NUL and lone surrogates, which are replaced', async (t) => {
    const { api, world, signIn } = await serve(t);
    const token = await signIn();
    const [broken, mended] = ['a\0b\ud800c\udc00🌿', 'a\uFFFDb\uFFFDc\uFFFD🌿'];

    assert.equal((await api.feedback(token, newFeedback(broken))).status, 204);
    assert.deepEqual(await world.sql('select text from feedback'), [{ text: mended }]);

    world.scriptNextModelCall(({ reply }) => reply(broken));
    assert.equal(assertReply(await api.chat(token, newChat(broken))).reply, mended);
    assert.equal(world.modelCalls[0]?.messages[1]?.content, mended);
  });

  it('from a web page are allowed only for the named origins', async (t) => {
    const Origin = 'https://app.hodie.test';
    async function allowedOrigin(WEB_ORIGINS?: string) {
      const { api } = await serve(t, { WEB_ORIGINS });
      const { headers } = await api.call('OPTIONS', '/chat', { headers: { Origin } });
      return headers.get('Access-Control-Allow-Origin');
    }
    assert.equal(await allowedOrigin(), null);
    assert.equal(await allowedOrigin('https://hodie.test'), null);
    assert.equal(await allowedOrigin(`https://hodie.test, ${Origin}`), Origin);
  });
});
