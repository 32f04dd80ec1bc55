import { randomUUID } from 'node:crypto';
import { openTestAccount, settle } from '../../test/testAccount';
import { ApiError } from '../services/apiError';
import { createFeedback, queuedIn } from './feedback';

async function open() {
  const app = await openTestAccount((core, account) => ({
    feedback: createFeedback(core, account),
  }));
  await app.signIn();
  return app;
}

const note = (text) => ({ id: randomUUID(), text, rating: null });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('several reasons to send at once send it once', async () => {
  const app = await open();
  app.setOnline(false);
  await app.feedback.queue(note('Thanks'));
  await settle();
  expect(app.api.sendFeedback).not.toHaveBeenCalled();
  app.setOnline(true);
  app.returnToApp();
  await app.signIn();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(app.api.sendFeedback).toHaveBeenCalledTimes(1);
});

test('after a lost answer it goes again under the same id, and holds up no other', async () => {
  const app = await open();
  const [first, second] = [note('First'), note('Second')];
  app.setOnline(false);
  await app.feedback.queue(first);
  await app.feedback.queue(second);
  await settle();
  app.api.sendFeedback.mockRejectedValueOnce(new ApiError('late'));
  app.setOnline(true);
  await settle();
  expect(queuedIn(app.feedback.outbox.getState())).toMatchObject([first]);
  await jest.advanceTimersByTimeAsync(5000);
  expect(app.api.sendFeedback.mock.calls.map(([, body]) => body)).toEqual([first, second, first]);
});

test("over the server's limit it waits in the queue, and goes when there is room", async () => {
  const app = await open();
  const late = note('One more thing');
  app.api.sendFeedback.mockRejectedValue(new ApiError('too_much_feedback'));
  await app.feedback.queue(late);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(queuedIn(app.feedback.outbox.getState())).toMatchObject([late]);
  expect(app.account.getState().status).toBe('signedIn');
  expect(app.account.connection.getState().reachable).toBe(true);

  app.api.sendFeedback.mockResolvedValue();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(app.feedback.outbox.getState().all()).toMatchObject([{ ...late, status: 'sent' }]);
});

test("the store's review prompt follows any rating, but not the report of a reply", async () => {
  const app = await open();
  await app.feedback.queue(note('This reply was unkind'), { reporting: true });
  expect(app.services.storeReview.request).not.toHaveBeenCalled();
  for (const rating of [null, 1, 5]) await app.feedback.queue({ ...note('Words'), rating });
  expect(app.services.storeReview.request).toHaveBeenCalledTimes(3);
});
