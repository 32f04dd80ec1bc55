import { FEATURE_COUNT } from './hashing';
import { HEAVIEST, packWeights, unpackWeights } from './weights';

test('every weight comes back from packing, after a gap of any length', () => {
  const weights = new Int8Array(FEATURE_COUNT);
  for (let gap = 0, feature = 0; gap < 400; gap += 1, feature += gap)
    weights[feature] = (gap % (2 * HEAVIEST + 1)) - HEAVIEST;
  weights[FEATURE_COUNT - 1] = HEAVIEST;

  const packed = packWeights(weights);
  expect(/^[ -~]+$/.test(packed)).toBe(true);
  expect(Buffer.from(unpackWeights(packed).buffer).equals(Buffer.from(weights.buffer))).toBe(true);
});
