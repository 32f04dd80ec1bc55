export interface Plan {
  id: string;
  title: string;
  /** As the store writes it, with its currency. */
  price: string;
  period: 'month' | 'year';
}

export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: string | null;
  checkedAt: string;
}

/** A call that fails throws an error whose message is the store's, for the paywall to show. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** The store has news: a renewal, an expiry or a refund. */
  onChange(listener: () => void): () => void;
}

const refuse = () => Promise.reject(new Error("Purchases aren't available in this build."));

/** No billing vendor is chosen, so this answers as a store without products would. */
export const billing: Billing = {
  getPlans: refuse,
  purchase: refuse,
  restore: refuse,
  getEntitlement: refuse,
  onChange: () => () => {},
};
