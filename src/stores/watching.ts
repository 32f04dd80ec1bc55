export type Stop = () => void;

/** One function that ends several subscriptions. */
export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());
