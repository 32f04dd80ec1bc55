import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { clientNetwork } from '../src/auth/clientNetwork';
import { assertError, inParallel, newEmail, retryAfterHours } from './support/api';
import { everyRow } from './support/tables';
import { prepareServers } from './support/testServer';

const forwardedFor = (host: number) => ({ 'X-Forwarded-For': `127.0.1.${host}` });

describe('limits on code requests', () => {
  const serve = prepareServers();

  it('allows an address 5 an hour and 20 a day', async (t) => {
    const { api, world } = await serve(t);
    const email = newEmail();
    const passHours = (hours: number) =>
      world.sql('update code_request_counters set expire = expire - $1', hours * 3_600_000);

    for (let hour = 0; hour < 4; hour++) {
      assert.deepEqual(await inParallel(8, () => api.requestCode(email)), { 204: 5, 429: 3 });
      assert.equal(retryAfterHours(await api.requestCode(email.toUpperCase())), 1);
      await passHours(1);
    }
    const refusal = await api.requestCode(email);
    assertError(refusal, 429, 'too_many_codes');
    assert.equal(retryAfterHours(refusal), 20);
    assert.equal(world.mails.length, 20);

    await passHours(20);
    assert.equal((await api.requestCode(email)).status, 204);
  });

  it('allows a client 60 an hour, whoever it claims to forward for', async (t) => {
    const { api } = await serve(t);
    const counts = await inParallel(62, (host) => api.requestCode(newEmail(), forwardedFor(host)));
    assert.deepEqual(counts, { 204: 60, 429: 2 });
  });

  it('tells clients apart behind a trusted proxy, and stores no address', async (t) => {
    const { api, world } = await serve(t, { TRUST_PROXY: '1' });
    await inParallel(60, () => api.requestCode('busy@hodie.test', forwardedFor(1)));
    assertError(await api.requestCode(newEmail(), forwardedFor(1)), 429, 'too_many_codes');
    assert.equal((await api.requestCode(newEmail(), forwardedFor(2))).status, 204);
    assert.doesNotMatch((await everyRow(world)).join(), /127\.0\.|hodie\.test/);
  });

  it('counts an IPv6 /64 as one client', () => {
    assert.equal(clientNetwork('2001:db8::1'), clientNetwork('2001:0DB8:0:0:a:b:c:d'));
    assert.notEqual(clientNetwork('2001:db8::1'), clientNetwork('2001:db8::1:a:b:c:d'));
    assert.equal(clientNetwork('::ffff:192.0.2.1'), '192.0.2.1');
  });
});
