import { z } from 'zod/v3';
import { allows, type Wish } from '../rules/limits';
import { instantSchema } from '../rules/time';
import type { Entitlement } from '../services/billing';
import type { Core } from './core';
import type { CollectionView } from './storage/collection';
import { ONLY } from './storage/database';
import { stopAll } from './watching';

const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.string()),
  checkedAt: z.string(),
  updatedAt: instantSchema,
});

export const selectPaid = (view: CollectionView<Entitlement>) => view.get(ONLY)?.active ?? false;

export function createSubscription({
  services: { billing, lifecycle },
  database,
  calendar,
  activity,
}: Core) {
  const entitlement = database.single('entitlement', entitlementSchema);
  const isPaid = () => selectPaid(entitlement.getState());
  let answers = 0;

  async function accept(answer: Entitlement) {
    answers++;
    if (answer.active || entitlement.getState().get(ONLY)) await entitlement.put(answer);
    return answer;
  }

  function refresh() {
    const answersBefore = answers;
    billing
      .getEntitlement()
      .then(
        // A slow answer must not undo a purchase that was made meanwhile.
        async (answer) => answers === answersBefore && accept(answer),
        // The last known entitlement stays in force.
        () => isPaid() && activity.log('store_unreachable'),
      )
      .catch(activity.report);
  }

  return {
    entitlement,
    isPaid,
    allows: (wish: Wish) => allows(isPaid(), wish),
    restore: async () => accept(await billing.restore()),

    async purchase(planId: string) {
      try {
        const answer = await accept(await billing.purchase(planId));
        activity.log('purchase_finished');
        return answer;
      } catch (error) {
        activity.log('purchase_failed');
        throw error;
      }
    },

    watch() {
      refresh();
      return stopAll(
        billing.onChange(refresh),
        lifecycle.onReturn(refresh),
        calendar.subscribe(refresh),
      );
    },
  };
}

export type Subscription = ReturnType<typeof createSubscription>;
