import { createStore } from 'zustand/vanilla';

export interface DeletionReport {
  /** `waiting`: it is retried until the server confirms. `stays`: only a new sign-in can delete it. */
  account: 'settled' | 'waiting' | 'stays';
  /** What could not be removed from the device, and what the device said. */
  leftovers: { what: string; cause: string }[];
}

/** What the user has yet to be told. It outlives the stores, which open anew after a deletion. */
export const deletionReports = createStore(() => ({ report: null as DeletionReport | null }));
