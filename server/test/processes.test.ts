import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { siblingUrl } from '../../dev/server/databases';
import { spawnProgram, spawnServer, type ServerProcess } from '../../dev/server/spawn';
import {
  apiAt,
  assertError,
  assertReply,
  inParallel,
  newChat,
  newEmail,
  wrongCode,
} from './support/api';
import { startSurroundings, type Surroundings } from './support/surroundings';
import { until } from './support/until';

const ENTRY = 'server/src/main.ts';

describe('two production processes on one database', () => {
  let world: Surroundings;
  let copies: [ServerProcess, ServerProcess];
  const api = (turn: number) => apiAt(copies[turn % 2 ? 1 : 0].url);

  before(async () => {
    world = await startSurroundings();
    const start = () => spawnServer(ENTRY, world.environment);
    copies = await Promise.all([start(), start()]);
  });
  after(() => Promise.all(copies.map((copy) => copy.stop())).finally(world.stop));

  it('start at once on an empty database, and apply each migration once', async () => {
    const applied = copies.flatMap(
      (copy) => copy.output().match(/(?<=applied migration )\w+/g) ?? [],
    );
    const recorded = await world.sql('select name from migrations order by id');
    assert.notDeepEqual(applied, []);
    assert.deepEqual(
      applied.map((name) => ({ name })),
      recorded,
    );
  });

  it('give 50 parallel chats from one free user exactly 10 replies', async () => {
    const token = await world.signIn(api(0));
    assert.deepEqual(await inParallel(50, (turn) => api(turn).chat(token)), { 200: 10, 429: 40 });
    assert.equal(world.modelCalls.length, 10);
  });

  it('give parallel wrong codes five tries in all', async () => {
    const email = newEmail();
    const code = await world.obtainCode(api(0), email);
    const counts = await inParallel(50, (turn) => api(turn).verify(email, wrongCode(code)));
    assert.deepEqual(counts, { 401: 50 });
    assert.deepEqual(await world.sql('select max(wrong_tries) from sign_in_codes'), [{ max: 5 }]);
    assertError(await api(1).verify(email, code), 401, 'invalid_code');
  });

  it('share the limit on code requests', async () => {
    const email = newEmail();
    assert.deepEqual(await inParallel(12, (turn) => api(turn).requestCode(email)), {
      204: 5,
      429: 7,
    });
  });

  it('have no dev routes', async () => {
    const email = newEmail();
    const options = { token: await world.signIn(api(0), email), json: { paidUntil: null } };
    assertError(await api(0).call('POST', '/dev/plan', options), 404, 'not_found');
    assertError(await api(0).call('GET', `/dev/code?email=${email}`), 404, 'not_found');
  });

  it('are joined by none with a bad setting, which says so in one line', async () => {
    const faults = {
      CODE_SECRET: '',
      DATABASE_URL: siblingUrl(world.environment.DATABASE_URL, 'hodie_test_missing'),
      PORT: new URL(copies[0].url).port,
    };
    for (const [name, value] of Object.entries(faults)) {
      const program = spawnProgram(ENTRY, { ...world.environment, [name]: value });
      assert.equal(await program.exitCode, 1);
      assert.match(program.output(), new RegExp(`^${name} .+\n$`));
    }
  });

  it('finish a chat in flight on SIGTERM, and take no new call', async () => {
    const held = world.holdNextModelCall();
    const waiting = api(0).chat(await world.signIn(api(0)));
    const { reply } = await held;

    const stopped = copies[0].stop();
    await until(() =>
      api(0)
        .health()
        .then(
          () => false,
          () => true,
        ),
    );
    reply('Before I go.');
    assert.equal(assertReply(await waiting).reply, 'Before I go.');
    await stopped;
  });

  it('give back a message whose client leaves after SIGTERM', async () => {
    const email = newEmail();
    const client = new AbortController();
    const held = world.holdNextModelCall();
    const waiting = api(1).chat(await world.signIn(api(1), email), newChat(), client.signal);
    await held;

    const stopped = copies[1].stop();
    await copies[1].printed(/stopping/);
    client.abort();
    await assert.rejects(waiting, { name: 'AbortError' });
    await stopped;
    const counts = await world.sql('select chats_used from accounts where email = $1', email);
    assert.deepEqual(counts, [{ chats_used: 0 }]);
  });
});
