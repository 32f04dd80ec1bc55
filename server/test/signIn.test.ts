import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startSmtpSink } from '../../dev/server/smtpSink';
import { generateCode } from '../src/auth/codes';
import { assertError, inParallel, newChat, newEmail, wrongCode } from './support/api';
import { everyRow } from './support/tables';
import { prepareServers } from './support/testServer';

const email = 'reader@hodie.test';

describe('sign-in', () => {
  const serve = prepareServers();

  it('mails a code, and treats spellings of one address as one account', async (t) => {
    const { api, world, signIn } = await serve(t);
    await api.requestCode('  Reader@Hodie.TEST ');
    const { from, to, code } = world.mails[0] ?? assert.fail();
    assert.deepEqual({ from, to }, { from: 'codes@hodie.test', to: email });
    assert.equal((await api.verify('READER@hodie.test\n', code)).status, 200);

    await signIn(email);
    assert.deepEqual(await world.sql('select email from accounts'), [{ email }]);
  });

  it('keeps the leading zeros of a code', () => {
    for (let draw = 0; draw < 1000; draw++) assert.match(generateCode(), /^\d{6}$/);
  });

  it('answers alike for known and unknown addresses, and keeps no unproven one', async (t) => {
    const { api, world, signIn } = await serve(t);
    await signIn(email);
    const stranger = newEmail();
    for (const address of [email, stranger]) {
      const { status, text } = await api.requestCode(address);
      assert.deepEqual({ status, text }, { status: 204, text: '' });
    }
    assert.ok(!(await everyRow(world)).join().includes(stranger));
  });

  it('accepts a code once, even in parallel, and only for its address', async (t) => {
    const { api, obtainCode } = await serve(t);
    const code = await obtainCode(email);
    assertError(await api.verify(newEmail(), code), 401, 'invalid_code');
    assert.deepEqual(await inParallel(10, () => api.verify(email, code)), { 200: 1, 401: 9 });
  });

  for (const [minutes, status] of [
    [9, 200],
    [10, 401],
  ]) {
    it(`answers ${status} to a code that is ${minutes} minutes old`, async (t) => {
      const { api, world, obtainCode } = await serve(t);
      const code = await obtainCode(email);
      await world.sql(
        `update sign_in_codes set expires_at = expires_at - $1::interval`,
        `${minutes} min`,
      );
      assert.equal((await api.verify(email, code)).status, status);
    });
  }

  for (const [tries, status] of [
    [4, 200],
    [5, 401],
  ] as const) {
    it(`answers ${status} to the right code after ${tries} wrong tries`, async (t) => {
      const { api, obtainCode } = await serve(t);
      const code = await obtainCode(email);
      assert.deepEqual(await inParallel(tries, () => api.verify(email, wrongCode(code))), {
        401: tries,
      });
      assert.equal((await api.verify(email, code)).status, status);
      assert.equal((await api.verify(email, await obtainCode(email))).status, 200);
    });
  }

  it('replaces the old code with a new one', async (t) => {
    const { api, obtainCode } = await serve(t);
    const old = await obtainCode(email);
    let fresh = old;
    while (fresh === old) fresh = await obtainCode(email);
    assertError(await api.verify(email, old), 401, 'invalid_code');
    assert.equal((await api.verify(email, fresh)).status, 200);
  });

  it('stores neither code nor token, and keys the hash of the code', async (t) => {
    const { api, world, signIn, obtainCode } = await serve(t);
    const token = await signIn();
    const code = await obtainCode(email);
    assert.doesNotMatch((await everyRow(world)).join(), new RegExp(`${token}|[":]${code}[",}]`));

    const otherKey = await serve(t, { CODE_SECRET: 'x'.repeat(32) });
    assertError(await otherKey.api.verify(email, code), 401, 'invalid_code');
    assert.equal((await api.verify(email, code)).status, 200);
  });

  it('answers 503 when the mail is refused, and keeps the earlier code', async (t) => {
    const { api, world, obtainCode } = await serve(t);
    const refused = newEmail();
    const code = await obtainCode(refused);
    world.refusedAddresses.add(refused);
    assertError(await api.requestCode(refused), 503, 'mail_failed');
    assert.equal((await api.verify(refused, code)).status, 200);
  });

  it('answers 503 while SMTP is down, without using up the address', async (t) => {
    const sink = await startSmtpSink();
    const down = await serve(t, { SMTP_URL: sink.url });
    await sink.stop();
    for (let attempt = 0; attempt < 6; attempt++) {
      assertError(await down.api.requestCode(email), 503, 'mail_failed');
    }
    const up = await serve(t);
    assert.equal((await up.api.requestCode(email)).status, 204);
  });

  it('signs out one device and leaves the other', async (t) => {
    const { api, signIn } = await serve(t);
    const [phone, tablet] = [await signIn(email), await signIn(email)];
    assert.equal((await api.signOut(phone)).status, 204);
    assertError(await api.chat(phone), 401, 'unauthorized');
    assert.equal((await api.chat(tablet)).status, 200);
  });

  it('renews a token that is used, and lets it lapse after 180 days without use', async (t) => {
    const { api, world, signIn } = await serve(t);
    const token = await signIn();
    const passDays = (days: number) =>
      world.sql('update sessions set expires_at = expires_at - make_interval(days => $1)', days);

    await passDays(179);
    assert.equal((await api.chat(token)).status, 200);
    await passDays(179);
    assert.equal((await api.feedback(token)).status, 204);
    await passDays(180);
    for (const call of [api.chat, api.feedback, api.signOut, api.deleteAccount]) {
      assertError(await call(token), 401, 'unauthorized');
    }
  });

  it('refuses a missing, malformed or unknown token', async (t) => {
    const { api } = await serve(t);
    for (const Authorization of ['', 'Bearer', 'Basic abc', 'Bearer unknown']) {
      const options = { headers: { Authorization }, json: newChat() };
      for (const path of ['/chat', '/feedback', '/auth/sign-out']) {
        assertError(await api.call('POST', path, options), 401, 'unauthorized');
      }
      assertError(await api.call('DELETE', '/account', options), 401, 'unauthorized');
    }
  });
});
