import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { hashToken } from '../src/hashes';
import { assertError, inParallel, newEmail } from './support/api';
import type { Surroundings } from './support/surroundings';
import { everyRow } from './support/tables';
import { prepareServers } from './support/testServer';

/** A client's counter is shared by everyone at its address, and belongs to no account. */
async function rowsAboutUsers(world: Surroundings): Promise<string[]> {
  return (await everyRow(world)).filter((row) => !row.includes('"client-hour:'));
}

const receiptOf = (token: string) => `deletion_receipts {"token_hash":"${hashToken(token)}"}`;

describe('deleting an account', () => {
  const serve = prepareServers();

  it("leaves only the token's bare hash, and other users as they were", async (t) => {
    const { api, world, signIn, obtainCode } = await serve(t);
    async function beActive(email: string) {
      const token = await signIn(email);
      await Promise.all([api.chat(token), api.feedback(token), obtainCode(email)]);
      return token;
    }
    await beActive(newEmail());
    const others = await rowsAboutUsers(world);

    const email = newEmail();
    const [phone, tablet] = [await beActive(email), await beActive(email)];
    assert.equal((await api.deleteAccount(phone)).status, 204);

    assert.deepEqual(await rowsAboutUsers(world), [...others, receiptOf(phone)].sort());
    assertError(await api.chat(phone), 401, 'unauthorized');
    assertError(await api.chat(tablet), 401, 'unauthorized');
  });

  it('confirms a repeat, which spares a new account at the same address', async (t) => {
    const { api, signIn } = await serve(t);
    const email = newEmail();
    const old = await signIn(email);
    assert.deepEqual(await inParallel(5, () => api.deleteAccount(old)), { 204: 5 });

    const fresh = await signIn(email);
    assert.equal((await api.deleteAccount(old)).status, 204);
    assert.equal((await api.chat(fresh)).status, 200);
  });

  it('leaves nothing of calls that race it, and fails none of them', async (t) => {
    const { api, world, signIn } = await serve(t);
    const token = await signIn();
    const held = world.holdNextModelCall();
    const waiting = api.chat(token);
    const { response } = await held;

    const counts = await inParallel(21, (index) => {
      if (index === 5) return api.deleteAccount(token);
      return index % 2 ? api.chat(token) : api.feedback(token);
    });
    response.destroy();
    assertError(await waiting, 502, 'model_failed');

    assert.doesNotMatch(Object.keys(counts).join(), /5\d\d/);
    assert.deepEqual(await rowsAboutUsers(world), [receiptOf(token)]);
  });
});
