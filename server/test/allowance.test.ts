import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';
import { nextMidnight } from '../src/chat/midnight';
import {
  assertError,
  assertReply,
  inParallel,
  newChat,
  newEmail,
  retryAfterHours,
  zoneAtHour,
} from './support/api';
import { prepareServers } from './support/testServer';

describe('the daily allowance', () => {
  const serve = prepareServers();

  async function serveUser(t: TestContext) {
    const { api, world, signIn } = await serve(t);
    const token = await signIn();
    const chat = (body?: unknown) => api.chat(token, body);
    return {
      world,
      chat,
      remainingAfter: async (body?: unknown) => assertReply(await chat(body)).remaining,
      dayEnd: async () => (await world.sql('select * from accounts'))[0]?.chat_day_ends_at as Date,
      passMidnight: () =>
        world.sql(`update accounts set chat_day_ends_at = now();
                   update chat_attempts set charged_day_ends_at = now()`),
      /** Starts a chat, and returns a function that makes its model call fail. */
      async startDoomed(body?: unknown) {
        const held = world.holdNextModelCall();
        const answer = chat(body);
        const { response } = await held;
        return async () => {
          response.writeHead(500).end();
          assertError(await answer, 502, 'model_failed');
        };
      },
    };
  }

  it('counts down from ten, then refuses until the day ends without asking the model', async (t) => {
    const { world, chat, remainingAfter, passMidnight } = await serveUser(t);
    for (let left = 9; left >= 0; left--) assert.equal(await remainingAfter(), left);

    await world.sql("update accounts set chat_day_ends_at = now() + interval '7 hours'");
    const refusal = await chat();
    assertError(refusal, 429, 'daily_limit');
    assert.equal(retryAfterHours(refusal), 7);
    assert.equal(world.modelCalls.length, 10);

    await passMidnight();
    assert.equal(await remainingAfter(), 9);
  });

  it('belongs to the account, not the device', async (t) => {
    const { api, signIn } = await serve(t);
    const email = newEmail();
    assert.equal(assertReply(await api.chat(await signIn(email))).remaining, 9);
    assert.equal(assertReply(await api.chat(await signIn(email))).remaining, 8);
    assert.equal(assertReply(await api.chat(await signIn())).remaining, 9);
  });

  it("ends at the midnight of the day's first message, whatever zone follows", async (t) => {
    const { chat, remainingAfter, dayEnd } = await serveUser(t);
    const first = newChat();
    await chat(first);
    assert.equal(await remainingAfter({ ...newChat(), timeZone: zoneAtHour(23) }), 8);
    assert.equal(await remainingAfter({ ...newChat(), timeZone: zoneAtHour(0) }), 7);
    assert.deepEqual(await dayEnd(), nextMidnight(first.timeZone, Date.now()));
  });

  it('cannot be renewed early by starting a day where it is nearly over', async (t) => {
    const { chat, dayEnd, passMidnight } = await serveUser(t);
    await passMidnight();
    const lastEnd = await dayEnd();
    await chat({ ...newChat(), timeZone: zoneAtHour(23) });
    assert.equal(((await dayEnd()).getTime() - lastEnd.getTime()) / 3_600_000, 23);
  });

  it('gives two retries free, and charges for each after them', async (t) => {
    const { remainingAfter } = await serveUser(t);
    const body = newChat();
    for (const left of [9, 9, 9, 8, 7]) assert.equal(await remainingAfter(body), left);
  });

  it('charges for a known id with other text', async (t) => {
    const { chat, remainingAfter } = await serveUser(t);
    const body = newChat();
    await chat(body);
    assert.equal(await remainingAfter({ ...newChat('Something else.'), id: body.id }), 8);
  });

  it('lets the last message be retried twice at the limit, also in parallel', async (t) => {
    const { chat } = await serveUser(t);
    await inParallel(9, () => chat());
    const last = newChat();
    assert.deepEqual(await inParallel(10, () => chat(last)), { 200: 3, 429: 7 });
  });

  it('keeps a retry free across midnight', async (t) => {
    const { chat, remainingAfter, passMidnight } = await serveUser(t);
    const body = newChat();
    await chat(body);
    await passMidnight();
    assert.equal(await remainingAfter(body), 10);
  });

  it('charges once for a message that fails often, before and after its reply', async (t) => {
    const { remainingAfter, startDoomed } = await serveUser(t);
    const body = newChat();
    const failOnce = () => startDoomed(body).then((fail) => fail());
    for (let attempt = 0; attempt < 4; attempt++) await failOnce();
    assert.equal(await remainingAfter(body), 9);
    await failOnce();
    assert.equal(await remainingAfter(), 8);
  });

  it('keeps the charge when a first attempt fails after its retry was answered', async (t) => {
    const { remainingAfter, startDoomed } = await serveUser(t);
    const body = newChat();
    const failFirst = await startDoomed(body);
    assert.equal(await remainingAfter(body), 9);
    await failFirst();
    assert.equal(await remainingAfter(), 8);
  });

  it("does not credit yesterday's failure to today", async (t) => {
    const { remainingAfter, startDoomed, passMidnight } = await serveUser(t);
    const failYesterdays = await startDoomed();
    await passMidnight();
    assert.equal(await remainingAfter(), 9);
    await failYesterdays();
    assert.equal(await remainingAfter(), 8);
  });

  it("is lifted by the account's paid_until, and never by the client's word", async (t) => {
    const { world, chat, remainingAfter } = await serveUser(t);
    await inParallel(10, () => chat());
    assertError(await chat({ ...newChat(), paid: true }), 429, 'daily_limit');

    await world.sql("update accounts set paid_until = now() + interval '1 day'");
    assert.equal(await remainingAfter(), null);

    await world.sql('update accounts set paid_until = now()');
    assertError(await chat(), 429, 'daily_limit');
  });
});
