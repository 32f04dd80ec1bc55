import { useState } from 'react';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';
import { dayOf } from '../../rules/days';
import { messageOf } from '../../rules/errors';
import { formatDay } from '../../rules/format';
import type { Entitlement } from '../../services/billing';
import { ONLY } from '../../stores/storage/database';

function describe(entitlement: Entitlement | undefined): string {
  if (!entitlement?.active) return 'Free plan';
  if (!entitlement.expiresAt) return 'Hodie Plus';
  return `Hodie Plus, paid until ${formatDay(dayOf(new Date(entitlement.expiresAt)))}`;
}

/** Buying and restoring, with the store's own message when either fails. */
export function usePurchases() {
  const { subscription, notices } = useStores();
  const [failure, setFailure] = useState<string>();

  async function ask(answer: Promise<Entitlement>, ifActive: string, ifNot: string) {
    setFailure(undefined);
    try {
      if ((await answer).active) notices.show(ifActive);
      else setFailure(ifNot);
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  return {
    failure,
    status: useSelect(subscription.entitlement, (view) => describe(view.get(ONLY))),
    buy: useAction((planId: string) =>
      ask(
        subscription.purchase(planId),
        'Welcome to Hodie Plus',
        'The store has not confirmed the purchase yet.',
      ),
    ),
    restore: useAction(() =>
      ask(
        subscription.restore(),
        'Hodie Plus is restored',
        'The store has no active purchase to restore.',
      ),
    ),
  };
}
