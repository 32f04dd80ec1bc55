/** A logistic regression. Its numbers are log-odds in tenths, with the bias in the threshold. */
export interface Model {
  threshold: number;
  /** Each weight, with the features that have it between spaces. */
  weights: Record<string, string>;
}

/** Counted into every window, so that the words of a very short one aren't magnified. */
const PADDING = 20;

/** What a window's sum is divided by, so that many faint signs don't outweigh one strong one. */
export const lengthOf = (features: readonly unknown[]) => Math.sqrt(features.length + PADDING);

/** Makes a function that gives the score of a message's most worrying window. */
export function scorer(model: Pick<Model, 'weights'>): (windows: string[][]) => number {
  const weights = new Map<string, number>();
  for (const [weight, features] of Object.entries(model.weights)) {
    for (const feature of features.split(' ')) weights.set(feature, Number(weight));
  }
  const score = (features: string[]) =>
    features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0) / lengthOf(features);
  return (windows) => Math.max(...windows.map(score));
}
