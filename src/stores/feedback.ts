import { z } from 'zod/v3';
import { feedbackBodySchema, type FeedbackBody } from '../../contract/api';
import { instantSchema, nowInstant } from '../rules/time';
import { selectSignedIn, type Account } from './account';
import type { Core } from './core';
import { createErrand } from './errand';
import type { CollectionView } from './storage/collection';
import { stopAll } from './watching';

const feedbackSchema = feedbackBodySchema.extend({
  status: z.enum(['queued', 'sent']),
  sentAt: z.nullable(instantSchema),
  updatedAt: instantSchema,
});

type StoredFeedback = z.infer<typeof feedbackSchema>;

export const queuedIn = (view: CollectionView<StoredFeedback>) =>
  view.all().filter(({ status }) => status === 'queued');

export function createFeedback(core: Core, account: Account) {
  const outbox = core.database.collection({
    name: 'feedback',
    schema: feedbackSchema,
    keyOf: (feedback) => feedback.id,
  });

  // The server stores an id once, so trying again after a lost answer makes no second copy.
  async function deliver({ id, text, rating, log }: StoredFeedback) {
    await account.call((api, token) => api.sendFeedback(token, { id, text, rating, log }));
    core.activity.log('feedback_sent');
    await outbox.put({ id, text, rating, status: 'sent', sentAt: nowInstant() });
  }

  const errand = createErrand(core, account.connection, async () => {
    if (!selectSignedIn(account.getState())) return;
    // One that is refused holds up no other.
    const results = await Promise.allSettled(queuedIn(outbox.getState()).map(deliver));
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  });

  return {
    outbox,

    /** Resolves once it is in the queue. It is sent as soon as the user is signed in and online. */
    async queue(body: FeedbackBody, { reporting = false } = {}) {
      const outcome = await outbox.put({ ...body, status: 'queued', sentAt: null });
      void errand.run();
      // The stores forbid asking only those who are pleased, so the rating plays no part.
      if (!reporting) core.services.storeReview.request().catch(core.activity.logCrash);
      return outcome;
    },

    watch: () => stopAll(errand.watch(), account.subscribe(errand.run)),
  };
}
