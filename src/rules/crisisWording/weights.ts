import { FEATURE_COUNT } from './hashing';

// Most features weigh nothing, so the weights are stored as pairs of printable characters: how many
// features to skip, and the weight of the next.
const FIRST_CHARACTER = 32;
const LONGEST_SKIP = 94;

/** Weights are whole numbers from the negative of this up to it. */
export const HEAVIEST = LONGEST_SKIP / 2;

export function packWeights(weights: Int8Array): string {
  let packed = '';
  let skipped = 0;
  for (const weight of weights) {
    if (weight === 0 && skipped < LONGEST_SKIP) {
      skipped += 1;
    } else {
      packed += String.fromCharCode(FIRST_CHARACTER + skipped, FIRST_CHARACTER + HEAVIEST + weight);
      skipped = 0;
    }
  }
  return packed;
}

export function unpackWeights(packed: string): Int8Array {
  const weights = new Int8Array(FEATURE_COUNT);
  for (let at = 0, feature = 0; at < packed.length; at += 2, feature += 1) {
    feature += packed.charCodeAt(at) - FIRST_CHARACTER;
    weights[feature] = packed.charCodeAt(at + 1) - FIRST_CHARACTER - HEAVIEST;
  }
  return weights;
}
