import { createStore } from 'zustand/vanilla';
import { addMonths, dayOf, noonOf } from '../../src/rules/days';
import { nowInstant } from '../../src/rules/time';
import type { Billing, Plan } from '../../src/services/billing';
import type { DevSetup } from '../setup';

const YEARLY: Plan = { id: 'plus-yearly', title: 'Yearly', price: '$29.99', period: 'year' };
const MONTHLY: Plan = { id: 'plus-monthly', title: 'Monthly', price: '$3.99', period: 'month' };

const bought = (productId: string) => ({
  active: true,
  productId: productId as string | null,
  expiresAt: noonOf(
    addMonths(dayOf(new Date()), productId === YEARLY.id ? 12 : 1),
  ).toISOString() as string | null,
});

export function createFakeBilling({ paid = false, storeUnreachable = false }: DevSetup = {}) {
  const state = createStore(() => ({
    owned: paid ? bought(YEARLY.id) : { active: false, productId: null, expiresAt: null },
    declines: false,
    unreachable: storeUnreachable,
  }));

  function reach() {
    if (state.getState().unreachable) throw new Error('The store could not be reached.');
    return state.getState();
  }

  const getEntitlement = async () => ({ ...reach().owned, checkedAt: nowInstant() });

  const billing: Billing = {
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      reach();
      return [YEARLY, MONTHLY];
    },
    async purchase(planId) {
      if (reach().declines) throw new Error('Your payment method was declined.');
      state.setState({ owned: bought(planId) });
      return getEntitlement();
    },
    onChange: (listener) => state.subscribe((now, was) => now.owned !== was.owned && listener()),
  };

  return {
    ...billing,
    state,
    expire: () =>
      state.setState(({ owned }) => ({
        owned: { ...owned, active: false, expiresAt: nowInstant() },
      })),
  };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;
