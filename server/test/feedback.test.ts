import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ACTIVITY_LOG_LIMIT, CRASH_FRAME_LIMIT } from '../../contract/activity';
import { FEEDBACK_PER_DAY } from '../../contract/api';
import { assertError, inParallel, newFeedback, retryAfterHours } from './support/api';
import { prepareServers } from './support/testServer';

const STORED = 'select id, text, rating, log from feedback';

describe('feedback', () => {
  const serve = prepareServers();

  it('is stored once, however often its id is sent', async (t) => {
    const { api, world, signIn } = await serve(t);
    const token = await signIn();
    const feedback = newFeedback();
    assert.deepEqual(await inParallel(5, () => api.feedback(token, feedback)), { 204: 5 });
    assert.equal((await api.feedback(token, { ...feedback, text: 'Changed.' })).status, 204);
    assert.deepEqual(await world.sql(STORED), [{ ...feedback, log: null }]);
  });

  it('is limited for each account, also in parallel, until a day has passed', async (t) => {
    const { api, world, signIn } = await serve(t);
    const token = await signIn();
    const [first, refused] = [newFeedback(), newFeedback()];
    await api.feedback(token, first);
    assert.deepEqual(await inParallel(FEEDBACK_PER_DAY + 9, () => api.feedback(token)), {
      204: FEEDBACK_PER_DAY - 1,
      429: 10,
    });

    const answer = await api.feedback(token, refused);
    assertError(answer, 429, 'too_much_feedback');
    assert.equal(retryAfterHours(answer), 24);
    assert.equal((await api.feedback(token, first)).status, 204);
    assert.equal((await api.feedback(await signIn())).status, 204);

    await world.sql("update feedback set received_at = received_at - interval '24 hours'");
    assert.equal((await api.feedback(token, refused)).status, 204);
    assert.equal((await world.sql(STORED)).length, FEEDBACK_PER_DAY + 2);
  });

  it('keeps the longest text with a rating and the largest activity log', async (t) => {
    const { api, world, signIn } = await serve(t);
    const crash = {
      kind: 'crash',
      at: new Date().toISOString(),
      errorType: 'ReferenceError',
      frames: Array(CRASH_FRAME_LIMIT).fill({ line: 123_456, column: 1_234_567 }),
    };
    const log = Array(ACTIVITY_LOG_LIMIT).fill(crash);
    const feedback = { ...newFeedback('静'.repeat(2000)), rating: 5, log };
    assert.equal((await api.feedback(await signIn(), feedback)).status, 204);
    assert.deepEqual(await world.sql(STORED), [feedback]);
  });
});
