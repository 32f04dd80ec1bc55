import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertError, assertReply, newChat, newFeedback } from './support/api';
import { everyRow } from './support/tables';
import { prepareServers } from './support/testServer';
import { until } from './support/until';

// The second line looks like a stack frame.
const TEXT = 'Something confided\n    at confided (home)';

describe('privacy', () => {
  const serve = prepareServers();

  it('stores no chat text, reply, message id or zone', async (t) => {
    const { api, world, signIn } = await serve(t);
    const body = newChat(TEXT);
    world.scriptNextModelCall(({ reply }) => reply(TEXT));
    assertReply(await api.chat(await signIn(), body));
    assert.doesNotMatch((await everyRow(world)).join(), new RegExp(`confided|${body.id}|GMT`));
  });

  it('logs no text, address, code or token, even when errors quote them', async (t) => {
    const { api, world, signIn, log } = await serve(t);
    const email = 'confided@hodie.test';
    const token = await signIn(email);
    assertReply(await api.chat(token, newChat(TEXT)));

    world.refusedAddresses.add(email);
    assertError(await api.requestCode(email), 503, 'mail_failed');

    const quoting = JSON.stringify({ error: { message: TEXT, code: TEXT } });
    for (const [status, body] of [
      [400, quoting],
      [200, 'confided'],
    ] as const) {
      world.scriptNextModelCall(({ response }) =>
        response.writeHead(status, { 'Content-Type': 'application/json' }).end(body),
      );
      assertError(await api.chat(token, newChat(TEXT)), 502, 'model_failed');
    }

    await world.sql('alter table feedback add check (text::integer > 0)');
    const failed = await api.feedback(token, newFeedback(TEXT));
    assert.doesNotMatch(assertError(failed, 500, 'internal'), /confided/);

    await api.call('POST', '/chat', { token, body: 'confided' });
    await api.call('GET', `/${email}`);
    await api.call('GET', `/health?token=${token}`);
    await until(() => log().includes('"route":"/health","status":200'));

    const codes = world.mails.map(({ code }) => `(?<!"pid":)\\b${code}\\b`);
    assert.doesNotMatch(
      log(),
      new RegExp(['confided', '127\\.0\\.0\\.1', token, ...codes].join('|')),
    );
    for (const clue of ['"code":"EMESSAGE"', '"type":"SyntaxError"', '"code":"22P02"']) {
      assert.ok(log().includes(clue), `The log lacks ${clue}.`);
    }
  });
});
