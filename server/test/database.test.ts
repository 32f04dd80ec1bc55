import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { Client } from 'pg';
import { administer } from '../../dev/server/databases';
import { assertError, assertReply, newEmail } from './support/api';
import { everyRow } from './support/tables';
import { prepareServers } from './support/testServer';
import { until } from './support/until';

const OTHER_CONNECTIONS = `pg_stat_activity where datname = current_database()
  and backend_type = 'client backend' and pid <> pg_backend_pid()`;
const CUT_OTHERS = `select pg_terminate_backend(pid, 10000) from ${OTHER_CONNECTIONS}`;

async function withConnection(url: string, run: (client: Client) => Promise<void>) {
  const client = new Client(url);
  await client.connect();
  await run(client).finally(() => client.end());
}

describe('the database', () => {
  const serve = prepareServers();

  it('may go away, which gives 503s, and come back', async (t) => {
    const { api, world, signIn } = await serve(t);
    const url = world.environment.DATABASE_URL;
    const allowConnections = (allow: boolean) =>
      administer(url, (name) => `alter database ${name} allow_connections ${allow}`);
    const token = await signIn();
    const held = world.holdNextModelCall();
    const waiting = api.chat(token);
    const { reply } = await held;

    await withConnection(url, async (client) => {
      await allowConnections(false);
      await client.query(CUT_OTHERS);
    });
    reply('Still here.');
    const answers = await Promise.all([
      api.health(),
      api.requestCode(newEmail()),
      api.verify(newEmail(), '123456'),
      api.chat(token),
      api.feedback(token),
      api.signOut(token),
      api.deleteAccount(token),
    ]);
    assert.equal(assertReply(await waiting).reply, 'Still here.');
    await allowConnections(true);

    for (const answer of answers) assertError(answer, 503, 'unavailable');
    assert.equal((await api.health()).status, 200);
    assert.equal(assertReply(await api.chat(token)).remaining, 8);
  });

  it('may cut a query short, which costs no message', async (t) => {
    const { api, world, signIn } = await serve(t);
    const token = await signIn();
    await withConnection(world.environment.DATABASE_URL, async (client) => {
      await client.query('begin; select from accounts for update');
      const blocked = api.chat(token);
      await until(
        async () => (await world.sql(`${CUT_OTHERS} and wait_event_type = 'Lock'`)).length > 0,
      );
      assertError(await blocked, 503, 'unavailable');
    });
    assert.equal(assertReply(await api.chat(token)).remaining, 9);
  });

  it('is swept of expired rows, and of no others', async (t) => {
    const { api, world, signIn } = await serve(t);
    await api.chat(await signIn());
    await world.sql(`update sign_in_codes set expires_at = now();
                     update sessions set expires_at = now();
                     update code_request_counters set expire = 0;
                     update chat_attempts set charged_day_ends_at = now() - interval '2 days'`);
    const expired = (await everyRow(world)).filter((row) => !row.startsWith('accounts'));
    await api.chat(await signIn());
    const live = (await everyRow(world)).filter((row) => !expired.includes(row));

    await serve(t);
    await until(async () => (await everyRow(world)).every((row) => !expired.includes(row)));
    assert.deepEqual(await everyRow(world), live);
  });
});
