// SLOT
export type StoreReview = object;
export const storeReview: StoreReview = {};
