import { FEATURE_COUNT, mix } from '../../src/rules/crisisWording/hashing';
import { lengthOf, weigh } from '../../src/rules/crisisWording/scorer';
import { HEAVIEST } from '../../src/rules/crisisWording/weights';

export interface Example {
  atRisk: boolean;
  features: Int32Array;
}

const EPOCHS = 8;
/** Higher values trust each single label less. */
const SLACK = 0.2;
/** Puts a message with no known feature on the everyday side. */
const BIAS = -0.7;
/** A feature in fewer messages than this gets no weight. */
const FEWEST_MESSAGES = 2;
/** Added to both labels' counts, so that a rare feature doesn't look certain. */
const SMOOTHING = 2;
/** Bounds the model file. */
const KEPT_FEATURES = 120_000;
/** How many whole steps a weight of 1 is stored as. */
const STEPS = 20;

function countFeatures(examples: Example[]): Float32Array {
  const counts = new Float32Array(FEATURE_COUNT);
  for (const { features } of examples) for (const feature of features) counts[feature]! += 1;
  return counts;
}

/** How freely each weight may move: most where a feature is rare, and leans to one label. */
function freedomOf(examples: Example[], counts: Float32Array): Float32Array {
  const atRisk = examples.filter((example) => example.atRisk);
  const riskCounts = countFeatures(atRisk);
  const riskShare = atRisk.length / examples.length;
  return counts.map((count, feature) => {
    if (count < FEWEST_MESSAGES) return 0;
    const inRisk = riskCounts[feature]! / riskShare + SMOOTHING;
    const inEveryday = (count - riskCounts[feature]!) / (1 - riskShare) + SMOOTHING;
    const rarity = Math.log(examples.length / count) / Math.log(examples.length);
    return (Math.log2(inRisk / inEveryday) * rarity) ** 2;
  });
}

/** A linear support-vector machine with squared hinge loss, solved by dual coordinate descent. */
function solve(examples: Example[], freedom: Float32Array): Float32Array {
  const weights = new Float32Array(FEATURE_COUNT);
  const messages = examples.map(({ atRisk, features }, place) => ({
    features,
    place,
    side: atRisk ? 1 : -1,
    stiffness: weigh(features, freedom) / lengthOf(features) + SLACK,
    pull: 0,
  }));

  for (let epoch = 1; epoch <= EPOCHS; epoch += 1) {
    // A shuffle that is the same in every run.
    for (const message of messages) message.place = mix(message.place, epoch);
    for (const message of messages.sort((a, b) => a.place - b.place)) {
      const { features, side, stiffness, pull } = message;
      const shortfall = 1 - side * (weigh(features, weights) + BIAS) - SLACK * pull;
      const change = Math.max(-pull, shortfall / stiffness);
      if (change === 0) continue;
      message.pull += change;
      const step = (side * change) / lengthOf(features);
      for (const feature of features) weights[feature]! += step * freedom[feature]!;
    }
  }
  return weights;
}

/** Solves once to find the features that matter most, and again with only those. */
export function fit(examples: Example[]): Int8Array {
  const counts = countFeatures(examples);
  const freedom = freedomOf(examples, counts);
  const effects = solve(examples, freedom).map((weight, feature) => weight ** 2 * counts[feature]!);
  const leastKept = effects.filter(Boolean).sort().at(-KEPT_FEATURES) ?? 0;
  const weights = solve(
    examples,
    freedom.map((free, feature) => (effects[feature]! < leastKept ? 0 : free)),
  );
  return new Int8Array(
    weights.map((weight) => Math.max(-HEAVIEST, Math.min(HEAVIEST, Math.round(weight * STEPS)))),
  );
}
