import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { verifyAnswerSchema } from '../../contract/api';
import {
  createTemporaryDatabase,
  devDatabaseUrl,
  queryOnce,
  siblingUrl,
} from '../../dev/server/databases';
import { startScriptedModel } from '../../dev/server/scriptedModel';
import { spawnProgram, spawnServer, spawnTemporaryStack } from '../../dev/server/spawn';
import { apiAt, assertError, assertReply, inParallel, type Api } from './support/api';

const ENTRY = 'dev/server/main.ts';
const EMAIL = 'reader@hodie.test';
const CODE_PATH = `/dev/code?email=${EMAIL}`;

async function signIn(api: Api) {
  await api.requestCode(EMAIL);
  const { code } = JSON.parse((await api.call('GET', CODE_PATH)).text) as { code: string };
  const { token } = verifyAnswerSchema.parse(JSON.parse((await api.verify(EMAIL, code)).text));
  return { code, token };
}

describe('the development entry', () => {
  it('creates its database, prints codes, allows the app, and uses a named model', async (t) => {
    const database = await createTemporaryDatabase();
    await database.drop();
    const model = await startScriptedModel((call) => call.reply(`I am ${call.model}.`));
    t.after(model.stop);
    const environment = { DATABASE_URL: database.url, MODEL_URL: model.url, MODEL_NAME: 'stoa' };
    const server = await spawnServer(ENTRY, environment);
    t.after(() => server.stop().finally(database.drop));

    const api = apiAt(server.url);
    const { code, token } = await signIn(api);
    await server.printed(new RegExp(`${EMAIL}: ${code}`));
    assert.equal(assertReply(await api.chat(token)).reply, 'I am stoa.');

    const Origin = 'http://localhost:8081';
    const { headers } = await api.call('GET', '/health', { headers: { Origin } });
    assert.equal(headers.get('Access-Control-Allow-Origin'), Origin);
  });

  it('says in one line that PostgreSQL is not there, and ends without failing', async () => {
    // A folder that holds no socket.
    const DATABASE_URL = `postgres://hodie@localhost/hodie?host=${encodeURIComponent(__dirname)}`;
    const program = spawnProgram(ENTRY, { DATABASE_URL });
    assert.equal(await program.exitCode, 0);
    assert.match(program.output(), /^PostgreSQL is not available.+\n$/);
  });
});

describe('the temporary stack', () => {
  it('signs in, chats to the limit, buys the plan, and drops its database', async (t) => {
    const stack = await spawnTemporaryStack();
    t.after(stack.stop);
    const api = apiAt(stack.url);
    assertError(await api.call('GET', CODE_PATH), 404, 'not_found');
    const { token } = await signIn(api);
    const setPlan = (paidUntil: string | null) =>
      api.call('POST', '/dev/plan', { token, json: { paidUntil } });

    assert.match(assertReply(await api.chat(token)).reply, /scripted/);
    assert.deepEqual(await inParallel(10, () => api.chat(token)), { 200: 9, 429: 1 });
    assert.equal((await setPlan('2999-01-01T00:00:00.000Z')).status, 204);
    assert.equal(assertReply(await api.chat(token)).remaining, null);
    await setPlan(null);
    assertError(await api.chat(token), 429, 'daily_limit');

    const catalog = siblingUrl(devDatabaseUrl(), 'postgres');
    const [name] = await stack.printed(/hodie_test_\w+/);
    const find = () => queryOnce(catalog, 'select from pg_database where datname = $1', [name]);
    assert.equal((await find()).length, 1);
    await stack.stop();
    assert.equal((await find()).length, 0);
  });
});
