import { lengthOf, type Model } from '../../src/rules/crisisWording/scorer';

export interface Example {
  atRisk: boolean;
  windows: string[][];
}

const SEED = 180;
/** The log-odds of a message with no known feature. */
const BIAS = -2;
const EPOCHS = 20;
const LEARNING_RATE = 0.7;
/** Keeps AdaGrad's first steps for a feature short. */
const DAMPING = 0.05;
/** Each step pulls the weights that it touches this far towards zero. */
const DECAY = 0.0001;
/** The share of features hidden at each step, so that no verdict rests on a single one. */
const DROPOUT = 0.3;
/** A feature in fewer messages than this gets no weight. */
const MIN_MESSAGES = 2;
/** Smaller weights, in tenths, are left out to keep the file small. */
const MIN_WEIGHT = 4;

/** Park and Miller's generator. */
function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function shuffled<T>(items: T[], random: () => number): T[] {
  return items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

interface Parameter {
  weight: number;
  squaredGradients: number;
}

function parametersFor(examples: Example[]): Map<string, Parameter> {
  const counts = new Map<string, number>();
  for (const { windows } of examples) {
    for (const feature of new Set(windows.flat())) {
      counts.set(feature, (counts.get(feature) ?? 0) + 1);
    }
  }
  return new Map(
    [...counts]
      .filter(([, count]) => count >= MIN_MESSAGES)
      .map(([feature]) => [feature, { weight: 0, squaredGradients: DAMPING }]),
  );
}

/** A window's features, with a hole for each that has no weight. */
type Window = (Parameter | undefined)[];

const score = (window: Window) =>
  window.reduce((sum, parameter) => sum + (parameter?.weight ?? 0), 0) / lengthOf(window);

function grouped(parameters: Map<string, Parameter>): Model['weights'] {
  const weights: Model['weights'] = {};
  for (const [feature, { weight }] of [...parameters].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const rounded = Math.round(10 * weight);
    if (Math.abs(rounded) < MIN_WEIGHT) continue;
    weights[rounded] = rounded in weights ? `${weights[rounded]} ${feature}` : feature;
  }
  return weights;
}

/** Fits a logistic regression by AdaGrad. As in the app, a message counts as its worst window. */
export function fit(examples: Example[]): Model['weights'] {
  const random = seededRandom(SEED);
  const parameters = parametersFor(examples);
  const messages = examples.map(({ atRisk, windows }) => ({
    atRisk,
    windows: windows.map((window) => window.map((feature) => parameters.get(feature))),
  }));

  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    for (const { atRisk, windows } of shuffled(messages, random)) {
      const worst = windows.reduce((a, b) => (score(b) > score(a) ? b : a));
      const shown = worst.map((parameter) => (random() < DROPOUT ? undefined : parameter));
      const error = 1 / (1 + Math.exp(-BIAS - score(shown))) - Number(atRisk);
      const slope = error / lengthOf(shown);
      for (const parameter of shown) {
        if (!parameter) continue;
        const gradient = slope + DECAY * parameter.weight;
        parameter.squaredGradients += gradient * gradient;
        parameter.weight -= (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradients);
      }
    }
  }
  return grouped(parameters);
}
