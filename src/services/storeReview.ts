import { isAvailableAsync, requestReview } from 'expo-store-review';

export interface StoreReview {
  /** The store decides whether its prompt appears. A browser has none. */
  request(): Promise<void>;
}

export const storeReview: StoreReview = {
  async request() {
    if (await isAvailableAsync()) await requestReview();
  },
};
